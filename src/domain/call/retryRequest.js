import { applyTimeout, waitForDelay } from '../time/timeout.js';
import { CALL_REQUEST_TIMEOUT_MS } from './callRules.js';

const RETRY_DELAYS_MS = [500, 1500];
const NON_RETRYABLE_CODES = [
	'invalid-argument',
	'permission-denied',
	'resource-exhausted',
	'failed-precondition',
];

/**
 * Makes up to three attempts. None starts once `isCancelled()` returns true. The timeout covers the whole
 * attempt, which after 'permission-denied' includes an entitlement verification and a second request.
 */
export async function retryRequest(sendRequest, { clock, operationName, isCancelled }) {
	for (let retryCount = 0; !isCancelled(); retryCount += 1) {
		try {
			return await applyTimeout(sendRequest(), { clock, timeoutMs: CALL_REQUEST_TIMEOUT_MS, operationName });
		} catch (error) {
			if (retryCount === RETRY_DELAYS_MS.length || NON_RETRYABLE_CODES.includes(error.code)) {
				throw error;
			}
		}
		await waitForDelay(clock, RETRY_DELAYS_MS[retryCount]);
	}
	throw new Error(`${operationName} was cancelled`);
}
