import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';

/** The footer in which the user grades an answer that the app could not. Calls `onGrade(isCorrect)`. */
export default function SelfCheckButtons({ question, onGrade }) {
	return (
		<>
			<AppText variant="secondaryStrong" align="center">
				{question}
			</AppText>
			<View style={layouts.tightRow}>
				<AppButton label="No" variant="secondary" onPress={() => onGrade(false)} style={layouts.fill} />
				<AppButton label="Sì" onPress={() => onGrade(true)} style={layouts.fill} />
			</View>
		</>
	);
}
