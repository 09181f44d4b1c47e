import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import AppButton from '../ui/AppButton.js';

const MIN_BUTTON_WIDTH = 130;

/** Two buttons side by side, or stacked with large text. */
export default function RepeatOrCloseButtons({ repeatLabel, onRepeat }) {
	const styles = useDebriefStyles();
	const navigation = useNavigation();
	const { fontScale } = useWindowDimensions();
	const buttonStyle = [styles.pairItem, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];

	return (
		<View style={styles.pair}>
			<AppButton label={repeatLabel} variant="secondary" onPress={onRepeat} style={buttonStyle} />
			<AppButton label="Fatto" onPress={navigation.goBack} style={buttonStyle} />
		</View>
	);
}
