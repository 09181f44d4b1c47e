import { MIN_DEBRIEF_DURATION_MS, WRAP_UP_START_MS } from '../../domain/call/callRules.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useElapsedSeconds } from '../../hooks/call/useTimerSeconds.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { formatCount } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';

function getGuidance(elapsedMs, goalSummary) {
	if (elapsedMs < MIN_DEBRIEF_DURATION_MS) {
		const remainingSeconds = (MIN_DEBRIEF_DURATION_MS - elapsedMs) / SECOND_MS;
		return {
			text: `Ancora ${formatCount(remainingSeconds, 'secondo', 'secondi')} per avere il debrief`,
			label: 'È ancora presto per avere il debrief',
		};
	}
	if (elapsedMs >= WRAP_UP_START_MS) {
		return { text: 'Ultimo minuto: fissa il prossimo passo', color: 'warning' };
	}
	return { text: `Obiettivo: ${goalSummary}` };
}

export default function CallGuidance({ goalSummary, getElapsedMs }) {
	const styles = useCallStyles();
	const elapsedMs = useElapsedSeconds(getElapsedMs) * SECOND_MS;
	const { text, label, color = 'textMuted' } = getGuidance(elapsedMs, goalSummary);

	return (
		<AppText
			variant="caption"
			color={color}
			align="center"
			aria-label={label}
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			style={styles.tabularFigures}
		>
			{text}
		</AppText>
	);
}
