import { MAX_CALL_DURATION_MS } from './callRules.js';

/** Measures the duration of a call, without its pauses. */
export function createCallTime(clock) {
	let accumulatedMs = 0;
	let startedAtMs = null;

	function getElapsedMs() {
		const runningMs = startedAtMs === null ? 0 : clock.now() - startedAtMs;
		return Math.min(MAX_CALL_DURATION_MS, accumulatedMs + runningMs);
	}

	function startCounting() {
		startedAtMs ??= clock.now();
	}

	function stopCounting() {
		accumulatedMs = getElapsedMs();
		startedAtMs = null;
	}

	return { getElapsedMs, startCounting, stopCounting };
}
