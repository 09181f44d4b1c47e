import * as fc from 'fast-check';
import { formatRecoveryCode, parseRecoveryCode } from '../../../src/domain/account/recoveryCode.js';

const ACCOUNT_KEY = 'c09c642dec4b00d7ab136ae62ec44e7a';
const CODE = 'M260W-NHCCT-QK4N1-TV0N6-59RWD-RQ78T';
const ALPHABET = [...'0123456789ACDEFHJKMNPQRTVWXY'];
const CHARACTERS = [...CODE.replaceAll('-', '')];

function listAcceptedTypos(characterLists) {
	return characterLists
		.map((characters) => characters.join(''))
		.filter((text) => text !== CHARACTERS.join('') && parseRecoveryCode(text).accountKey);
}

describe('formatRecoveryCode', () => {
	it('keeps the format of the codes that users have saved', () => {
		expect(formatRecoveryCode(ACCOUNT_KEY)).toBe(CODE);
	});
});

describe('parseRecoveryCode', () => {
	it('returns the key of any formatted code', () => {
		const keys = fc.bigInt(0n, 2n ** 128n - 1n).map((value) => value.toString(16).padStart(32, '0'));

		fc.assert(
			fc.property(keys, (accountKey) => {
				expect(parseRecoveryCode(formatRecoveryCode(accountKey))).toEqual({ accountKey });
			}),
			{ seed: 1, examples: [['0'.repeat(32)], ['f'.repeat(32)]] }
		);
	});

	it.each([
		['lower case', CODE.toLowerCase()],
		['no dashes', CODE.replaceAll('-', '')],
		['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')} `],
		['typographic dashes', CODE.replaceAll('-', '–')],
		['a message around it', `Codice di recupero di Sciolto\n\n${CODE}\n\nNon darlo a nessuno.`],
	])('accepts a code with %s', (description, text) => {
		expect(parseRecoveryCode(text)).toEqual({ accountKey: ACCOUNT_KEY });
	});

	it.each([
		['O', '0'],
		['I', '1'],
		['l', '1'],
		['Z', '2'],
		['S', '5'],
		['G', '6'],
		['B', '8'],
		['U', 'V'],
	])('reads %s as %s', (lookAlike, character) => {
		const text = CODE.replaceAll(character, lookAlike);

		expect(text).not.toBe(CODE);
		expect(parseRecoveryCode(text)).toEqual({ accountKey: ACCOUNT_KEY });
	});

	it.each(['', CODE.slice(0, -1), `${CODE}7`])('reports the length of "%s"', (text) => {
		expect(parseRecoveryCode(text)).toEqual({ errorCode: 'invalid-length' });
	});

	it('rejects every code with one wrong character', () => {
		const typos = CHARACTERS.flatMap((original, index) =>
			ALPHABET.map((other) => CHARACTERS.with(index, other))
		);

		expect(listAcceptedTypos(typos)).toEqual([]);
	});

	it('rejects every swap of two adjacent characters', () => {
		const typos = CHARACTERS.slice(1).map((next, index) =>
			CHARACTERS.with(index, next).with(index + 1, CHARACTERS[index])
		);

		expect(listAcceptedTypos(typos)).toEqual([]);
	});

	it('rejects a code whose key is over 128 bits', () => {
		const code = formatRecoveryCode(`1${'0'.repeat(32)}`);

		expect(parseRecoveryCode(code)).toEqual({ errorCode: 'invalid-checksum' });
	});
});
