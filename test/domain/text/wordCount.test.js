import { countWords } from '../../../src/domain/text/normalizer.js';

describe('countWords', () => {
	it('counts a contraction as one word', () => {
		expect(countWords('I’m sure we can’t.')).toBe(4);
	});

	it('excludes fillers', () => {
		expect(countWords('Um, it is, you know, fine.')).toBe(3);
	});

	it('includes a literal "you know"', () => {
		expect(countWords('Do you know Sam?')).toBe(4);
	});

	it('returns 0 for text without words', () => {
		expect(countWords(' ... - ')).toBe(0);
	});

	it.each([
		['15%', 2],
		['€15k', 3],
		['650', 3],
		['six hundred and fifty', 4],
		['2027', 3],
		['3:30 p.m.', 3],
		['the 5th of May', 4],
	])('counts %j as %i spoken words', (text, expectedCount) => {
		expect(countWords(text)).toBe(expectedCount);
	});
});
