export const DOUBLE_TAP_INTERVAL_MS = 350;
export const LONG_PRESS_DURATION_MS = 600;
const SAME_POSITION_RADIUS = 44;

// Shared by all controls: a repeated tap reaches whichever control replaced the first one.
let lastActionTimeMs = -Infinity;
let lastTapPosition = {};

export function isSecondTap({ timeStamp }) {
	return Math.abs(timeStamp - lastActionTimeMs) < DOUBLE_TAP_INTERVAL_MS;
}

/** False for a press without coordinates, such as one from a keyboard. */
export function isAtLastTapPosition({ nativeEvent: { pageX, pageY } }) {
	return Math.hypot(pageX - lastTapPosition.pageX, pageY - lastTapPosition.pageY) < SAME_POSITION_RADIUS;
}

export function recordTap({ timeStamp, nativeEvent: { pageX, pageY } }, { allowsRapidTaps }) {
	lastTapPosition = { pageX, pageY };
	if (!allowsRapidTaps) {
		lastActionTimeMs = timeStamp;
	}
}
