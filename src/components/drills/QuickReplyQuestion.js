import { useState } from 'react';
import { View } from 'react-native';
import { ANSWER_WINDOW_MS, getRemainingSeconds } from '../../domain/drills/quickReply.js';
import { useQuickReplyAttempt } from '../../hooks/drills/useQuickReplyAttempt.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import { formatCount } from '../../utils/formatNumber.js';
import AnswerControl from '../answer/AnswerControl.js';
import CounterpartBubble from '../answer/CounterpartBubble.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import CountdownRing from '../ui/CountdownRing.js';
import Portrait from '../ui/Portrait.js';
import PulsingWaveform from '../ui/PulsingWaveform.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import DrillHero from './DrillHero.js';

const TICK_INTERVAL_MS = 100;
const RING_STROKE_WIDTH = 10;
const INTERRUPTIONS = {
	cancelled: {
		tone: 'accent',
		title: 'In pausa',
		subtitle: 'Non conta come errore: ripartiamo dalla stessa battuta.',
	},
	voiceFailed: {
		tone: 'warning',
		title: 'La voce non è partita',
		subtitle: 'Non conta come errore. Riprova, oppure leggi la battuta e rispondi.',
	},
	microphoneFailed: {
		tone: 'danger',
		title: 'Il microfono non risponde',
		subtitle: 'Non conta come errore. Chiudi le app che lo usano e riprova.',
	},
};

function RemainingSeconds({ deadlineMs }) {
	const styles = useDrillStyles();
	const seconds = useClockValue((nowMs) => getRemainingSeconds(deadlineMs, nowMs), TICK_INTERVAL_MS);

	return (
		<View
			accessible
			role="timer"
			aria-label={formatCount(seconds, 'secondo', 'secondi')}
			style={styles.timer}
		>
			<AppText variant="metric" color="onFill" allowFontScaling={false}>
				{seconds}
			</AppText>
		</View>
	);
}

/** `deadlineMs` is null while the prompt plays. The countdown stops once `hasReplyStarted`. */
function CountdownPortrait({ name, prompt, deadlineMs, hasReplyStarted }) {
	const size = useIsCompactLayout() ? 140 : 220;
	const isPlayingPrompt = deadlineMs === null;
	const isCounting = !isPlayingPrompt && !hasReplyStarted;
	const replyTone = hasReplyStarted ? 'success' : 'accent';

	return (
		<CountdownRing
			deadlineMs={isCounting ? deadlineMs : null}
			durationMs={ANSWER_WINDOW_MS}
			size={size}
			strokeWidth={RING_STROKE_WIDTH}
			tone={isPlayingPrompt ? 'violet' : replyTone}
		>
			{/* A screen reader can speak over the voice, so it always has access to `prompt`. */}
			<View accessible aria-label={prompt} accessibilityLanguage="en">
				<Portrait name={name} size={size - 4 * RING_STROKE_WIDTH} isSpeaking={isPlayingPrompt} />
			</View>
			{isCounting && <RemainingSeconds deadlineMs={deadlineMs} />}
		</CountdownRing>
	);
}

/** The ways to continue an attempt whose `phase` is a key of INTERRUPTIONS. */
function Interruption({ name, prompt, phase, onRestart, onReplyToText, onSelfCheck }) {
	const footer = (
		<>
			<AppButton label={phase === 'cancelled' ? 'Riprendi' : 'Riprova'} onPress={onRestart} />
			{phase === 'voiceFailed' && (
				<AppButton label="Rispondi senza audio" variant="text" onPress={onReplyToText} />
			)}
			{phase === 'microphoneFailed' && (
				<AppButton label="Continua senza microfono" variant="text" onPress={onSelfCheck} />
			)}
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<DrillHero {...INTERRUPTIONS[phase]} portrait={{ name, mood: 'neutral', gesture: 'handPhone' }} />
			{phase !== 'cancelled' && <CounterpartBubble name={name} caption={name} text={prompt} />}
		</ScrollScreen>
	);
}

function getTitle({ name, isPlayingPrompt, hasReplyStarted }) {
	if (isPlayingPrompt) {
		return `Ascolta ${name}`;
	}
	return hasReplyStarted ? `${name} ti ascolta` : 'Rispondi subito';
}

/** Has the counterpart `name` speak `prompt`, whose text is shown on request once it has been heard. */
export default function QuickReplyQuestion({ name, prompt, onReply, onNoReply, onSelfCheck }) {
	const styles = useDrillStyles();
	const { phase, deadlineMs, answerCapture, captureReply, restartAttempt } = useQuickReplyAttempt({
		prompt,
		onReply,
		onNoReply,
	});
	const [isPromptShown, setIsPromptShown] = useState(false);
	const isPlayingPrompt = phase === 'playingPrompt';
	const hasReplyStarted = ['speaking', 'transcribing'].includes(answerCapture.status);

	function replyToText() {
		setIsPromptShown(true);
		captureReply();
	}

	if (phase in INTERRUPTIONS) {
		return (
			<Interruption
				name={name}
				prompt={prompt}
				phase={phase}
				onRestart={restartAttempt}
				onReplyToText={replyToText}
				onSelfCheck={onSelfCheck}
			/>
		);
	}

	// The controls keep their space while the prompt plays, so that the ring does not move when it starts.
	const footer = (
		<View aria-hidden={isPlayingPrompt} style={[layouts.tightStack, isPlayingPrompt && styles.invisible]}>
			{/* A tap before the reply has started would end the capture and count as no answer. */}
			<View style={!hasReplyStarted && styles.nonInteractive}>
				<AnswerControl answerCapture={answerCapture} onStart={captureReply} />
			</View>
			<AppButton label="Salta" variant="text" isDisabled={hasReplyStarted} onPress={onNoReply} />
		</View>
	);

	return (
		<ScrollScreen footer={footer}>
			<View style={styles.question}>
				<CountdownPortrait
					name={name}
					prompt={prompt}
					deadlineMs={deadlineMs}
					hasReplyStarted={hasReplyStarted}
				/>
				<AppText role="heading" variant="metric" align="center">
					{getTitle({ name, isPlayingPrompt, hasReplyStarted })}
				</AppText>
			</View>
			<View style={styles.prompt}>
				{isPlayingPrompt && <PulsingWaveform height={36} color="violet" />}
				{!isPlayingPrompt && isPromptShown && (
					<AppText variant="label" align="center" isEnglish>
						{prompt}
					</AppText>
				)}
				{!isPlayingPrompt && !isPromptShown && (
					<AppButton
						label="Mostra il testo"
						icon="eye"
						variant="text"
						onPress={() => setIsPromptShown(true)}
					/>
				)}
			</View>
		</ScrollScreen>
	);
}
