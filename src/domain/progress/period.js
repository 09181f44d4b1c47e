// A period is `{ endDate, dayCount }`: the `dayCount` local days that end with `endDate`.
import { addDays } from '../time/localDate.js';

export function getPeriodStartDate({ endDate, dayCount }) {
	return addDays(endDate, 1 - dayCount);
}

/** `activities` are calls, repair sessions or drill sessions. */
export function filterByPeriod(activities, period) {
	const startDate = getPeriodStartDate(period);
	return activities.filter(({ localDate }) => localDate >= startDate && localDate <= period.endDate);
}

/** Returns `[{ date, callRecords }]` by `localDate`. Groups and calls keep the order of `callRecords`. */
export function groupCallsByDate(callRecords) {
	const groupsByDate = new Map();
	for (const callRecord of callRecords) {
		const date = callRecord.localDate;
		if (!groupsByDate.has(date)) {
			groupsByDate.set(date, { date, callRecords: [] });
		}
		groupsByDate.get(date).callRecords.push(callRecord);
	}
	return [...groupsByDate.values()];
}
