import { toCardinal, toOrdinal } from 'n2words/en-US';
import { calculateSum } from '../math.js';

const DIGIT_VALUES = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const TEEN_VALUES = [10, 11, 12, 13, 14, 15, 16, 17, 18, 19];
const TENS_VALUES = [20, 30, 40, 50, 60, 70, 80, 90];
const SINGLE_WORD_VALUES = [...DIGIT_VALUES, ...TEEN_VALUES, ...TENS_VALUES];
const VALUE_BY_WORD = new Map([0, ...SINGLE_WORD_VALUES].map((value) => [toCardinal(value), value]));

export const MONTH_NAMES = [
	'january',
	'february',
	'march',
	'april',
	'may',
	'june',
	'july',
	'august',
	'september',
	'october',
	'november',
	'december',
];

function buildAlternation(values, spellValue) {
	return `(?:${values.map((value) => spellValue(value)).join('|')})\\b`;
}

// Regular expression fragments without capturing groups.
export const DIGIT = buildAlternation(DIGIT_VALUES, toCardinal);
export const TENS = buildAlternation(TENS_VALUES, toCardinal);
export const TWO_DIGITS = `(?:${TENS}(?: ${DIGIT})?|${buildAlternation(TEEN_VALUES, toCardinal)})`;
export const SMALL_NUMBER = `(?:${TWO_DIGITS}|${DIGIT})`;
export const SCALE = '(?:thousand|million|billion)\\b';
export const CARDINAL = `(?:zero\\b|${buildAlternation(SINGLE_WORD_VALUES, toCardinal)}|hundred\\b|${SCALE})`;
export const ORDINAL = buildAlternation(SINGLE_WORD_VALUES, toOrdinal);
export const CURRENCY = '(?:euro|dollar|pound)';
export const MEASURE = '(?:(?:milli|centi|kilo)?meter|kilo|liter|ton)';
export const MONTH = `(?:${MONTH_NAMES.join('|')})`;

// Token fields. "3:30" and "330" are both normalized to "three thirty", and only `reading` tells them apart.
export const TIME_READING = { reading: 'time' };
export const AMOUNT_READING = { reading: 'amount' };

/** Returns whether `tokens` hold both a time and an amount. */
export function hasMixedReadings(tokens) {
	return [TIME_READING, AMOUNT_READING].every(({ reading }) =>
		tokens.some((token) => token.reading === reading)
	);
}

/** Returns the value of `words`, a cardinal from "zero" to "ninety nine". */
export function parseSmallNumber(words) {
	return calculateSum(words.split(' ').map((word) => VALUE_BY_WORD.get(word)));
}

export function spellCardinal(value) {
	return toCardinal(value).replaceAll('-', ' ');
}

export function spellOrdinal(value) {
	return toOrdinal(value).replaceAll('-', ' ');
}

/** Spells the string `digits` one digit at a time. */
export function spellDigits(digits) {
	return Array.from(digits, (digit) => toCardinal(digit)).join(' ');
}
