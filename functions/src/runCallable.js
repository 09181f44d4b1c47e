import { ServiceError } from './errors.js';
import { runWithinQuota } from './quotas.js';

const SERVER_FAULT_CODES = ['internal', 'unavailable'];

function parseInput(inputSchema, data) {
	const result = inputSchema.safeParse(data ?? {});
	if (!result.success) {
		const [issue] = result.error.issues;
		const field = issue.path.join('.') || 'data';
		const reason = issue.code === 'too_big' && issue.origin === 'string' ? 'textTooLong' : 'invalidInput';
		throw new ServiceError('invalid-argument', `Invalid ${field}: ${issue.message}`, { reason, field });
	}
	return result.data;
}

async function processRequest({ authorizeRequest, inputSchema, getUsage, handleRequest }, data, context) {
	const entitlement = await authorizeRequest(context);
	// A warm-up request only starts this instance and its Firestore connection.
	if (data?.isWarmUp) {
		return {};
	}
	const input = parseInput(inputSchema, data);
	if (!getUsage) {
		return handleRequest(input, context);
	}
	return runWithinQuota(getUsage(input), { ...context, entitlement }, () => handleRequest(input, context));
}

/**
 * Runs a callable from `handlers/`: authorization, input validation, quota, then its handler. `context` holds
 * the caller's `uid` (null when signed out) and the services. Rejects only with a ServiceError.
 */
export async function runCallable(callable, data, context) {
	try {
		return await processRequest(callable, data, context);
	} catch (error) {
		const serviceError =
			error instanceof ServiceError ? error : new ServiceError('internal', 'Unexpected server error');
		if (SERVER_FAULT_CODES.includes(serviceError.code)) {
			// Only the stack is logged: other properties of a library's error can hold the request body.
			context.logger.error(error.stack);
		}
		throw serviceError;
	}
}
