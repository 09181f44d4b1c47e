import { DateTime } from 'luxon';

// A local date is a 'YYYY-MM-DD' string in the device's time zone. Local dates sort and compare as strings.

/** `instant` is a Date, epoch milliseconds or an ISO datetime. */
export function getLocalDate(instant) {
	return DateTime.fromJSDate(new Date(instant)).toISODate();
}

export function addDays(localDate, dayCount) {
	return DateTime.fromISO(localDate).plus({ days: dayCount }).toISODate();
}

export function countDaysBetween(startLocalDate, endLocalDate) {
	return Math.round(DateTime.fromISO(endLocalDate).diff(DateTime.fromISO(startLocalDate), 'days').days);
}

export function getStartOfDay(localDate) {
	return DateTime.fromISO(localDate).toJSDate();
}
