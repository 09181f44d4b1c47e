import { StyleSheet } from 'react-native';
import { compareMetric } from '../../domain/debrief/metricComparison.js';
import { MAX_FONT_SCALES, SPACING } from '../../styles/tokens.js';
import { formatNumber, formatSeconds } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import MetricTile from './MetricTile.js';

const METRICS = [
	{
		name: 'wpm',
		label: 'parole al minuto',
		formatValue: (wpm) => formatNumber(Math.round(wpm)),
		needsSpeech: true,
	},
	{ name: 'hesitations', label: 'esitazioni', singularLabel: 'esitazione', formatValue: formatNumber },
	{ name: 'avgLatencyMs', label: 'per rispondere', formatValue: formatSeconds, needsSpeech: true },
];

const TRENDS = {
	better: { color: 'success', description: 'meglio della call precedente' },
	worse: { color: 'warning', description: 'peggio della call precedente' },
	equal: { color: 'textMuted', description: 'in linea con la call precedente' },
};

function MetricChange({ comparison, formatValue }) {
	const { difference, trend } = comparison;
	const { color, description } = TRENDS[trend];
	const arrow = difference > 0 ? '↑' : '↓';
	const text = difference === 0 ? 'come prima' : `${arrow} ${formatValue(Math.abs(difference))}`;

	return (
		<AppText
			variant="captionStrong"
			color={color}
			align="center"
			aria-label={`${text}, ${description}`}
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			style={styles.change}
		>
			{text}
		</AppText>
	);
}

/** A call's three fluency metrics, each against `previousMetrics` when there was a previous call. */
export default function MetricsCard({ metrics, previousMetrics }) {
	return (
		<Card style={styles.card}>
			{METRICS.map(({ name, label, singularLabel = label, formatValue, needsSpeech }) => (
				<MetricTile
					key={name}
					value={needsSpeech && metrics.wordCount === 0 ? '–' : formatValue(metrics[name])}
					label={metrics[name] === 1 ? singularLabel : label}
				>
					{previousMetrics && (
						<MetricChange
							comparison={compareMetric(name, metrics[name], previousMetrics[name])}
							formatValue={formatValue}
						/>
					)}
				</MetricTile>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
	change: { marginTop: 'auto', paddingTop: SPACING.xs / 2 },
});
