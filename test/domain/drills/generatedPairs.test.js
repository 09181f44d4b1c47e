import { generatePair } from '../../../src/domain/drills/generatedPairs.js';
import { normalizeText } from '../../../src/domain/text/normalizer.js';
import { createSeededRandom } from '../../fakes/seededRandom.js';

describe.each([
	['twoDigitPrice', /^[€£$]\d\d$/],
	['threeDigitPrice', /^[€£$]\d{3}$/],
	['fiveDigitPrice', /^[€£$]\d\d,000$/],
	['date', /^the \d\d(st|nd|rd|th) of [A-Z][a-z]+$/],
])('generatePair for %s', (pairGenerator, expectedFormat) => {
	const random = createSeededRandom(1);
	const pairs = Array.from({ length: 200 }, () => generatePair(pairGenerator, random).sides);
	const sides = pairs.flat();

	it('writes text with digits', () => {
		expect(sides.filter(({ text }) => !expectedFormat.test(text))).toEqual([]);
	});

	it('writes spokenText without digits or symbols', () => {
		expect(sides.filter(({ spokenText }) => /[^a-z -]/i.test(spokenText))).toEqual([]);
	});

	it('speaks the value that it shows', () => {
		expect(sides.filter(({ text, spokenText }) => normalizeText(text) !== normalizeText(spokenText))).toEqual(
			[]
		);
	});

	it('returns two different sides', () => {
		expect(pairs.filter(([first, second]) => first.text === second.text)).toEqual([]);
	});

	it('generates more than 30 distinct values', () => {
		expect(new Set(sides.map(({ text }) => text)).size).toBeGreaterThan(30);
	});
});
