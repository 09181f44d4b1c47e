import { buildVoiceRotation, getNextVoice, listAccents } from '../../../src/domain/drills/earVoices.js';
import { createSeededRandom } from '../../fakes/seededRandom.js';

const AMERICAN_VOICES = ['us-1', 'us-2', 'us-3'].map((id) => ({ id, language: 'en-US' }));
const BRITISH_VOICE = { id: 'gb-1', language: 'en-GB' };
const VOICES = [...AMERICAN_VOICES, BRITISH_VOICE];

function buildRotation(voices, random = createSeededRandom(1)) {
	return buildVoiceRotation({ voices, itemCount: 10, random });
}

describe('listAccents', () => {
	it('returns each language tag once', () => {
		expect(listAccents(VOICES)).toEqual(['en-US', 'en-GB']);
	});
});

describe('buildVoiceRotation', () => {
	it('changes the accent on every item', () => {
		const accents = buildRotation(VOICES).map(({ voice }) => voice.language);

		expect(accents.filter((accent, index) => accent === accents[index - 1])).toEqual([]);
	});

	it('uses every voice of an accent', () => {
		const voices = buildRotation(VOICES).map(({ voice }) => voice);

		expect(new Set(voices)).toEqual(new Set(VOICES));
	});

	it('varies the first accent between sessions', () => {
		const random = createSeededRandom(1);

		const firstAccents = Array.from({ length: 20 }, () => buildRotation(VOICES, random)[0].voice.language);

		expect(new Set(firstAccents)).toEqual(new Set(['en-US', 'en-GB']));
	});

	it('uses a single voice for every item', () => {
		expect(buildRotation([BRITISH_VOICE]).map(({ voice }) => voice)).toEqual(Array(10).fill(BRITISH_VOICE));
	});

	it('sets voice to null when no voice is installed', () => {
		expect(buildRotation([]).map(({ voice }) => voice)).toEqual(Array(10).fill(null));
	});

	it('has speeds below and above normal', () => {
		const speeds = buildRotation([BRITISH_VOICE]).map(({ speed }) => speed);

		expect(Math.min(...speeds)).toBeLessThan(1);
		expect(Math.max(...speeds)).toBeGreaterThan(1);
	});
});

describe('getNextVoice', () => {
	it('returns the following voice', () => {
		expect(getNextVoice(VOICES, VOICES[0])).toBe(VOICES[1]);
	});

	it('wraps around after the last voice', () => {
		expect(getNextVoice(VOICES, BRITISH_VOICE)).toBe(VOICES[0]);
	});
});
