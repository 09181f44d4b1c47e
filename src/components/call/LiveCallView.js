import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import CallControls from './CallControls.js';
import CallGuidance from './CallGuidance.js';
import CounterpartPanel from './CounterpartPanel.js';
import LineCard from './LineCard.js';
import ManualTurnsOffer from './ManualTurnsOffer.js';
import TurnStatus from './TurnStatus.js';

const HINT_HEADING = { icon: 'bulb', text: 'Puoi iniziare così' };
const SPEECH_FAILURE_HEADING = { icon: 'volume-mute', text: 'La voce non è partita: leggi qui' };
const LATE_REPLY_MESSAGE = 'La risposta tarda ad arrivare. Resta in linea, ci riproviamo.';

function HintCard({ hint }) {
	return hint.isLoading ? (
		<LineCard heading={HINT_HEADING} text="Cerchiamo le parole…" color="textMuted" />
	) : (
		<LineCard heading={HINT_HEADING} text={hint.text} isEnglish />
	);
}

function UserCaption({ text, maxLineCount }) {
	const styles = useCallStyles();

	return (
		<View style={styles.userCaption}>
			<AppText variant="secondary" numberOfLines={maxLineCount} isEnglish>
				{text}
			</AppText>
		</View>
	);
}

/** The counterpart's line and what was heard from the user, in the order in which they were said. */
function Captions({ snapshot }) {
	const { caption, userText, isUserTextAnswered, hasSpeechFailed } = snapshot;
	const { areCaptionsEnabled } = useProfile().profile;
	const hasUserCaption = areCaptionsEnabled && userText !== '';
	// An answered turn must not push the line that follows it off the screen.
	const hasRoomAboveLine = !useIsCompactLayout() && snapshot.hint === null;

	return (
		<>
			{hasUserCaption && isUserTextAnswered && hasRoomAboveLine && (
				<UserCaption text={userText} maxLineCount={2} />
			)}
			{caption !== null && (areCaptionsEnabled || hasSpeechFailed) && (
				<LineCard heading={hasSpeechFailed && SPEECH_FAILURE_HEADING} text={caption} isEnglish />
			)}
			{hasUserCaption && !isUserTextAnswered && <UserCaption text={userText} />}
		</>
	);
}

function TurnAction({ scenario, callSession, snapshot }) {
	if (snapshot.canContinueTurn) {
		return (
			<AppButton
				label="Non avevo finito"
				icon="hand-left"
				variant="secondary"
				onPress={callSession.continueTurn}
			/>
		);
	}
	if (snapshot.canFinishTurn) {
		return <AppButton label="Ho finito" icon="checkmark" onPress={callSession.finishTurn} />;
	}
	if (snapshot.canStartTurn) {
		return <AppButton label="Parla" icon="mic" onPress={callSession.startTurn} />;
	}
	return <CallGuidance goalSummary={scenario.goalSummary} getElapsedMs={callSession.getElapsedMs} />;
}

/**
 * A call that is neither paused nor ended. The microphone would capture a screen reader as the user's speech,
 * so this view announces nothing, and no accessibility label in it changes each second.
 */
export default function LiveCallView({
	header,
	scenario,
	callSession,
	snapshot,
	audioLevel,
	onEnd,
	onConfirmEnd,
}) {
	const styles = useCallStyles();
	const { wakeLock } = useServices();
	useEffect(() => wakeLock.acquireLock(), [wakeLock]);

	const footer = (
		<>
			<View style={styles.turnAction}>
				<TurnAction scenario={scenario} callSession={callSession} snapshot={snapshot} />
			</View>
			<CallControls callSession={callSession} snapshot={snapshot} onEnd={onEnd} onConfirmEnd={onConfirmEnd} />
		</>
	);

	return (
		<ScrollScreen header={header} footer={footer}>
			<CounterpartPanel
				scenario={scenario}
				snapshot={snapshot}
				onInterrupt={callSession.interruptCounterpart}
			/>
			<View style={styles.status}>
				<TurnStatus snapshot={snapshot} audioLevel={audioLevel} />
			</View>
			{snapshot.isReplyLate && <NoticeBanner icon="hourglass" tone="warning" message={LATE_REPLY_MESSAGE} />}
			<ManualTurnsOffer callSession={callSession} snapshot={snapshot} />
			{snapshot.hint && <HintCard hint={snapshot.hint} />}
			<Captions snapshot={snapshot} />
		</ScrollScreen>
	);
}
