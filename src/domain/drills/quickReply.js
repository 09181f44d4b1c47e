import { findPhraseRange } from '../text/phraseSearch.js';
import { diffCorrection } from '../text/wordDiff.js';
import { SECOND_MS } from '../time/units.js';

export const ANSWER_WINDOW_MS = 5000;

export function getRemainingSeconds(deadlineMs, nowMs) {
	return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}

/** Returns 'inTime', 'tooLate', or 'noAnswer' when `latencyMs` is null. */
export function gradeReplyTiming(latencyMs) {
	if (latencyMs === null) {
		return 'noAnswer';
	}
	return latencyMs <= ANSWER_WINDOW_MS ? 'inTime' : 'tooLate';
}

/** Splits `transcript` into `diffCorrection` parts that mark the words changed by `correction`, which may be null. */
export function markCorrectedWords(transcript, correction) {
	const range = correction && findPhraseRange(transcript, correction.said);
	if (!range) {
		return [{ text: transcript, isChanged: false }];
	}
	return [
		{ text: transcript.slice(0, range.startIndex), isChanged: false },
		...diffCorrection(transcript.slice(range.startIndex, range.endIndex), correction.native).saidParts,
		{ text: transcript.slice(range.endIndex), isChanged: false },
	];
}
