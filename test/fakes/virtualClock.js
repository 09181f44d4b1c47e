import { createClock } from '@sinonjs/fake-timers';

/** A `clock` service whose time moves only through `advanceTime`, which also settles promises between timers. */
export function createVirtualClock(startTimeMs = 0) {
	const fakeClock = createClock(startTimeMs);

	return {
		now: () => fakeClock.now,
		getMonotonicMs: () => fakeClock.now - startTimeMs,
		setTimeout: (callback, delayMs) => fakeClock.setTimeout(callback, delayMs),
		clearTimeout: (timerId) => fakeClock.clearTimeout(timerId),
		advanceTime: (durationMs) => fakeClock.tickAsync(durationMs),
	};
}
