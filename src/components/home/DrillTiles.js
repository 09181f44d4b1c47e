import { useNavigation } from '@react-navigation/native';
import { DRILL_MODES } from '../../../constants/drillModes.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import AppText from '../ui/AppText.js';
import EqualColumns from '../ui/EqualColumns.js';
import IconBadge from '../ui/IconBadge.js';
import ScalePressable from '../ui/ScalePressable.js';

const MIN_TILE_WIDTH = 84;

export default function DrillTiles() {
	const styles = useHomeStyles();
	const navigation = useNavigation();

	return (
		<EqualColumns minWidth={MIN_TILE_WIDTH}>
			{Object.values(DRILL_MODES).map(({ label, icon, tone, routeName }) => (
				<ScalePressable
					key={routeName}
					aria-label={label}
					onPress={() => navigation.navigate(routeName)}
					style={styles.drillTile}
				>
					<IconBadge icon={icon} tone={tone} size={38} />
					<AppText variant="secondaryStrong">{label.replace(' ', '\n')}</AppText>
				</ScalePressable>
			))}
		</EqualColumns>
	);
}
