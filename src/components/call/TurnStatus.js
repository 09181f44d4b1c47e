import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext.js';
import { useRemainingSeconds } from '../../hooks/call/useTimerSeconds.js';
import { usePulse } from '../../hooks/ui/useAnimation.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import PulsingWaveform from '../ui/PulsingWaveform.js';
import Waveform from '../ui/Waveform.js';

const USER_TURN_TEXT = 'Tocca a te';
const WAVEFORM_PROPS = { height: 24, barWidth: 3.5, barCount: 5 };
const DOT_PEAK_VALUES = [0, 0.5, 1];
const MAX_DOT_FADE = 0.75;

function Dot({ pulse, peakValue }) {
	const styles = useCallStyles();
	const opacityStyle = useAnimatedStyle(() => ({
		opacity: 1 - MAX_DOT_FADE * Math.abs(pulse.get() - peakValue),
	}));

	return <Animated.View style={[styles.dot, opacityStyle]} />;
}

function PulsingDots() {
	const styles = useCallStyles();
	const pulse = usePulse();

	return (
		<View aria-hidden style={styles.dots}>
			{DOT_PEAK_VALUES.map((peakValue) => (
				<Dot key={peakValue} pulse={pulse} peakValue={peakValue} />
			))}
		</View>
	);
}

function StatusLine({ icon, indicator = <PulsingDots />, text, label = text, color = 'textMuted' }) {
	const styles = useCallStyles();

	return (
		<View style={styles.status}>
			{icon ? <AppIcon name={icon} size={18} color={color} /> : indicator}
			<AppText
				variant="bodyStrong"
				color={color}
				aria-label={label}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
				style={[layouts.shrink, styles.tabularFigures]}
			>
				{text}
			</AppText>
		</View>
	);
}

function ReplyCountdown({ deadlineMs }) {
	const text = `${USER_TURN_TEXT} · ${useRemainingSeconds(deadlineMs)} s`;

	return <StatusLine icon="mic" color="success" text={text} label={USER_TURN_TEXT} />;
}

function ClosedMicrophoneStatus({ isMuted }) {
	return isMuted ? (
		<StatusLine icon="mic-off" color="warning" text="Microfono spento" />
	) : (
		<StatusLine text="Un attimo" />
	);
}

function ReplyWindowStatus({ snapshot }) {
	const { canStartTurn, isMicrophoneOpen, isMuted, replyWindow } = snapshot;
	const { haptics } = useServices();
	const isAwaitingManualStart = canStartTurn && replyWindow.deadlineMs !== null;
	// iOS suppresses haptics during capture, so this one does not wait for the first buffer.
	useEffect(() => haptics.playLightImpact(), [haptics]);

	if (!isMicrophoneOpen && !isAwaitingManualStart) {
		return <ClosedMicrophoneStatus isMuted={isMuted} />;
	}
	if (replyWindow.deadlineMs === null) {
		return <StatusLine icon="mic" color="success" text={USER_TURN_TEXT} />;
	}
	return <ReplyCountdown deadlineMs={replyWindow.deadlineMs} />;
}

/** Shows whose turn it is. `audioLevel` is the microphone level, a shared value. */
export default function TurnStatus({ snapshot, audioLevel }) {
	if (snapshot.isHeld) {
		return <StatusLine icon="pause" color="success" text="Ti aspetta" />;
	}
	switch (snapshot.state) {
		case 'counterpartSpeaking':
			return (
				<StatusLine
					indicator={<PulsingWaveform {...WAVEFORM_PROPS} color="violet" />}
					color="violet"
					text="Sta parlando"
				/>
			);
		case 'awaitingReply':
			return <ReplyWindowStatus snapshot={snapshot} />;
		case 'userSpeaking':
			return snapshot.isMicrophoneOpen ? (
				<StatusLine
					indicator={<Waveform {...WAVEFORM_PROPS} audioLevel={audioLevel} color="success" />}
					color="success"
					text="Ti ascolta"
				/>
			) : (
				<ClosedMicrophoneStatus isMuted={snapshot.isMuted} />
			);
		default:
			return <StatusLine text={snapshot.state === 'connecting' ? 'Sta squillando' : 'Sta pensando'} />;
	}
}
