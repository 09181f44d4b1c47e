import { Platform } from 'react-native';
import { rankEnglishVoices } from '../../src/services/device/voiceRanking.js';
import { buildDeviceVoice } from './mocks/expoSpeech.js';

function rankVoiceIds(deviceVoices) {
	return rankEnglishVoices(deviceVoices).map((voice) => voice.id);
}

describe('rankEnglishVoices', () => {
	it('ranks a premium voice first although it reports the quality Default', () => {
		const voices = rankEnglishVoices([
			buildDeviceVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB'),
			buildDeviceVoice('com.apple.voice.enhanced.en-US.Evan', 'en-US'),
			buildDeviceVoice('com.apple.voice.premium.en-AU.Karen', 'en-AU'),
		]);

		expect(voices.map((voice) => voice.quality)).toEqual(['premium', 'enhanced', 'standard']);
	});

	it('accepts the reported quality Enhanced', () => {
		const voices = rankEnglishVoices([
			buildDeviceVoice('en-us-x-sfg-local', 'en-US', { quality: 'Enhanced' }),
		]);

		expect(voices).toMatchObject([{ quality: 'enhanced' }]);
	});

	it('ranks British and American voices first within a quality', () => {
		const deviceVoices = ['en-AU', 'en-US', 'en-GB'].map((language) => buildDeviceVoice(language, language));

		expect(rankVoiceIds(deviceVoices)).toEqual(['en-GB', 'en-US', 'en-AU']);
	});

	it.each([
		['com.apple.voice.premium.it-IT.Emma', 'it-IT'],
		['com.apple.speech.synthesis.voice.Bubbles', 'en-US'],
		['com.apple.eloquence.en-GB.Grandpa', 'en-GB'],
	])('excludes %s', (identifier, language) => {
		expect(rankVoiceIds([buildDeviceVoice(identifier, language)])).toEqual([]);
	});

	it('excludes network voices when a local one exists', () => {
		const deviceVoices = ['en-us-x-sfg-network', 'en-us-x-sfg-local'].map((id) =>
			buildDeviceVoice(id, 'en-US')
		);

		expect(rankVoiceIds(deviceVoices)).toEqual(['en-us-x-sfg-local']);
	});

	it('keeps network voices when there is no other', () => {
		expect(rankVoiceIds([buildDeviceVoice('en-us-x-sfg-network', 'en-US')])).toEqual(['en-us-x-sfg-network']);
	});

	it('keeps the bare names on iOS and numbers the voices by accent on Android', () => {
		const voices = rankEnglishVoices([
			buildDeviceVoice('en-gb-a', 'en-GB', { name: 'Serena (Premium)' }),
			buildDeviceVoice('en-gb-b', 'en-GB', { name: 'Daniel' }),
			buildDeviceVoice('en-us-a', 'en-US', { name: 'Evan' }),
		]);

		expect(voices.map((voice) => voice.name)).toEqual(
			Platform.select({
				ios: ['Serena', 'Daniel', 'Evan'],
				android: ['Voce britannica 1', 'Voce britannica 2', 'Voce americana 1'],
			})
		);
	});
});
