import { httpsCallable } from 'firebase/functions';

class CallableError extends Error {
	name = 'CallableError';

	constructor(callableName, cause) {
		super(`${callableName} failed: ${cause.message}`, { cause });
		this.code = cause.code?.replace('functions/', '');
		this.details = cause.details;
	}
}

export function createCallableTransport(functions) {
	return async function callFunction(name, request, timeoutMs) {
		try {
			const response = await httpsCallable(functions, name, { timeout: timeoutMs })(request);
			return response.data;
		} catch (error) {
			throw new CallableError(name, error);
		}
	};
}
