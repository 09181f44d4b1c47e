// `activityRecords` is the stored `{ calls, repairSessions, drillSessions }`.
import { getTrialReminderTimeMs, isTrialEnding } from '../access/trial.js';
import { addDays, getLocalDate, getStartOfDay } from '../time/localDate.js';
import { countPracticeMinutes } from './activity.js';
import { summarizePeriod } from './totals.js';

const WEEK_DAY_COUNT = 7;
const MONDAY_INDEX = 1;

function getMonday(localDate) {
	const daysSinceMonday =
		(getStartOfDay(localDate).getDay() - MONDAY_INDEX + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
	return addDays(localDate, -daysSinceMonday);
}

/** Returns `[{ date, practiceMinutes }]` from Monday to Sunday of the week of `today`. */
export function buildWeekDays(activityRecords, today) {
	return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
		const date = addDays(getMonday(today), index);
		return { date, practiceMinutes: countPracticeMinutes(activityRecords, date) };
	});
}

/**
 * Returns the last day of the week that Home sums up: today while the trial is ending, yesterday on a Monday,
 * otherwise null. `dismissedOn` is the local date on which the user last closed a summary, or null.
 */
export function getSummaryEndDate({ entitlement, dismissedOn, nowMs }) {
	const today = getLocalDate(nowMs);
	const isDismissedSince = (localDate) => dismissedOn !== null && dismissedOn >= localDate;

	if (isTrialEnding(entitlement, nowMs)) {
		return isDismissedSince(getLocalDate(getTrialReminderTimeMs(entitlement))) ? null : today;
	}
	return today === getMonday(today) && !isDismissedSince(today) ? addDays(today, -1) : null;
}

/** Returns the summary of the seven days up to `endDate` with their `bestCall`, or null when they had no practice. */
export function summarizeWeek(activityRecords, endDate) {
	const period = { endDate, dayCount: WEEK_DAY_COUNT };
	const summary = summarizePeriod(activityRecords, period);
	const [bestCall = null] = [...summary.scoredCalls].sort((first, second) => second.score - first.score);

	return summary.practiceMinutes === 0 ? null : { ...summary, period, bestCall };
}
