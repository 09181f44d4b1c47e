import { TRANSCRIPTION_PROMPT } from '../../functions/src/prompts/transcriptionPrompt.js';
import { buildAudio } from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

const SAMPLE_RATE_OFFSET = 24;

async function transcribeAudio(audio) {
	const backend = await createSubscribedBackend();
	const { text } = await backend.callFunction('transcribe', { audio });
	return text;
}

function buildAudioWithSampleRate(sampleRate) {
	const wavBytes = Buffer.from(buildAudio(), 'base64');
	wavBytes.writeUInt32LE(sampleRate, SAMPLE_RATE_OFFSET);
	return wavBytes.toString('base64');
}

describe('transcribe', () => {
	it.each([
		'Um, it depends of the, uh, volume.',
		'Thank you.',
		'Thanks for watching the demo yesterday.',
		'Transcription by our engine is twice as fast as yours.',
		'Our warehouse has forty pallets.',
		'Ehm.',
	])('keeps "%s"', async (text) => {
		expect(await transcribeAudio(buildAudio({ text }))).toBe(text);
	});

	it.each([
		['punctuation', ' ... '],
		['a sound tag', '[BLANK_AUDIO]'],
		['a video sign-off', 'Thanks for watching!'],
		['a subtitle credit', 'Sottotitoli creati dalla comunità Amara.org'],
		['an English subtitle credit', 'Subtitles by the Amara.org community'],
		['the prompt', TRANSCRIPTION_PROMPT],
		['five words of the prompt', 'Our Lisbon warehouse, uh, it'],
		['a repetition loop', 'and the '.repeat(200)],
	])('returns no text for %s', async (description, text) => {
		expect(await transcribeAudio(buildAudio({ text }))).toBe('');
	});

	it('removes sound tags from speech', async () => {
		expect(await transcribeAudio(buildAudio({ text: '(coughs) We can [noise] start.' }))).toBe(
			'We can start.'
		);
	});

	it.each([
		[99, ''],
		[100, 'Yes.'],
		[35_000, 'Yes.'],
	])('transcribes %i ms of audio as "%s"', async (durationMs, expectedText) => {
		expect(await transcribeAudio(buildAudio({ durationMs, text: 'Yes.' }))).toBe(expectedText);
	});

	it.each([
		['audio over 35 s', buildAudio({ durationMs: 35_001 })],
		['another sample rate', buildAudioWithSampleRate(8000)],
		['an incomplete file', buildAudio().slice(0, 1000)],
		['text that is not a WAV file', 'not audio'],
	])('rejects %s', async (description, audio) => {
		await expect(transcribeAudio(audio)).rejects.toMatchObject({
			code: 'invalid-argument',
			details: { field: 'audio' },
		});
	});
});
