import { ServiceError } from './errors.js';

/** The SyntaxError is not passed on, because its message quotes `text` and would be logged. */
export function parseJson(text, description) {
	try {
		return JSON.parse(text);
	} catch {
		throw new ServiceError('internal', `${description} is not valid JSON`);
	}
}
