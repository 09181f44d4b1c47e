/** Turns 19.499999999999996 into 19.5, so that rounding gives the result of exact arithmetic. */
export function removeFloatingPointError(value) {
	return Number(value.toFixed(9));
}
