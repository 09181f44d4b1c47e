import { DAY_MS } from './units.js';

// A local date is a 'YYYY-MM-DD' string in the device's time zone. Local dates sort and compare as strings.
// `Date.parse` reads one as midnight UTC, where every day has the same length.

function padTwoDigits(number) {
	return String(number).padStart(2, '0');
}

/** `instant` is a Date, epoch milliseconds or an ISO datetime. */
export function getLocalDate(instant) {
	const date = new Date(instant);
	return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns 'HH:mm' in the device's time zone. */
export function getLocalTime(instant) {
	const date = new Date(instant);
	return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

export function addDays(localDate, dayCount) {
	const [date] = new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().split('T');
	return date;
}

export function countDaysBetween(startLocalDate, endLocalDate) {
	return (Date.parse(endLocalDate) - Date.parse(startLocalDate)) / DAY_MS;
}

/** Returns the Date of local midnight: `Date` reads a datetime without an offset as local time. */
export function getStartOfDay(localDate) {
	return new Date(`${localDate}T00:00:00`);
}
