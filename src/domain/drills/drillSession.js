import { SECOND_MS } from '../time/units.js';

function calculateAverageLatencyMs(results) {
	const latenciesMs = results.map((result) => result.latencyMs).filter(Number.isFinite);
	if (latenciesMs.length === 0) {
		return null;
	}
	return Math.round(latenciesMs.reduce((sum, latencyMs) => sum + latencyMs) / latenciesMs.length);
}

/** `results` has one `{ isCorrect, latencyMs }` per item; `latencyMs` is null or absent for an untimed item. */
export function createDrillSession({ id, mode, startedAt, durationMs, results }) {
	return {
		id,
		mode,
		startedAt,
		items: results.length,
		correct: results.filter((result) => result.isCorrect).length,
		avgLatencyMs: calculateAverageLatencyMs(results),
		durationSec: Math.round(durationMs / SECOND_MS),
	};
}
