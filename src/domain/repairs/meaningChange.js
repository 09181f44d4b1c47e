import { CARDINAL, CURRENCY, hasMixedReadings, MEASURE, MONTH, ORDINAL } from '../text/numberWords.js';
import { hasWord, joinTokens } from '../text/tokenizer.js';

const NUMBER_PATTERN = new RegExp(`^(?:${CARDINAL}|${ORDINAL}|minus|half)$`);
const AMOUNT_PATTERN = new RegExp(`^(?:${CARDINAL}|point)$`);
const UNIT_PATTERN = new RegExp(
	`^(?:${CURRENCY}|${MEASURE}|cent|percent|am|pm|minute|hour|week|month|quarter|year|today|tomorrow|yesterday|${MONTH}|(?:mon|tues|wednes|thurs|fri|satur|sun)?day)s?$`
);
const NEGATION_PATTERN = /^(?:not|no|never|none|nothing|nobody|nowhere|neither|nor|without)$/;
const NEGATIVE_PREFIXES = ['un', 'in', 'im', 'il', 'ir', 'dis', 'non'];
const OPPOSITE_WORDS = [
	['next', 'last'],
	['this', 'next'],
	['this', 'last'],
	['before', 'after'],
	['earlier', 'later'],
	['more', 'less'],
	['higher', 'lower'],
	['minimum', 'maximum'],
	['increase', 'decrease'],
	['included', 'excluded'],
];
const SUBJECT_PATTERN = /^(?:i|you|he|she|it|we|they|that|this|there|the|our|my)$/;

function filterTokens(tokens, pattern) {
	return tokens.filter((token) => pattern.test(token.word));
}

// "We can't, we can't go lower". Repeated number words are excluded, because "twenty twenty" is 2020.
function isRepetition({ extraTokens, missingTokens, expectedIndex }, targetTokens) {
	if (missingTokens.length > 0 || extraTokens.every((token) => NUMBER_PATTERN.test(token.word))) {
		return false;
	}
	const precedingTokens = targetTokens.slice(0, expectedIndex).slice(-extraTokens.length);
	const followingTokens = targetTokens.slice(expectedIndex, expectedIndex + extraTokens.length);
	return [joinTokens(precedingTokens), joinTokens(followingTokens)].includes(joinTokens(extraTokens));
}

// In "No, we can't go lower", "no" answers the context line and negates nothing in the phrase.
function isLeadingNo({ extraTokens, missingTokens, expectedIndex }, targetTokens) {
	const isPrefix = expectedIndex === 0 && missingTokens.length === 0 && targetTokens.length > 0;
	return (
		isPrefix &&
		extraTokens.every((token) => token.word === 'no') &&
		SUBJECT_PATTERN.test(targetTokens[0].word)
	);
}

function changesNumber({ extraTokens, missingTokens }) {
	const extraNumber = joinTokens(filterTokens(extraTokens, NUMBER_PATTERN));
	const missingNumber = joinTokens(filterTokens(missingTokens, NUMBER_PATTERN));
	return extraNumber !== missingNumber || hasMixedReadings([...extraTokens, ...missingTokens]);
}

// "Point" is a decimal separator only after a number word; elsewhere it is a noun.
function changesDecimalPoint({ extraTokens, missingTokens, expectedIndex }, targetTokens) {
	const followsNumber = expectedIndex > 0 && NUMBER_PATTERN.test(targetTokens[expectedIndex - 1].word);
	return followsNumber && [...extraTokens, ...missingTokens].some((token) => token.word === 'point');
}

function listUnits(tokens) {
	return filterTokens(tokens, UNIT_PATTERN).map((token) => token.word.replace(/s$/, ''));
}

// Only a replacement counts: omitting "euros" or "pm" leaves the amount as it is.
function changesUnit({ extraTokens, missingTokens }) {
	const missingUnits = listUnits(missingTokens);
	return missingUnits.length > 0 && listUnits(extraTokens).some((unit) => !missingUnits.includes(unit));
}

// "Impossible" counts as a negation when `otherTokens` has "possible".
function countNegations(tokens, otherTokens) {
	const negatedTokens = otherTokens.filter(({ word }) =>
		NEGATIVE_PREFIXES.some((prefix) => hasWord(tokens, prefix + word))
	);
	return filterTokens(tokens, NEGATION_PATTERN).length + negatedTokens.length;
}

function changesNegation({ extraTokens, missingTokens }) {
	return countNegations(extraTokens, missingTokens) !== countNegations(missingTokens, extraTokens);
}

function swapsOpposites({ extraTokens, missingTokens }) {
	const replacesWord = (word, replacement) =>
		hasWord(missingTokens, word) && hasWord(extraTokens, replacement);
	return OPPOSITE_WORDS.some(
		([word, opposite]) => replacesWord(word, opposite) || replacesWord(opposite, word)
	);
}

/** Returns whether `difference` from `targetTokens` alters an amount, a date or a negation, or says the opposite. */
export function changesMeaning(difference, targetTokens) {
	if (isRepetition(difference, targetTokens) || isLeadingNo(difference, targetTokens)) {
		return false;
	}
	return (
		changesNumber(difference) ||
		changesDecimalPoint(difference, targetTokens) ||
		changesUnit(difference) ||
		changesNegation(difference) ||
		swapsOpposites(difference)
	);
}

function countOtherWords(tokens) {
	const patterns = [AMOUNT_PATTERN, UNIT_PATTERN, NEGATION_PATTERN];
	return tokens.filter(({ word }) => !patterns.some((pattern) => pattern.test(word))).length;
}

/**
 * Returns whether `difference` adds words other than amounts, units and negations. With them a number or a negation
 * can leave the meaning as it is: "no problem", "one more time", "unable to" for "can't".
 */
export function addsOtherWords({ extraTokens, missingTokens }) {
	return countOtherWords(extraTokens) > countOtherWords(missingTokens);
}
