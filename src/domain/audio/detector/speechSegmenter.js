import { MIN_SPEECH_MS } from '../speechTiming.js';
import { FRAME_MS } from './frames.js';
import { STEADY_WINDOW_MS } from './noiseFloor.js';

const CLEAR_VOWEL_RULE = { frameCount: 3, minPeriodicity: 0.65, maxDbBelowSpeech: 22 };
const LOUD_VOWEL_RULE = { frameCount: 2, minPeriodicity: 0.5, maxDbBelowSpeech: 10 };
const MAX_BACKDATE_MS = 180;
const MAX_CONSONANT_MS = 200;
const END_SILENCE_MS = 200;

function endsWithVowel(frames, { frameCount, minPeriodicity, maxDbBelowSpeech }) {
	const isMatch = (frame) => frame.periodicity > minPeriodicity && frame.dbBelowSpeech < maxDbBelowSpeech;
	return frames.length >= frameCount && frames.slice(-frameCount).every(isMatch);
}

/** Turns analyzed frames into events. Speech is a series of vowels with the audible frames next to them. */
export function createSpeechSegmenter() {
	let isSpeaking = false;
	let hasDetectedSpeech = false;
	let audibleFrames = [];
	let earliestStartMs = 0;
	let startMs = 0;
	let lastVoicedMs = 0;
	let lastSpeechMs = 0;

	function isOnset() {
		// The second rule relies on the speech level, which is only assumed until the user has spoken.
		return (
			endsWithVowel(audibleFrames, CLEAR_VOWEL_RULE) ||
			(hasDetectedSpeech && endsWithVowel(audibleFrames, LOUD_VOWEL_RULE))
		);
	}

	function detectStart(frame, frameEndMs) {
		audibleFrames = frame.isAudible ? [...audibleFrames, frame].slice(-MAX_BACKDATE_MS / FRAME_MS) : [];
		if (!isOnset()) {
			return [];
		}
		isSpeaking = true;
		hasDetectedSpeech = true;
		lastVoicedMs = frameEndMs;
		lastSpeechMs = frameEndMs;
		startMs = Math.max(earliestStartMs, frameEndMs - audibleFrames.length * FRAME_MS);
		return [{ type: 'speechStart', timeMs: startMs }];
	}

	function detectEnd(frame, frameEndMs) {
		if (frame.isSteady) {
			const humStartMs = frameEndMs - STEADY_WINDOW_MS;
			return endSpeech(humStartMs - startMs < MIN_SPEECH_MS ? startMs : humStartMs);
		}
		if (frame.isVoiced) {
			lastVoicedMs = frameEndMs;
		}
		if (frame.isAudible && frameEndMs - lastVoicedMs <= MAX_CONSONANT_MS) {
			lastSpeechMs = frameEndMs;
		}
		return frameEndMs - lastSpeechMs >= END_SILENCE_MS ? endSpeech(lastSpeechMs) : [];
	}

	function endSpeech(timeMs) {
		const events = isSpeaking ? [{ type: 'speechEnd', timeMs }] : [];
		isSpeaking = false;
		audibleFrames = [];
		earliestStartMs = timeMs;
		return events;
	}

	function pushFrame(frame, frameEndMs) {
		return isSpeaking ? detectEnd(frame, frameEndMs) : detectStart(frame, frameEndMs);
	}

	return { pushFrame, endSpeech };
}
