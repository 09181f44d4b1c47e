import {
	getPatternOccurrenceNumber,
	getTopCategories,
	getTopPatternIds,
} from '../../../src/domain/scenario/weakPoints.js';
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

describe('getTopPatternIds', () => {
	it('returns the three most frequent patterns, most frequent first', () => {
		const mistakes = Object.entries({ article: 1, forSince: 3, plural: 2, falseFriend: 4 }).flatMap(
			([patternId, count]) => Array(count).fill(buildMistake({ patternId }))
		);

		expect(getTopPatternIds(mistakes, NOW)).toEqual(['falseFriend', 'forSince', 'plural']);
	});

	it.each([
		{ patternId: null },
		{ patternId: 'article', said: null },
		{ patternId: 'article', createdAt: '2027-01-01T11:59:59.000Z' },
	])('ignores a mistake with %j', (fields) => {
		expect(getTopPatternIds([buildMistake(fields)], NOW)).toEqual([]);
	});
});

describe('getPatternOccurrenceNumber', () => {
	const EARLIER = '2027-01-02T08:00:00.000Z';
	const LATER = '2027-01-20T08:00:00.000Z';
	const mistake = buildMistake({ id: 'current', patternId: 'article' });

	function getNumberAmong(otherFields, debriefMistakeIds = ['current']) {
		const otherMistakes = otherFields.map((fields) => buildMistake({ patternId: 'article', ...fields }));
		return getPatternOccurrenceNumber({ mistake, mistakes: [mistake, ...otherMistakes], debriefMistakeIds });
	}

	it('is 3 after two earlier mistakes of the pattern', () => {
		expect(getNumberAmong([{ createdAt: EARLIER }, { createdAt: EARLIER }])).toBe(3);
	});

	it('follows the order of the debrief within one call', () => {
		expect(getNumberAmong([{ id: 'first' }, { id: 'last' }], ['first', 'current', 'last'])).toBe(2);
	});

	it.each([
		{ createdAt: LATER },
		{ createdAt: EARLIER, patternId: 'plural' },
		{ createdAt: EARLIER, said: null },
	])('does not count a mistake with %j', (fields) => {
		expect(getNumberAmong([fields])).toBe(1);
	});

	it('is null for a mistake without a pattern', () => {
		const mistakes = [buildMistake()];

		expect(
			getPatternOccurrenceNumber({ mistake: mistakes[0], mistakes, debriefMistakeIds: ['mistake-1'] })
		).toBeNull();
	});
});
