import { FunctionsError, httpsCallable } from 'firebase/functions';

// The SDK's timeout cannot be disabled. This value exceeds every timeout of the app, so it never decides.
const SDK_TIMEOUT_MS = 120_000;
// Each callable is a service of its own, and these two have no traffic until the user asks for help.
const CALL_HELP_CALLABLES = ['suggestReply', 'translateText'];

/**
 * The SDK derives a code from the HTTP status of any response, so Cloud Run's 429 looks like our quota, and its
 * 403 and 404 like a missing subscription and a deleted account. Only our own errors have `details.reason`.
 */
function getTrustedCode({ code, details, message }) {
	// The SDK exposes the HTTP status only at the end of the message. It is 0 when no response arrived.
	const isNetworkFailure = message.endsWith('[0]');
	// The Functions runtime rejects an expired ID token before our code runs, and signing in again fixes that.
	const isTokenRejection = code === 'functions/unauthenticated';
	return details?.reason || isNetworkFailure || isTokenRejection
		? code.replace('functions/', '')
		: 'unavailable';
}

/** A network failure has code 'internal' and no `details`. */
class CallableError extends Error {
	name = 'CallableError';

	constructor(callableName, cause) {
		super(`${callableName} failed: ${cause.message}`, { cause });
		this.code = getTrustedCode(cause);
		this.details = cause.details;
	}
}

export function createCallableTransport(functions) {
	async function sendRequest(name, request) {
		try {
			const response = await httpsCallable(functions, name, { timeout: SDK_TIMEOUT_MS })(request);
			return response.data;
		} catch (error) {
			throw error instanceof FunctionsError ? new CallableError(name, error) : error;
		}
	}

	/** A failed warm-up is ignored: the first real request then starts the instance. */
	function warmUpCallHelp() {
		Promise.allSettled(CALL_HELP_CALLABLES.map((name) => sendRequest(name, { isWarmUp: true })));
	}

	return async function callFunction(name, request) {
		const response = await sendRequest(name, request);
		const isGreeting = name === 'nextTurn' && request.history.length === 0;
		if (isGreeting) {
			warmUpCallHelp();
		}
		return response;
	};
}
