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

/** Returns `[{ date, calls }]` by `localDate`. Groups and calls keep the order of `calls`. */
export function groupCallsByDate(calls) {
	const groupsByDate = new Map();
	for (const callRecord of calls) {
		const date = callRecord.localDate;
		if (!groupsByDate.has(date)) {
			groupsByDate.set(date, { date, calls: [] });
		}
		groupsByDate.get(date).calls.push(callRecord);
	}
	return [...groupsByDate.values()];
}
