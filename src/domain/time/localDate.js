import { DateTime } from 'luxon';
import { DAY_MS } from './units.js';

// A local date is a 'YYYY-MM-DD' string in the device's time zone. Local dates sort and compare as strings.

/** `instant` is a Date, epoch milliseconds or an ISO datetime. */
export function getLocalDate(instant) {
	return DateTime.fromJSDate(new Date(instant)).toISODate();
}

export function addDays(localDate, dayCount) {
	return DateTime.fromISO(localDate).plus({ days: dayCount }).toISODate();
}

export function countDaysBetween(startLocalDate, endLocalDate) {
	// A local date parses as midnight UTC, where every day has the same length.
	return (Date.parse(endLocalDate) - Date.parse(startLocalDate)) / DAY_MS;
}

export function getStartOfDay(localDate) {
	return DateTime.fromISO(localDate).toJSDate();
}
