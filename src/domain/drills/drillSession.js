import { calculateMean } from '../math.js';
import { getLocalDate } from '../time/localDate.js';
import { SECOND_MS } from '../time/units.js';

function calculateAverageLatencyMs(results) {
	const latenciesMs = results.map((result) => result.latencyMs).filter(Number.isFinite);
	return latenciesMs.length === 0 ? null : Math.round(calculateMean(latenciesMs));
}

function sumCountsByContrast(entries) {
	const totals = {};
	for (const [contrastId, { itemCount, correctCount }] of entries) {
		totals[contrastId] ??= { itemCount: 0, correctCount: 0 };
		totals[contrastId].itemCount += itemCount;
		totals[contrastId].correctCount += correctCount;
	}
	return totals;
}

function countContrastResults(results) {
	return sumCountsByContrast(
		results
			.filter((result) => result.contrastId)
			.map(({ contrastId, isCorrect }) => [contrastId, { itemCount: 1, correctCount: isCorrect ? 1 : 0 }])
	);
}

/** Returns `{ [contrastId]: { itemCount, correctCount } }` for the ear contrasts played in `drillSessions`. */
export function sumContrastResults(drillSessions) {
	return sumCountsByContrast(drillSessions.flatMap(({ contrastResults }) => Object.entries(contrastResults)));
}

/** `results` has one `{ isCorrect }` per item, with `latencyMs` when it was timed and `contrastId` in the ear gym. */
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
		contrastResults: countContrastResults(results),
	};
}
