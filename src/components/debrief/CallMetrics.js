import { View } from 'react-native';
import { findPreviousScoredCall } from '../../domain/debrief/callRecords.js';
import { compareCallMetric } from '../../domain/debrief/metricComparison.js';
import { hasEnoughWords } from '../../domain/debrief/score.js';
import { listCalls } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { formatNumber, formatSeconds } from '../../utils/formatNumber.js';
import MetricTile from '../metrics/MetricTile.js';
import AppText from '../ui/AppText.js';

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
	mixed: { color: 'textMuted', description: 'con un tempo di parola diverso' },
};

function MetricChange({ comparison, formatValue }) {
	const styles = useDebriefStyles();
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
			style={styles.metricChange}
		>
			{text}
		</AppText>
	);
}

/** The three fluency metrics of `callRecord`, each against the previous scored call. */
export default function CallMetrics({ callRecord }) {
	const styles = useDebriefStyles();
	const callRecords = useRecords(listCalls);
	const { metrics } = callRecord;
	// A call with too few words is not compared, because silence would show as fewer hesitations.
	const previousCall = hasEnoughWords(metrics) ? findPreviousScoredCall(callRecords, callRecord) : null;

	return (
		<View style={styles.metrics}>
			{METRICS.map(({ name, label, singularLabel = label, formatValue, needsSpeech }) => (
				<MetricTile
					key={name}
					value={needsSpeech && metrics.wordCount === 0 ? '–' : formatValue(metrics[name])}
					label={metrics[name] === 1 ? singularLabel : label}
				>
					{previousCall && (
						<MetricChange
							comparison={compareCallMetric(name, metrics, previousCall.metrics)}
							formatValue={formatValue}
						/>
					)}
				</MetricTile>
			))}
		</View>
	);
}
