import { createExclusivePlayback } from '../../src/domain/audio/exclusivePlayback.js';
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
	const { startPlayback, stopPlayback } = createExclusivePlayback();
	const utterances = [];
	let installedVoices = voices;
	let lastPlayback = null;
	let shouldFailNextUtterance = false;

	async function startUtterance(playback, { text, voiceId, speed = 1, onStart }) {
		lastPlayback = playback;
		utterances.push({ text, voiceId, speed });
		if (shouldFailNextUtterance) {
			shouldFailNextUtterance = false;
			throw new Error(`The fake speech failed to start (voiceId: ${voiceId})`);
		}
		const durationMs = estimateSpeechMs(text, WORDS_PER_MINUTE * speed);
		const timerIds = [
			clock.setTimeout(() => onStart?.(), START_DELAY_MS),
			clock.setTimeout(playback.markFinished, START_DELAY_MS + durationMs),
		];
		playback.addCleanup(() => timerIds.forEach((timerId) => clock.clearTimeout(timerId)));
	}

	return {
		listVoices: async () => installedVoices,
		playUtterance: (request) => startPlayback((playback) => startUtterance(playback, request)),
		stopUtterance: stopPlayback,

		utterances,
		isSpeaking: () => lastPlayback?.isActive() ?? false,
		setVoices(newVoices) {
			installedVoices = newVoices;
		},
		failNextUtterance() {
			shouldFailNextUtterance = true;
		},
	};
}
