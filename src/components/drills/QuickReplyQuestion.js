import { View } from 'react-native';
import { useQuickReplyAttempt } from '../../hooks/drills/useQuickReplyAttempt.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AnswerControl from '../answer/AnswerControl.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import QuickReplyInterruption from './QuickReplyInterruption.js';
import QuickReplyPrompt from './QuickReplyPrompt.js';
import ReplyCountdown from './ReplyCountdown.js';

function getTitle({ isPlayingPrompt, hasReplyStarted }) {
	if (isPlayingPrompt) {
		return 'Ascolta';
	}
	return hasReplyStarted ? 'Vai così' : 'Rispondi subito';
}

export default function QuickReplyQuestion({ prompt, onReply, onNoReply, onSelfCheck }) {
	const styles = useDrillStyles();
	const attempt = useQuickReplyAttempt({ prompt, onReply, onNoReply });
	const { phase, deadlineMs, answerCapture } = attempt;
	const isPlayingPrompt = phase === 'playingPrompt';
	const hasReplyStarted = ['speaking', 'transcribing'].includes(answerCapture.status);

	if (!isPlayingPrompt && phase !== 'capturing') {
		return <QuickReplyInterruption prompt={prompt} attempt={attempt} onSelfCheck={onSelfCheck} />;
	}

	// The controls keep their space while the prompt plays, so that the ring does not move when it starts.
	const footer = (
		<View aria-hidden={isPlayingPrompt} style={[layouts.tightStack, isPlayingPrompt && styles.invisible]}>
			{/* A tap before the reply has started would end the capture and count as no answer. */}
			<View style={!hasReplyStarted && styles.nonInteractive}>
				<AnswerControl answerCapture={answerCapture} onStart={attempt.captureReply} />
			</View>
			<AppButton label="Salta" variant="text" onPress={onNoReply} />
		</View>
	);

	return (
		<ScrollScreen footer={footer}>
			<AppText role="heading" variant="heading" align="center">
				{getTitle({ isPlayingPrompt, hasReplyStarted })}
			</AppText>
			<ReplyCountdown deadlineMs={deadlineMs} hasReplyStarted={hasReplyStarted} />
			<QuickReplyPrompt prompt={prompt} />
		</ScrollScreen>
	);
}
