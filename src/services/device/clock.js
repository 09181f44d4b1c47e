/** The only source of time and timers, so that tests and benchmarks can run on virtual time. */
export const systemClock = {
	now: () => Date.now(),
	/** For durations: unlike `now`, it does not move when the user or the network sets the time. */
	getMonotonicMs: () => performance.now(),
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
	clearTimeout: (timerId) => clearTimeout(timerId),
};
