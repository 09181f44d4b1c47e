import { systemClock } from '../src/services/device/clock.js';

/** The system clock plus an offset, which lasts until the app reloads. Timers still run in real time. */
export function createAdjustableClock() {
	let offsetMs = 0;

	return {
		...systemClock,
		now: () => systemClock.now() + offsetMs,
		getMonotonicMs: () => systemClock.getMonotonicMs() + offsetMs,
		addOffset(durationMs) {
			offsetMs += durationMs;
		},
	};
}
