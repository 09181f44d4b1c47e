// expo-speech as its Swift and Kotlin sources behave. A test fires the callbacks of `speechEngine.queue`.
import { Platform } from 'react-native';
import { audioDevice } from './expoAudio.js';

export const speechEngine = {};

export function resetSpeechEngine(voices) {
	Object.assign(speechEngine, { voices, voiceListError: null, queue: [] });
}

export function buildDeviceVoice(identifier, language, overrides) {
	return { identifier, name: identifier, language, quality: 'Default', ...overrides };
}

export const expoSpeechMock = {
	async getAvailableVoicesAsync() {
		if (speechEngine.voiceListError) {
			throw speechEngine.voiceListError;
		}
		return speechEngine.voices;
	},
	speak(text, options) {
		const isVoiceInstalled = speechEngine.voices.some((voice) => voice.identifier === options.voice);
		// iOS drops an utterance whose voice is unknown, without a callback.
		if (Platform.OS === 'ios' && options.voice !== undefined && !isVoiceInstalled) {
			return;
		}
		speechEngine.queue.push({ text, ...options, isAudible: audioDevice.isOutputAudible });
	},
	async stop() {
		// iOS may report a stop as done.
		speechEngine.queue
			.splice(0)
			.forEach(({ onDone, onStopped }) => (Platform.OS === 'ios' ? onDone() : onStopped()));
	},
};
