import { MAX_SCORE, TARGET_WPM_RANGE } from './score.js';

// Values are compared at the precision at which they are shown.
const DISPLAY_PRECISIONS = { score: 1, wpm: 1, hesitations: 1, hesitationsPerMin: 0.1, avgLatencyMs: 100 };

function roundMetric(metricName, value) {
	const precision = DISPLAY_PRECISIONS[metricName];
	return Math.round(value / precision) * precision;
}

// The target of hesitations and latency is 0.
function getDistanceFromTarget(metricName, value) {
	if (metricName === 'wpm') {
		return Math.max(0, TARGET_WPM_RANGE.min - value, value - TARGET_WPM_RANGE.max);
	}
	return metricName === 'score' ? MAX_SCORE - value : value;
}

function getTrend(distance, previousDistance) {
	if (distance === previousDistance) {
		return 'equal';
	}
	return distance < previousDistance ? 'better' : 'worse';
}

/** Returns the signed `difference` and a `trend` of 'better', 'worse' or 'equal'. */
export function compareMetric(metricName, value, previousValue) {
	const current = roundMetric(metricName, value);
	const previous = roundMetric(metricName, previousValue);

	return {
		difference: current - previous,
		trend: getTrend(getDistanceFromTarget(metricName, current), getDistanceFromTarget(metricName, previous)),
	};
}

/**
 * compareMetric for the `metrics` of two calls. The count of hesitations grows with the speaking time, so its `trend`
 * is 'mixed' when their rate moved the other way.
 */
export function compareCallMetric(metricName, metrics, previousMetrics) {
	const comparison = compareMetric(metricName, metrics[metricName], previousMetrics[metricName]);
	const rateDifference = metrics.hesitationsPerMin - previousMetrics.hesitationsPerMin;
	const isMixed = metricName === 'hesitations' && comparison.difference * rateDifference < 0;
	return isMixed ? { ...comparison, trend: 'mixed' } : comparison;
}
