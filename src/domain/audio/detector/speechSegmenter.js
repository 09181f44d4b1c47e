import { FRAME_MS } from './frames.js';

const ONSET_RULES = [
	{ frameCount: 3, minPeriodicity: 0.65, maxDbBelowSpeech: 22 },
	{ frameCount: 2, minPeriodicity: 0.5, maxDbBelowSpeech: 10 },
];
const MIN_ONSET_DB_ABOVE_NOISE = 6;
const HISTORY_FRAME_COUNT = 180 / FRAME_MS;
const MAX_UNVOICED_MS = 200;
const END_SILENCE_MS = 200;

function matchesOnsetRule(frames, { frameCount, minPeriodicity, maxDbBelowSpeech }) {
	const isMatch = (frame) =>
		frame.periodicity > minPeriodicity &&
		frame.dbAboveNoise > MIN_ONSET_DB_ABOVE_NOISE &&
		frame.dbBelowSpeech < maxDbBelowSpeech;
	return frames.length >= frameCount && frames.slice(-frameCount).every(isMatch);
}

export function createSpeechSegmenter() {
	let isSpeaking = false;
	let audibleFrames = [];
	let lastVoicedMs = 0;
	let lastSpeechMs = 0;

	function detectStart(frame, frameEndMs) {
		audibleFrames = frame.isAudible ? [...audibleFrames, frame].slice(-HISTORY_FRAME_COUNT) : [];
		if (!ONSET_RULES.some((rule) => matchesOnsetRule(audibleFrames, rule))) {
			return [];
		}
		const timeMs = Math.max(lastSpeechMs, frameEndMs - audibleFrames.length * FRAME_MS);
		isSpeaking = true;
		lastVoicedMs = frameEndMs;
		lastSpeechMs = frameEndMs;
		return [{ type: 'speechStart', timeMs }];
	}

	function detectEnd(frame, frameEndMs) {
		if (frame.isVoiced) {
			lastVoicedMs = frameEndMs;
		}
		if (frame.isAudible && frameEndMs - lastVoicedMs <= MAX_UNVOICED_MS) {
			lastSpeechMs = frameEndMs;
		}
		return frameEndMs - lastSpeechMs >= END_SILENCE_MS ? endSpeech() : [];
	}

	function endSpeech() {
		const events = isSpeaking ? [{ type: 'speechEnd', timeMs: lastSpeechMs }] : [];
		isSpeaking = false;
		audibleFrames = [];
		return events;
	}

	return {
		pushFrame: (frame, frameEndMs) =>
			isSpeaking ? detectEnd(frame, frameEndMs) : detectStart(frame, frameEndMs),
		endSpeech,
	};
}
