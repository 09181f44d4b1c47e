const IDLE_TIMEOUT_MS = 30_000;

/** Measures the time between a user's actions. Paused time is excluded, and a lap is at most IDLE_TIMEOUT_MS. */
export function createActivityTimer(clock) {
	let lapMs = 0;
	let updatedAtMs = clock.now();
	let isPaused = false;

	function updateLap() {
		const nowMs = clock.now();
		if (!isPaused) {
			// The difference is negative when the device's clock is set back.
			lapMs += Math.max(0, nowMs - updatedAtMs);
		}
		updatedAtMs = nowMs;
	}

	return {
		setPaused(nextIsPaused) {
			updateLap();
			isPaused = nextIsPaused;
		},
		/** Returns the lap's duration in ms and starts the next lap. */
		finishLap() {
			updateLap();
			const durationMs = Math.min(lapMs, IDLE_TIMEOUT_MS);
			lapMs = 0;
			return durationMs;
		},
	};
}
