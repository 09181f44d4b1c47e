import {
	AMOUNT_READING,
	CARDINAL,
	CURRENCY,
	DIGIT,
	MEASURE,
	parseSmallNumber,
	SCALE,
	SMALL_NUMBER,
	spellCardinal,
	spellDigits,
	TENS,
	TWO_DIGITS,
} from '../numberWords.js';
import { WHITESPACE_RULES } from './punctuation.js';
import { buildWordPattern } from './wordPattern.js';

const SCALE_EXPONENTS = { thousand: 3, million: 6, billion: 9 };
const CENT_EXPONENT = 2;

const DECIMAL_DIGIT = `(?:zero|${DIGIT})`;
const RANGE_END = `(?:to|and|or)(?: ${CARDINAL}| point| and){1,12}`;

function spellHundredths(words) {
	return spellDigits(String(parseSmallNumber(words)).padStart(2, '0'));
}

/** Spells the digits after a decimal point, multiplied by 10 to the power of `exponent`. */
function spellScaledDecimals(decimalWords, exponent) {
	const digits = decimalWords.trim().split(' ').map(parseSmallNumber).join('');
	return spellCardinal(digits.padEnd(exponent, '0'));
}

function spellHundredCount(thousands, hundreds = 'zero') {
	return spellCardinal(parseSmallNumber(thousands) * 10 + parseSmallNumber(hundreds));
}

const SYNONYM_RULES = [
	[/\bper cent\b/g, 'percent'],
	[/\bpence\b/g, 'cent'],
	[/\bkilogram(?:me)?(?=s?\b)/g, 'kilo'],
	[buildWordPattern`(${CURRENCY}|cent|${MEASURE})s`, ([, unit]) => unit],
	[buildWordPattern`(?<=\b${CARDINAL} )(?:k|grand)`, 'thousand'],
	[buildWordPattern`(?<=\b${CARDINAL} )x`, 'times'],
	[buildWordPattern`nought|oh(?= point)|(?<=\b(?:${CARDINAL}|point) )oh?(?= ${DIGIT})`, 'zero'],
	[buildWordPattern`half a (${SCALE}|percent)`, ([, unit]) => `zero point five ${unit}`],
	[buildWordPattern`a(?= hundred\b| ${SCALE})`, 'one'],
	[buildWordPattern`(?<!\b${SMALL_NUMBER} )hundred`, 'one hundred'],
];

const RANGE_UNIT_RULES = [
	// "ten percent to twelve percent" -> "ten to twelve percent"
	[buildWordPattern`(percent|${CURRENCY}) (?=${RANGE_END} \1\b)`, ''],
	// "one point five to two million" -> "one point five million to two million"
	[
		buildWordPattern`point(?: ${DECIMAL_DIGIT}){1,3}(?= ${RANGE_END} (${SCALE}))`,
		([decimals, scale]) => `${decimals} ${scale}`,
	],
];

const DECIMAL_RULES = [
	[buildWordPattern`(${SCALE}) and a half`, ([, scale]) => `point five ${scale}`],
	[buildWordPattern`(${SMALL_NUMBER}) and a half`, ([, integer]) => `${integer} point five`],
	// "two euro and fifty nine cent" -> "two point five nine euro"
	[buildWordPattern`(?<=${CURRENCY} )and (?=${SMALL_NUMBER} cent\b)`, ''],
	[
		buildWordPattern`(?<=\b${CARDINAL} )(${CURRENCY}) (${SMALL_NUMBER})(?: cent)?`,
		([, currency, cents]) => `point ${spellHundredths(cents)} ${currency}`,
	],
	[buildWordPattern`point (${TWO_DIGITS})`, ([, hundredths]) => `point ${spellHundredths(hundredths)}`],
	[buildWordPattern`(?<!\b${CARDINAL} )point(?= ${DECIMAL_DIGIT})`, 'zero point'],
	// "two point five zero" -> "two point five"
	[
		buildWordPattern`point(?: ${DECIMAL_DIGIT}){1,12}`,
		([decimals]) => decimals.replace(/(?:^point)?(?: zero)+$/, ''),
	],
	...WHITESPACE_RULES,
];

const FRACTION_RULES = [
	// "one point five million" -> "one million five hundred thousand"
	[
		buildWordPattern`point((?: ${DECIMAL_DIGIT}){1,3}) (${SCALE})`,
		([, decimalWords, scale]) => `${scale} ${spellScaledDecimals(decimalWords, SCALE_EXPONENTS[scale])}`,
	],
	[buildWordPattern`zero ${SCALE} `, ''],
	// "zero point five euro" -> "fifty cent"
	[
		buildWordPattern`zero point((?: ${DECIMAL_DIGIT}){1,2}) ${CURRENCY}`,
		([, decimalWords]) => `${spellScaledDecimals(decimalWords, CENT_EXPONENT)} cent`,
	],
];

// The paired reading is the canonical one because the reverse is ambiguous: "ten thirty" is 1030 or 10:30.
const DIGIT_PAIR_RULES = [
	[buildWordPattern`(?<=\bhundred )and (?=${SMALL_NUMBER})`, ''],
	[buildWordPattern`(?<=\b(${SCALE}) )(?!${RANGE_END} \1\b)and (?=${SMALL_NUMBER})`, ''],
	// "one thousand five hundred" -> "fifteen hundred"
	[
		buildWordPattern`(?<!(?:${TENS}|hundred) )(${DIGIT}) thousand(?: (${DIGIT}) hundred|(?= ${SMALL_NUMBER}))`,
		([, thousands, hundreds]) => `${spellHundredCount(thousands, hundreds)} hundred`,
	],
	// "three hundred twenty" -> "three twenty", "three hundred five" -> "three zero five"
	[buildWordPattern`hundred (${TWO_DIGITS})`, ([, lastDigits]) => lastDigits, AMOUNT_READING],
	[buildWordPattern`hundred(?= ${DIGIT}(?! hundred))`, 'zero', AMOUNT_READING],
];

// "ten thousand to twelve thousand" -> "ten to twelve thousand"
const RANGE_SCALE_RULES = [[buildWordPattern`(${SCALE}) (?=${RANGE_END} \1\b)`, '']];

/** Reduce the different ways of saying one amount to a single one. */
export const SPOKEN_NUMBER_RULES = [
	...SYNONYM_RULES,
	...RANGE_UNIT_RULES,
	...DECIMAL_RULES,
	...FRACTION_RULES,
	...DIGIT_PAIR_RULES,
	...RANGE_SCALE_RULES,
];
