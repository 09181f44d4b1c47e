import { getCanonicalTokens } from '../text/normalizer.js';
import { CARDINAL, CURRENCY, MONTH } from '../text/numberWords.js';
import { findDifferences } from '../text/tokenDiff.js';
import { rewriteTypedNotation } from './typedNotation.js';

const NUMBER_PATTERN = new RegExp(`^${CARDINAL}`);
const UNIT_PATTERN = new RegExp(`^(?:${CURRENCY}|${MONTH})$`);

function isUnit({ word }) {
	return UNIT_PATTERN.test(word);
}

// A currency or a month may be omitted, but not replaced by another.
function changesPair({ extraTokens, missingTokens }, isPairToken) {
	const isUnitReplaced = extraTokens.some(isUnit);
	return [...extraTokens, ...missingTokens].some(
		(token) => isPairToken(token) && (isUnitReplaced || !isUnit(token))
	);
}

// "We'd" for "we" and "35" for "30" keep every token of the pair, and add one beside it.
function extendsPair({ extraTokens, missingTokens, expectedIndex }, isPairToken, sentenceTokens) {
	const adjacentTokens = [
		sentenceTokens[expectedIndex - 1],
		sentenceTokens[expectedIndex + missingTokens.length],
	];
	const addsToken =
		extraTokens.length > missingTokens.length || extraTokens.some(({ word }) => NUMBER_PATTERN.test(word));
	return addsToken && adjacentTokens.filter(Boolean).some(isPairToken);
}

/**
 * Returns whether `typedText` has the side of `pair` that is in `sentence`, in any notation. Errors in the other
 * words do not count, as long as most of the typed words are in `sentence`.
 */
export function isTypedAnswerCorrect({ sentence, pair }, typedText) {
	const typedTokens = getCanonicalTokens(rewriteTypedNotation(typedText, pair));
	const sentenceTokens = getCanonicalTokens(sentence);
	const pairWords = new Set(pair.flatMap((side) => getCanonicalTokens(side.text)).map(({ word }) => word));
	const isPairToken = ({ word }) => pairWords.has(word);

	const differences = findDifferences(typedTokens, sentenceTokens);
	const extraTokenCount = differences.flatMap((difference) => difference.extraTokens).length;
	const isPairMisheard = differences.some(
		(difference) =>
			changesPair(difference, isPairToken) || extendsPair(difference, isPairToken, sentenceTokens)
	);
	return !isPairMisheard && extraTokenCount < typedTokens.length / 2;
}
