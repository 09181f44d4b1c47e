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
		'The price (without VAT) is ten.',
		'Our Lisbon warehouse is closed.',
		'We need forty pallets of, er, tiles.',
		'We have forty pallets of...',
		'Forty pallets.',
		'Uh, it have, ehm...',
		'No, no, no, no, no.',
		'I think, I think, I think it is very very good.',
		'It costs 3.5 million. You can subscribe.',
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
		['four words of the prompt', 'Um, our Lisbon warehouse.'],
		['the prompt in digits and without fillers', '40 pallets of blue folders.'],
		['a loop of sign-offs', 'Thanks for watching! '.repeat(20)],
		['a loop of characters', 'a'.repeat(500)],
	])('returns no text for %s', async (description, text) => {
		expect(await transcribeAudio(buildAudio({ text }))).toBe('');
	});

	it.each([
		['a trailing prompt', `I agree with you. ${TRANSCRIPTION_PROMPT}`],
		['a leading prompt', `${TRANSCRIPTION_PROMPT} I agree with you.`],
		['the end of the prompt', 'of, er, blue folders. I agree with you.'],
		['an echo inside the sentence', 'I agree forty pallets of, er, blue folders with you.'],
		['four words of the prompt inside the sentence', 'I agree pallets of blue folders with you.'],
		['the first four words of the prompt', 'Um, our Lisbon warehouse, I agree with you.'],
		['the last two words of the prompt', 'I agree with you. Blue folders.'],
		['a sign-off that names the video', 'I agree with you. Thank you for watching this video.'],
		['a long sign-off', 'I agree with you. Thanks for watching, guys, and I’ll see you next time!'],
		['a trailing sign-off', 'I agree with you. Thanks for watching!'],
		['two sign-offs', 'I agree with you. Thank you for watching. Please subscribe to my channel!'],
		['39 repetitions in 2 s', 'I agree with you. '.repeat(40)],
		['a loop that the token limit truncated', `${'I agree with you. '.repeat(5)} I agree`],
	])('removes %s and keeps the sentence', async (description, text) => {
		expect(await transcribeAudio(buildAudio({ durationMs: 2000, text }))).toBe('I agree with you.');
	});

	it('removes a sign-off that follows speech with no full stop', async () => {
		const text = 'I agree with you Thanks for watching!';

		expect(await transcribeAudio(buildAudio({ text }))).toBe('I agree with you');
	});

	it('keeps the speech around a loop in long audio', async () => {
		const text = `No, no, no. We offer ${'the price '.repeat(20)}of last year.`;

		expect(await transcribeAudio(buildAudio({ durationMs: 30_000, text }))).toBe(
			'No, no, no. We offer the price of last year.'
		);
	});

	it.each([
		[null, { language: 'en', prompt: TRANSCRIPTION_PROMPT }],
		['it', { language: 'it', prompt: null }],
	])('selects the prompt for language %s', async (language, expectedFields) => {
		const backend = await createSubscribedBackend();
		jest.spyOn(backend.transcriber, 'transcribeAudio');

		await backend.callFunction('transcribe', { audio: buildAudio(), language });

		expect(backend.transcriber.transcribeAudio).toHaveBeenCalledWith(expect.objectContaining(expectedFields));
	});

	it('removes sound tags from speech', async () => {
		expect(await transcribeAudio(buildAudio({ text: '(coughs) We (inaudible) can [noise] start.' }))).toBe(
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
