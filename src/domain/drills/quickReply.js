import { countWords } from '../text/wordCount.js';
import { SECOND_MS } from '../time/units.js';

export const ANSWER_WINDOW_MS = 5000;
const MIN_WORD_COUNT = 3;

export function getRemainingSeconds(deadlineMs, nowMs) {
	return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}

/**
 * Returns 'correct', 'noAnswer', 'tooLate', 'tooShort' or 'needsSelfCheck'.
 * `latencyMs` is null when no speech was detected; `transcript` is null when the speech was not transcribed.
 */
export function gradeQuickReply({ latencyMs, transcript }) {
	if (latencyMs === null || transcript === '') {
		return 'noAnswer';
	}
	if (latencyMs > ANSWER_WINDOW_MS) {
		return 'tooLate';
	}
	if (transcript === null) {
		return 'needsSelfCheck';
	}
	return countWords(transcript) >= MIN_WORD_COUNT ? 'correct' : 'tooShort';
}
