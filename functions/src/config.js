import { z } from 'zod';
import { ServiceError } from './errors.js';
import { parseJson } from './parseJson.js';

const textSchema = z.string();
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const maxTokensFieldSchema = z.enum(['max_completion_tokens', 'max_tokens']).default('max_completion_tokens');
const languageFieldSchema = z.enum(['language', 'languages[]']);
const extraBodySchema = textSchema.transform(parseJson).pipe(z.looseObject({}, 'expected a JSON object'));

function readVariable(env, name, schema = textSchema) {
	const value = env[name]?.trim() || undefined;
	const result = schema.safeParse(value);
	if (!result.success) {
		const problem = value ? `is invalid: ${result.error.issues[0].message}` : 'is not set';
		throw new ServiceError('internal', `Configuration variable ${name} ${problem}`, {
			reason: 'invalidConfiguration',
			isRetryable: false,
		});
	}
	return result.data;
}

function readProductIds(env) {
	return { monthly: readVariable(env, 'MONTHLY_PRODUCT_ID'), annual: readVariable(env, 'ANNUAL_PRODUCT_ID') };
}

// OpenAI keeps requests unless `store` is false, and other servers can reject a field that they do not know.
function getDefaultBody(baseUrl) {
	return /(^|\.)api\.openai\.com$/.test(new URL(baseUrl).hostname) ? { store: false } : {};
}

/** `callOverrides` replaces the fields of the same names for a request inside a call. */
export function readLanguageModelConfig(env = process.env) {
	const baseUrl = readVariable(env, 'LANGUAGE_MODEL_BASE_URL', baseUrlSchema);
	const model = readVariable(env, 'LANGUAGE_MODEL_NAME');
	const extraBody = readVariable(env, 'LANGUAGE_MODEL_EXTRA_BODY', extraBodySchema.default({}));
	const callExtraBody = readVariable(
		env,
		'CALL_LANGUAGE_MODEL_EXTRA_BODY',
		extraBodySchema.default(extraBody)
	);
	return {
		baseUrl,
		model,
		apiKey: readVariable(env, 'LANGUAGE_MODEL_API_KEY', textSchema.optional()),
		maxTokensField: readVariable(env, 'LANGUAGE_MODEL_MAX_TOKENS_FIELD', maxTokensFieldSchema),
		extraBody: { ...getDefaultBody(baseUrl), ...extraBody },
		callOverrides: {
			model: readVariable(env, 'CALL_LANGUAGE_MODEL_NAME', textSchema.default(model)),
			extraBody: { ...getDefaultBody(baseUrl), ...callExtraBody },
		},
	};
}

export function readTranscriberConfig(env = process.env) {
	const baseUrl = readVariable(env, 'TRANSCRIBER_BASE_URL', baseUrlSchema);
	const model = readVariable(env, 'TRANSCRIBER_MODEL_NAME');
	const defaultField = model.startsWith('gpt-transcribe') ? 'languages[]' : 'language';
	return {
		baseUrl,
		model,
		apiKey: readVariable(env, 'TRANSCRIBER_API_KEY', textSchema.optional()),
		languageField: readVariable(env, 'TRANSCRIBER_LANGUAGE_FIELD', languageFieldSchema.default(defaultField)),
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
