import { z } from 'zod';
import { ServiceError } from '../errors.js';
import { parseJson } from '../parseJson.js';
import { SECOND_MS } from '../timeUnits.js';

const RETRYABLE_CLIENT_STATUSES = [408, 409, 429];
const MIN_SERVER_ERROR_STATUS = 500;

// `error.message` is left out, because it can quote the request.
const causeFieldSchema = z.union([z.number(), z.string().regex(/^[\w.[\]-]{1,100}$/)]).catch(null);
const errorBodySchema = z
	.object({ error: z.object({ code: causeFieldSchema, type: causeFieldSchema, param: causeFieldSchema }) })
	.catch({ error: {} });

/** `header` is a number of seconds or an HTTP date. Returns null when it is absent or invalid. */
function parseRetryAfterMs(header) {
	const delayMs = /^[\d.]+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now();
	return Number.isFinite(delayMs) ? Math.max(0, delayMs) : null;
}

function buildHttpError(path, { status, headers, json }) {
	const cause = errorBodySchema.parse(json).error;
	const message = `POST ${path} returned HTTP ${status} ${JSON.stringify(cause)}`;
	const isTransient = status >= MIN_SERVER_ERROR_STATUS || RETRYABLE_CLIENT_STATUSES.includes(status);
	// Exhausted credit has the same status as a rate limit.
	if (!isTransient || cause.code === 'insufficient_quota') {
		return new ServiceError('internal', message, { reason: 'providerRejection', isRetryable: false });
	}
	return new ServiceError('unavailable', message, {
		isRetryable: true,
		retryAfterMs: parseRetryAfterMs(headers.get('Retry-After')),
	});
}

async function fetchJson(url, options) {
	const response = await fetch(url, options);
	const { ok, status, headers } = response;
	return { ok, status, headers, json: parseJson(await response.text()) };
}

/**
 * Posts `body` once to an OpenAI-compatible server and resolves with a response that matches `responseSchema`.
 * The app decides whether to retry, from `details.isRetryable` and `details.retryAfterMs`.
 */
export async function postToProvider(
	{ baseUrl, apiKey },
	{ path, headers, body, timeoutMs, responseSchema }
) {
	const response = await fetchJson(`${baseUrl}${path}`, {
		method: 'POST',
		headers: { ...headers, ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
		body,
		signal: AbortSignal.timeout(timeoutMs),
	}).catch((error) => {
		throw new ServiceError('unavailable', `POST ${path} failed: ${error.cause?.code ?? error.name}`, {
			isRetryable: true,
		});
	});
	if (!response.ok) {
		throw buildHttpError(path, response);
	}

	const result = responseSchema.safeParse(response.json);
	if (!result.success) {
		const field = result.error.issues[0].path.join('.') || 'body';
		throw new ServiceError('internal', `The response of POST ${path} has no valid "${field}"`);
	}
	return result.data;
}
