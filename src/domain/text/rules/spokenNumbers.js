import {
	CARDINAL,
	CURRENCY,
	DIGIT,
	MONTH,
	ORDINAL,
	parseSmallNumber,
	SCALE,
	SMALL_NUMBER,
	spellCardinal,
	spellDigits,
	spellOrdinal,
	TENS,
	TWO_DIGITS,
} from '../numberWords.js';
import { matchWords } from './wordPattern.js';

const SCALE_EXPONENTS = { thousand: 3, million: 6, billion: 9 };

const DECIMAL_DIGIT = `(?:zero|${DIGIT})`;
const DAY = `(?:twenty |thirty )?${ORDINAL}`;

function spellHundredths(words) {
	return spellDigits(String(parseSmallNumber(words)).padStart(2, '0'));
}

function spellFractionOfScale(decimalWords, scale) {
	const digits = decimalWords.trim().split(' ').map(parseSmallNumber).join('');
	return spellCardinal(digits.padEnd(SCALE_EXPONENTS[scale], '0'));
}

function spellHundredCount(thousands, hundreds = 'zero') {
	return spellCardinal(parseSmallNumber(thousands) * 10 + parseSmallNumber(hundreds));
}

function spellPreviousHour(hour) {
	return hour === 'one' ? 'twelve' : spellCardinal(parseSmallNumber(hour) - 1);
}

const SYNONYM_RULES = [
	[/\bper cent\b/g, 'percent'],
	[matchWords`(${CURRENCY}|cent)s`, ([, unit]) => unit],
	[matchWords`(?:k|grand)\b(?<=\b${CARDINAL} \w+)`, 'thousand'],
	[matchWords`nought|oh(?= point)|oh?(?= ${DIGIT})(?<=\b(?:${CARDINAL}|point) \w+)`, 'zero'],
	[matchWords`half a (${SCALE})`, ([, scale]) => `zero point five ${scale}`],
	[matchWords`a(?= hundred\b| ${SCALE})`, 'one'],
];

// "ten percent to twelve percent" -> "ten to twelve percent"
const RANGE_RULES = [
	[matchWords`(percent|${CURRENCY}) (?=(?:to|and|or)(?: ${CARDINAL}| point| and){1,12} \1\b)`, ''],
	[matchWords`(${SCALE}) (?=(?:to|and|or)(?: ${CARDINAL}| point| and){1,5} \1\b)`, ''],
];

const DECIMAL_RULES = [
	[matchWords`(${SCALE}) and a half`, ([, scale]) => `point five ${scale}`],
	[matchWords`(${SMALL_NUMBER}) and a half`, ([, integer]) => `${integer} point five`],
	// "two euro and fifty nine cent" -> "two point five nine euro"
	[matchWords`and (?<=${CURRENCY} and )(?=${SMALL_NUMBER} (?:cent|pence)\b)`, ''],
	[
		matchWords`(${CURRENCY})(?<=\b${CARDINAL} \w+) (${SMALL_NUMBER})(?: cent| pence)?`,
		([, currency, cents]) => `point ${spellHundredths(cents)} ${currency}`,
	],
	[matchWords`point (${TWO_DIGITS})`, ([, hundredths]) => `point ${spellHundredths(hundredths)}`],
	// "two point five zero" -> "two point five"
	[
		matchWords`point(?: ${DECIMAL_DIGIT}){1,12}`,
		([decimals]) => decimals.replace(/(?:^point)?(?: zero)+$/, ''),
	],
	[matchWords`point(?= ${DECIMAL_DIGIT})(?<!\b${CARDINAL} +point)`, 'zero point'],
	// "one point five million" -> "one million five hundred thousand"
	[
		matchWords`point((?: ${DECIMAL_DIGIT}){1,3}) (${SCALE})`,
		([, decimalWords, scale]) => `${scale} ${spellFractionOfScale(decimalWords, scale)}`,
	],
	[matchWords`zero ${SCALE} `, ''],
];

// The paired reading is the canonical one because the reverse is ambiguous: "ten thirty" is 1030 or 10:30.
const DIGIT_PAIR_RULES = [
	[matchWords`and (?<=\b(?:hundred|${SCALE}) and )(?=${SMALL_NUMBER})`, ''],
	// "one thousand five hundred" -> "fifteen hundred"
	[
		matchWords`(${DIGIT}) thousand(?<!(?:${TENS}|hundred) \w+ thousand)(?: (${DIGIT}) hundred|(?= ${SMALL_NUMBER}))`,
		([, thousands, hundreds]) => `${spellHundredCount(thousands, hundreds)} hundred`,
	],
	// "three hundred twenty" -> "three twenty", "three hundred five" -> "three zero five"
	[matchWords`hundred (?=${TWO_DIGITS})`, ''],
	[matchWords`hundred(?= ${DIGIT}(?! hundred))`, 'zero'],
];

const TIME_RULES = [
	[/\bo ?clock\b/g, ''],
	[matchWords`half past (${SMALL_NUMBER})`, ([, hour]) => `${hour} thirty`],
	[matchWords`(?:a )?quarter past (${SMALL_NUMBER})`, ([, hour]) => `${hour} fifteen`],
	// The lookbehind excludes "it rose last quarter to ten percent".
	[
		matchWords`(?<=^|\b(?:at|by|is|until|about|around|say) )(?:a )?quarter to (${SMALL_NUMBER})`,
		([, hour]) => `${spellPreviousHour(hour)} forty five`,
	],
];

const DATE_RULES = [
	[matchWords`(?:the )?(${DAY}) (?:of )?(${MONTH})`, ([, day, month]) => `${month} ${day}`],
	[matchWords`(${MONTH}) the (${DAY})`, ([, month, day]) => `${month} ${day}`],
	[
		matchWords`(${MONTH}) (${SMALL_NUMBER})(?! ${CARDINAL}| ${ORDINAL})`,
		([, month, day]) => `${month} ${spellOrdinal(parseSmallNumber(day))}`,
	],
];

/** Reduce the different ways of saying one amount, time or date to a single one. */
export const SPOKEN_NUMBER_RULES = [
	...SYNONYM_RULES,
	...RANGE_RULES,
	...DECIMAL_RULES,
	...DIGIT_PAIR_RULES,
	...TIME_RULES,
	...DATE_RULES,
];
