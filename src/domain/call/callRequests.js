import { encodeWavBase64 } from '../audio/wav.js';
import { applyTimeout } from '../time/timeout.js';
import { WRAP_UP_START_MS } from './callRules.js';
import { retryRequest } from './retryRequest.js';

const HINT_TIMEOUT_MS = 4000;

/** The server requests of one call. Each resolves to a text. */
export function createCallRequests({ callId, scenario, api, clock, callTime, store }) {
	async function requestTranscript(samples) {
		const request = { callId, audio: encodeWavBase64(samples) };
		const { text } = await retryRequest(() => api.transcribe(request), {
			clock,
			operationName: 'transcribe',
			isCancelled: () => store.getSnapshot().result !== null,
		});
		return text.trim();
	}

	async function requestLine({ history, isInterrupting, isCancelled }) {
		const isWrappingUp = callTime.getElapsedMs() >= WRAP_UP_START_MS;
		const request = { callId, scenario, history, isWrappingUp, isInterrupting };
		const { text } = await retryRequest(() => api.nextTurn(request), {
			clock,
			operationName: 'nextTurn',
			isCancelled,
		});
		return text;
	}

	/** Makes one attempt only: an immediate fallback hint is more useful than a late suggestion. */
	async function requestSuggestion(history) {
		const { text } = await applyTimeout(api.suggestReply({ callId, scenario, history }), {
			clock,
			operationName: 'suggestReply',
			timeoutMs: HINT_TIMEOUT_MS,
		});
		return text;
	}

	return { requestTranscript, requestLine, requestSuggestion };
}
