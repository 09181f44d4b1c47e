/** Returns 'monthly' or 'annual', or null when `productId` is not in `productIds`. */
export function findPlanId(productIds, productId) {
	return Object.keys(productIds).find((planId) => productIds[planId] === productId) ?? null;
}
