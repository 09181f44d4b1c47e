import { distance } from 'fastest-levenshtein';
import { getCanonicalTokens } from '../text/normalizer.js';
import { findDifferences } from '../text/tokenDiff.js';
import { joinTokens } from '../text/tokenizer.js';

const MAX_TYPO_COUNT = 1;
// One edit turns a shorter word into another word, as in "we" and "he".
const MIN_TYPO_WORD_LENGTH = 3;

function listTranspositions(word) {
	return Array.from(
		{ length: word.length - 1 },
		(_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2)
	);
}

function isSingleEdit(typedWord, expectedWord) {
	return distance(typedWord, expectedWord) === 1 || listTranspositions(expectedWord).includes(typedWord);
}

function isTypo({ extraTokens, missingTokens }, sentence) {
	const typedWord = joinTokens(extraTokens, '');
	const canonicalWord = joinTokens(missingTokens, '');
	if (canonicalWord.length < MIN_TYPO_WORD_LENGTH) {
		return false;
	}
	// A misspelled word is not normalized: "licnce" is one edit from "licence" and two from "license".
	const literalWord = sentence
		.slice(missingTokens[0].startIndex, missingTokens.at(-1).endIndex)
		.toLowerCase();
	return isSingleEdit(typedWord, canonicalWord) || isSingleEdit(typedWord, literalWord);
}

function affectsPair({ extraTokens, missingTokens }, pair) {
	const pairWords = pair.flatMap((side) => getCanonicalTokens(side.text)).map((token) => token.word);
	return [...extraTokens, ...missingTokens].some((token) => pairWords.includes(token.word));
}

/** Accepts any equivalent form of `sentence`, with at most one typo outside the words of `pair`. */
export function isTypedAnswerCorrect({ sentence, pair }, typedText) {
	const differences = findDifferences(getCanonicalTokens(typedText), getCanonicalTokens(sentence));
	return (
		differences.length <= MAX_TYPO_COUNT &&
		differences.every((difference) => isTypo(difference, sentence) && !affectsPair(difference, pair))
	);
}
