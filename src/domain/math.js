export function calculateSum(values) {
	return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty array. */
export function calculateMean(values) {
	return values.length === 0 ? 0 : calculateSum(values) / values.length;
}

export function clampValue(value, { min, max }) {
	return Math.min(max, Math.max(min, value));
}

/** Returns 1 at `full`, 0 at `zero` and a linear value between them, clamped beyond both. */
export function scaleLinearly(value, { full, zero }) {
	return clampValue((value - zero) / (full - zero), { min: 0, max: 1 });
}

/** Turns 19.499999999999996 into 19.5, so that rounding gives the result of exact arithmetic. */
export function removeFloatingPointError(value) {
	return Number(value.toFixed(9));
}
