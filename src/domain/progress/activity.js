// `records` is the stored `{ calls, repairSessions, drillSessions }`.
import { DRILL_ITEM_COUNT } from '../../../constants/drillModes.js';
import { calculateSum } from '../math/statistics.js';
import { addDays } from '../time/localDate.js';
import { MINUTE_MS, SECOND_MS } from '../time/units.js';

/** Counts consecutive days with a debriefed call, a review or a finished drill. The streak survives until today ends. */
export function countStreakDays({ calls, repairSessions, drillSessions }, today) {
	const activities = [
		...calls.filter((callRecord) => callRecord.status === 'done'),
		...repairSessions,
		...drillSessions.filter((drillSession) => drillSession.items === DRILL_ITEM_COUNT),
	];
	const activeDates = new Set(activities.map((activity) => activity.localDate));

	let dayCount = activeDates.has(today) ? 1 : 0;
	for (let date = addDays(today, -1); activeDates.has(date); date = addDays(date, -1)) {
		dayCount += 1;
	}
	return dayCount;
}

export function countPracticeMinutes({ calls, repairSessions, drillSessions }, localDate) {
	const activities = [...calls, ...repairSessions, ...drillSessions].filter(
		(activity) => activity.localDate === localDate
	);
	const durationSec = calculateSum(activities.map((activity) => activity.durationSec));

	return Math.floor((durationSec * SECOND_MS) / MINUTE_MS);
}
