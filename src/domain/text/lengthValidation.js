/** Returns the error message of a form field, or null when `text` is within `maxLength`. */
export function validateMaxLength(text, maxLength) {
	return text.length > maxLength ? `Usa al massimo ${maxLength} caratteri.` : null;
}
