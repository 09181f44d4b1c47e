import { filterByPeriod } from '../../../src/domain/progress/period.js';
import { buildCall } from '../../support/recordBuilders.js';

const WEEK = { endDate: '2027-01-08', dayCount: 7 };

describe('filterByPeriod', () => {
	it.each([
		{ dayCount: 7, lastExcludedDate: '2027-01-01', startDate: '2027-01-02' },
		{ dayCount: 30, lastExcludedDate: '2026-12-09', startDate: '2026-12-10' },
		{ dayCount: 90, lastExcludedDate: '2026-10-10', startDate: '2026-10-11' },
	])('starts $dayCount days on $startDate', ({ dayCount, lastExcludedDate, startDate }) => {
		const callRecords = [buildCall({ localDate: lastExcludedDate }), buildCall({ localDate: startDate })];

		expect(filterByPeriod(callRecords, { ...WEEK, dayCount })).toMatchObject([{ localDate: startDate }]);
	});

	it('ignores a call dated after endDate', () => {
		expect(filterByPeriod([buildCall({ localDate: '2027-01-09' })], WEEK)).toEqual([]);
	});
});
