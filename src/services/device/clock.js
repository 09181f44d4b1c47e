/** The only source of time and timers, so that tests and benchmarks can run on virtual time. */
export const systemClock = {
	now: () => Date.now(),
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
	clearTimeout: (timerId) => clearTimeout(timerId),
};
