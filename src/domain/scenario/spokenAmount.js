import { toCardinal } from 'n2words/en-GB';
import { spellDigits } from '../text/numberWords.js';

// Intl's default of 3 would round a unit price such as 0.0125 euros.
export const MAX_AMOUNT_FRACTION_DIGITS = 6;

const PLAIN_NUMBER_FORMAT = new Intl.NumberFormat('en', {
	useGrouping: false,
	maximumFractionDigits: MAX_AMOUNT_FRACTION_DIGITS,
});

// Each noun is [singular, plural].
const UNIT_NOUNS = {
	percent: ['percent', 'percent'],
	EUR: ['euro', 'euros'],
	USD: ['dollar', 'dollars'],
	GBP: ['pound', 'pounds'],
	days: ['day', 'days'],
	weeks: ['week', 'weeks'],
	months: ['month', 'months'],
	years: ['year', 'years'],
	units: ['unit', 'units'],
};
const CENT_NOUNS = { EUR: ['cent', 'cents'], USD: ['cent', 'cents'], GBP: ['penny', 'pence'] };

// English reads decimals one digit at a time, which `toCardinal` does not.
function spellNumber(value) {
	const [integerDigits, decimalDigits] = PLAIN_NUMBER_FORMAT.format(value).split('.');
	const integerText = toCardinal(integerDigits);
	return decimalDigits ? `${integerText} point ${spellDigits(decimalDigits)}` : integerText;
}

function spellQuantity(value, [singular, plural]) {
	return `${spellNumber(value)} ${value === 1 ? singular : plural}`;
}

/** (7.5, 'percent') -> "seven point five percent", (12.5, 'EUR') -> "twelve euros and fifty cents" */
export function spellAmount(value, unit) {
	const hasCents = unit in CENT_NOUNS && !Number.isInteger(value) && Number(value.toFixed(2)) === value;
	if (!hasCents) {
		return spellQuantity(value, UNIT_NOUNS[unit]);
	}
	const centsText = spellQuantity(Math.round(value * 100) % 100, CENT_NOUNS[unit]);
	return value < 1 ? centsText : `${spellQuantity(Math.floor(value), UNIT_NOUNS[unit])} and ${centsText}`;
}
