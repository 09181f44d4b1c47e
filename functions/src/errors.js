const DEFAULT_REASONS = {
	'failed-precondition': 'preconditionFailed',
	internal: 'serverFault',
	'invalid-argument': 'invalidInput',
	'not-found': 'notFound',
	'permission-denied': 'entitlementRequired',
	'resource-exhausted': 'quotaExhausted',
	unauthenticated: 'signInRequired',
	unavailable: 'upstreamOutage',
};

/**
 * A failure that the caller receives as a callable error with the same `code` and `details`. `details.reason`
 * is always set: it is how the app distinguishes these errors from the HTTP errors of Google's front end.
 */
export class ServiceError extends Error {
	name = 'ServiceError';

	constructor(code, message, details = {}) {
		super(message);
		this.code = code;
		this.details = { reason: DEFAULT_REASONS[code] ?? code, ...details };
	}
}
