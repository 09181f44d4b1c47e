import { getCanonicalTokens, getSpokenTokens } from './normalizer.js';
import { findDifferences } from './tokenDiff.js';

function splitIntoParts(text, changedTokenRuns) {
	const parts = [];
	let textIndex = 0;
	for (const tokens of changedTokenRuns.filter((run) => run.length > 0)) {
		// Two runs can come from the same source word, as in "1,250" against "3,290".
		const startIndex = Math.max(textIndex, tokens[0].startIndex);
		const { endIndex } = tokens.at(-1);
		parts.push(
			{ text: text.slice(textIndex, startIndex), isChanged: false },
			{ text: text.slice(startIndex, endIndex), isChanged: true }
		);
		textIndex = endIndex;
	}
	parts.push({ text: text.slice(textIndex), isChanged: false });
	return parts.filter((part) => part.text !== '');
}

function diffTokens(said, native, getTokens) {
	const differences = findDifferences(getTokens(said), getTokens(native));
	const saidTokenRuns = differences.map((difference) => difference.extraTokens);
	const nativeTokenRuns = differences.map((difference) => difference.missingTokens);
	return {
		saidParts: splitIntoParts(said, saidTokenRuns),
		nativeParts: splitIntoParts(native, nativeTokenRuns),
	};
}

/**
 * Splits each phrase into `[{ text, isChanged }]`, which concatenate to the original phrase.
 * Case, punctuation and equivalent forms, such as "15%" and "fifteen percent", are not changes.
 */
export function diffPhrases(said, native) {
	return diffTokens(said, native, getCanonicalTokens);
}

export function hasChangedParts({ saidParts, nativeParts }) {
	return [...saidParts, ...nativeParts].some((part) => part.isChanged);
}

/** diffPhrases for a `said` that is a mistake. When nothing else differs, it marks a form such as "wanna" for "want to". */
export function diffCorrection(said, native) {
	const diff = diffPhrases(said, native);
	return hasChangedParts(diff) ? diff : diffTokens(said, native, getSpokenTokens);
}
