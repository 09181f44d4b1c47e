import { encodeWav } from '../../src/domain/audio/wav.js';
import { embedTranscript } from '../fakes/embeddedTranscript.js';
import { createFakeTranscriber } from '../fakes/fakeTranscriber.js';
import { synthesizeSpeech } from '../fakes/syntheticAudio.js';

function transcribeSamples(samples) {
	return createFakeTranscriber().transcribeAudio({ wavBytes: Buffer.from(encodeWav(samples)) });
}

describe('createFakeTranscriber', () => {
	it('returns the line that the fake microphone embedded', async () => {
		const samples = synthesizeSpeech(1000);
		embedTranscript(samples, 0, 'It’s €40.');

		expect(await transcribeSamples(samples)).toBe('It’s €40.');
	});

	it('invents no words for other speech', async () => {
		expect(await transcribeSamples(synthesizeSpeech(1000))).toBe('');
	});
});
