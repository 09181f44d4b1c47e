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

	it('removes a trailing slash from a base URL', () => {
		expect(readLanguageModelConfig(LANGUAGE_MODEL_ENV).baseUrl).toBe('https://model.example/v1');
	});
});
