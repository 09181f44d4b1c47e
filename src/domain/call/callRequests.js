import { applyTimeout, waitForDelay } from '../time/timeout.js';

const REQUEST_TIMEOUT_MS = 12_000;
const HINT_TIMEOUT_MS = 4000;
const RETRY_DELAYS_MS = [500, 1500];
const MAX_RETRY_DELAY_MS = 10_000;
const REFUSAL_CODES = [
	'consent-required',
	'failed-precondition',
	'invalid-argument',
	'permission-denied',
	'resource-exhausted',
];

function getRetryAfterMs(error) {
	return error.details?.retryAfterMs ?? 0;
}

export function isRetryable(error) {
	return (
		!REFUSAL_CODES.includes(error.code) &&
		error.details?.isRetryable !== false &&
		getRetryAfterMs(error) <= MAX_RETRY_DELAY_MS
	);
}

/**
 * The server requests of one call, with their only timeout and retry policy. A request makes up to three
 * attempts while its `shouldRetry()` is true, so a speculative one makes a single attempt.
 */
export function createCallRequests({ callId, scenario, api, clock }) {
	function sendAttempt(operationName, request, timeoutMs = REQUEST_TIMEOUT_MS) {
		return applyTimeout(api[operationName](request), { clock, timeoutMs, operationName });
	}

	async function sendWithRetries(operationName, request, shouldRetry) {
		for (const delayMs of RETRY_DELAYS_MS) {
			try {
				return await sendAttempt(operationName, request);
			} catch (error) {
				if (!isRetryable(error) || !shouldRetry()) {
					throw error;
				}
				await waitForDelay(clock, Math.max(delayMs, getRetryAfterMs(error)));
			}
		}
		return sendAttempt(operationName, request);
	}

	return {
		/** `audio` is a WAV file in base64. Resolves with its text. */
		async requestTranscript(audio, shouldRetry) {
			const { text } = await sendWithRetries('transcribe', { callId, audio }, shouldRetry);
			return text.trim();
		},
		requestLine: ({ history, isWrappingUp, isInterrupting }, shouldRetry) =>
			sendWithRetries('nextTurn', { callId, scenario, history, isWrappingUp, isInterrupting }, shouldRetry),
		// One short attempt: an immediate fallback hint is more useful than a late suggestion.
		requestSuggestion: (history) =>
			sendAttempt('suggestReply', { callId, scenario, history }, HINT_TIMEOUT_MS),
	};
}
