import { TARGET_WPM_RANGE } from '../../domain/debrief/score.js';
import { buildBandAxis, buildScoreAxis, buildZeroBasedAxis } from '../../domain/progress/chartScale.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { formatDecimal, formatNumber, formatSeconds } from '../../utils/formatNumber.js';

function formatInteger(value) {
	return formatNumber(Math.round(value));
}

/** `name` is the metric's field in a point of the daily series. */
export const CHART_METRICS = [
	{
		name: 'score',
		label: 'Punteggio',
		description: 'Obiettivo, precisione e fluidità, su 100',
		icon: 'trophy',
		tone: 'accent',
		buildAxis: buildScoreAxis,
		formatValue: formatInteger,
		formatTick: formatNumber,
	},
	{
		name: 'wpm',
		label: 'Parole al minuto',
		description: `Il ritmo ideale è tra ${TARGET_WPM_RANGE.min} e ${TARGET_WPM_RANGE.max}`,
		icon: 'speedometer',
		tone: 'accent',
		band: { ...TARGET_WPM_RANGE, label: 'Ritmo ideale' },
		buildAxis: (values) => buildBandAxis(values, TARGET_WPM_RANGE),
		formatValue: formatInteger,
		formatTick: formatNumber,
	},
	{
		name: 'hesitationsPerMin',
		label: 'Esitazioni al minuto',
		description: 'Gli «ehm» e le pause lunghe',
		icon: 'chatbubble-ellipses',
		tone: 'violet',
		buildAxis: (values) => buildZeroBasedAxis(values, 1),
		formatValue: formatDecimal,
		formatTick: formatNumber,
	},
	{
		name: 'avgLatencyMs',
		label: 'Tempo di risposta',
		description: 'Quanto ci metti a rispondere',
		icon: 'stopwatch',
		tone: 'warning',
		buildAxis: (values) => buildZeroBasedAxis(values, SECOND_MS),
		formatValue: formatSeconds,
		formatTick: (latencyMs) => formatNumber(latencyMs / SECOND_MS),
	},
];
