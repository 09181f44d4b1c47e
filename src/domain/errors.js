/** A failure that callers distinguish by `code`, such as 'deadline-exceeded'. */
export class CodedError extends Error {
	name = 'CodedError';

	constructor(code, message, options) {
		super(message, options);
		this.code = code;
	}
}

/** True for a request to our server that got no response. */
export function isNetworkFailure({ code, details }) {
	return code === 'internal' && !details;
}
