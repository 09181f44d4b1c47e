import { Platform } from 'react-native';
import { rankEnglishVoices } from '../../src/services/device/voiceRanking.js';
import { buildDeviceVoice } from './mocks/expoSpeech.js';

function rankVoiceIds(deviceVoices) {
	return rankEnglishVoices(deviceVoices).map((voice) => voice.id);
}

function buildAmericanVoices(identifiers) {
	return identifiers.map((identifier) => buildDeviceVoice(identifier, 'en-US', { quality: 'Enhanced' }));
}

describe('rankEnglishVoices on iOS', () => {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', 'ios');
	});

	it('ranks a premium voice first although it reports the quality Default', () => {
		const voices = rankEnglishVoices([
			buildDeviceVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB'),
			buildDeviceVoice('com.apple.voice.enhanced.en-US.Evan', 'en-US'),
			buildDeviceVoice('com.apple.voice.premium.en-AU.Karen', 'en-AU'),
		]);

		expect(voices.map((voice) => voice.quality)).toEqual(['premium', 'enhanced', 'standard']);
	});

	it('accepts the reported quality Enhanced', () => {
		expect(rankEnglishVoices(buildAmericanVoices(['alex']))).toMatchObject([{ quality: 'enhanced' }]);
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

	it('removes the quality from a name', () => {
		const voices = rankEnglishVoices([buildDeviceVoice('serena', 'en-GB', { name: 'Serena (Premium)' })]);

		expect(voices).toMatchObject([{ name: 'Serena' }]);
	});
});

describe('rankEnglishVoices on Android', () => {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', 'android');
	});

	it('lists the default voice of the engine first, and numbers the others by accent', () => {
		const voices = rankEnglishVoices([
			buildDeviceVoice('en-us-x-sfg-local', 'en-US'),
			buildDeviceVoice('en-gb-x-gba-local', 'en-GB'),
			buildDeviceVoice('en-gb-x-gbb-local', 'en-GB'),
		]);

		expect(voices.map((voice) => voice.name)).toEqual([
			'Voce predefinita',
			'Voce britannica 1',
			'Voce britannica 2',
			'Voce americana 1',
		]);
	});

	it('ignores the reported quality Enhanced', () => {
		const voices = rankEnglishVoices(buildAmericanVoices(['en-us-x-sfg-local']));

		expect(voices.at(-1).quality).toBe('standard');
	});

	it.each(['en-US-language', 'en-us-x-sfg-network'])(
		'excludes %s when a local voice exists',
		(identifier) => {
			expect(rankVoiceIds(buildAmericanVoices([identifier, 'en-us-x-sfg-local']))).not.toContain(identifier);
		}
	);

	it('keeps network voices when there is no other', () => {
		expect(rankVoiceIds(buildAmericanVoices(['en-us-x-sfg-network']))).toContain('en-us-x-sfg-network');
	});

	it('lists no default voice when the engine has no English', () => {
		expect(rankVoiceIds([buildDeviceVoice('it-it-x-itb-local', 'it-IT')])).toEqual([]);
	});
});
