import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import { sortCalls } from '../debrief/callRecords.js';
import { hasEnoughWords } from '../debrief/score.js';
import { isSpokenMistake } from '../scenario/weakPoints.js';
import { normalizeText } from '../text/normalizer.js';
import { compareStrings } from '../text/strings.js';
import { filterByPeriod } from './period.js';

export const MAX_PATTERN_PHRASE_COUNT = 10;

const HISTORY_DAY_COUNT = 90;
const RECENT_CALL_COUNT = 8;
const MIN_REPEATED_CALL_COUNT = 2;
const MIN_STOPPED_CALL_COUNT = 3;

// Null `patternIds` are unknown, and a call with too few words does not show that a pattern has stopped.
function hasPatternEvidence({ status, patternIds, metrics }) {
	return status === 'done' && patternIds !== null && (patternIds.length > 0 || hasEnoughWords(metrics));
}

function buildPatternHistory(patternId, callRecords) {
	const occurrences = callRecords.map((callRecord) => callRecord.patternIds.includes(patternId));
	const recentOccurrences = occurrences.slice(-RECENT_CALL_COUNT);
	const callsSinceLastCount = occurrences.length - 1 - occurrences.lastIndexOf(true);

	return {
		patternId,
		callCount: occurrences.filter(Boolean).length,
		recentOccurrences,
		recentCallCount: recentOccurrences.filter(Boolean).length,
		callsSinceLastCount,
		hasStopped: callsSinceLastCount >= MIN_STOPPED_CALL_COUNT,
	};
}

/**
 * Returns the history of each pattern found in the calls of the last 90 days, most frequent lately first.
 * `recentOccurrences` has one boolean for each of the last eight calls, oldest first.
 */
export function buildPatternHistories(callRecords, today) {
	const period = { endDate: today, dayCount: HISTORY_DAY_COUNT };
	const evidenceCalls = sortCalls(filterByPeriod(callRecords, period).filter(hasPatternEvidence));

	return Object.keys(MISTAKE_PATTERNS)
		.map((patternId) => buildPatternHistory(patternId, evidenceCalls))
		.filter(({ callCount }) => callCount > 0)
		.sort(
			(first, second) =>
				second.recentCallCount - first.recentCallCount ||
				first.callsSinceLastCount - second.callsSinceLastCount
		);
}

/** Returns the histories of the patterns found in at least two calls, as `{ recurring, stopped }`. */
export function getRepeatedPatterns(callRecords, today) {
	const histories = buildPatternHistories(callRecords, today).filter(
		({ callCount }) => callCount >= MIN_REPEATED_CALL_COUNT
	);
	return {
		recurring: histories.filter(({ hasStopped }) => !hasStopped),
		stopped: histories.filter(({ hasStopped }) => hasStopped),
	};
}

/** Returns the latest mistakes of `patternId`, newest first, with one mistake for each native phrase. */
export function getPatternMistakes(mistakes, patternId) {
	const patternMistakes = mistakes
		.filter((mistake) => mistake.patternId === patternId && isSpokenMistake(mistake))
		.sort((first, second) => compareStrings(second.createdAt, first.createdAt));
	const mistakesByPhrase = new Map();
	for (const mistake of patternMistakes) {
		if (mistakesByPhrase.size === MAX_PATTERN_PHRASE_COUNT) {
			break;
		}
		const phrase = normalizeText(mistake.native);
		if (!mistakesByPhrase.has(phrase)) {
			mistakesByPhrase.set(phrase, mistake);
		}
	}
	return [...mistakesByPhrase.values()];
}
