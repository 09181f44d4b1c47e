/** A failure that callers distinguish by `code`, such as 'deadline-exceeded'. */
export class CodedError extends Error {
	name = 'CodedError';

	constructor(code, message, options) {
		super(message, options);
		this.code = code;
	}
}
