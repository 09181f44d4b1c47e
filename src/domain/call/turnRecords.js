// Builds the stored form of a turn, with its metrics.
import { HESITATION_PAUSE_MS, sumDurationsMs } from '../audio/speechTiming.js';
import { isTranscribed, joinSegmentTexts, listSpokenIntervals, mayHaveWords } from './userTurn.js';

const EMPTY_TURN_FIELDS = {
	audioPath: null,
	latencyMs: null,
	pauseCount: 0,
	pauses: [],
	isTruncated: false,
	pendingSegments: [],
	hintCount: 0,
	retry: null,
};

/** Returns the length of the text spoken by `timeMs`, which is between the words of two segments. */
function getTextOffset(segments, timeMs) {
	return joinSegmentTexts(segments.filter((segment) => segment.startMs < timeMs)).length;
}

function findSilences(intervals) {
	return intervals.slice(1).map((nextInterval, index) => ({
		startMs: intervals[index].endMs,
		endMs: nextInterval.startMs,
		isAppDelay: nextInterval.partIndex !== intervals[index].partIndex,
	}));
}

export function buildCounterpartTurnRecord({ id, speaker, text, startMs }, { callId, endMs }) {
	return { ...EMPTY_TURN_FIELDS, id, callId, speaker, text, startMs, endMs, speakingMs: endMs - startMs };
}

/** Measures `userTurn` as far as it is known. Returns null when it has no words and awaits none. */
export function buildUserTurnRecord(userTurn, callId) {
	const segments = userTurn.segments.filter(mayHaveWords);
	if (segments.length === 0) {
		return null;
	}
	const intervals = segments.flatMap(listSpokenIntervals);
	const [firstInterval] = intervals;
	const lastInterval = intervals.at(-1);
	const silences = findSilences(intervals).filter((silence) => !silence.isAppDelay);
	const hesitations = silences.filter(({ startMs, endMs }) => endMs - startMs >= HESITATION_PAUSE_MS);

	return {
		...EMPTY_TURN_FIELDS,
		id: userTurn.id,
		callId,
		speaker: 'user',
		text: joinSegmentTexts(segments),
		startMs: Math.round(firstInterval.startMs + firstInterval.callTimeOffsetMs),
		endMs: Math.round(lastInterval.endMs + lastInterval.callTimeOffsetMs),
		speakingMs: Math.round(sumDurationsMs([...intervals, ...silences])),
		latencyMs: Math.round(userTurn.latencyMs + firstInterval.startMs - userTurn.onsetMs),
		pauseCount: hesitations.length,
		pauses: hesitations.map(({ startMs, endMs }) => ({
			textOffset: getTextOffset(segments, startMs),
			durationMs: Math.round(endMs - startMs),
		})),
		isTruncated: segments.some((segment) => segment.intervals.some((interval) => interval.isTruncated)),
		// The transcript of a pending segment replaces `textLength` characters of `text` after `textOffset`.
		pendingSegments: segments
			.filter((segment) => !isTranscribed(segment))
			.map(({ id, startMs, text }) => ({
				id,
				textOffset: getTextOffset(segments, startMs),
				textLength: text.length,
				precedingPauseCount: hesitations.filter((silence) => silence.endMs <= startMs).length,
			})),
		hintCount: userTurn.hintCount,
	};
}

export function hasPendingSegments(turnRecord) {
	return turnRecord.pendingSegments.length > 0;
}

/** Returns `turnRecord` with `transcript` as the text of its pending segment `segmentId`. */
export function insertSegmentText(turnRecord, segmentId, transcript) {
	const { pendingSegments, pauses } = turnRecord;
	const segmentIndex = pendingSegments.findIndex(({ id }) => id === segmentId);
	const { textOffset, textLength, precedingPauseCount } = pendingSegments[segmentIndex];
	const precedingText = turnRecord.text.slice(0, textOffset);
	const followingText = turnRecord.text.slice(textOffset).trimStart().slice(textLength).trimStart();
	const text = [precedingText, transcript, followingText].filter((part) => part !== '').join(' ');
	const shiftOffset = (item) => ({
		...item,
		// Offset 0 precedes the space that joins `transcript` to `followingText`; any other follows it.
		textOffset:
			item.textOffset === 0 ? transcript.length : item.textOffset + text.length - turnRecord.text.length,
	});

	return {
		...turnRecord,
		text,
		pauses: [...pauses.slice(0, precedingPauseCount), ...pauses.slice(precedingPauseCount).map(shiftOffset)],
		pendingSegments: [
			...pendingSegments.slice(0, segmentIndex),
			...pendingSegments.slice(segmentIndex + 1).map(shiftOffset),
		],
	};
}
