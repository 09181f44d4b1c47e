import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import ScreenFrame from '../ui/ScreenFrame.js';
import CallCaptions from './CallCaptions.js';
import CallControls from './CallControls.js';
import CallNotices from './CallNotices.js';
import CallTerms from './CallTerms.js';
import CounterpartPanel from './CounterpartPanel.js';

function Instruction({ text }) {
	return (
		<AppText
			variant="caption"
			color="textMuted"
			align="center"
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
		>
			{text}
		</AppText>
	);
}

/** Each button has a `key`, so that a press which began on one does not end on the one that replaces it. */
function TurnAction({ callSession, snapshot }) {
	if (snapshot.canContinueTurn) {
		return (
			<AppButton
				key="continue"
				label="Non avevo finito"
				icon="hand-left"
				variant="neutral"
				onPress={callSession.continueTurn}
			/>
		);
	}
	if (snapshot.canFinishTurn) {
		return <AppButton key="finish" label="Ho finito" icon="checkmark" onPress={callSession.finishTurn} />;
	}
	if (snapshot.canStartTurn) {
		return <AppButton key="start" label="Parla" icon="mic" onPress={callSession.startTurn} />;
	}
	if (snapshot.isMuted) {
		return <Instruction text="Tocca «Muto» per parlare" />;
	}
	if (snapshot.canInterrupt) {
		return <Instruction text="Tocca il ritratto per interrompere" />;
	}
	return snapshot.isMicrophoneOpen && <Instruction text="Rispondi a voce, come al telefono" />;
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
	onOpenSheet,
	onEnd,
	onConfirmEnd,
}) {
	const styles = useCallStyles();
	const isCompactLayout = useIsCompactLayout();
	const isCaptioned = useProfile().profile.areCaptionsEnabled || snapshot.hasSpeechFailed;
	const { wakeLock } = useServices();
	useEffect(() => wakeLock.acquireLock(), [wakeLock]);

	const footer = (
		<>
			<View style={styles.turnAction}>
				<TurnAction callSession={callSession} snapshot={snapshot} />
			</View>
			<CallControls
				callSession={callSession}
				snapshot={snapshot}
				onOpenLookup={() => onOpenSheet('lookup')}
				onEnd={onEnd}
				onConfirmEnd={onConfirmEnd}
			/>
		</>
	);

	return (
		<ScreenFrame header={header} footer={footer} hasFooterDivider={false}>
			<View style={styles.liveContent}>
				<CounterpartPanel
					scenario={scenario}
					snapshot={snapshot}
					audioLevel={audioLevel}
					isExpanded={!isCaptioned && !isCompactLayout}
					onInterrupt={callSession.interruptCounterpart}
				/>
				<CallTerms scenario={scenario} onPress={() => onOpenSheet('notes')} />
				<CallCaptions
					scenario={scenario}
					callSession={callSession}
					snapshot={snapshot}
					isCaptioned={isCaptioned}
				/>
				<CallNotices callSession={callSession} snapshot={snapshot} />
			</View>
		</ScreenFrame>
	);
}
