const IDLE_TIMEOUT_MS = 30_000;

/** Measures the time between a user's actions. Paused time is excluded, and an interval is at most IDLE_TIMEOUT_MS. */
export function createActivityTimer(clock) {
	let elapsedMs = 0;
	let updatedAtMs = clock.now();
	let isPaused = false;

	function updateElapsedTime() {
		const nowMs = clock.now();
		if (!isPaused) {
			// The difference is negative when the device's clock is set back.
			elapsedMs += Math.max(0, nowMs - updatedAtMs);
		}
		updatedAtMs = nowMs;
	}

	/** Returns the time in ms since the previous call, and resets it to 0. */
	function consumeElapsedMs() {
		updateElapsedTime();
		const durationMs = Math.min(elapsedMs, IDLE_TIMEOUT_MS);
		elapsedMs = 0;
		return durationMs;
	}

	return {
		setPaused(nextIsPaused) {
			updateElapsedTime();
			isPaused = nextIsPaused;
		},
		consumeElapsedMs,
	};
}
