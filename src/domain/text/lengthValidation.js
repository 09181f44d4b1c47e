/** Returns the error message of a form field, or null when `text` is within `maxLength`. */
export function validateMaxLength(text, maxLength) {
	return text.length > maxLength ? `Usa al massimo ${maxLength} caratteri.` : null;
}

// Zero-width and other invisible characters, which `trim` and `\s` do not match.
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** Returns the text of a form field as it is validated and stored: trimmed, and without invisible characters. */
export function cleanFieldText(text) {
	return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}
