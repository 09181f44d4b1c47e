import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import CallControls from './CallControls.js';
import CallGuidance from './CallGuidance.js';
import CallHeader from './CallHeader.js';
import CounterpartPanel from './CounterpartPanel.js';
import LineCard from './LineCard.js';
import TurnStatus from './TurnStatus.js';

const HINT_HEADING = { icon: 'bulb', text: 'Puoi iniziare così' };
const SPEECH_FAILURE_HEADING = { icon: 'volume-mute', text: 'La voce non è partita: leggi qui' };

function HintCard({ hint }) {
	return hint.isLoading ? (
		<LineCard heading={HINT_HEADING} text="Cerchiamo le parole…" color="textMuted" />
	) : (
		<LineCard heading={HINT_HEADING} text={hint.text} isEnglish />
	);
}

function CaptionCard({ caption, hasSpeechFailed }) {
	const { profile } = useProfile();

	if (hasSpeechFailed) {
		return <LineCard heading={SPEECH_FAILURE_HEADING} text={caption} isEnglish />;
	}
	return profile.areCaptionsEnabled ? <LineCard text={caption} isEnglish /> : null;
}

function FinishTurnButton({ onPress }) {
	const styles = useCallStyles();

	return (
		<ScalePressable onPress={onPress} style={styles.finishButton}>
			<AppIcon name="checkmark" />
			<AppText variant="label">Ho finito</AppText>
		</ScalePressable>
	);
}

/**
 * A call that is neither paused nor ended. The microphone would capture a screen reader as the user's speech,
 * so this view announces nothing, and no accessibility label in it changes each second.
 */
export default function LiveCallView({ scenario, session, snapshot, level, onEnd }) {
	const styles = useCallStyles();
	const { state, hint, caption, hasSpeechFailed } = snapshot;
	const { wakeLock } = useServices();
	useEffect(() => wakeLock.acquireLock(), [wakeLock]);

	const footer = (
		<>
			<View style={styles.guidance}>
				{state === 'userSpeaking' ? (
					<FinishTurnButton onPress={session.finishTurn} />
				) : (
					<CallGuidance goalSummary={scenario.goalSummary} getElapsedMs={session.getElapsedMs} />
				)}
			</View>
			<CallControls session={session} snapshot={snapshot} onEnd={onEnd} />
		</>
	);

	return (
		<ScrollScreen
			header={<CallHeader scenario={scenario} getElapsedMs={session.getElapsedMs} />}
			footer={footer}
		>
			<CounterpartPanel scenario={scenario} snapshot={snapshot} onInterrupt={session.interruptCounterpart} />
			<View style={styles.status}>
				<TurnStatus snapshot={snapshot} level={level} />
			</View>
			{hint && <HintCard hint={hint} />}
			{caption !== null && <CaptionCard caption={caption} hasSpeechFailed={hasSpeechFailed} />}
		</ScrollScreen>
	);
}
