import {
	CURRENCY,
	MEASURE,
	MONTH,
	MONTH_NAMES,
	SCALE,
	spellCardinal,
	spellDigits,
	spellOrdinal,
	TIME_READING,
} from '../numberWords.js';
import { buildWordPattern } from './wordPattern.js';

// A longer digit string is an identifier, which is read one digit at a time.
const MAX_CARDINAL_DIGITS = 12;

const CURRENCY_NAMES = {
	'€': 'euros',
	eur: 'euros',
	$: 'dollars',
	usd: 'dollars',
	'£': 'pounds',
	gbp: 'pounds',
};
const SCALE_NAMES = { k: 'thousand', m: 'million', mln: 'million', b: 'billion', bn: 'billion' };
const MEASURE_NAMES = {
	mm: 'millimeters',
	cm: 'centimeters',
	km: 'kilometers',
	kg: 'kilos',
	'm²': 'square meters',
	m2: 'square meters',
	sqm: 'square meters',
};

const NUMERAL = String.raw`\d+(?:[.,]\d+)*`;
const AMOUNT = `${NUMERAL}(?: ${SCALE})?`;
const CURRENCY_SIGN = '[€$£]|(?<![a-z])(?:eur|usd|gbp)(?![a-z])';
const UNIT = `(?:percent|${SCALE}|${CURRENCY}|${MEASURE}s?\\b)`;
const DAY = String.raw`0?([1-9]|[12]\d|3[01])`;
const SHORT_MONTH = String.raw`(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\b\.?`;
const HOUR = String.raw`([01]?\d|2[0-4])`;

function spellInteger(digits) {
	return digits.startsWith('0') || digits.length > MAX_CARDINAL_DIGITS
		? spellDigits(digits)
		: spellCardinal(digits);
}

function spellNumeral([numeral]) {
	const digitGroups = numeral.split(/[.,]/);
	if (digitGroups.length === 2) {
		return ` ${spellInteger(digitGroups[0])} point ${spellDigits(digitGroups[1])} `;
	}
	return ` ${digitGroups.map(spellInteger).join(' ')} `;
}

function spellTime([, hour, minutes]) {
	return minutes === '00' ? spellCardinal(hour) : `${spellCardinal(hour)} ${spellInteger(minutes)}`;
}

function spellDecade([, century = '', decade]) {
	return `${century} ${spellCardinal(decade).replace(/y$/, 'ie')}s`;
}

function expandMonth([abbreviation]) {
	return MONTH_NAMES.find((name) => name.startsWith(abbreviation.replace('.', '')));
}

// "12 500" -> "12500". The lookbehind excludes the day in "May 12 500 units".
const DIGIT_GROUP_RULES = [
	[
		buildWordPattern`(?=\d)(?<!\d[.,:]|${MONTH} )[1-9]\d{0,2}(?: \d{3})+`,
		([numeral]) => numeral.replaceAll(' ', ''),
	],
];

