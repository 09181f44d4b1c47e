import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useRemainingSeconds } from '../../hooks/call/useTimerSeconds.js';
import { layouts } from '../../styles/layouts.js';
import { STATUS_HEIGHT, useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import PulsingWaveform from '../ui/PulsingWaveform.js';
import Waveform from '../ui/Waveform.js';
import PulsingDots from './PulsingDots.js';

const USER_TURN_TEXT = 'Tocca a te';

function StatusLine({ indicator, text, label = text, color = 'textMuted', instruction }) {
	const styles = useCallStyles();

	return (
		<>
			<View style={layouts.tightRow}>
				{indicator ?? <PulsingDots />}
				<AppText
					variant="bodyStrong"
					color={color}
					aria-label={label}
					style={[layouts.shrink, styles.tabularFigures]}
				>
					{text}
				</AppText>
			</View>
			{instruction && (
				<AppText
					variant="caption"
					color="textMuted"
					align="center"
					maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
				>
					{instruction}
				</AppText>
			)}
		</>
	);
}

function UserTurnLine({ text }) {
	const indicator = <AppIcon name="mic" color="success" />;

	return <StatusLine indicator={indicator} color="success" text={text} label={USER_TURN_TEXT} />;
}

function ReplyCountdown({ deadlineMs }) {
	const remainingSeconds = useRemainingSeconds(deadlineMs);

	return <UserTurnLine text={`${USER_TURN_TEXT} · ${remainingSeconds} s`} />;
}

function ClosedMicrophoneStatus({ snapshot }) {
	if (snapshot.isMuted) {
		return (
			<StatusLine
				indicator={<AppIcon name="mic-off" color="warning" />}
				color="warning"
				text="Microfono spento"
				instruction="Tocca Muto per rispondere"
			/>
		);
	}
	return <StatusLine text={snapshot.isHeld ? 'Ti aspetta' : 'Un attimo'} />;
}

function ReplyWindowStatus({ snapshot }) {
	const { canStartTurn, isMicrophoneOpen, replyWindow } = snapshot;
	const { haptics } = useServices();
	const isAwaitingManualStart = canStartTurn && replyWindow.deadlineMs !== null;
	// iOS suppresses haptics during capture, so this one does not wait for the first buffer.
	useEffect(() => haptics.playLightImpact(), [haptics]);

	if (!isMicrophoneOpen && !isAwaitingManualStart) {
		return <ClosedMicrophoneStatus snapshot={snapshot} />;
	}
	if (replyWindow.deadlineMs === null) {
		return <UserTurnLine text={USER_TURN_TEXT} />;
	}
	return <ReplyCountdown deadlineMs={replyWindow.deadlineMs} />;
}

/** Shows whose turn it is. `audioLevel` is the microphone level, a shared value. */
export default function TurnStatus({ snapshot, audioLevel }) {
	switch (snapshot.state) {
		case 'counterpartSpeaking':
			return (
				<StatusLine
					indicator={<PulsingWaveform height={22} barWidth={4} barCount={6} color="violet" />}
					color="violet"
					text="Sta parlando"
					instruction="Tocca l’avatar per interrompere"
				/>
			);
		case 'awaitingReply':
			return <ReplyWindowStatus snapshot={snapshot} />;
		case 'userSpeaking':
			return snapshot.isMicrophoneOpen ? (
				<Waveform level={audioLevel} height={STATUS_HEIGHT} color="success" />
			) : (
				<ClosedMicrophoneStatus snapshot={snapshot} />
			);
		default:
			return <StatusLine text={snapshot.state === 'connecting' ? 'Sta squillando' : 'Sta pensando'} />;
	}
}
