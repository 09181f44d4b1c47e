export function createNamedTimers(clock) {
	const timerIdsByName = new Map();

	function cancelTimer(name) {
		if (timerIdsByName.has(name)) {
			clock.clearTimeout(timerIdsByName.get(name));
			timerIdsByName.delete(name);
		}
	}

	/** Replaces a running timer of the same `name`. A negative `delayMs` counts as 0. */
	function startTimer(name, delayMs, callback) {
		cancelTimer(name);
		timerIdsByName.set(name, clock.setTimeout(callback, Math.max(0, delayMs)));
	}

	function cancelAllTimers() {
		[...timerIdsByName.keys()].forEach(cancelTimer);
	}

	return { startTimer, cancelTimer, cancelAllTimers };
}
