import { ServiceError } from '../errors.js';
import { parseJson } from '../parseJson.js';

async function fetchText(url, options) {
	const response = await fetch(url, options);
	return { ok: response.ok, status: response.status, text: await response.text() };
}

/** Posts `body` to an OpenAI-compatible server and resolves with a response that matches `responseSchema`. */
export async function postToProvider(
	{ baseUrl, apiKey },
	{ path, headers, body, timeoutMs, responseSchema }
) {
	const response = await fetchText(`${baseUrl}${path}`, {
		method: 'POST',
		headers: { ...headers, ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
		body,
		signal: AbortSignal.timeout(timeoutMs),
	}).catch((error) => {
		throw new ServiceError('unavailable', `POST ${path} failed: ${error.cause?.code ?? error.name}`);
	});
	if (!response.ok) {
		throw new ServiceError('unavailable', `POST ${path} returned HTTP ${response.status}`);
	}

	const result = responseSchema.safeParse(parseJson(response.text, `The response of POST ${path}`));
	if (!result.success) {
		throw new ServiceError(
			'internal',
			`The response of POST ${path} has no valid "${result.error.issues[0].path.join('.')}"`
		);
	}
	return result.data;
}
