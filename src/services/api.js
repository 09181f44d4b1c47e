import { CALL_REQUEST_TIMEOUT_MS } from '../domain/call/callRules.js';
import { applyTimeout } from '../domain/time/timeout.js';

// Each is longer than the function's own timeout.
const CALLABLE_TIMEOUTS_MS = {
	createSignInToken: 25_000,
	verifyEntitlement: 25_000,
	generateScenario: 45_000,
	nextTurn: CALL_REQUEST_TIMEOUT_MS,
	transcribe: CALL_REQUEST_TIMEOUT_MS,
	suggestReply: CALL_REQUEST_TIMEOUT_MS,
	evaluateAnswer: 20_000,
	translateText: 20_000,
	buildDebrief: 100_000,
	reportContent: 25_000,
	reportError: 25_000,
	deleteAllData: 60_000,
};

function buildApi(buildMethod) {
	return Object.fromEntries(Object.keys(CALLABLE_TIMEOUTS_MS).map((name) => [name, buildMethod(name)]));
}

/** One method per callable. A method rejects with an error that has `code` and, from the server, `details`. */
export function createApi({ callFunction, clock }) {
	return buildApi((name) => (request) => {
		const timeoutMs = CALLABLE_TIMEOUTS_MS[name];
		// The timeout of a Firebase callable excludes the token refresh, so the request needs an outer one.
		return applyTimeout(callFunction(name, request, timeoutMs), { clock, timeoutMs, operationName: name });
	});
}

/** Returns an API whose every request goes through `interceptRequest(sendRequest)`. */
export function wrapApi(api, interceptRequest) {
	return buildApi((name) => (request) => interceptRequest(() => api[name](request)));
}
