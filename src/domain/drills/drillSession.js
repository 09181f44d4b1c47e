import { calculateMean } from '../math/statistics.js';
import { getLocalDate } from '../time/localDate.js';
import { SECOND_MS } from '../time/units.js';

function calculateAverageLatencyMs(results) {
	const latenciesMs = results.map((result) => result.latencyMs).filter(Number.isFinite);
	return latenciesMs.length === 0 ? null : Math.round(calculateMean(latenciesMs));
}

/** `results` has one `{ isCorrect, latencyMs }` per item; `latencyMs` is null or absent for an untimed item. */
export function createDrillSession({ id, mode, startedAt, durationMs, results }, endTime) {
	return {
		id,
		mode,
		startedAt,
		localDate: getLocalDate(endTime),
		items: results.length,
		correct: results.filter((result) => result.isCorrect).length,
		avgLatencyMs: calculateAverageLatencyMs(results),
		durationSec: Math.round(durationMs / SECOND_MS),
	};
}
