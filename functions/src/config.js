import { z } from 'zod';
import { ServiceError } from './errors.js';
import { parseJson } from './parseJson.js';

const textSchema = z.string();
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const maxTokensFieldSchema = z.enum(['max_completion_tokens', 'max_tokens']).default('max_completion_tokens');
const languageFieldSchema = z.enum(['language', 'languages[]']).default('language');
const extraBodySchema = textSchema
	.transform((text) => parseJson(text, 'Configuration variable LANGUAGE_MODEL_EXTRA_BODY'))
	.pipe(z.looseObject({}))
	.default({});

function readVariable(env, name, schema = textSchema) {
	const value = env[name]?.trim() || undefined;
	const result = schema.safeParse(value);
	if (!result.success) {
		const problem = value ? `is invalid: ${result.error.issues[0].message}` : 'is not set';
		throw new ServiceError('internal', `Configuration variable ${name} ${problem}`);
	}
	return result.data;
}

function readProductIds(env) {
	return { monthly: readVariable(env, 'MONTHLY_PRODUCT_ID'), annual: readVariable(env, 'ANNUAL_PRODUCT_ID') };
}

export function readLanguageModelConfig(env = process.env) {
	return {
		baseUrl: readVariable(env, 'LANGUAGE_MODEL_BASE_URL', baseUrlSchema),
		model: readVariable(env, 'LANGUAGE_MODEL_NAME'),
		apiKey: readVariable(env, 'LANGUAGE_MODEL_API_KEY', textSchema.optional()),
		maxTokensField: readVariable(env, 'LANGUAGE_MODEL_MAX_TOKENS_FIELD', maxTokensFieldSchema),
		extraBody: readVariable(env, 'LANGUAGE_MODEL_EXTRA_BODY', extraBodySchema),
	};
}

export function readTranscriberConfig(env = process.env) {
	return {
		baseUrl: readVariable(env, 'TRANSCRIBER_BASE_URL', baseUrlSchema),
		model: readVariable(env, 'TRANSCRIBER_MODEL_NAME'),
		apiKey: readVariable(env, 'TRANSCRIBER_API_KEY', textSchema.optional()),
		languageField: readVariable(env, 'TRANSCRIBER_LANGUAGE_FIELD', languageFieldSchema),
	};
}

export function readAppStoreConfig(env = process.env) {
	return {
		bundleId: readVariable(env, 'APP_STORE_BUNDLE_ID'),
		issuerId: readVariable(env, 'APP_STORE_ISSUER_ID'),
		keyId: readVariable(env, 'APP_STORE_KEY_ID'),
		privateKey: readVariable(env, 'APP_STORE_PRIVATE_KEY'),
		productIds: readProductIds(env),
	};
}

export function readGooglePlayConfig(env = process.env) {
	return { packageName: readVariable(env, 'GOOGLE_PLAY_PACKAGE_NAME'), productIds: readProductIds(env) };
}
