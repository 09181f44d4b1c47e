import { DAY_MS } from '../time/units.js';

const MAX_CACHE_AGE_MS = DAY_MS;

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
