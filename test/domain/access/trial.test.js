import { getTrialDates, isTrialEnding } from '../../../src/domain/access/trial.js';

const EXPIRES_AT = '2027-01-15T09:00:00.000Z';

describe('getTrialDates', () => {
	it('sets the reminder 2 days before the first charge, across a month boundary', () => {
		expect(getTrialDates('2027-01-25', 7)).toEqual({
			reminderDate: '2027-01-30',
			firstChargeDate: '2027-02-01',
		});
	});
});

describe('isTrialEnding', () => {
	it.each([
		['2027-01-13T08:59:59.999Z', false],
		['2027-01-13T09:00:00.000Z', true],
		['2027-01-15T08:59:59.999Z', true],
		['2027-01-15T09:00:00.000Z', false],
	])('covers the last 48 h of a trial: at %s it is %s', (now, isExpected) => {
		expect(isTrialEnding({ plan: 'trial', expiresAt: EXPIRES_AT }, Date.parse(now))).toBe(isExpected);
	});

	it('is false for a paid plan that is about to renew', () => {
		expect(isTrialEnding({ plan: 'monthly', expiresAt: EXPIRES_AT }, Date.parse('2027-01-14'))).toBe(false);
	});
});
