import {
	readAppStoreConfig,
	readGooglePlayConfig,
	readLanguageModelConfig,
	readTranscriberConfig,
} from '../../functions/src/config.js';

const LANGUAGE_MODEL_ENV = {
	LANGUAGE_MODEL_BASE_URL: 'https://model.example/v1/',
	LANGUAGE_MODEL_NAME: 'chat-model',
};

describe('configuration', () => {
	it.each([
		['LANGUAGE_MODEL_BASE_URL', readLanguageModelConfig],
		['TRANSCRIBER_BASE_URL', readTranscriberConfig],
		['APP_STORE_BUNDLE_ID', readAppStoreConfig],
		['GOOGLE_PLAY_PACKAGE_NAME', readGooglePlayConfig],
	])('names the missing variable %s', (name, readConfig) => {
		expect(() => readConfig({})).toThrow(`Configuration variable ${name} is not set`);
	});

	it.each([
		['LANGUAGE_MODEL_NAME', '  '],
		['LANGUAGE_MODEL_BASE_URL', 'localhost:8000'],
		['LANGUAGE_MODEL_MAX_TOKENS_FIELD', 'tokens'],
		['LANGUAGE_MODEL_EXTRA_BODY', '{store: false}'],
		['LANGUAGE_MODEL_EXTRA_BODY', '[]'],
	])('names %s when its value is "%s"', (name, value) => {
		expect(() => readLanguageModelConfig({ ...LANGUAGE_MODEL_ENV, [name]: value })).toThrow(name);
	});

	it.each([
		['https://api.openai.com/v1', { store: false, seed: 1 }],
		['https://eu.api.openai.com/v1', { store: false, seed: 1 }],
		['https://model.example/v1', { seed: 1 }],
	])('gives requests to %s the fields %j', (baseUrl, expectedBody) => {
		const config = readLanguageModelConfig({
			...LANGUAGE_MODEL_ENV,
			LANGUAGE_MODEL_BASE_URL: baseUrl,
			LANGUAGE_MODEL_EXTRA_BODY: '{"seed":1}',
		});

		expect([config.extraBody, config.callOverrides.extraBody]).toEqual([expectedBody, expectedBody]);
	});

	it('uses the general model inside a call by default', () => {
		expect(readLanguageModelConfig(LANGUAGE_MODEL_ENV).callOverrides.model).toBe('chat-model');
	});

	it.each([
		['gpt-transcribe', 'languages[]'],
		['whisper-large-v3', 'language'],
	])('sends the language to %s as %s by default', (model, expectedField) => {
		const env = { TRANSCRIBER_BASE_URL: 'https://speech.example/v1', TRANSCRIBER_MODEL_NAME: model };

		expect(readTranscriberConfig(env).languageField).toBe(expectedField);
	});

	it('removes a trailing slash from a base URL', () => {
		expect(readLanguageModelConfig(LANGUAGE_MODEL_ENV).baseUrl).toBe('https://model.example/v1');
	});
});
