export const DOUBLE_TAP_INTERVAL_MS = 350;

// Shared by all controls: the second tap of a double tap reaches whichever control replaced the first one.
let lastActionTimeMs = -Infinity;

export function isSecondTap(pressEvent) {
	return Math.abs(pressEvent.timeStamp - lastActionTimeMs) < DOUBLE_TAP_INTERVAL_MS;
}

export function recordActionTap(pressEvent) {
	lastActionTimeMs = pressEvent.timeStamp;
}
