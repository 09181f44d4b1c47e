// A recovery code is the 128-bit account key followed by a 16-bit checksum, written as 30 digits in base 28.

const ALPHABET = '0123456789ACDEFHJKMNPQRTVWXY';
// The letters that ALPHABET omits, each with the character that it resembles.
const CONFUSABLE_CHARACTERS = { B: '8', G: '6', I: '1', L: '1', O: '0', S: '5', U: 'V', Z: '2' };
const RADIX = BigInt(ALPHABET.length);

export const RECOVERY_CODE_LENGTH = 30;
const GROUP_PATTERN = /.{5}/g;
const FORMATTED_CODE_PATTERN = /\b\w{5}(-\w{5}){5}\b/;

const KEY_HEX_LENGTH = 32;
const CHECKSUM_BIT_COUNT = 16n;
// The checksum makes the code a multiple of this prime, so it detects one wrong digit or an adjacent transposition.
const CHECKSUM_MODULUS = 65_521n;

/** `accountKey` is 32 hexadecimal digits. Returns six groups of five characters, joined by dashes. */
export function formatRecoveryCode(accountKey) {
	const shiftedKey = BigInt(`0x${accountKey}`) << CHECKSUM_BIT_COUNT;
	const checksum = CHECKSUM_MODULUS - (shiftedKey % CHECKSUM_MODULUS);
	const digits = (shiftedKey + checksum).toString(ALPHABET.length).padStart(RECOVERY_CODE_LENGTH, '0');
	const characters = Array.from(digits, (digit) => ALPHABET[parseInt(digit, ALPHABET.length)]);
	return characters.join('').match(GROUP_PATTERN).join('-');
}

function extractCharacters(text) {
	const codeText = text.match(FORMATTED_CODE_PATTERN)?.[0] ?? text;
	const characters = codeText.toUpperCase().replace(/[^0-9A-Z]/g, '');
	return Array.from(characters, (character) => CONFUSABLE_CHARACTERS[character] ?? character);
}

/**
 * `text` is a typed code, or a pasted message that contains a formatted one.
 * Returns `{ accountKey }`, or `{ errorCode }` with 'invalid-length' or 'invalid-checksum'.
 */
export function parseRecoveryCode(text) {
	const characters = extractCharacters(text);
	if (characters.length !== RECOVERY_CODE_LENGTH) {
		return { errorCode: 'invalid-length' };
	}
	const value = characters.reduce((sum, character) => sum * RADIX + BigInt(ALPHABET.indexOf(character)), 0n);
	const accountKey = (value >> CHECKSUM_BIT_COUNT).toString(16).padStart(KEY_HEX_LENGTH, '0');
	const isValid = value % CHECKSUM_MODULUS === 0n && accountKey.length === KEY_HEX_LENGTH;
	return isValid ? { accountKey } : { errorCode: 'invalid-checksum' };
}
