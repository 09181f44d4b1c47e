import { DAY_MS, MINUTE_MS } from '../time/units.js';
import { isInTrial } from './trial.js';

const MAX_CACHE_AGE_MS = DAY_MS;
// Google Play refunds a purchase that is not verified within this time.
const MAX_PURCHASE_INTENT_AGE_MS = 3 * DAY_MS;
// A store's server API can report a new purchase as inactive. After this time that answer is final.
const MAX_ACTIVATION_DELAY_MS = 10 * MINUTE_MS;

/** Every subscription status, with the access that it gives to paid features. */
export const ACCESS_BY_SUBSCRIPTION_STATUS = {
	trial: 'granted',
	active: 'granted',
	gracePeriod: 'granted',
	activating: 'unverified',
	unverified: 'unverified',
	paymentPending: 'inactive',
	onHold: 'inactive',
	boundElsewhere: 'inactive',
	expired: 'inactive',
	none: 'inactive',
};

// A cache dated in the future is stale, so setting the clock back does not extend it.
function isCacheFresh({ verifiedAt }, nowMs) {
	const cacheAgeMs = nowMs - Date.parse(verifiedAt);
	return cacheAgeMs >= 0 && cacheAgeMs <= MAX_CACHE_AGE_MS;
}

function getActiveStatus(entitlement) {
	if (entitlement.hasPaymentIssue) {
		return 'gracePeriod';
	}
	return isInTrial(entitlement) ? 'trial' : 'active';
}

function getInactiveStatus({ isBoundElsewhere, hasPaymentIssue, expiresAt }) {
	if (isBoundElsewhere) {
		return 'boundElsewhere';
	}
	if (hasPaymentIssue) {
		return 'onHold';
	}
	return expiresAt ? 'expired' : 'none';
}

/** `purchaseIntent` is null, or `{ status: 'started' | 'pending' | 'purchased', createdAt }`. */
export function isPurchaseInProgress(purchaseIntent, nowMs) {
	return (
		purchaseIntent !== null && nowMs - Date.parse(purchaseIntent.createdAt) <= MAX_PURCHASE_INTENT_AGE_MS
	);
}

/** Returns true while an inactive entitlement does not disprove the purchase of `purchaseIntent`. */
export function isActivationExpected(purchaseIntent, nowMs) {
	return (
		purchaseIntent?.status === 'purchased' &&
		nowMs - Date.parse(purchaseIntent.createdAt) <= MAX_ACTIVATION_DELAY_MS
	);
}

/** Returns a key of ACCESS_BY_SUBSCRIPTION_STATUS. The cached `entitlement` is null until it is verified. */
export function getSubscriptionStatus({ entitlement, purchaseIntent, unsettledReceipts }, nowMs) {
	if (entitlement?.active && isCacheFresh(entitlement, nowMs)) {
		return getActiveStatus(entitlement);
	}
	const purchaseStatus = isPurchaseInProgress(purchaseIntent, nowMs) ? purchaseIntent.status : null;
	if (purchaseStatus === 'purchased') {
		return 'activating';
	}
	if (purchaseStatus === 'pending') {
		return 'paymentPending';
	}
	if (entitlement === null || entitlement.active || unsettledReceipts.length > 0) {
		return 'unverified';
	}
	return getInactiveStatus(entitlement);
}
