import { HESITATION_PAUSE_MS, sumDurationsMs } from '../../audio/speechTiming.js';
import { isSentenceUnfinished, UNFINISHED_SENTENCE_EXTENSION_MS } from './unfinishedSentence.js';

/** A transcript has no word times, so inside a segment the words are spread evenly over its speech. */
function getWordsBefore({ text, intervals }, timeMs) {
	const words = text.split(' ');
	const spokenMs = sumDurationsMs(intervals.filter((interval) => interval.endMs <= timeMs));
	return words.slice(0, Math.ceil((words.length * spokenMs) / sumDurationsMs(intervals)));
}

function findSilences(segments, endOfTurnTimeoutMs) {
	const intervals = segments.flatMap((segment) => segment.intervals);
	return intervals.slice(1).map((nextInterval, index) => {
		const startMs = intervals[index].endMs;
		const endMs = nextInterval.startMs;
		const precedingText = segments.flatMap((segment) => getWordsBefore(segment, startMs)).join(' ');
		const extensionMs = isSentenceUnfinished(precedingText) ? UNFINISHED_SENTENCE_EXTENSION_MS : 0;
		const isAppDelay = endMs - startMs > endOfTurnTimeoutMs + extensionMs;
		return { startMs, endMs, textOffset: precedingText.length, isAppDelay };
	});
}

/**
 * Measures a user turn from its `transcript`, or returns null when that has no words.
 * `onset` is the first detected sound: its audio time `timeMs`, its `callTimeMs` and the `latencyMs` until then.
 * A silence longer than the end-of-turn timeout was spent waiting for the counterpart, so it is neither
 * speaking time nor a hesitation.
 */
export function buildTurnFields({ transcript, onset, endOfTurnTimeoutMs }) {
	const { segments, text, isComplete } = transcript;
	if (segments.length === 0) {
		return null;
	}
	const startOffsetMs = segments[0].startMs - onset.timeMs;
	const endOffsetMs = segments.at(-1).endMs - onset.timeMs;
	const silences = findSilences(segments, endOfTurnTimeoutMs);
	const appDelayMs = sumDurationsMs(silences.filter((silence) => silence.isAppDelay));
	const isAudioTruncated = segments.some(({ intervals }) =>
		intervals.some((interval) => interval.isTruncated)
	);

	return {
		text,
		startMs: Math.round(onset.callTimeMs + startOffsetMs),
		endMs: Math.round(onset.callTimeMs + endOffsetMs),
		speakingMs: Math.round(endOffsetMs - startOffsetMs - appDelayMs),
		latencyMs: Math.round(onset.latencyMs + startOffsetMs),
		pauses: silences
			.filter((silence) => !silence.isAppDelay)
			.map(({ textOffset, startMs, endMs }) => ({ textOffset, durationMs: Math.round(endMs - startMs) }))
			.filter((pause) => pause.durationMs >= HESITATION_PAUSE_MS),
		isTruncated: isAudioTruncated || !isComplete,
	};
}
