import { FILLER_PATTERN } from './fillers.js';
import { CONTRACTION_RULES } from './rules/contractions.js';
import { NUMERAL_RULES } from './rules/numerals.js';
import {
	APOSTROPHE_RULES,
	INITIALISM_RULES,
	PUNCTUATION_RULES,
	WHITESPACE_RULES,
} from './rules/punctuation.js';
import { SPELLING_RULES } from './rules/spelling.js';
import { SPOKEN_DATE_RULES, SPOKEN_TIME_RULES } from './rules/spokenDateTimes.js';
import { SPOKEN_NUMBER_RULES } from './rules/spokenNumbers.js';
import { foldCharacters } from './strings.js';
import { joinTokens, tokenizeText } from './tokenizer.js';

const FILLER_RULES = [...WHITESPACE_RULES, [FILLER_PATTERN, ' '], ...WHITESPACE_RULES];

const LITERAL_FORM_RULES = [...FILLER_RULES, ...PUNCTUATION_RULES, ...APOSTROPHE_RULES];

// The filler and numeral rules read punctuation, so they run before it is removed.
const SPOKEN_FORM_RULES = [...FILLER_RULES, ...INITIALISM_RULES, ...NUMERAL_RULES, ...PUNCTUATION_RULES];

const CANONICAL_FORM_RULES = [
	...SPOKEN_FORM_RULES,
	...CONTRACTION_RULES,
	...APOSTROPHE_RULES,
	...SPELLING_RULES,
	...SPOKEN_NUMBER_RULES,
	...SPOKEN_TIME_RULES,
	...SPOKEN_DATE_RULES,
];

/** Returns the words of `text` as they are written, without case, accents, punctuation or fillers. */
export function getLiteralTokens(text) {
	return tokenizeText(text, LITERAL_FORM_RULES);
}

/** Returns the words of `text` as they are spoken: numerals are spelled out and fillers are removed. */
export function getSpokenTokens(text) {
	return tokenizeText(text, SPOKEN_FORM_RULES);
}

/**
 * Returns the words of `text` in the form that all its equivalent spellings and readings share.
 * `isAmbiguous` is true for a word that comes from "'s", "'d", "m" or "4.50", which have several readings.
 */
export function getCanonicalTokens(text) {
	return tokenizeText(text, CANONICAL_FORM_RULES).map((token) => ({
		isAmbiguous: /^(?:'[sd]|[\d ]m)$/.test(foldCharacters(text.slice(token.endIndex - 2, token.endIndex))),
		...token,
	}));
}

/** Returns the canonical words of `text`, separated by spaces. The result is for comparison, not display. */
export function normalizeText(text) {
	return joinTokens(tokenizeText(text, CANONICAL_FORM_RULES));
}

/** Counts spoken words: a contraction is one, a filler is none, and "15%" is two. */
export function countWords(text) {
	return getSpokenTokens(text).length;
}
