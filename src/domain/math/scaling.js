export function clampValue(value, { min, max }) {
	return Math.min(max, Math.max(min, value));
}

/** Returns 1 at `full`, 0 at `zero` and a linear value between them, clamped beyond both. */
export function scaleLinearly(value, { full, zero }) {
	return clampValue((value - zero) / (full - zero), { min: 0, max: 1 });
}