const ABBREVIATION_RULES = [
	// At the start of a sentence, "No." is an answer: "No. 15% is too much."
	[/(?:#|(?<=[a-z] )no\. ?)(?=\d)/g, ' number '],
	[/\b([bd])2([bc])\b/g, ([, seller, buyer]) => `${seller} to ${buyer}`],
	[
		new RegExp(String.raw`(?<=\d) ?(${Object.keys(MEASURE_NAMES).join('|')})(?![a-z])`, 'g'),
		([, symbol]) => ` ${MEASURE_NAMES[symbol]}`,
	],
	// "500 m" is a length. With a currency or without the space, "m" is "million".
	[
		buildWordPattern`m(?<=\d m)(?<!(?:${CURRENCY_SIGN}) ?[\d.,–-]+ m)(?! ?(?:${CURRENCY_SIGN}|${CURRENCY}))`,
		'meters',
	],
	[/(?<=\d) ?(k|m|mln|b|bn)\b/g, ([, abbreviation]) => ` ${SCALE_NAMES[abbreviation]}`],
	[/(?<=\d)[ap]m\b/g, ([period]) => ` ${period}`],
];

const SYMBOL_RULES = [
	// "10-15" is a range; "50-50" is not.
	[/\b(\d+)-\1\b(?![.,]\d)/g, ([, digits]) => `${digits} ${digits}`],
	[/(?<=[\d%]|\d thousand|\d million) ?[-–] ?(?=[€$£]?\d)/g, ' to '],
	[/(?<=^| )[-−](?=[€$£]?\d)/g, 'minus '],
	[/(?<=^|[ €$£])\.(?=\d)/g, '0.'],
	// "€10 to 15" -> "10 to 15 euros"
	[
		new RegExp(
			String.raw`(?<!\d)(${CURRENCY_SIGN}) ?(${AMOUNT}(?: to ${AMOUNT})?)(?: (?:${CURRENCY}|cent)s?\b)?`,
			'g'
		),
		([, sign, amount]) => ` ${amount} ${CURRENCY_NAMES[sign]} `,
	],
	[new RegExp(CURRENCY_SIGN, 'g'), ([sign]) => ` ${CURRENCY_NAMES[sign]} `],
	[/%/g, ' percent '],
	[/&/g, ' and '],
	[/\+/g, ' plus '],
	[/\/(?=(?:hour|day|week|month|quarter|year|user|seat|unit|person)\b)/g, ' per '],
];

// English and Italian swap "," and ".", so a separator is identified by the three digits that follow it.
const THOUSANDS_SEPARATOR_RULES = [
	[
		buildWordPattern`(?<!\d[.,])[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?! +(?:percent|${SCALE}))`,
		([numeral, separator]) => numeral.replaceAll(separator, ''),
	],
];

// A dot separates the minutes before "pm", after a preposition of time, and in a multiple of five without a unit.
// In the last two it may still be a decimal point, as in "we sell at 4.50".
const AMBIGUOUS_TIME_READING = { ...TIME_READING, isAmbiguous: true };
const TIME_RULES = [
	[buildWordPattern`${HOUR}:([0-5]\d)`, spellTime, TIME_READING],
	[buildWordPattern`${HOUR}\.([0-5]\d)(?= [ap]m\b)`, spellTime, TIME_READING],
	[
		buildWordPattern`(?<=\b(?:at|by|around|until|till|before|after) )${HOUR}\.([0-5]\d)(?! +${UNIT})`,
		spellTime,
		AMBIGUOUS_TIME_READING,
	],
	[
		buildWordPattern`(?<!\d[.,])(?!0\.)${HOUR}\.([0-5][05])(?![.,]\d|(?: to ${NUMERAL})? +${UNIT})`,
		spellTime,
		AMBIGUOUS_TIME_READING,
	],
];

const DATE_RULES = [
	[new RegExp(String.raw`\b${SHORT_MONTH}(?= \d)|(?<=\d(?:st|nd|rd|th)? )${SHORT_MONTH}`, 'g'), expandMonth],
	// The day comes first, as in Italy and the UK.
	[
		buildWordPattern`${DAY}/0?([1-9]|1[0-2])(?=/\d{4}\b)`,
		([, day, month]) => `${MONTH_NAMES[month - 1]} ${day}`,
	],
	[buildWordPattern`(?<=\b${MONTH} )${DAY}(?![.,]\d| +${UNIT})`, ([, day]) => spellOrdinal(day)],
	[buildWordPattern`(?<!\d[.,])${DAY}(?= ${MONTH}\b(?! (?:be|not|have)\b))`, ([, day]) => spellOrdinal(day)],
	[/\b(19|20)?([1-9]0)'?s\b/g, spellDecade],
	[buildWordPattern`(?<!\d[.,])(19|20)([1-9]\d)(?![.,]\d)`, ([, century, year]) => `${century} ${year}`],
];

const DIGIT_RULES = [
	[/\b([1-9]\d{0,5})(?:st|nd|rd|th)\b/g, ([, digits]) => spellOrdinal(digits)],
	[new RegExp(NUMERAL, 'g'), spellNumeral],
];

/** Replace digits and symbols with the words that a speaker says for them. */
export const NUMERAL_RULES = [
	...DIGIT_GROUP_RULES,
	...ABBREVIATION_RULES,
	...SYMBOL_RULES,
	...THOUSANDS_SEPARATOR_RULES,
	...TIME_RULES,
	...DATE_RULES,
	...DIGIT_RULES,
];
