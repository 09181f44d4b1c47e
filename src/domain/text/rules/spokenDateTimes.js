import {
	CARDINAL,
	DIGIT,
	MONTH,
	ORDINAL,
	parseSmallNumber,
	SMALL_NUMBER,
	spellCardinal,
	spellOrdinal,
	TIME_READING,
	TWO_DIGITS,
} from '../numberWords.js';
import { buildWordPattern } from './wordPattern.js';

const DAY = `(?:twenty |thirty )?${ORDINAL}`;

function spellPreviousHour(hour) {
	return hour === 'one' ? 'twelve' : spellCardinal(parseSmallNumber(hour) - 1);
}

/** Rewrite a time as the hour followed by the minutes: "three thirty". */
export const SPOKEN_TIME_RULES = [
	[/ o ?clock\b/g, ''],
	[buildWordPattern`half past (${SMALL_NUMBER})`, ([, hour]) => `${hour} thirty`],
	[buildWordPattern`(?:a )?quarter past (${SMALL_NUMBER})`, ([, hour]) => `${hour} fifteen`],
	[buildWordPattern`(${TWO_DIGITS}) past (${SMALL_NUMBER})`, ([, minutes, hour]) => `${hour} ${minutes}`],
	[buildWordPattern`(${DIGIT}) past (${SMALL_NUMBER})`, ([, minutes, hour]) => `${hour} zero ${minutes}`],
	// The lookbehind excludes "it rose last quarter to ten percent".
	[
		buildWordPattern`(?<=^|\b(?:at|by|is|until|about|around|say) )(?:a )?quarter to (${SMALL_NUMBER})`,
		([, hour]) => `${spellPreviousHour(hour)} forty five`,
	],
].map((rule) => [...rule, TIME_READING]);

/** Rewrite a date as the month followed by an ordinal: "may fifth". */
export const SPOKEN_DATE_RULES = [
	[buildWordPattern`(?:the )?(${DAY}) (?:of )?(${MONTH})`, ([, day, month]) => `${month} ${day}`],
	[buildWordPattern`(${MONTH}) the (${DAY})`, ([, month, day]) => `${month} ${day}`],
	[
		buildWordPattern`(${MONTH}(?: ${DAY} to)?) (${SMALL_NUMBER})(?! ${CARDINAL}| ${ORDINAL})`,
		([, prefix, day]) => `${prefix} ${spellOrdinal(parseSmallNumber(day))}`,
	],
];
