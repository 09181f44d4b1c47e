import { hasPendingSegments } from '../call/turnRecords.js';
import { calculateMean, calculateSum } from '../math.js';
import { countFillers } from '../text/fillers.js';
import { countWords } from '../text/normalizer.js';
import { MINUTE_MS } from '../time/units.js';

function calculateRatePerMinute(count, durationMs) {
	return durationMs === 0 ? 0 : (count * MINUTE_MS) / durationMs;
}

export function getUserTurns(turns) {
	return turns.filter((turn) => turn.speaker === 'user');
}

export function sumSpeakingMs(turns) {
	return calculateSum(turns.map((turn) => turn.speakingMs));
}

export function countHesitations({ text, pauseCount }) {
	return countFillers(text) + pauseCount;
}

/**
 * Rates are per minute of the user's speaking time. Each silence prompt is one hesitation.
 * A turn with pending segments is left out, because its missing words would lower the speed.
 */
export function calculateMetrics({ turns, silencePromptCount }) {
	const userTurns = getUserTurns(turns).filter((turn) => !hasPendingSegments(turn));
	const speakingMs = sumSpeakingMs(userTurns);
	const wordCount = calculateSum(userTurns.map((turn) => countWords(turn.text)));
	const hesitations = calculateSum(userTurns.map(countHesitations)) + silencePromptCount;
	const latenciesMs = userTurns.map((turn) => turn.latencyMs).filter((latencyMs) => latencyMs !== null);

	return {
		wordCount,
		wpm: calculateRatePerMinute(wordCount, speakingMs),
		hesitations,
		hesitationsPerMin: calculateRatePerMinute(hesitations, speakingMs),
		avgLatencyMs: Math.round(calculateMean(latenciesMs)),
	};
}
