import { clampValue } from '../math.js';
import { createNamedTimers, createStopwatch } from './timers.js';

/**
 * The countdown in which the user must start to speak. Latency is the time for which countdowns have run since
 * the last turn, so it adds up across prompts and excludes the counterpart's speech and held time.
 */
export function createReplyWindow({ durationMs, clock, onExpiry }) {
	const timers = createNamedTimers(clock);
	let stopwatch = createStopwatch(clock);
	let countdown = null;
	let hasExpired = false;
	let latencyMs = 0;

	function expireCountdown() {
		hasExpired = true;
		onExpiry();
	}

	/** Opens the window if it is closed, and runs or holds its countdown. */
	function setCountdownRunning(isRunning) {
		if (countdown !== null && isRunning === (countdown.deadlineMs !== null)) {
			return;
		}
		stopwatch.setRunning(isRunning);
		const remainingMs = Math.max(0, durationMs - stopwatch.getElapsedMs());
		countdown = { durationMs, remainingMs, deadlineMs: isRunning ? clock.now() + remainingMs : null };
		if (isRunning) {
			timers.startTimer('expiry', remainingMs, expireCountdown);
		} else {
			timers.cancelTimer('expiry');
		}
	}

	/** `excludedMs` is the end of the countdown that was not latency, since an onset is detected late. */
	function closeWindow(excludedMs = 0) {
		latencyMs += clampValue(stopwatch.getElapsedMs() - excludedMs, { min: 0, max: durationMs });
		timers.cancelTimer('expiry');
		stopwatch = createStopwatch(clock);
		countdown = null;
		hasExpired = false;
	}

	function setLatencyMs(nextLatencyMs) {
		latencyMs = nextLatencyMs;
	}

	return {
		setCountdownRunning,
		closeWindow,
		setLatencyMs,
		getLatencyMs: () => latencyMs,
		/** Null while the window is closed. `deadlineMs` is wall time, for display, and null while it is held. */
		getCountdown: () => countdown,
		hasExpired: () => hasExpired,
	};
}
