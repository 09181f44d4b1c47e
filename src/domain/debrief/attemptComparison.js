import { compareMetric } from './metricComparison.js';
import { countHesitations } from './metrics.js';

function combineTrends(trends) {
	if (trends.includes('better')) {
		return trends.includes('worse') ? 'mixed' : 'better';
	}
	return trends.includes('worse') ? 'worse' : 'equal';
}

/**
 * Compares a `turn` of a call with a new `answer` to the same line. `overallTrend` is 'better', 'worse', 'equal'
 * or 'mixed'. When `answer.transcript` is null its fillers are unknown, so both attempts count pauses only.
 */
export function compareAttempts(turn, answer) {
	const measureAttempt = ({ text, pauseCount, latencyMs }) => ({
		latencyMs,
		hesitations: answer.transcript === null ? pauseCount : countHesitations({ text, pauseCount }),
	});
	const original = measureAttempt(turn);
	const retry = measureAttempt({ ...answer, text: answer.transcript });
	const trends = {
		latencyMs: compareMetric('avgLatencyMs', retry.latencyMs, original.latencyMs).trend,
		hesitations: compareMetric('hesitations', retry.hesitations, original.hesitations).trend,
	};

	return { original, retry, trends, overallTrend: combineTrends(Object.values(trends)) };
}
