import { MAX_AMOUNT_FRACTION_DIGITS } from '../domain/scenario/spokenAmount.js';

const AMOUNT_FORMAT = new Intl.NumberFormat('it-IT', { maximumFractionDigits: MAX_AMOUNT_FRACTION_DIGITS });
const PRICE_FORMAT = new Intl.NumberFormat('it-IT', {
	minimumFractionDigits: 2,
	maximumFractionDigits: MAX_AMOUNT_FRACTION_DIGITS,
});
const CURRENCY_SYMBOLS = { EUR: '€', USD: '$', GBP: '£' };
const UNIT_NOUNS = {
	days: ['giorno', 'giorni'],
	weeks: ['settimana', 'settimane'],
	months: ['mese', 'mesi'],
	years: ['anno', 'anni'],
	units: ['unità', 'unità'],
};

export const TERM_KIND_LABELS = { findOut: 'Da scoprire', getAcross: 'Da far capire' };

/** (10, 'percent') -> "10%", (48000, 'EUR') -> "48.000 €", (24, 'months') -> "24 mesi" */
export function formatAmount(value, unit) {
	if (unit === 'percent') {
		return `${AMOUNT_FORMAT.format(value)}%`;
	}
	if (unit in CURRENCY_SYMBOLS) {
		const numberFormat = Number.isInteger(value) ? AMOUNT_FORMAT : PRICE_FORMAT;
		return `${numberFormat.format(value)}\u00A0${CURRENCY_SYMBOLS[unit]}`;
	}
	const [singular, plural] = UNIT_NOUNS[unit];
	return `${AMOUNT_FORMAT.format(value)} ${value === 1 ? singular : plural}`;
}

/** Returns "sconto 5%" for the first of `judgedTerms` outside its limit, or else the first agreed one, or null. */
export function describeDeal(judgedTerms) {
	const term =
		judgedTerms.find(({ status }) => status === 'outsideLimit') ??
		judgedTerms.find(({ agreedValue }) => agreedValue !== null);
	if (!term) {
		return null;
	}
	const { labelIt, agreedValue, unit } = term;
	const isAcronym = labelIt === labelIt.toUpperCase();
	return `${isAcronym ? labelIt : labelIt.toLowerCase()} ${formatAmount(agreedValue, unit)}`;
}
