import { ServiceError } from '../errors.js';

// `verifyEntitlement` sends up to four requests in sequence, all within its own timeout: for the receipt, for
// the receipt's linked token, for the bound subscription and for the acknowledgement.
export const STORE_REQUEST_TIMEOUT_MS = 5000;

/**
 * Sends one JSON request to a store API and returns `{ status, body }`, with a null `body` when it is empty.
 * Error messages omit `url` because it can contain a purchase token.
 */
export async function sendStoreRequest(
	url,
	{ apiName, accessToken, method = 'GET', body, timeoutMs = STORE_REQUEST_TIMEOUT_MS }
) {
	try {
		const response = await fetch(url, {
			method,
			headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
			body: JSON.stringify(body),
			signal: AbortSignal.timeout(timeoutMs),
		});
		const responseText = await response.text();
		return { status: response.status, body: responseText ? JSON.parse(responseText) : null };
	} catch (error) {
		throw new ServiceError('unavailable', `${apiName} request failed (${error.cause?.code ?? error.name})`);
	}
}

/** Returns the body of a successful response that matches `schema`. Any other response is an outage. */
export function parseStoreResponse({ status, body }, { apiName, schema }) {
	if (status >= 300) {
		throw new ServiceError('unavailable', `${apiName} responded with HTTP ${status}`);
	}
	const result = schema.safeParse(body);
	if (!result.success) {
		const field = ['body', ...result.error.issues[0].path].join('.');
		throw new ServiceError('unavailable', `${apiName} responded with an invalid ${field}`);
	}
	return result.data;
}
