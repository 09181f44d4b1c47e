import { DRILL_ITEM_COUNT } from '../../../constants/drillModes.js';
import { calculateSum } from '../math.js';
import { addDays } from '../time/localDate.js';
import { MINUTE_MS, SECOND_MS } from '../time/units.js';
import { filterByPeriod } from './period.js';

function isDrillFinished(drillSession) {
	return drillSession.items === DRILL_ITEM_COUNT;
}

/** Counts consecutive days with a debriefed call, a review or a finished drill. The streak survives until today ends. */
export function countStreakDays({ callRecords, repairSessions, drillSessions }, today) {
	const activities = [
		...callRecords.filter((callRecord) => callRecord.status === 'done'),
		...repairSessions,
		...drillSessions.filter(isDrillFinished),
	];
	const activeDates = new Set(activities.map((activity) => activity.localDate));

	let dayCount = activeDates.has(today) ? 1 : 0;
	for (let date = addDays(today, -1); activeDates.has(date); date = addDays(date, -1)) {
		dayCount += 1;
	}
	return dayCount;
}

/** Counts the minutes of the `dayCount` local days that end with `endDate`. */
export function countPracticeMinutes({ callRecords, repairSessions, drillSessions }, endDate, dayCount = 1) {
	const activities = [callRecords, repairSessions, drillSessions].flatMap((records) =>
		filterByPeriod(records, { endDate, dayCount })
	);
	const durationSec = calculateSum(activities.map((activity) => activity.durationSec));

	return Math.floor((durationSec * SECOND_MS) / MINUTE_MS);
}

/** Returns the finished session of `mode` on `localDate` with the most correct answers, or null. */
export function findBestDrillSession(drillSessions, mode, localDate) {
	const [bestDrillSession = null] = drillSessions
		.filter((record) => record.localDate === localDate && record.mode === mode && isDrillFinished(record))
		.sort((first, second) => second.correct - first.correct);
	return bestDrillSession;
}
