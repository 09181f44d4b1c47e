// `records` is the stored `{ calls, repairSessions, drillSessions }`.
import { calculateSum } from '../records/statistics.js';
import { addDays, getLocalDate, getStartOfDay } from '../time/localDate.js';

/** Counts consecutive days with a debriefed call, a review or a finished drill. The streak survives until today ends. */
export function countStreakDays({ calls, repairSessions, drillSessions }, today) {
	const activities = [...calls.filter((call) => call.status === 'done'), ...repairSessions, ...drillSessions];
	const activeDates = new Set(activities.map((activity) => getLocalDate(activity.startedAt)));

	let dayCount = activeDates.has(today) ? 1 : 0;
	for (let date = addDays(today, -1); activeDates.has(date); date = addDays(date, -1)) {
		dayCount += 1;
	}
	return dayCount;
}

export function countPracticeMinutes({ calls, repairSessions, drillSessions }, localDate) {
	const dayStart = getStartOfDay(localDate).toISOString();
	const dayEnd = getStartOfDay(addDays(localDate, 1)).toISOString();
	const durationsSec = [...calls, ...repairSessions, ...drillSessions]
		.filter((activity) => activity.startedAt >= dayStart && activity.startedAt < dayEnd)
		.map((activity) => activity.durationSec);

	return Math.floor(calculateSum(durationsSec) / 60);
}
