import { applyTimeout, waitForDelay } from '../time/timeout.js';

const ATTEMPT_TIMEOUT_MS = 12_000;
const RETRY_DELAYS_MS = [500, 1500];
const REFUSAL_CODES = ['invalid-argument', 'permission-denied', 'resource-exhausted', 'failed-precondition'];

/** Makes up to three attempts, each with a timeout. None starts once `isCancelled()` returns true. */
export async function retryRequest(sendRequest, { clock, operationName, isCancelled }) {
	for (let retryCount = 0; !isCancelled(); retryCount += 1) {
		try {
			return await applyTimeout(sendRequest(), { clock, timeoutMs: ATTEMPT_TIMEOUT_MS, operationName });
		} catch (error) {
			if (retryCount === RETRY_DELAYS_MS.length || REFUSAL_CODES.includes(error.code)) {
				throw error;
			}
		}
		await waitForDelay(clock, RETRY_DELAYS_MS[retryCount]);
	}
	throw new Error(`${operationName} was cancelled`);
}
