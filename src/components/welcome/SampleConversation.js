import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SAMPLE_AVATAR_SIZE, useWelcomeStyles } from '../../styles/screens/welcome.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';
import Waveform from '../ui/Waveform.js';

export default function SampleConversation() {
	const styles = useWelcomeStyles();

	return (
		<View aria-hidden style={styles.conversation}>
			<View style={styles.counterpartRow}>
				<Portrait name="Sam Whitfield" size={SAMPLE_AVATAR_SIZE} />
				<View style={styles.counterpartBubble}>
					<AppText isEnglish>Honestly, your price is too high.</AppText>
				</View>
			</View>
			<View style={styles.userBubble}>
				<Waveform height={32} barWidth={4} color="onFill" />
			</View>
			<Card style={styles.suggestion}>
				<View style={layouts.tightRow}>
					<AppIcon name="checkmark-circle" size={15} color="success" />
					<AppText variant="caption" color="success">
						Un madrelingua direbbe
					</AppText>
				</View>
				<AppText variant="label" isEnglish>
					What are you comparing it with?
				</AppText>
			</Card>
		</View>
	);
}
