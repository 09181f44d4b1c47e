/** Template tag for a global pattern that starts and ends at a word boundary. */
export function buildWordPattern(template, ...fragments) {
	return new RegExp(`\\b(?:${String.raw(template, ...fragments)})\\b`, 'g');
}
