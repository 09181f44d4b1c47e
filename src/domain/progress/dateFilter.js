import { addDays, getStartOfDay } from '../time/localDate.js';

/** Returns the `records` whose `startedAt` is on a local date from `firstDate` to `lastDate`, inclusive. */
export function filterByStartDate(records, { firstDate, lastDate }) {
	const startTime = getStartOfDay(firstDate).toISOString();
	const endTime = getStartOfDay(addDays(lastDate, 1)).toISOString();
	return records.filter(({ startedAt }) => startedAt >= startTime && startedAt < endTime);
}
