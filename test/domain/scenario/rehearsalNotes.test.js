import { buildRehearsalNotes, listWarmUpPhrases } from '../../../src/domain/scenario/rehearsalNotes.js';
import { spellAmount } from '../../../src/domain/scenario/spokenAmount.js';
import { buildMistake, buildScenario } from '../../support/recordBuilders.js';
import { buildRehearsal } from '../../support/rehearsalBuilder.js';

describe('spellAmount', () => {
	it.each([
		[420_000, 'EUR', 'four hundred and twenty thousand euros'],
		[1_250_000, 'USD', 'one million two hundred and fifty thousand dollars'],
		[12.5, 'EUR', 'twelve euros and fifty cents'],
		[1.15, 'GBP', 'one pound and fifteen pence'],
		[0.07, 'USD', 'seven cents'],
		[0.045, 'EUR', 'zero point zero four five euros'],
		[0.0125, 'EUR', 'zero point zero one two five euros'],
		[7.25, 'percent', 'seven point two five percent'],
		[0, 'percent', 'zero percent'],
		[1, 'years', 'one year'],
		[45, 'days', 'forty-five days'],
	])('reads %d %s as "%s"', (value, unit, expectedText) => {
		expect(spellAmount(value, unit)).toBe(expectedText);
	});
});

describe('The usual mistakes of the notes', () => {
	function listUsualPhrases(mistakeOverrides) {
		const mistakes = mistakeOverrides.map((overrides, index) =>
			buildMistake({ createdAt: `2027-01-0${index + 1}T10:00:00.000Z`, ...overrides })
		);
		const notes = buildRehearsalNotes({ scenario: buildScenario(), mistakes, now: new Date('2027-01-10') });
		return notes.usualMistakes.map(({ native }) => native);
	}

	it('are the latest of a recurring pattern, then the latest others', () => {
		expect(
			listUsualPhrases([
				{ native: 'A', patternId: 'falseFriend' },
				{ native: 'B', patternId: 'falseFriend' },
				{ native: 'C' },
				{ native: 'D' },
				{ native: 'E' },
			])
		).toEqual(['B', 'E', 'D']);
	});

	it('list a repeated phrase once', () => {
		expect(listUsualPhrases([{ native: 'A' }, { native: 'A' }])).toEqual(['A']);
	});

	it('omit a saved phrase that was never said wrong', () => {
		expect(listUsualPhrases([{ said: null }])).toEqual([]);
	});
});

describe('listWarmUpPhrases', () => {
	const { scenario } = buildRehearsal();

	it('ends with the answer to the feared objection, as the fifth phrase', () => {
		expect(listWarmUpPhrases(scenario).slice(4)).toMatchObject([
			{ contextLine: 'Your competitor is cheaper.', native: 'What does their quote include?' },
		]);
	});

	it('has five phrases for a scenario without likely objections', () => {
		expect(listWarmUpPhrases({ ...scenario, likelyObjections: [] })).toHaveLength(5);
	});
});
