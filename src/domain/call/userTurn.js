// A user turn is plain data, and these functions are its pure updates. Its times are audio time (voiceCapture.js).
import { HESITATION_PAUSE_MS, MIN_SPEECH_MS, sumDurationsMs } from '../audio/speechTiming.js';

/** A shorter silence is a gap between words. It is also the least trailing padding that an upload has. */
export const MIN_SILENCE_MS = 250;
export const MAX_SEGMENT_MS = 30_000;

const TARGET_SEGMENT_MS = 5000;
// A longer sound that adds no text is more probably speech that the transcriber omitted, such as a repetition.
const MAX_COUGH_MS = 700;

export function createUserTurn({ id, onsetMs, latencyMs, hintCount }) {
	return {
		id,
		speaker: 'user',
		onsetMs,
		latencyMs,
		hintCount,
		// [{ id, startMs, endMs, intervals, status: 'unsent' | 'sent' | 'failed' | 'done', text, textsByEndMs, error }]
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
function extendSegment(segment, interval) {
	const intervals = [...segment.intervals, interval];
	const status = sumDurationsMs(intervals) >= MIN_SPEECH_MS ? 'unsent' : 'done';
	return { ...segment, startMs: intervals[0].startMs, endMs: interval.endMs, intervals, status, error: null };
}

export function addSpeechInterval(userTurn, speechInterval) {
	const { id, segments, partIndex } = userTurn;
	const interval = { ...speechInterval, partIndex };
	const isExtension = segments.length > 0 && canExtendSegment(segments.at(-1), interval);
	const index = isExtension ? segments.length - 1 : segments.length;
	const segment = segments[index] ?? { id: `${id}-${index}`, intervals: [], text: '', textsByEndMs: {} };
	return {
		...userTurn,
		segments: [...segments.slice(0, index), extendSegment(segment, interval)],
		silenceStartMs: interval.endMs,
		isAwaitingContinuation: false,
	};
}

function replaceSegment(userTurn, segmentId, applyUpdate) {
	const segments = userTurn.segments.map((segment) =>
		segment.id === segmentId ? applyUpdate(segment) : segment
	);
	return { ...userTurn, segments };
}

/** `endMs` is a segment's revision: for a segment that has grown since, only `textsByEndMs` changes. */
export function updateSegment(userTurn, { id, endMs }, changes) {
	return replaceSegment(userTurn, id, (segment) => ({
		...segment,
		...(segment.endMs === endMs && changes),
		textsByEndMs: { ...segment.textsByEndMs, [endMs]: changes.text },
	}));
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

export function isTranscribed(segment) {
	return segment.status === 'done';
}

/** False once the segment is known to be a sound without words. */
export function mayHaveWords(segment) {
	return !isTranscribed(segment) || segment.text !== '';
}

/** Omits the sounds at either end of `segment` that added nothing to its transcript, such as a cough. */
export function listSpokenIntervals(segment) {
	const { intervals, text, textsByEndMs } = segment;
	if (!isTranscribed(segment)) {
		return intervals;
	}
	const texts = intervals.map(({ endMs }) => textsByEndMs[endMs]);
	const firstIndex = texts.lastIndexOf('') + 1;
	const endIndex = texts.indexOf(text, firstIndex) + 1;
	const endsWithCough = sumDurationsMs(intervals.slice(endIndex)) <= MAX_COUGH_MS;
	return intervals.slice(firstIndex, endsWithCough ? endIndex : intervals.length);
}

export function joinSegmentTexts(segments) {
	return segments
		.map((segment) => segment.text)
		.filter((text) => text !== '')
		.join(' ');
}
