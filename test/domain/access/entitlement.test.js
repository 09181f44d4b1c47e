import { getAccessStatus, isTransferAllowed } from '../../../src/domain/access/entitlement.js';

const VERIFIED_AT = '2027-01-08T09:00:00.000Z';

describe('getAccessStatus', () => {
	it.each([
		['just verified', '2027-01-08T09:00:00.000Z', 'granted'],
		['exactly 24 h old', '2027-01-09T09:00:00.000Z', 'granted'],
		['1 ms older than 24 h', '2027-01-09T09:00:00.001Z', 'unverified'],
		['dated 1 ms in the future', '2027-01-08T08:59:59.999Z', 'unverified'],
	])('treats an active cache that is %s, at %s, as %s', (description, now, expectedStatus) => {
		expect(getAccessStatus({ active: true, verifiedAt: VERIFIED_AT }, Date.parse(now))).toBe(expectedStatus);
	});

	it('is unverified without a cache', () => {
		expect(getAccessStatus(null, Date.parse(VERIFIED_AT))).toBe('unverified');
	});

	it('stays inactive however old an inactive cache is', () => {
		const entitlement = { active: false, verifiedAt: VERIFIED_AT };

		expect(getAccessStatus(entitlement, Date.parse('2027-03-01T09:00:00.000Z'))).toBe('inactive');
	});
});

describe('isTransferAllowed', () => {
	it.each([
		['2027-01-11T09:00:00.000Z', true],
		['2027-01-11T09:00:00.001Z', false],
	])('accepts a purchase intent for 3 days: at %s it is %s', (now, isExpected) => {
		expect(isTransferAllowed({ createdAt: '2027-01-08T09:00:00.000Z' }, Date.parse(now))).toBe(isExpected);
	});

	it('is false without a purchase intent', () => {
		expect(isTransferAllowed(null, 0)).toBe(false);
	});
});
