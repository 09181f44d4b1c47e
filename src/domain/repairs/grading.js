import { distance } from 'fastest-levenshtein';
import { getCanonicalTokens, getSpokenTokens } from '../text/normalizer.js';
import { findDifferences } from '../text/tokenDiff.js';
import { joinTokens } from '../text/tokenizer.js';
import { changesMeaning } from './meaningChange.js';

const MIN_GOOD_SIMILARITY = 0.85;
const MIN_HARD_SIMILARITY = 0.6;

// A correction is a difference between `said` and `native`; a deviation is one between the attempt and `native`.

function calculateSimilarity(tokens, otherTokens) {
	const text = joinTokens(tokens);
	const otherText = joinTokens(otherTokens);
	return 1 - distance(text, otherText) / Math.max(text.length, otherText.length);
}

function gradeSimilarity(similarity) {
	if (similarity >= MIN_GOOD_SIMILARITY) {
		return 'good';
	}
	return similarity >= MIN_HARD_SIMILARITY ? 'hard' : 'again';
}

function endsBefore(difference, otherDifference) {
	return difference.expectedIndex + difference.missingTokens.length < otherDifference.expectedIndex;
}

function keepsRemovedWord(deviation, correction) {
	if (endsBefore(deviation, correction) || endsBefore(correction, deviation)) {
		return false;
	}
	const removedWords = new Set(correction.extraTokens.map((token) => token.word));
	return deviation.extraTokens.some((token) => removedWords.has(token.word));
}

function lacksAddedWord(deviation, correction) {
	return deviation.missingTokens.some((token) => correction.missingTokens.includes(token));
}

function undoesCorrection(deviation, corrections) {
	return corrections.some(
		(correction) => keepsRemovedWord(deviation, correction) || lacksAddedWord(deviation, correction)
	);
}

function isCloserToSaid({ transcript, native, said }, getTokens) {
	const attemptTokens = getTokens(transcript);
	return (
		calculateSimilarity(attemptTokens, getTokens(said)) >
		calculateSimilarity(attemptTokens, getTokens(native))
	);
}

function repeatsMistake(attempt, deviations, nativeTokens) {
	const corrections = findDifferences(getCanonicalTokens(attempt.said), nativeTokens);
	if (corrections.length === 0) {
		// The canonical form erases this correction, as it does for "gonna" and "going to".
		return isCloserToSaid(attempt, getSpokenTokens);
	}
	if (deviations.length === 0) {
		return false;
	}
	return (
		deviations.some((deviation) => undoesCorrection(deviation, corrections)) ||
		isCloserToSaid(attempt, getCanonicalTokens)
	);
}

/**
 * Grades `transcript` against the target phrase `native`. `said`, the original mistake, is optional.
 * Returns `{ grade, similarity }`: `grade` is 'again', 'hard' or 'good', and `similarity` is from 0 to 1.
 */
export function gradeAttempt({ transcript, native, said }) {
	const attemptTokens = getCanonicalTokens(transcript);
	if (attemptTokens.length === 0) {
		return { grade: 'again', similarity: 0 };
	}
	const nativeTokens = getCanonicalTokens(native);
	const deviations = findDifferences(attemptTokens, nativeTokens);
	const similarity = deviations.length === 0 ? 1 : calculateSimilarity(attemptTokens, nativeTokens);

	const isMeaningChanged = deviations.some((deviation) => changesMeaning(deviation, nativeTokens));
	if (isMeaningChanged || (said && repeatsMistake({ transcript, native, said }, deviations, nativeTokens))) {
		return { grade: 'again', similarity };
	}
	return { grade: gradeSimilarity(similarity), similarity };
}
