import { Text } from 'react-native';
import { MAX_CALL_DURATION_MS } from '../../domain/call/callRules.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units.js';
import { useElapsedSeconds } from '../../hooks/call/useTimerSeconds.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { formatCount, formatTimer } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';

export default function CallTimer({ getElapsedMs }) {
	const styles = useCallStyles();
	const elapsedMs = useElapsedSeconds(getElapsedMs) * SECOND_MS;
	const minutesText = formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minuto', 'minuti');

	return (
		<AppText
			variant="label"
			aria-label={`${minutesText} su ${MAX_CALL_DURATION_MS / MINUTE_MS}`}
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			style={styles.tabularFigures}
		>
			{formatTimer(elapsedMs)}
			<Text style={styles.timerLimit}> / {formatTimer(MAX_CALL_DURATION_MS)}</Text>
		</AppText>
	);
}
