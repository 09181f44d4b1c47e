import { estimateSpeechMs } from './speechDuration.js';

const START_DELAY_MS = 150;
const WORDS_PER_MINUTE = 170;

const DEFAULT_VOICES = [
	{ id: 'com.apple.voice.premium.en-GB.Serena', name: 'Serena', language: 'en-GB', quality: 'premium' },
	{ id: 'com.apple.voice.enhanced.en-US.Evan', name: 'Evan', language: 'en-US', quality: 'enhanced' },
	{ id: 'com.apple.voice.compact.en-AU.Karen', name: 'Karen', language: 'en-AU', quality: 'standard' },
];

/** A silent `speech` service whose utterances last as long as real ones. */
export function createFakeSpeech({ clock, voices = DEFAULT_VOICES }) {
	const utterances = [];
	let installedVoices = voices;
	let activeUtterance = null;
	let shouldFailNextUtterance = false;

	function settleUtterance(outcome) {
		if (activeUtterance) {
			activeUtterance.timerIds.forEach((timerId) => clock.clearTimeout(timerId));
			activeUtterance.resolve(outcome);
			activeUtterance = null;
		}
	}

	function playUtterance({ text, voiceId, speed = 1, onStart }) {
		settleUtterance('stopped');
		utterances.push({ text, voiceId, speed });
		if (shouldFailNextUtterance) {
			shouldFailNextUtterance = false;
			return Promise.reject(new Error(`The fake speech failed to start (voiceId: ${voiceId})`));
		}
		const durationMs = estimateSpeechMs(text, WORDS_PER_MINUTE * speed);
		return new Promise((resolve) => {
			const timerIds = [
				clock.setTimeout(() => onStart?.(), START_DELAY_MS),
				clock.setTimeout(() => settleUtterance('finished'), START_DELAY_MS + durationMs),
			];
			activeUtterance = { resolve, timerIds };
		});
	}

	return {
		listVoices: async () => installedVoices,
		playUtterance,
		stopUtterance: async () => settleUtterance('stopped'),

		utterances,
		isSpeaking: () => activeUtterance !== null,
		setVoices(newVoices) {
			installedVoices = newVoices;
		},
		failNextUtterance() {
			shouldFailNextUtterance = true;
		},
	};
}
