// A turn's `retry` is the latest new answer to the same line: `{ id, text, latencyMs, pauseCount, evaluation }`.
// `text` is null without a transcript, and `evaluation`, the response of `evaluateAnswer`, is null without a verdict.
import { containsPhrase, findPhraseRange } from '../text/phraseSearch.js';
import { compareMetric } from './metricComparison.js';
import { countHesitations } from './metrics.js';
import { annotateText } from './transcript.js';

function combineTrends(trends) {
	if (trends.includes('better')) {
		return trends.includes('worse') ? 'mixed' : 'better';
	}
	return trends.includes('worse') ? 'worse' : 'equal';
}

/**
 * Compares the timing of `turn` and of its `retry`. `overallTrend` is 'better', 'worse', 'equal' or 'mixed'.
 * When `retry.text` is null its fillers are unknown, so both attempts count pauses only.
 */
export function compareAttempts(turn, retry) {
	const measureAttempt = ({ text, pauseCount, latencyMs }) => ({
		latencyMs,
		hesitations: retry.text === null ? pauseCount : countHesitations({ text, pauseCount }),
	});
	const original = measureAttempt(turn);
	const latest = measureAttempt(retry);
	const trends = {
		latencyMs: compareMetric('avgLatencyMs', latest.latencyMs, original.latencyMs).trend,
		hesitations: compareMetric('hesitations', latest.hesitations, original.hesitations).trend,
	};

	return { original, latest, trends, overallTrend: combineTrends(Object.values(trends)) };
}

/** Returns the mistakes of `turn` that `text` repeats word for word. `mistakes` may belong to any turn. */
export function findRepeatedMistakes(text, turn, mistakes) {
	return mistakes.filter(
		({ turnId, said, native }) =>
			turnId === turn.id && findPhraseRange(text, said) !== null && !containsPhrase(text, native)
	);
}

function getEvaluationOutcome(evaluation) {
	if (evaluation === null) {
		return 'unchecked';
	}
	if (!evaluation.isRelevant) {
		return 'irrelevant';
	}
	return evaluation.isCorrect ? 'correct' : 'incorrect';
}

/**
 * Returns `{ outcome, correction, parts }` for `turn.retry`. `outcome` is 'repeatedMistake', 'irrelevant', 'incorrect',
 * 'correct' or 'unchecked'. `correction` is a mistake or null, and `parts` is the annotated text or null.
 */
export function assessRetry(turn, mistakes) {
	const { text, evaluation } = turn.retry;
	if (text === null) {
		return { outcome: 'unchecked', correction: null, parts: null };
	}
	const repeatedMistakes = findRepeatedMistakes(text, turn, mistakes);
	const corrections = evaluation?.correction
		? [...repeatedMistakes, evaluation.correction]
		: repeatedMistakes;

	return {
		outcome: repeatedMistakes.length > 0 ? 'repeatedMistake' : getEvaluationOutcome(evaluation),
		correction: corrections[0] ?? null,
		parts: annotateText(text, corrections),
	};
}
