// In this module `callRecords` holds scored calls, oldest first.
import { compareMetric } from '../debrief/metricComparison.js';
import { calculateMean, removeFloatingPointError } from '../math.js';
import { countDaysBetween } from '../time/localDate.js';
import { groupCallsByDate } from './period.js';

export const COMPARED_CALL_COUNT = 3;
export const MIN_COMPARISON_CALL_COUNT = 2 * COMPARED_CALL_COUNT;

// A smaller difference is neither better nor worse. These are also the units in which changes are ranked.
const MIN_DIFFERENCES = { avgLatencyMs: 200, hesitationsPerMin: 0.5, score: 4, wpm: 5 };
const METRIC_NAMES = Object.keys(MIN_DIFFERENCES);

function calculateMeans(callRecords) {
	const results = callRecords.map(({ metrics, score }) => ({ ...metrics, score }));
	return Object.fromEntries(
		METRIC_NAMES.map((metricName) => [metricName, calculateMean(results.map((result) => result[metricName]))])
	);
}

function calculateMeanDifficulty(callRecords) {
	return calculateMean(callRecords.map((callRecord) => callRecord.difficulty));
}

function getMedianDate(callRecords) {
	return callRecords[Math.floor(callRecords.length / 2)].localDate;
}

function buildChange(metricName, lastMean, firstMean) {
	const comparison = compareMetric(metricName, lastMean, firstMean);
	const difference = removeFloatingPointError(comparison.difference);
	const magnitude = Math.abs(difference) / MIN_DIFFERENCES[metricName];
	const isStable = magnitude < 1;
	return { metricName, difference, magnitude, isStable, trend: isStable ? 'equal' : comparison.trend };
}

/** Returns one point for each day with calls, with that day's means. `dayIndex` is 0 on the first of those days. */
export function buildDailySeries(callRecords) {
	// After travel, a later call can have an earlier `localDate`.
	const groups = groupCallsByDate(callRecords).sort((first, second) =>
		countDaysBetween(second.date, first.date)
	);

	return groups.map((group) => ({
		date: group.date,
		dayIndex: countDaysBetween(groups[0].date, group.date),
		callCount: group.callRecords.length,
		...calculateMeans(group.callRecords),
	}));
}

/** Returns the means of the last three calls, or of all when there are fewer, with their `callCount`. */
export function calculateRecentMeans(callRecords) {
	const lastCalls = callRecords.slice(-COMPARED_CALL_COUNT);
	return { callCount: lastCalls.length, ...calculateMeans(lastCalls) };
}

/**
 * Compares the means of the last and the first three calls, or returns null with fewer than six.
 * `changes` has one `{ metricName, difference, isStable, trend }` for each metric, largest first.
 */
export function compareFirstAndLastCalls(callRecords) {
	if (callRecords.length < MIN_COMPARISON_CALL_COUNT) {
		return null;
	}
	const firstCalls = callRecords.slice(0, COMPARED_CALL_COUNT);
	const lastCalls = callRecords.slice(-COMPARED_CALL_COUNT);
	const firstMeans = calculateMeans(firstCalls);
	const lastMeans = calculateMeans(lastCalls);
	const changes = METRIC_NAMES.map((name) => buildChange(name, lastMeans[name], firstMeans[name]));

	return {
		changes: changes.sort((first, second) => second.magnitude - first.magnitude),
		firstCallsDate: getMedianDate(firstCalls),
		lastCallsDate: getMedianDate(lastCalls),
		hasDifficultyRisen: calculateMeanDifficulty(lastCalls) > calculateMeanDifficulty(firstCalls),
	};
}
