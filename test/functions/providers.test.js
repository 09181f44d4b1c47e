import { z } from 'zod';
import { readLanguageModelConfig, readTranscriberConfig } from '../../functions/src/config.js';
import { createHttpLanguageModel } from '../../functions/src/providers/httpLanguageModel.js';
import { createHttpTranscriber } from '../../functions/src/providers/httpTranscriber.js';
import { startProviderServer } from './support/providerServer.js';

let server;

beforeEach(async () => {
	server = await startProviderServer();
});

afterEach(() => server.close());

describe('createHttpLanguageModel', () => {
	function generateJson({ env, timeoutMs = 30_000 } = {}) {
		const config = readLanguageModelConfig({
			LANGUAGE_MODEL_BASE_URL: server.baseUrl,
			LANGUAGE_MODEL_NAME: 'chat-model',
			...env,
		});
		return createHttpLanguageModel(() => config).generateJson({
			name: 'greeting',
			instructions: 'Greet the caller.',
			input: { caller: 'Ada "the boss"' },
			outputSchema: z.object({
				text: z.string().trim().max(50),
				tones: z.array(z.enum(['warm', 'curt'])).min(1),
			}),
			maxOutputTokens: 100,
			timeoutMs,
		});
	}

	function buildCompletion(message, finishReason = 'stop') {
		return { choices: [{ message, finish_reason: finishReason }] };
	}

	describe('with a complete reply', () => {
		beforeEach(() => server.setReply(buildCompletion({ content: '{"text":"Hello"}' })));

		it('returns the parsed content', async () => {
			expect(await generateJson()).toEqual({ text: 'Hello' });
		});

		it('posts the prompt with a strict schema of portable keywords', async () => {
			await generateJson();

			expect(server.requests[0].url).toBe(`${server.baseUrl}/chat/completions`);
			expect(await server.requests[0].json()).toEqual({
				model: 'chat-model',
				messages: [
					{ role: 'system', content: 'Greet the caller.' },
					{ role: 'user', content: '{"caller":"Ada \\"the boss\\""}' },
				],
				max_completion_tokens: 100,
				response_format: {
					type: 'json_schema',
					json_schema: {
						name: 'greeting',
						strict: true,
						schema: {
							type: 'object',
							properties: {
								text: { type: 'string' },
								tones: { type: 'array', items: { type: 'string', enum: ['warm', 'curt'] } },
							},
							required: ['text', 'tones'],
							additionalProperties: false,
						},
					},
				},
			});
		});

		it.each([
			['test-key', 'Bearer test-key'],
			['', null],
		])('sends the API key "%s" as the header %s', async (apiKey, expectedHeader) => {
			await generateJson({ env: { LANGUAGE_MODEL_API_KEY: apiKey } });

			expect(server.requests[0].headers.get('authorization')).toBe(expectedHeader);
		});

		it('sends the configured body fields', async () => {
			await generateJson({
				env: { LANGUAGE_MODEL_MAX_TOKENS_FIELD: 'max_tokens', LANGUAGE_MODEL_EXTRA_BODY: '{"store":false}' },
			});

			expect(await server.requests[0].json()).toMatchObject({ max_tokens: 100, store: false });
		});
	});

	it.each([
		['a refusal', buildCompletion({ content: null, refusal: 'No.' }), /refused/],
		['a truncated reply', buildCompletion({ content: '{}' }, 'length'), /incomplete/],
		['a filtered reply', buildCompletion({ content: '{}' }, 'content_filter'), /incomplete/],
		['missing content', buildCompletion({ content: null }), /incomplete/],
		['invalid JSON', buildCompletion({ content: 'Hello Ada' }), /^The greeting output is not valid JSON$/],
		['a response without choices', { choices: [] }, /choices/],
	])('rejects %s', async (description, body, expectedMessage) => {
		server.setReply(body);

		await expect(generateJson()).rejects.toMatchObject({
			code: 'internal',
			message: expect.stringMatching(expectedMessage),
		});
	});

	it.each([401, 429, 500])('reports HTTP %i as unavailable, without a retry', async (status) => {
		server.setReply({ error: 'Failed' }, status);

		await expect(generateJson()).rejects.toMatchObject({ code: 'unavailable' });
		expect(server.requests).toHaveLength(1);
	});

	it('reports a timeout as unavailable', async () => {
		await expect(generateJson({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'unavailable' });
	});
});

describe('createHttpTranscriber', () => {
	function transcribeAudio(env) {
		const config = readTranscriberConfig({
			TRANSCRIBER_BASE_URL: server.baseUrl,
			TRANSCRIBER_MODEL_NAME: 'speech-model',
			...env,
		});
		return createHttpTranscriber(() => config).transcribeAudio({
			wavBytes: Buffer.from('RIFF'),
			prompt: 'Um, hello.',
			timeoutMs: 30_000,
		});
	}

	beforeEach(() => server.setReply({ text: 'Good morning.' }));

	it('returns the text', async () => {
		expect(await transcribeAudio()).toBe('Good morning.');
	});

	it('posts the WAV file as a form that specifies English', async () => {
		await transcribeAudio();

		const { file, ...fields } = Object.fromEntries(await server.requests[0].formData());
		expect(server.requests[0].url).toBe(`${server.baseUrl}/audio/transcriptions`);
		expect([file.name, file.type, await file.text()]).toEqual(['speech.wav', 'audio/wav', 'RIFF']);
		expect(fields).toEqual({
			model: 'speech-model',
			response_format: 'json',
			language: 'en',
			prompt: 'Um, hello.',
		});
	});

	it('sends the language only in the configured field', async () => {
		await transcribeAudio({ TRANSCRIBER_LANGUAGE_FIELD: 'languages[]' });

		const form = await server.requests[0].formData();
		expect([form.get('languages[]'), form.get('language')]).toEqual(['en', null]);
	});

	it('rejects a successful response that has no text', async () => {
		server.setReply({ error: 'Failed to read the audio' });

		await expect(transcribeAudio()).rejects.toMatchObject({ code: 'internal' });
	});
});
