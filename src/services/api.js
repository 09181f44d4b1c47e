import { applyTimeout } from '../domain/time/timeout.js';

// Each is longer than the function's own timeout. Null marks a callable that is only sent inside a call.
const CALLABLE_TIMEOUTS_MS = {
	createSignInToken: 25_000,
	verifyEntitlement: 25_000,
	generateScenario: 45_000,
	nextTurn: null,
	transcribe: 12_000,
	suggestReply: null,
	evaluateAnswer: 20_000,
	translateText: 20_000,
	buildDebrief: 100_000,
	reportContent: 25_000,
	reportError: 25_000,
	deleteAllData: 60_000,
};

/** Returns null for a request inside a call, whose only timeout is that of `call/callRequests.js`. */
function getTimeoutMs(name, request) {
	return name === 'transcribe' && request.callId ? null : CALLABLE_TIMEOUTS_MS[name];
}

function buildApi(buildMethod) {
	return Object.fromEntries(Object.keys(CALLABLE_TIMEOUTS_MS).map((name) => [name, buildMethod(name)]));
}

/** One method per callable. A method rejects with an error that has `code` and, from the server, `details`. */
export function createApi({ callFunction, clock }) {
	return buildApi((name) => (request) => {
		const timeoutMs = getTimeoutMs(name, request);
		const response = callFunction(name, request);
		return timeoutMs === null ? response : applyTimeout(response, { clock, timeoutMs, operationName: name });
	});
}

/** Returns an API whose every request goes through `interceptRequest(sendRequest)`. */
export function wrapApi(api, interceptRequest) {
	return buildApi((name) => (request) => interceptRequest(() => api[name](request)));
}
