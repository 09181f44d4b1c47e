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

/** Sums the whole milliseconds for which it runs. A virtual `clock`, which nobody sets, needs no `getMonotonicMs`. */
export function createStopwatch(clock) {
	const readTimeMs = () => clock.getMonotonicMs?.() ?? clock.now();
	let accumulatedMs = 0;
	let startedAtMs = null;

	function getElapsedMs() {
		return accumulatedMs + (startedAtMs === null ? 0 : Math.round(readTimeMs() - startedAtMs));
	}

	function setRunning(isRunning) {
		accumulatedMs = getElapsedMs();
		startedAtMs = isRunning ? readTimeMs() : null;
	}

	return { getElapsedMs, setRunning };
}
