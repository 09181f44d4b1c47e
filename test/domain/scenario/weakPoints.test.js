import { getTopCategories } from '../../../src/domain/scenario/weakPoints.js';
import { buildMistake } from '../../support/recordBuilders.js';

const NOW = new Date('2027-01-31T12:00:00.000Z');

function buildMistakes(countsByCategory) {
	return Object.entries(countsByCategory).flatMap(([category, count]) =>
		Array(count).fill(buildMistake({ category }))
	);
}

describe('getTopCategories', () => {
	it('returns the three most frequent categories, most frequent first', () => {
		const mistakes = buildMistakes({ grammar: 1, vocabulary: 3, register: 2, structure: 4 });

		expect(getTopCategories(mistakes, NOW)).toEqual(['structure', 'vocabulary', 'register']);
	});

	it('is empty without mistakes', () => {
		expect(getTopCategories([], NOW)).toEqual([]);
	});

	it('ignores a saved phrase that has no said', () => {
		expect(getTopCategories([buildMistake({ said: null })], NOW)).toEqual([]);
	});

	it('counts a mistake from exactly 30 days ago', () => {
		const mistake = buildMistake({ createdAt: '2027-01-01T12:00:00.000Z' });

		expect(getTopCategories([mistake], NOW)).toEqual(['grammar']);
	});

	it('ignores a mistake older than 30 days', () => {
		const mistake = buildMistake({ createdAt: '2027-01-01T11:59:59.000Z' });

		expect(getTopCategories([mistake], NOW)).toEqual([]);
	});
});
