import { distance } from 'fastest-levenshtein';
import { removeAcknowledgment } from '../text/fillers.js';
import { getCanonicalTokens, getSpokenTokens, normalizeText } from '../text/normalizer.js';
import { findDifferences } from '../text/tokenDiff.js';
import { hasWord, joinTokens } from '../text/tokenizer.js';
import { addsOtherWords, changesMeaning } from './meaningChange.js';

const MIN_GOOD_SIMILARITY = 0.85;
const MIN_HARD_SIMILARITY = 0.6;

// `attempt`, `said` and `target` are results of parsePhrase in the private functions.
// A target is a phrase that counts as correct. A correction is a difference between `said` and the target, and a
// deviation is one between the attempt and the target.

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
	return deviation.extraTokens.some(({ word }) => hasWord(correction.extraTokens, word));
}

// Beside a new word the removed words can be correct: "talk about" does not repeat "discuss about".
function repeatsRemovedWords(deviation, correction) {
	const newTokens = deviation.extraTokens.filter(({ word }) => !hasWord(correction.extraTokens, word));
	const replacedTokens = deviation.missingTokens.filter((token) => !correction.missingTokens.includes(token));
	return (
		keepsRemovedWord(deviation, correction) &&
		correction.extraTokens.every(({ word }) => hasWord(deviation.extraTokens, word)) &&
		(newTokens.length === 0 || calculateSimilarity(newTokens, replacedTokens) >= MIN_HARD_SIMILARITY)
	);
}

function lacksAddedWord(deviation, correction) {
	return deviation.missingTokens.some((token) => correction.missingTokens.includes(token));
}

function repeatsOmission(deviation, correction) {
	const hasReplacement = deviation.extraTokens.length > 0 || correction.extraTokens.length > 0;
	return !hasReplacement && lacksAddedWord(deviation, correction);
}

function parsePhrase(text) {
	return { text, tokens: getCanonicalTokens(text) };
}

function isCloserToSaid({ attempt, target, said }, getTokens) {
	const attemptTokens = getTokens(attempt);
	return (
		calculateSimilarity(attemptTokens, getTokens(said)) >
		calculateSimilarity(attemptTokens, getTokens(target))
	);
}

/** Returns 'repeated', 'corrected', or 'replaced' when the attempt has neither the whole mistake nor its correction. */
function classifyMistake(phrases, deviations) {
	const corrections = findDifferences(phrases.said.tokens, phrases.target.tokens);
	if (corrections.length === 0) {
		// The canonical form erases this correction, as it does for "gonna" and "going to".
		return isCloserToSaid(phrases, ({ text }) => getSpokenTokens(text)) ? 'repeated' : 'corrected';
	}
	if (deviations.length === 0) {
		return 'corrected';
	}
	const countCorrections = (isUndoneBy) =>
		corrections.filter((correction) => deviations.some((deviation) => isUndoneBy(deviation, correction)))
			.length;
	if (countCorrections(repeatsRemovedWords) > 0 || countCorrections(repeatsOmission) === corrections.length) {
		return 'repeated';
	}
	const lacksCorrection =
		countCorrections(keepsRemovedWord) > 0 ||
		countCorrections(lacksAddedWord) > 0 ||
		isCloserToSaid(phrases, ({ tokens }) => tokens);
	return lacksCorrection ? 'replaced' : 'corrected';
}

/** `isIncorrect` is true when no other wording could explain the difference from `target`. */
function compareWithTarget({ attempt, target, saidPhrases }) {
	const phraseTokenLists = [target, ...saidPhrases].map(({ tokens }) => tokens);
	const attemptTokens = removeAcknowledgment(attempt.tokens, phraseTokenLists);
	if (attemptTokens.length === 0) {
		return { target: target.text, grade: 'again', similarity: 0, isIncorrect: true };
	}
	const deviations = findDifferences(attemptTokens, target.tokens);
	const similarity = deviations.length === 0 ? 1 : calculateSimilarity(attemptTokens, target.tokens);
	const meaningChanges = deviations.filter((deviation) => changesMeaning(deviation, target.tokens));
	const contradictsTarget = similarity >= MIN_HARD_SIMILARITY && !meaningChanges.every(addsOtherWords);
	const mistakeStates = saidPhrases.map((said) => classifyMistake({ attempt, target, said }, deviations));
	const isCorrected = mistakeStates.every((state) => state === 'corrected');

	return {
		target: target.text,
		grade: isCorrected && meaningChanges.length === 0 ? gradeSimilarity(similarity) : 'again',
		similarity,
		isIncorrect: mistakeStates.includes('repeated') || contradictsTarget,
	};
}

/**
 * Grades `transcript` against the target phrase `native`. `said`, the original mistake, is optional.
 * Returns `{ grade, similarity }`: `grade` is 'again', 'hard' or 'good', and `similarity` is 1 only for a match.
 */
export function gradeAttempt({ transcript, native, said }) {
	const { grade, similarity } = compareWithTarget({
		attempt: parsePhrase(transcript),
		target: parsePhrase(native),
		saidPhrases: said ? [parsePhrase(said)] : [],
	});
	return { grade, similarity };
}

function getGoodOutcome({ target, similarity }, native) {
	if (similarity < 1) {
		return 'nearMatch';
	}
	return target === native ? 'match' : 'alternative';
}

/**
 * Grades `transcript` against `mistakes`, those of one card, oldest first: it must correct each of them, as the
 * native phrase or as an accepted alternative. Returns `{ grade, outcome, target }`. A good `outcome` is 'match',
 * 'alternative' or 'nearMatch'. Any other is 'incorrect', or 'reworded' when only the model can judge it.
 */
export function gradeRepair(transcript, mistakes) {
	const { native } = mistakes.at(-1);
	const attempt = parsePhrase(transcript);
	const saidPhrases = mistakes.filter(({ said }) => said !== null).map(({ said }) => parsePhrase(said));
	const normalizedSaidTexts = saidPhrases.map(({ tokens }) => joinTokens(tokens));
	// An alternative of one mistake can be the `said` of another.
	const alternatives = mistakes
		.flatMap((mistake) => mistake.acceptedAlternatives)
		.filter((text) => !normalizedSaidTexts.includes(normalizeText(text)));
	const targetTexts = new Set([native, ...alternatives]);
	const comparisons = Array.from(targetTexts, (text) =>
		compareWithTarget({ attempt, target: parsePhrase(text), saidPhrases })
	);
	const [bestComparison] = comparisons
		.filter(({ grade }) => grade === 'good')
		.sort((first, second) => second.similarity - first.similarity);

	if (bestComparison) {
		return { grade: 'good', outcome: getGoodOutcome(bestComparison, native), target: bestComparison.target };
	}
	const [{ grade, isIncorrect }] = comparisons;
	return { grade, outcome: isIncorrect ? 'incorrect' : 'reworded', target: native };
}
