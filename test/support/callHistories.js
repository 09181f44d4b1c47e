// Each list has the results of one account's calls, oldest first.
import { DAY_MS } from '../../src/domain/time/units.js';
import { buildCall, buildMetrics } from './recordBuilders.js';

/** The last three average 66 points, 100 words per minute, 5 hesitations per minute and 2.8 s. */
export const FIVE_CALL_RESULTS = [
	{ daysAgo: 6, score: 52, wpm: 88, hesitationsPerMin: 7, avgLatencyMs: 3600, patternIds: ['forSince'] },
	{ daysAgo: 5, score: 58, wpm: 91, hesitationsPerMin: 6.5, avgLatencyMs: 3300 },
	{ daysAgo: 3, score: 66, wpm: 97, hesitationsPerMin: 6, avgLatencyMs: 3000, patternIds: ['forSince'] },
	{ daysAgo: 1, score: 61, wpm: 99, hesitationsPerMin: 5, avgLatencyMs: 2900 },
	{ daysAgo: 0, score: 71, wpm: 104, hesitationsPerMin: 4, avgLatencyMs: 2500, patternIds: ['forSince'] },
];

/** One call a day. The last three are 27 steps ahead: +27 points, +27 words, -2.7 hesitations and -1.62 s. */
export const THIRTY_CALL_RESULTS = Array.from({ length: 30 }, (_, index) => ({
	daysAgo: 29 - index,
	score: 50 + index,
	wpm: 90 + index,
	hesitationsPerMin: 6 - index / 10,
	avgLatencyMs: 3560 - 60 * index,
}));

/** The first three average 78 points, 120 words, 3 hesitations and 1.6 s; the last three 60, 118, 3.1 and 3.0 s. */
export const DECLINING_CALL_RESULTS = [
	{ daysAgo: 16, score: 75, wpm: 118, hesitationsPerMin: 3, avgLatencyMs: 2000 },
	{ daysAgo: 14, score: 81, wpm: 122, hesitationsPerMin: 2.5, avgLatencyMs: 1300 },
	{ daysAgo: 11, score: 78, wpm: 120, hesitationsPerMin: 3.5, avgLatencyMs: 1500 },
	{ daysAgo: 8, score: 70, wpm: 115, hesitationsPerMin: 3, avgLatencyMs: 2400 },
	{ daysAgo: 5, score: 58, wpm: 117, hesitationsPerMin: 3.3, avgLatencyMs: 3500 },
	{ daysAgo: 3, score: 55, wpm: 116, hesitationsPerMin: 3, avgLatencyMs: 3600 },
	{ daysAgo: 1, score: 67, wpm: 121, hesitationsPerMin: 3, avgLatencyMs: 1900 },
];

/** Returns one call for each of `results`: `daysAgo`, with any metric or other field of a call. */
export function buildCallHistory(results, nowMs = Date.parse('2027-01-08T08:00:00.000Z')) {
	return results.map((result, index) => {
		const { daysAgo, wordCount, wpm, hesitations, hesitationsPerMin, avgLatencyMs, ...callFields } =
			buildMetrics(result);
		return buildCall({
			id: `call-${index + 1}`,
			startedAt: new Date(nowMs - daysAgo * DAY_MS).toISOString(),
			metrics: { wordCount, wpm, hesitations, hesitationsPerMin, avgLatencyMs },
			...callFields,
		});
	});
}
