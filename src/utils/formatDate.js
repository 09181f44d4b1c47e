import { countDaysBetween } from '../domain/time/localDate.js';
import { capitalizeText } from './formatText.js';

// Text comes from Intl, because luxon's month names have been null on iOS. `new Date(localDate)` is midnight UTC,
// so formatting in UTC gives the same day even after the device changes time zone.
function createDateFormat(options) {
	return new Intl.DateTimeFormat('it-IT', { ...options, timeZone: 'UTC' });
}

const LONG_DATE_FORMAT = createDateFormat({ day: 'numeric', month: 'long' });
const SHORT_DATE_FORMAT = createDateFormat({ day: 'numeric', month: 'short' });
const WEEKDAY_DATE_FORMAT = createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
const SHORT_WEEKDAY_FORMAT = createDateFormat({ weekday: 'short', day: 'numeric' });

const RELATIVE_DAY_LABELS = { '-1': 'Ieri', 0: 'Oggi', 1: 'Domani' };
// "Uno", "otto" and "undici" start with a vowel, so the article before them is elided.
const ELIDED_DAYS = [1, 8, 11];
const ELIDED_ARTICLES = { il: 'l’', al: 'all’', dal: 'dall’' };

/** "8 gennaio" */
export function formatLongDate(localDate) {
	return LONG_DATE_FORMAT.format(new Date(localDate));
}

/** "8 gen" */
export function formatShortDate(localDate) {
	return SHORT_DATE_FORMAT.format(new Date(localDate));
}

/** "Venerdì 8 gennaio" */
export function formatWeekdayDate(localDate) {
	return capitalizeText(WEEKDAY_DATE_FORMAT.format(new Date(localDate)));
}

function formatFromToday(localDate, today, formatDate) {
	const [year] = localDate.split('-');
	const dateText = today.startsWith(year) ? formatDate(localDate) : `${formatDate(localDate)} ${year}`;
	return RELATIVE_DAY_LABELS[countDaysBetween(today, localDate)] ?? dateText;
}

/** "Ieri", "Oggi", "Domani" or "Venerdì 8 gennaio", with the year when it is not that of `today` */
export function formatRelativeDate(localDate, today) {
	return formatFromToday(localDate, today, formatWeekdayDate);
}

/** "Ieri", "Oggi", "Domani" or "5 gen", with the year when it is not that of `today` */
export function formatShortRelativeDate(localDate, today) {
	return formatFromToday(localDate, today, formatShortDate);
}

/** "3 giorni fa", "ieri", "oggi", "domani" or "fra 3 giorni" */
export function formatDayOffset(localDate, today) {
	const dayCount = countDaysBetween(today, localDate);
	const countText = dayCount > 0 ? `fra ${dayCount} giorni` : `${-dayCount} giorni fa`;
	return RELATIVE_DAY_LABELS[dayCount]?.toLowerCase() ?? countText;
}

/** ('il', '10 gennaio') -> "il 10 gennaio", ('al', '8 gen') -> "all’8 gen" */
export function prefixArticle(article, dateText) {
	return ELIDED_DAYS.includes(parseInt(dateText, 10))
		? `${ELIDED_ARTICLES[article]}${dateText}`
		: `${article} ${dateText}`;
}

/** "ven 8" */
export function formatShortWeekday(localDate) {
	return SHORT_WEEKDAY_FORMAT.format(new Date(localDate));
}
