/** Returns 'monthly' or 'annual', or null when `productId` is not in `productIds`. */
export function findPlanId(productIds, productId) {
	return Object.keys(productIds).find((planId) => productIds[planId] === productId) ?? null;
}

/** Returns the `active` and `expiresAt` fields of a subscription. */
export function resolveAccess({ isGranted, startTimeMs, endTimeMs, nowMs }) {
	const hasEnded = endTimeMs <= nowMs;
	// Paid callables are gated on expiresAt, so a subscription that the store denies must not keep a future
	// endTimeMs. nowMs would be wrong too: each verification would restart the server's grace period.
	const expiresAtMs = isGranted || hasEnded ? endTimeMs : startTimeMs;
	return { active: isGranted && !hasEnded, expiresAt: new Date(expiresAtMs).toISOString() };
}
