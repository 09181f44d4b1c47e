import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import ScrollScreen from '../ui/ScrollScreen.js';

/**
 * Asks the user to grade an untranscribed answer against `children`, and calls `onGrade(isCorrect)`.
 * `reason` is a `selfCheckReason`, or null when the user answered without the microphone.
 */
export default function SelfCheckView({ subtitle, question, reason, onGrade, children }) {
	const styles = useDrillStyles();
	const footer = (
		<>
			<AppText variant="secondaryStrong" align="center">
				{question}
			</AppText>
			<View style={styles.equalColumns}>
				<AppButton label="No" variant="secondary" onPress={() => onGrade(false)} style={layouts.fill} />
				<AppButton label="Sì" onPress={() => onGrade(true)} style={layouts.fill} />
			</View>
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<AnswerVerdict icon="ear" tone="accent" title="Com’è andata?" subtitle={subtitle} />
			{children}
			{reason && <SelfCheckBanner reason={reason} />}
		</ScrollScreen>
	);
}
