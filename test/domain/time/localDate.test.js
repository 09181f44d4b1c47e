import { addDays, getLocalDate } from '../../../src/domain/time/localDate.js';

describe('getLocalDate in Rome', () => {
	it.each([
		['2027-01-08T22:59:59.999Z', '2027-01-08'],
		['2027-01-08T23:00:00.000Z', '2027-01-09'],
		['2027-07-31T21:59:59.999Z', '2027-07-31'],
		['2027-07-31T22:00:00.000Z', '2027-08-01'],
		['2026-12-31T23:00:00.000Z', '2027-01-01'],
	])('converts %s to %s', (instant, expectedDate) => {
		expect(getLocalDate(instant)).toBe(expectedDate);
	});
});

describe('addDays', () => {
	it.each([
		['the start of daylight saving', '2027-03-28', 1, '2027-03-29'],
		['the end of daylight saving', '2027-10-31', 1, '2027-11-01'],
		['a leap day', '2028-02-28', 2, '2028-03-01'],
		['a new year, backwards', '2027-01-01', -1, '2026-12-31'],
	])('crosses %s', (description, localDate, dayCount, expectedDate) => {
		expect(addDays(localDate, dayCount)).toBe(expectedDate);
	});
});
