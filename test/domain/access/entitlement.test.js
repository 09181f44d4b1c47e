import { getSubscriptionStatus } from '../../../src/domain/access/entitlement.js';

const VERIFIED_AT = '2027-01-08T09:00:00.000Z';
const ACTIVE_ENTITLEMENT = { active: true, plan: 'annual', verifiedAt: VERIFIED_AT };
const INACTIVE_ENTITLEMENT = { active: false, plan: 'none', expiresAt: null, verifiedAt: VERIFIED_AT };
const PENDING_INTENT = { status: 'pending', createdAt: VERIFIED_AT };

function getStatus(state, now = VERIFIED_AT) {
	return getSubscriptionStatus(
		{ entitlement: INACTIVE_ENTITLEMENT, purchaseIntent: null, unsettledReceipts: [], ...state },
		Date.parse(now)
	);
}

describe('getSubscriptionStatus', () => {
	it.each([
		['just verified', '2027-01-08T09:00:00.000Z', 'active'],
		['exactly 24 h old', '2027-01-09T09:00:00.000Z', 'active'],
		['1 ms older than 24 h', '2027-01-09T09:00:00.001Z', 'unverified'],
		['dated 1 ms in the future', '2027-01-08T08:59:59.999Z', 'unverified'],
	])('treats an active cache that is %s, at %s, as %s', (description, now, expectedStatus) => {
		expect(getStatus({ entitlement: ACTIVE_ENTITLEMENT }, now)).toBe(expectedStatus);
	});

	it('is unverified without a cache', () => {
		expect(getStatus({ entitlement: null })).toBe('unverified');
	});

	it('trusts an inactive cache of any age', () => {
		expect(getStatus({}, '2027-03-01T09:00:00.000Z')).toBe('none');
	});

	it('does not trust an inactive cache while a receipt is unsettled', () => {
		expect(getStatus({ unsettledReceipts: [{ store: 'appStore', token: 'token-1' }] })).toBe('unverified');
	});

	it('ignores a purchase that was started and never paid', () => {
		expect(getStatus({ purchaseIntent: { ...PENDING_INTENT, status: 'started' } })).toBe('none');
	});

	it('prefers an active subscription to a pending payment', () => {
		expect(getStatus({ entitlement: ACTIVE_ENTITLEMENT, purchaseIntent: PENDING_INTENT })).toBe('active');
	});

	it.each([
		['2027-01-11T09:00:00.000Z', 'paymentPending'],
		['2027-01-11T09:00:00.001Z', 'none'],
	])('keeps a payment pending for 3 days: at %s it is %s', (now, expectedStatus) => {
		expect(getStatus({ purchaseIntent: PENDING_INTENT }, now)).toBe(expectedStatus);
	});
});
