import { clampValue } from '../math/scaling.js';

/**
 * The countdown in which the user must start to speak. Latency is the time for which windows have run since
 * the last turn, so it adds up across prompts and excludes the counterpart's speech and held time.
 */
export function createReplyWindow({ durationMs, clock, store }) {
	let remainingMs = durationMs;
	let startedAtMs = null;
	let latencyMs = 0;

	function stopCountdown(stoppedAtMs) {
		if (startedAtMs !== null) {
			const elapsedMs = clampValue(stoppedAtMs - startedAtMs, { min: 0, max: remainingMs });
			remainingMs -= elapsedMs;
			latencyMs += elapsedMs;
			startedAtMs = null;
		}
	}

	/** Starts or continues the countdown. */
	function runWindow() {
		startedAtMs = clock.now();
		store.updateSnapshot({ replyWindow: { durationMs, remainingMs, deadlineMs: startedAtMs + remainingMs } });
	}

	function holdWindow() {
		stopCountdown(clock.now());
		store.updateSnapshot({ replyWindow: { durationMs, remainingMs, deadlineMs: null } });
	}

	function closeWindow(closedAtMs = clock.now()) {
		stopCountdown(closedAtMs);
		remainingMs = durationMs;
		store.updateSnapshot({ replyWindow: null });
	}

	function addLatency(additionalMs) {
		latencyMs += additionalMs;
	}

	function resetLatency() {
		latencyMs = 0;
	}

	return {
		runWindow,
		holdWindow,
		closeWindow,
		addLatency,
		resetLatency,
		getRemainingMs: () => remainingMs,
		getLatencyMs: () => latencyMs,
	};
}
