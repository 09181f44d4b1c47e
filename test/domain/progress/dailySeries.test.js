import { buildDailySeries } from '../../../src/domain/progress/dailySeries.js';
import { buildCall, buildMetrics } from '../../support/recordBuilders.js';

const WEEK = { today: '2027-01-08', dayCount: 7 };

function buildCallAt(startedAt, metrics) {
	return buildCall({ id: startedAt, startedAt, metrics: buildMetrics(metrics) });
}

describe('buildDailySeries', () => {
	it('averages the metrics of the calls of one day', () => {
		const calls = [
			buildCallAt('2027-01-08T08:00:00.000Z', { wpm: 100, hesitationsPerMin: 2, avgLatencyMs: 1000 }),
			buildCallAt('2027-01-08T16:00:00.000Z', { wpm: 120, hesitationsPerMin: 5, avgLatencyMs: 2000 }),
		];

		const series = buildDailySeries(calls, WEEK);

		expect(series).toEqual([
			{ date: '2027-01-08', dayIndex: 6, callCount: 2, wpm: 110, hesitationsPerMin: 3.5, avgLatencyMs: 1500 },
		]);
	});

	it('orders points by date and has none for a day without calls', () => {
		const calls = [buildCallAt('2027-01-07T08:00:00.000Z'), buildCallAt('2027-01-03T08:00:00.000Z')];

		const series = buildDailySeries(calls, WEEK);

		expect(series.map((point) => point.dayIndex)).toEqual([1, 5]);
	});

	it.each([
		{ dayCount: 7, lastExcluded: '2027-01-01T22:59:59.999Z', firstIncluded: '2027-01-01T23:00:00.000Z' },
		{ dayCount: 30, lastExcluded: '2026-12-09T22:59:59.999Z', firstIncluded: '2026-12-09T23:00:00.000Z' },
		{ dayCount: 90, lastExcluded: '2026-10-10T21:59:59.999Z', firstIncluded: '2026-10-10T22:00:00.000Z' },
	])('starts $dayCount days at local midnight', ({ dayCount, lastExcluded, firstIncluded }) => {
		const calls = [buildCallAt(lastExcluded), buildCallAt(firstIncluded)];

		const series = buildDailySeries(calls, { today: '2027-01-08', dayCount });

		expect(series).toMatchObject([{ dayIndex: 0, callCount: 1 }]);
	});

	it('gives today the last index across a daylight-saving change', () => {
		const series = buildDailySeries([buildCall()], { today: '2027-01-08', dayCount: 90 });

		expect(series).toMatchObject([{ dayIndex: 89 }]);
	});

	it('ignores a call dated after today', () => {
		expect(buildDailySeries([buildCallAt('2027-01-08T23:00:00.000Z')], WEEK)).toEqual([]);
	});

	it.each(['live', 'processing', 'failed', 'abandoned'])('ignores a call with status %s', (status) => {
		expect(buildDailySeries([buildCall({ status })], WEEK)).toEqual([]);
	});

	it.each([
		{ wordCount: 19, pointCount: 0 },
		{ wordCount: 20, pointCount: 1 },
	])('has $pointCount points for a call of $wordCount words', ({ wordCount, pointCount }) => {
		const calls = [buildCall({ metrics: buildMetrics({ wordCount }) })];

		expect(buildDailySeries(calls, WEEK)).toHaveLength(pointCount);
	});
});
