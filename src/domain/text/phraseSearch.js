import { getCanonicalTokens, getLiteralTokens } from './normalizer.js';
import { joinTokens } from './tokenizer.js';

// False for the "can" that comes from "can't", which must not complete the phrase "we can".
function endsSourceWord(tokens, index) {
	return tokens[index].endIndex !== tokens[index + 1]?.endIndex;
}

// Words are compared without the spaces between them, so "follow-up" matches "followup" and "1,500" matches "1500".
function findTokenRange(tokens, phraseTokens) {
	const phraseLetters = joinTokens(phraseTokens, '');
	for (let firstIndex = 0; firstIndex < tokens.length; firstIndex++) {
		let matchedLength = 0;
		for (let index = firstIndex; index < tokens.length; index++) {
			if (!phraseLetters.startsWith(tokens[index].word, matchedLength)) {
				break;
			}
			matchedLength += tokens[index].word.length;
			if (matchedLength === phraseLetters.length && endsSourceWord(tokens, index)) {
				return { startIndex: tokens[firstIndex].startIndex, endIndex: tokens[index].endIndex };
			}
		}
	}
	return null;
}

/** Returns whether `text` contains the words of `phrase` consecutively, in any equivalent form. */
export function containsPhrase(text, phrase) {
	return findTokenRange(getCanonicalTokens(text), getCanonicalTokens(phrase)) !== null;
}

/**
 * Returns `{ startIndex, endIndex }` of the first occurrence of `phrase` in `text`, or null.
 * Matches whole words, ignoring case, punctuation and fillers. `endIndex` is exclusive.
 */
export function findPhraseRange(text, phrase) {
	return findTokenRange(getLiteralTokens(text), getLiteralTokens(phrase));
}
