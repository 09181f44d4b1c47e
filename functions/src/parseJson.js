/** Returns null when `text` is not JSON. The SyntaxError is not passed on, because its message quotes `text`. */
export function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}
