import { distance } from 'fastest-levenshtein';
import { MONTH, MONTH_NAMES, parseSmallNumber, SMALL_NUMBER } from '../text/numberWords.js';
import { foldCharacters } from '../text/strings.js';

// Homophones and common misspellings of the words in the ear items' pairs.
const WORDS_BY_SPELLING = new Map(
	Object.entries({
		cheep: 'cheap',
		eight: 'ate',
		four: 'for',
		fourty: 'forty',
		hart: 'heart',
		heals: 'heels',
		heir: 'air',
		ninteen: 'nineteen',
		ninty: 'ninety',
		phil: 'fill',
		taut: 'taught',
		teem: 'team',
		theirs: "there's",
		threw: 'through',
		thru: 'through',
		too: 'to',
		weed: "we'd",
		wheel: "we'll",
	})
);
const CURRENCY_SYMBOLS = { euro: '€', dollar: '$', pound: '£', sterlin: '£' };
const CURRENCY_NAME = `(${Object.keys(CURRENCY_SYMBOLS).join('|')})[sie]?`;
const ITALIAN_MONTH_PREFIXES = 'gen feb mar apr mag giu lug ago set ott nov dic'.split(' ');

/** Returns a key shared by spellings that sound alike, such as "Hanna" and "Hannah", or "well" and "we'll". */
function getSoundKey(word) {
	return (WORDS_BY_SPELLING.get(word) ?? word)
		.replaceAll("'", '')
		.replace(/([^aeiou])\1/g, '$1')
		.replace(/ah$/, 'a')
		.replace(/ie$/, 'y');
}

function rewritePairWords(text, pairTexts) {
	return text
		.replace(/ ?' ?(?=(?:[dmst]|ll|re|ve)\b)/g, "'")
		.replace(/\b(could|should) of\b/g, "$1've")
		.replace(
			/[a-z']+/g,
			(word) => pairTexts.find((pairText) => getSoundKey(pairText) === getSoundKey(word)) ?? word
		);
}

function rewriteAmounts(text) {
	return text
		.replace(/(?<=\d)'(?=\d{3})/g, '')
		.replace(/(?<=\d) ?mila\b/g, ' thousand')
		.replace(new RegExp(String.raw`\b${CURRENCY_NAME}(?= ?\d)`, 'g'), (_, name) => CURRENCY_SYMBOLS[name])
		.replace(new RegExp(String.raw`(?<=\d ?)${CURRENCY_NAME}\b`, 'g'), (_, name) => CURRENCY_SYMBOLS[name]);
}

function findMonthName(word) {
	const prefix = word.slice(0, 3);
	return MONTH_NAMES.find(
		(name, index) =>
			name.startsWith(prefix) || ITALIAN_MONTH_PREFIXES[index] === prefix || distance(name, word) === 1
	);
}

// The day comes first, as in Italy, unless `secondNumber` cannot be a month.
function rewriteNumericDate(match, firstNumber, secondNumber) {
	const [day, month] =
		secondNumber > MONTH_NAMES.length ? [secondNumber, firstNumber] : [firstNumber, secondNumber];
	const monthName = MONTH_NAMES[month - 1];
	return monthName ? `${day} ${monthName}` : match;
}

// The normalizer reads any day with the suffix "th" as an ordinal, "22th" included.
function rewriteDates(text) {
	return text
		.replace(/\b(\d\d?)[/.-](\d\d?)(?:[/.-]\d{2,4})?\b/g, rewriteNumericDate)
		.replace(/\b20\d\d\b|-/g, ' ')
		.replace(new RegExp(`\\b${SMALL_NUMBER}(?= of | ${MONTH})`, 'g'), (words) => parseSmallNumber(words))
		.replace(/(?:\bthe )?\b0?(\d\d?)(?!\d)(?: ?(?:(?:st|nd|rd|th)\b|[°º]))?/g, '$1th ')
		.replace(/(?<=\dth +)(?:of )?([a-z]{3,})/g, (match, word) => findMonthName(word) ?? match);
}

/**
 * Rewrites the notations that occur only in typed text, such as "12/01" and "euro 213", into ones that the
 * normalizer reads, and other spellings of the words of `pair` into those words. The result is for comparison.
 */
export function rewriteTypedNotation(typedText, pair) {
	const pairTexts = pair.map((side) => foldCharacters(side.text));
	const text = rewritePairWords(foldCharacters(typedText).replace(/\s+/g, ' '), pairTexts);
	const isDatePair = new RegExp(`\\b${MONTH}\\b`).test(pairTexts[0]);
	return isDatePair ? rewriteDates(text) : rewriteAmounts(text);
}
