import { getScoredCalls, isFullLengthCall } from '../debrief/callRecords.js';
import { sumContrastResults } from '../drills/drillSession.js';
import { calculateSum } from '../math.js';
import { countPracticeMinutes } from './activity.js';
import { filterByPeriod } from './period.js';
import { compareFirstAndLastCalls } from './trends.js';

export const MIN_CONTRAST_ITEM_COUNT = 3;

const MIN_LEARNED_REPETITIONS = 3;

/** Returns the scored calls of `period`, their comparison (null when they are too few) and the period's totals. */
export function summarizePeriod(activityRecords, period) {
	const periodCalls = filterByPeriod(activityRecords.callRecords, period);
	const scoredCalls = getScoredCalls(periodCalls);
	const repairSessions = filterByPeriod(activityRecords.repairSessions, period);

	return {
		callCount: periodCalls.filter(isFullLengthCall).length,
		scoredCalls,
		comparison: compareFirstAndLastCalls(scoredCalls),
		practiceMinutes: countPracticeMinutes(activityRecords, period.endDate, period.dayCount),
		reviewCount: calculateSum(repairSessions.map(({ reviewCount }) => reviewCount)),
	};
}

/** The count has no period, because a card does not store when it reached its `repetitions`. */
export function countLearnedPhrases(cards) {
	return cards.filter((card) => card.repetitions >= MIN_LEARNED_REPETITIONS).length;
}

/** Returns `[{ contrastId, percent }]`, highest first, for the ear contrasts with enough answers in `period`. */
export function getContrastAccuracies(drillSessions, period) {
	return Object.entries(sumContrastResults(filterByPeriod(drillSessions, period)))
		.filter(([, { itemCount }]) => itemCount >= MIN_CONTRAST_ITEM_COUNT)
		.map(([contrastId, { itemCount, correctCount }]) => ({
			contrastId,
			percent: Math.round((100 * correctCount) / itemCount),
		}))
		.sort((first, second) => second.percent - first.percent);
}
