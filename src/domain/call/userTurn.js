// A user turn is plain data, and these functions are its pure updates. Its times are audio time (voiceCapture.js).
import {
	HESITATION_PAUSE_MS,
	MIN_SPEECH_MS,
	SPEECH_PADDING_MS,
	sumDurationsMs,
} from '../audio/speechTiming.js';

/** A shorter silence is a gap between words. It is also the least trailing padding that an upload has. */
export const MIN_SILENCE_MS = 250;
export const MAX_SEGMENT_MS = 30_000;

const TARGET_SEGMENT_MS = 5000;

export function createUserTurn({ id, onsetMs, latencyMs, hintCount }) {
	return {
		id,
		speaker: 'user',
		onsetMs,
		latencyMs,
		hintCount,
		// [{ id, startMs, endMs, intervals, status: 'unsent' | 'sent' | 'failed' | 'done', text, error }]
		segments: [],
		silenceStartMs: onsetMs,
		// Counts the app's delays. The silence between two parts is left out of the metrics.
		partIndex: 0,
		isAwaitingContinuation: false,
		// 'open' takes speech, 'closed' may still await text, and 'saved' has been passed to `onTurn`.
		status: 'open',
	};
}

// Fragments transcribe badly, so a short segment grows across short silences and is transcribed again whole.
function canExtendSegment(segment, interval) {
	const maxSilenceMs =
		segment.endMs - segment.startMs >= TARGET_SEGMENT_MS ? MIN_SILENCE_MS : HESITATION_PAUSE_MS;
	return (
		interval.startMs - segment.endMs < maxSilenceMs && interval.endMs - segment.startMs <= MAX_SEGMENT_MS
	);
}

/** The segment keeps its earlier `text` until the text of the whole arrives. */
function extendSegment({ id, intervals: earlierIntervals, text }, interval) {
	const intervals = [...earlierIntervals, interval];
	const status = sumDurationsMs(intervals) >= MIN_SPEECH_MS ? 'unsent' : 'done';
	return { id, startMs: intervals[0].startMs, endMs: interval.endMs, intervals, status, text, error: null };
}

export function addSpeechInterval(userTurn, speechInterval) {
	const { id, segments, partIndex } = userTurn;
	const interval = { ...speechInterval, partIndex };
	const isExtension = segments.length > 0 && canExtendSegment(segments.at(-1), interval);
	const index = isExtension ? segments.length - 1 : segments.length;
	const segment = segments[index] ?? { id: `${id}-${index}`, intervals: [], text: '' };
	return {
		...userTurn,
		segments: [...segments.slice(0, index), extendSegment(segment, interval)],
		silenceStartMs: interval.endMs,
		isAwaitingContinuation: false,
	};
}

/** `endMs` is a segment's revision: `changes` for a segment that has grown since are ignored. */
export function updateSegment(userTurn, { id, endMs }, changes) {
	const segments = userTurn.segments.map((segment) =>
		segment.id === id && segment.endMs === endMs ? { ...segment, ...changes } : segment
	);
	return { ...userTurn, segments };
}

/** Marks the current silence as the app's delay. */
export function excludeSilence(userTurn) {
	return { ...userTurn, partIndex: userTurn.partIndex + 1 };
}

/** Lets the user continue after a hold or a false endpoint. The silence counts again from `audioTimeMs`. */
export function reopenTurn(userTurn, audioTimeMs) {
	return {
		...excludeSilence(userTurn),
		silenceStartMs: audioTimeMs,
		isAwaitingContinuation: true,
		status: 'open',
	};
}

/** The padding stops at the adjacent segments, so that no word is uploaded twice. */
export function getUploadRange({ segments }, segment) {
	const index = segments.findIndex(({ id }) => id === segment.id);
	return {
		startMs: Math.max(segment.startMs - SPEECH_PADDING_MS, segments[index - 1]?.endMs ?? -Infinity),
		endMs: Math.min(segment.endMs + SPEECH_PADDING_MS, segments[index + 1]?.startMs ?? Infinity),
	};
}

export function getRecordingRange({ segments }) {
	return {
		startMs: segments[0].startMs - SPEECH_PADDING_MS,
		endMs: segments.at(-1).endMs + SPEECH_PADDING_MS,
	};
}

export function isTranscribed(segment) {
	return segment.status === 'done';
}

/** False once the segment is known to be a sound without words. */
export function mayHaveWords(segment) {
	return !isTranscribed(segment) || segment.text !== '';
}

export function joinSegmentTexts(segments) {
	return segments
		.map((segment) => segment.text)
		.filter((text) => text !== '')
		.join(' ');
}
