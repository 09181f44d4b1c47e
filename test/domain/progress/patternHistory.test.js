import { getPatternMistakes, getRepeatedPatterns } from '../../../src/domain/progress/patternHistory.js';
import { buildCallHistory } from '../../support/callHistories.js';
import { buildMistake } from '../../support/recordBuilders.js';

const PRESENT = { patternIds: ['article'] };
const ABSENT = { patternIds: [] };

/** `results` has the fields of one call a day, oldest first. */
function getPatternsAfter(results) {
	const callRecords = buildCallHistory(
		results.map((result, index) => ({ daysAgo: results.length - index, ...result }))
	);
	return getRepeatedPatterns(callRecords.reverse(), '2027-01-08');
}

describe('getRepeatedPatterns', () => {
	it('omits a pattern found in one call', () => {
		expect(getPatternsAfter([PRESENT, ABSENT])).toEqual({ recurring: [], stopped: [] });
	});

	it('lists a pattern as recurring until 3 calls lack it', () => {
		const { recurring } = getPatternsAfter([PRESENT, PRESENT, ABSENT, ABSENT]);

		expect(recurring).toMatchObject([
			{ patternId: 'article', recentOccurrences: [true, true, false, false] },
		]);
	});

	it('lists a pattern as stopped after 3 calls without it', () => {
		expect(getPatternsAfter([PRESENT, PRESENT, ABSENT, ABSENT, ABSENT])).toMatchObject({
			recurring: [],
			stopped: [{ patternId: 'article', callsSinceLastCount: 3 }],
		});
	});

	it.each([{ patternIds: null }, { wordCount: 19 }, { status: 'abandoned' }])(
		'does not take a call with %j as a call without the pattern',
		(callFields) => {
			expect(getPatternsAfter([PRESENT, PRESENT, ABSENT, ABSENT, callFields]).stopped).toEqual([]);
		}
	);

	it('lists a stopped pattern as recurring when a call with few words has it', () => {
		const { recurring } = getPatternsAfter([
			PRESENT,
			PRESENT,
			ABSENT,
			ABSENT,
			ABSENT,
			{ ...PRESENT, wordCount: 19 },
		]);

		expect(recurring).toMatchObject([{ patternId: 'article' }]);
	});

	it('counts the last 8 calls as recent', () => {
		const { recurring } = getPatternsAfter(Array(10).fill(PRESENT));

		expect(recurring).toMatchObject([{ recentCallCount: 8 }]);
	});

	it('lists the most frequent pattern first', () => {
		const bothPatterns = { patternIds: ['plural', 'article'] };

		const { recurring } = getPatternsAfter([bothPatterns, PRESENT, bothPatterns]);

		expect(recurring.map(({ patternId }) => patternId)).toEqual(['article', 'plural']);
	});

	it('omits a pattern of a newer server that the catalogue lacks', () => {
		expect(getPatternsAfter(Array(2).fill({ patternIds: ['unknownPattern'] })).recurring).toEqual([]);
	});

	it('ignores a call from 90 days ago', () => {
		expect(getPatternsAfter([{ ...PRESENT, daysAgo: 90 }, PRESENT]).recurring).toEqual([]);
	});
});

describe('getPatternMistakes', () => {
	it('keeps the newest mistake of a phrase, whatever its case and punctuation', () => {
		const mistakes = [
			buildMistake({
				id: 'old',
				patternId: 'article',
				native: 'see you next week',
				createdAt: '2027-01-02T08:00:00.000Z',
			}),
			buildMistake({ id: 'new', patternId: 'article', native: 'See you next week.' }),
		];

		expect(getPatternMistakes(mistakes, 'article')).toMatchObject([{ id: 'new' }]);
	});

	it.each([{ patternId: 'plural' }, { patternId: 'article', said: null }])(
		'omits a mistake with %j',
		(fields) => {
			expect(getPatternMistakes([buildMistake(fields)], 'article')).toEqual([]);
		}
	);

	it('returns at most 10 mistakes', () => {
		const mistakes = Array.from({ length: 11 }, (_, index) =>
			buildMistake({ patternId: 'article', native: `A ${index}% discount.` })
		);

		expect(getPatternMistakes(mistakes, 'article')).toHaveLength(10);
	});
});
