import * as fc from 'fast-check';
import { diffPhrases } from '../../../src/domain/text/wordDiff.js';
import { businessTextArbitrary, PROPERTY_OPTIONS } from './arbitraries.js';

function formatParts(parts) {
	return parts.map((part) => (part.isChanged ? `[${part.text}]` : part.text)).join('');
}

function formatDiff(said, native) {
	const { saidParts, nativeParts } = diffPhrases(said, native);
	return [formatParts(saidParts), formatParts(nativeParts)];
}

describe('diffPhrases', () => {
	it('marks a replaced word in both phrases', () => {
		expect(formatDiff('It depends of you.', 'It depends on you.')).toEqual([
			'It depends [of] you.',
			'It depends [on] you.',
		]);
	});

	it('marks a removed word only in said', () => {
		expect(formatDiff('Discuss about it', 'Discuss it')).toEqual(['Discuss [about] it', 'Discuss it']);
	});

	it('marks adjacent changed words as one part', () => {
		expect(formatDiff('I wait you', 'I am waiting for you')).toEqual([
			'I [wait] you',
			'I [am waiting for] you',
		]);
	});

	it('marks a whole contraction when part of it differs', () => {
		expect(formatDiff('I’m agree', 'I agree')).toEqual(['[I’m] agree', 'I agree']);
	});

	it('marks a numeral once when it differs in several words', () => {
		expect(formatDiff('for 31,250 seats', 'for 41,290 seats')).toEqual([
			'for [31,250] seats',
			'for [41,290] seats',
		]);
	});

	it.each([
		['yes we agree', 'Yes, we agree!'],
		['fifteen percent', '15%'],
		["I'm ready", 'I am ready'],
		["it's changed", 'it has changed'],
		['a followup', 'a follow-up'],
		['it is, um, fine', 'it is fine'],
	])('marks nothing between %j and %j', (said, native) => {
		expect(formatDiff(said, native)).toEqual([said, native]);
	});

	it('returns no parts for an empty phrase', () => {
		expect(diffPhrases('', 'I agree')).toEqual({
			saidParts: [],
			nativeParts: [{ text: 'I agree', isChanged: true }],
		});
	});

	it('marks long unrelated texts as a whole', () => {
		const said = 'alpha '.repeat(500).trim();

		expect(formatDiff(said, 'beta')).toEqual([`[${said}]`, '[beta]']);
	});

	it('returns parts that concatenate to the original phrases', () => {
		const textArbitrary = fc.oneof(businessTextArbitrary, fc.string({ unit: 'binary' }));
		const property = fc.property(textArbitrary, textArbitrary, (said, native) => {
			const { saidParts, nativeParts } = diffPhrases(said, native);

			expect(saidParts.map((part) => part.text).join('')).toBe(said);
			expect(nativeParts.map((part) => part.text).join('')).toBe(native);
		});

		fc.assert(property, PROPERTY_OPTIONS);
	});
});
