import { DAY_MS } from '../time/units.js';

const MAX_CACHE_AGE_MS = DAY_MS;
// Google Play refunds a purchase that is not verified within this time.
const MAX_PURCHASE_INTENT_AGE_MS = 3 * DAY_MS;

export const INACTIVE_ENTITLEMENT = { active: false, plan: 'none', expiresAt: null };

/**
 * Returns 'granted', 'inactive' or 'unverified' for the cached `entitlement`, which may be null.
 * A cache dated in the future is unverified, so setting the clock back does not extend it.
 */
export function getAccessStatus(entitlement, nowMs) {
	if (entitlement === null) {
		return 'unverified';
	}
	if (!entitlement.active) {
		return 'inactive';
	}
	const cacheAgeMs = nowMs - Date.parse(entitlement.verifiedAt);
	return cacheAgeMs >= 0 && cacheAgeMs <= MAX_CACHE_AGE_MS ? 'granted' : 'unverified';
}

/** A subscription moves from another uid only to complete a recent `purchaseIntent`, which may be null. */
export function isTransferAllowed(purchaseIntent, nowMs) {
	return (
		purchaseIntent !== null && nowMs - Date.parse(purchaseIntent.createdAt) <= MAX_PURCHASE_INTENT_AGE_MS
	);
}

export function isBoundElsewhereError(error) {
	return error.details?.reason === 'subscriptionBoundElsewhere';
}
