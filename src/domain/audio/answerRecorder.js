import { SAMPLE_RATE } from './pcm.js';
import { createSampleBuffer } from './sampleBuffer.js';
import { HESITATION_PAUSE_MS, MIN_SPEECH_MS, SPEECH_PADDING_MS, sumDurationsMs } from './speechTiming.js';
import { createVoiceDetector } from './voiceDetector.js';

const MAX_ANSWER_MS = 30_000;

function countPauses(intervals) {
	return intervals
		.slice(1)
		.filter(({ startMs }, previousIndex) => startMs - intervals[previousIndex].endMs >= HESITATION_PAUSE_MS)
		.length;
}

/** Holds the audio of one answer and its speech intervals. Times count from the first sample pushed. */
export function createAnswerRecorder({ endOfAnswerTimeoutMs }) {
	const detector = createVoiceDetector({ sampleRate: SAMPLE_RATE });
	const buffer = createSampleBuffer();
	let intervals = [];

	function getEndMs(interval) {
		return interval.endMs ?? buffer.getEndMs();
	}

	function pushSamples(samples) {
		buffer.appendSamples(samples);
		for (const { type, timeMs } of detector.pushSamples(samples)) {
			if (type === 'speechStart') {
				intervals.push({ startMs: timeMs, endMs: null });
			} else {
				intervals.at(-1).endMs = timeMs;
			}
		}
		intervals = intervals.filter(({ startMs, endMs }) => endMs !== startMs);
		// A cough is discarded, so that the user can still answer.
		if (isComplete() && !hasMinSpeech()) {
			intervals = [];
		}
	}

	function hasSpeech() {
		return intervals.length > 0;
	}

	function hasMinSpeech() {
		const closedIntervals = intervals.map((interval) => ({ ...interval, endMs: getEndMs(interval) }));
		return sumDurationsMs(closedIntervals) >= MIN_SPEECH_MS;
	}

	function isComplete() {
		if (!hasSpeech()) {
			return false;
		}
		const silenceMs = buffer.getEndMs() - getEndMs(intervals.at(-1));
		return silenceMs >= endOfAnswerTimeoutMs || buffer.getEndMs() - intervals[0].startMs >= MAX_ANSWER_MS;
	}

	/** Returns null when there is too little speech. */
	function buildAnswer() {
		if (!hasMinSpeech()) {
			return null;
		}
		const onsetMs = intervals[0].startMs;
		const endMs = Math.min(getEndMs(intervals.at(-1)), onsetMs + MAX_ANSWER_MS);
		const samples = buffer.readSamples(onsetMs - SPEECH_PADDING_MS, endMs + SPEECH_PADDING_MS);
		return { samples, onsetMs, speakingMs: Math.round(endMs - onsetMs), pauseCount: countPauses(intervals) };
	}

	return { pushSamples, hasSpeech, isComplete, buildAnswer };
}
