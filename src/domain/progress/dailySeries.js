// A period is `{ today, dayCount }`: the `dayCount` local days that end with `today`.
import { getScoredCalls } from '../debrief/callRecords.js';
import { calculateMean } from '../math/statistics.js';
import { addDays, countDaysBetween } from '../time/localDate.js';
import { groupCallsByDate } from './callGroups.js';

export function getPeriodStartDate({ today, dayCount }) {
	return addDays(today, 1 - dayCount);
}

function calculateMetricMean(calls, metricName) {
	return calculateMean(calls.map((call) => call.metrics[metricName]));
}

/**
 * Returns one point for each day of `period` that has a scored call, oldest first, with that day's mean metrics.
 * `dayIndex` is 0 on the first day of `period`.
 */
export function buildDailySeries(calls, period) {
	const startDate = getPeriodStartDate(period);
	const periodCalls = calls.filter(({ localDate }) => localDate >= startDate && localDate <= period.today);

	return groupCallsByDate(getScoredCalls(periodCalls)).map((group) => ({
		date: group.date,
		dayIndex: countDaysBetween(startDate, group.date),
		callCount: group.calls.length,
		wpm: calculateMetricMean(group.calls, 'wpm'),
		hesitationsPerMin: calculateMetricMean(group.calls, 'hesitationsPerMin'),
		avgLatencyMs: calculateMetricMean(group.calls, 'avgLatencyMs'),
	}));
}
