/** A failure that the caller receives as a callable error with the same `code` and `details`. */
export class ServiceError extends Error {
	name = 'ServiceError';

	constructor(code, message, details = null) {
		super(message);
		this.code = code;
		this.details = details;
	}
}
