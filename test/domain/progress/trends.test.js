import {
	buildDailySeries,
	calculateRecentMeans,
	compareFirstAndLastCalls,
} from '../../../src/domain/progress/trends.js';
import { buildCallHistory, DECLINING_CALL_RESULTS, FIVE_CALL_RESULTS } from '../../support/callHistories.js';

describe('buildDailySeries', () => {
	it('averages the results of the calls of one day', () => {
		const callRecords = buildCallHistory([
			{ daysAgo: 0, score: 60, wpm: 100, hesitationsPerMin: 2, avgLatencyMs: 1000 },
			{ daysAgo: 0, score: 80, wpm: 120, hesitationsPerMin: 5, avgLatencyMs: 2000 },
		]);

		expect(buildDailySeries(callRecords)).toMatchObject([
			{ date: '2027-01-08', callCount: 2, score: 70, wpm: 110, hesitationsPerMin: 3.5, avgLatencyMs: 1500 },
		]);
	});

	it('counts days from the first call and has no point for a day without calls', () => {
		const series = buildDailySeries(buildCallHistory(FIVE_CALL_RESULTS));

		expect(series.map((point) => point.dayIndex)).toEqual([0, 1, 3, 5, 6]);
	});

	it('orders points by localDate when a later call has an earlier one', () => {
		const callRecords = buildCallHistory([{ daysAgo: 0 }, { daysAgo: 0, localDate: '2027-01-07' }]);

		expect(buildDailySeries(callRecords).map((point) => point.date)).toEqual(['2027-01-07', '2027-01-08']);
	});
});

describe('calculateRecentMeans', () => {
	it('averages the last 3 of 5 calls', () => {
		expect(calculateRecentMeans(buildCallHistory(FIVE_CALL_RESULTS))).toEqual({
			callCount: 3,
			score: 66,
			wpm: 100,
			hesitationsPerMin: 5,
			avgLatencyMs: 2800,
		});
	});
});

describe('compareFirstAndLastCalls', () => {
	it('is null with 5 calls', () => {
		expect(compareFirstAndLastCalls(buildCallHistory(FIVE_CALL_RESULTS))).toBeNull();
	});

	it('lists the changes between the first and the last 3 calls, largest first', () => {
		const { changes } = compareFirstAndLastCalls(buildCallHistory(DECLINING_CALL_RESULTS));

		expect(changes).toMatchObject([
			{ metricName: 'avgLatencyMs', difference: 1400, trend: 'worse' },
			{ metricName: 'score', difference: -18, trend: 'worse' },
			{ metricName: 'wpm', difference: -2, trend: 'equal' },
			{ metricName: 'hesitationsPerMin', difference: 0.1, trend: 'equal' },
		]);
	});

	it.each([
		{ metricName: 'score', first: 70, last: 73, expected: 'equal' },
		{ metricName: 'score', first: 70, last: 74, expected: 'better' },
		{ metricName: 'hesitationsPerMin', first: 2.3, last: 1.8, expected: 'better' },
		{ metricName: 'wpm', first: 115, last: 140, expected: 'equal' },
		{ metricName: 'wpm', first: 140, last: 170, expected: 'worse' },
	])('rates $metricName from $first to $last as $expected', ({ metricName, first, last, expected }) => {
		const callRecords = buildCallHistory(
			[first, first, first, last, last, last].map((value) => ({ daysAgo: 0, [metricName]: value }))
		);

		expect(compareFirstAndLastCalls(callRecords).changes[0]).toMatchObject({ metricName, trend: expected });
	});
});
