import { HESITATION_PAUSE_MS, MIN_SPEECH_MS, sumDurationsMs } from '../../audio/speechTiming.js';

/** A shorter silence is a gap between words: it starts no transcription and closes no segment. */
export const MIN_PAUSE_MS = 250;

const TARGET_SEGMENT_MS = 5000;
const MAX_SEGMENT_MS = 30_000;

export function buildSegment(intervals) {
	return { startMs: intervals[0].startMs, endMs: intervals.at(-1).endMs, intervals };
}

function splitLongInterval(interval) {
	const limitMs = interval.startMs + MAX_SEGMENT_MS;
	return interval.endMs <= limitMs
		? [interval]
		: [{ ...interval, endMs: limitMs }, ...splitLongInterval({ ...interval, startMs: limitMs })];
}

function mergeSegments(segments, shouldMerge) {
	const mergedSegments = [];
	for (const segment of segments) {
		const previous = mergedSegments.at(-1);
		if (previous && segment.endMs - previous.startMs <= MAX_SEGMENT_MS && shouldMerge(previous, segment)) {
			mergedSegments[mergedSegments.length - 1] = buildSegment([...previous.intervals, ...segment.intervals]);
		} else {
			mergedSegments.push(segment);
		}
	}
	return mergedSegments;
}

function isSegmentOpen(segment, nextSegment) {
	const hasTargetDuration = segment.endMs - segment.startMs >= TARGET_SEGMENT_MS;
	return nextSegment.startMs - segment.endMs < (hasTargetDuration ? MIN_PAUSE_MS : HESITATION_PAUSE_MS);
}

function hasMinSpeech(segment) {
	return sumDurationsMs(segment.intervals) >= MIN_SPEECH_MS;
}

/**
 * Groups the speech intervals of a turn into segments `{ startMs, endMs, intervals }`, each of which is
 * transcribed whole. A word too short to transcribe alone joins the adjacent segment.
 */
export function splitIntoSegments(intervals) {
	const fragments = intervals.flatMap(splitLongInterval).map((interval) => buildSegment([interval]));
	const segments = mergeSegments(fragments, isSegmentOpen);
	return mergeSegments(
		segments,
		(segment, nextSegment) => !hasMinSpeech(segment) || !hasMinSpeech(nextSegment)
	).filter(hasMinSpeech);
}
