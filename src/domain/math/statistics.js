export function calculateSum(values) {
	return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty array. */
export function calculateMean(values) {
	return values.length === 0 ? 0 : calculateSum(values) / values.length;
}
