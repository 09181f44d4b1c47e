import { View } from 'react-native';
import { useErrorToast } from '../../context/ToastContext.js';
import { useSpeechPlayback } from '../../hooks/audio/useUtterancePlayer.js';
import { layouts } from '../../styles/layouts.js';
import { SAMPLE_AVATAR_SIZE, useWelcomeStyles } from '../../styles/screens/welcome.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';
import Waveform from '../ui/Waveform.js';

const OBJECTION = 'Honestly, your price is too high.';
const NATIVE_REPLY = 'What are you comparing it with?';

export default function SampleConversation() {
	const styles = useWelcomeStyles();
	const showErrorToast = useErrorToast();
	const { currentUtterance, playUtterance, stopUtterance } = useSpeechPlayback({
		onError: (error) =>
			showErrorToast('La voce non è partita. Tra poco ti aiutiamo a sceglierne una inglese.', error),
	});
	const isObjectionPlaying = currentUtterance?.text === OBJECTION;
	const isReplyPlaying = currentUtterance?.text === NATIVE_REPLY;

	async function playExchange() {
		if ((await playUtterance({ text: OBJECTION })) === 'finished') {
			await playUtterance({ text: NATIVE_REPLY });
		}
	}

	return (
		<View style={styles.conversation}>
			<View style={styles.counterpartRow}>
				<Portrait
					name="Sam Whitfield"
					size={SAMPLE_AVATAR_SIZE}
					mood="sceptical"
					isSpeaking={isObjectionPlaying}
				/>
				<View style={[styles.counterpartBubble, isObjectionPlaying && styles.playingLine]}>
					<AppText isEnglish>{OBJECTION}</AppText>
				</View>
			</View>
			<View style={styles.userRow}>
				<AppButton
					label={currentUtterance ? 'Ferma l’esempio' : 'Ascolta l’esempio'}
					icon={currentUtterance ? 'stop-circle' : 'play-circle'}
					variant="text"
					onPress={currentUtterance ? stopUtterance : playExchange}
					style={styles.playButton}
				/>
				<View style={styles.userBubble}>
					<Waveform height={32} barWidth={4} color="onFill" />
				</View>
			</View>
			<Card style={[styles.suggestion, isReplyPlaying && styles.playingLine]}>
				<View style={layouts.tightRow}>
					<AppIcon name="checkmark-circle" size={15} color="success" />
					<AppText variant="caption" color="success">
						Un madrelingua direbbe
					</AppText>
				</View>
				<AppText variant="label" isEnglish>
					{NATIVE_REPLY}
				</AppText>
			</Card>
		</View>
	);
}
