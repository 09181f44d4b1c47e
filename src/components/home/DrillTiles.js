import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { DRILL_MODES } from '../../../constants/drillModes.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import AppText from '../ui/AppText.js';
import IconBadge from '../ui/IconBadge.js';
import ScalePressable from '../ui/ScalePressable.js';

const MIN_TILE_WIDTH = 84;

export default function DrillTiles() {
	const styles = useHomeStyles();
	const navigation = useNavigation();
	const { fontScale } = useWindowDimensions();

	return (
		<View style={styles.drillTiles}>
			{Object.values(DRILL_MODES).map(({ label, icon, tone, routeName }) => (
				<ScalePressable
					key={routeName}
					aria-label={label}
					onPress={() => navigation.navigate(routeName)}
					style={[styles.drillTile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
				>
					<IconBadge icon={icon} tone={tone} size={38} />
					<AppText variant="secondaryStrong">{label.replace(' ', '\n')}</AppText>
				</ScalePressable>
			))}
		</View>
	);
}
