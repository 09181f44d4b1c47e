import { View } from 'react-native';
import { ANSWER_WINDOW_MS, getRemainingSeconds } from '../../domain/drills/quickReply.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import CountdownRing from '../ui/CountdownRing.js';

const TICK_INTERVAL_MS = 100;

function RemainingSeconds({ deadlineMs }) {
	const styles = useDrillStyles();
	const seconds = useClockValue((nowMs) => getRemainingSeconds(deadlineMs, nowMs), TICK_INTERVAL_MS);

	return (
		<View accessible role="timer" style={layouts.centered}>
			<AppText variant="display" allowFontScaling={false} style={styles.countdownNumber}>
				{seconds}
			</AppText>
			<AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
				{seconds === 1 ? 'secondo' : 'secondi'}
			</AppText>
		</View>
	);
}

/** `deadlineMs` is null while the prompt plays. The countdown stops once `hasReplyStarted`. */
export default function ReplyCountdown({ deadlineMs, hasReplyStarted }) {
	const styles = useDrillStyles();
	const size = useIsCompactLayout() ? 148 : 212;
	const isCounting = deadlineMs !== null && !hasReplyStarted;

	return (
		<View style={styles.countdown}>
			<CountdownRing
				deadlineMs={isCounting ? deadlineMs : null}
				durationMs={ANSWER_WINDOW_MS}
				size={size}
				strokeWidth={12}
				tone={hasReplyStarted ? 'success' : 'accent'}
			>
				{isCounting ? (
					<RemainingSeconds deadlineMs={deadlineMs} />
				) : (
					<AppIcon
						name={hasReplyStarted ? 'mic' : 'volume-high'}
						color={hasReplyStarted ? 'success' : 'accent'}
						size={size / 3}
					/>
				)}
			</CountdownRing>
		</View>
	);
}
