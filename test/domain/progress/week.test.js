import { buildWeekDays, getSummaryEndDate } from '../../../src/domain/progress/week.js';

const NO_ACTIVITY = { callRecords: [], repairSessions: [], drillSessions: [] };
// It ends on Friday 15 January.
const TRIAL = { plan: 'trial', expiresAt: '2027-01-15T09:00:00.000Z' };

function getEndDateOn(today, { entitlement = null, dismissedOn }) {
	return getSummaryEndDate({ entitlement, dismissedOn, nowMs: Date.parse(`${today}T12:00:00`) });
}

describe('buildWeekDays', () => {
	it.each(['2026-12-28', '2027-01-01', '2027-01-03'])('runs from Monday to Sunday on %s', (today) => {
		const dates = buildWeekDays(NO_ACTIVITY, today).map(({ date }) => date);

		expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
	});
});

describe('getSummaryEndDate', () => {
	it.each([
		{ today: '2027-01-11', dismissedOn: null, expected: '2027-01-10' },
		{ today: '2027-01-11', dismissedOn: '2027-01-04', expected: '2027-01-10' },
		{ today: '2027-01-11', dismissedOn: '2027-01-11', expected: null },
		{ today: '2027-01-12', dismissedOn: null, expected: null },
	])('is $expected on $today when dismissedOn is $dismissedOn', ({ today, dismissedOn, expected }) => {
		expect(getEndDateOn(today, { dismissedOn })).toBe(expected);
	});

	it.each([
		{ today: '2027-01-12', dismissedOn: null, expected: null },
		{ today: '2027-01-13', dismissedOn: '2027-01-11', expected: '2027-01-13' },
		{ today: '2027-01-14', dismissedOn: '2027-01-13', expected: null },
	])(
		'is $expected on $today of a trial when dismissedOn is $dismissedOn',
		({ today, dismissedOn, expected }) => {
			expect(getEndDateOn(today, { entitlement: TRIAL, dismissedOn })).toBe(expected);
		}
	);
});
