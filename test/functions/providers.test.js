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
	function generateJson({ env, ...promptOverrides } = {}) {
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
			timeoutMs: 30_000,
			...promptOverrides,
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

		it.each([
			[true, { model: 'fast-model', reasoning_effort: 'none' }],
			[false, { model: 'chat-model', reasoning_effort: 'high' }],
		])('selects the model settings for isInCall: %s', async (isInCall, expectedFields) => {
			const env = {
				LANGUAGE_MODEL_EXTRA_BODY: '{"reasoning_effort":"high"}',
				CALL_LANGUAGE_MODEL_NAME: 'fast-model',
				CALL_LANGUAGE_MODEL_EXTRA_BODY: '{"reasoning_effort":"none"}',
			};

			await generateJson({ env, isInCall });

			expect(await server.requests[0].json()).toMatchObject(expectedFields);
		});

		it('sends both alternatives of a nullable object', async () => {
			await generateJson({ outputSchema: z.object({ note: z.object({ text: z.string() }).nullable() }) });

			const body = await server.requests[0].json();
			expect(body.response_format.json_schema.schema.properties.note).toEqual({
				anyOf: [
					{
						type: 'object',
						properties: { text: { type: 'string' } },
						required: ['text'],
						additionalProperties: false,
					},
					{ type: 'null' },
				],
			});
		});
	});

	it.each([
		['in a code fence', '```json\n{"text":"Hello"}\n```'],
		['after a think block', '<think>Maybe {"text":"Hi"}?</think>\n{"text":"Hello"}'],
		['after a think block with no opening tag', 'Maybe {"text":"Hi"}?</think>{"text":"Hello"}'],
		['after a thinking block', '<thinking>Maybe {"text":"Hi"}?</thinking>{"text":"Hello"}'],
		['between sentences', 'Here it is:\n```\n{"text":"Hello"}\n```\nAnything else?'],
	])('reads JSON %s', async (description, content) => {
		server.setReply(buildCompletion({ content }));

		expect(await generateJson()).toEqual({ text: 'Hello' });
	});

	it('keeps a think block inside a JSON string', async () => {
		server.setReply(buildCompletion({ content: '{"text":"<think>Be brief.</think>Hello"}' }));

		expect(await generateJson()).toEqual({ text: '<think>Be brief.</think>Hello' });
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

	it.each([408, 429, 500, 503])(
		'reports HTTP %i as retryable, and leaves the retry to the app',
		async (status) => {
			server.setReply({ error: 'Failed' }, status);

			await expect(generateJson()).rejects.toMatchObject({
				code: 'unavailable',
				details: { isRetryable: true },
			});
			expect(server.requests).toHaveLength(1);
		}
	);

	it.each([
		[400, 'unsupported_parameter'],
		[401, 'invalid_api_key'],
		[404, 'model_not_found'],
		[429, 'insufficient_quota'],
	])('reports HTTP %i with %s as not retryable', async (status, code) => {
		server.setReply({ error: { code } }, status);

		await expect(generateJson()).rejects.toMatchObject({ code: 'internal', details: { isRetryable: false } });
	});

	it("keeps a provider error's code, type and param, and not its message", async () => {
		const cause = { code: 'invalid_value', type: 'invalid_request_error', param: 'messages[1].content' };
		server.setReply({ error: { ...cause, message: 'Invalid text: Ada' } }, 400);

		await expect(generateJson()).rejects.toMatchObject({
			message: `POST /chat/completions returned HTTP 400 ${JSON.stringify(cause)}`,
		});
	});

	it.each([
		['3', 3000],
		['Thu, 01 Jan 2026 00:00:00 GMT', 0],
		['soon', null],
	])('reads Retry-After "%s" as %s ms', async (header, retryAfterMs) => {
		server.setReply({}, 429, { 'Retry-After': header });

		await expect(generateJson()).rejects.toMatchObject({ details: { retryAfterMs } });
	});

	it('reports a timeout as unavailable', async () => {
		await expect(generateJson({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'unavailable' });
	});
});

describe('createHttpTranscriber', () => {
	function transcribeAudio(env, requestOverrides) {
		const config = readTranscriberConfig({
			TRANSCRIBER_BASE_URL: server.baseUrl,
			TRANSCRIBER_MODEL_NAME: 'speech-model',
			...env,
		});
		return createHttpTranscriber(() => config).transcribeAudio({
			wavBytes: Buffer.from('RIFF'),
			prompt: 'Um, hello.',
			timeoutMs: 30_000,
			...requestOverrides,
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

	it('omits a null prompt', async () => {
		await transcribeAudio({}, { language: 'it', prompt: null });

		const form = await server.requests[0].formData();
		expect([form.get('language'), form.has('prompt')]).toEqual(['it', false]);
	});

	it('rejects a successful response that has no text', async () => {
		server.setReply({ error: 'Failed to read the audio' });

		await expect(transcribeAudio()).rejects.toMatchObject({ code: 'internal' });
	});
});
