import { compareAttempts, findRepeatedMistakes } from '../../../src/domain/debrief/attemptComparison.js';
import { buildMistake, buildTurn } from '../../support/recordBuilders.js';

const TURN = buildTurn({ text: 'Ehm, I agree.', pauseCount: 1, latencyMs: 2000 });

describe('compareAttempts', () => {
	it('counts fillers and pauses in both attempts', () => {
		const comparison = compareAttempts(TURN, { text: 'Um, I agree.', pauseCount: 0, latencyMs: 900 });

		expect(comparison).toMatchObject({
			original: { latencyMs: 2000, hesitations: 2 },
			latest: { latencyMs: 900, hesitations: 1 },
		});
	});

	it('counts only pauses in both attempts when the answer has no transcript', () => {
		const comparison = compareAttempts(TURN, { text: null, pauseCount: 1, latencyMs: 900 });

		expect(comparison).toMatchObject({ original: { hesitations: 1 }, latest: { hesitations: 1 } });
	});

	it.each([
		{ latencyMs: 1000, pauseCount: 2, expected: 'better' },
		{ latencyMs: 2000, pauseCount: 1, expected: 'better' },
		{ latencyMs: 2040, pauseCount: 2, expected: 'equal' },
		{ latencyMs: 1000, pauseCount: 3, expected: 'mixed' },
		{ latencyMs: 3000, pauseCount: 2, expected: 'worse' },
	])('rates $latencyMs ms with $pauseCount hesitations as $expected', ({ expected, ...answer }) => {
		expect(compareAttempts(TURN, { text: 'I agree.', ...answer }).overallTrend).toBe(expected);
	});
});

describe('findRepeatedMistakes', () => {
	const mistake = buildMistake({ said: 'Is important to plan.', native: 'It’s important to plan.' });

	it('finds a mistake among other words, whatever its case and punctuation', () => {
		expect(findRepeatedMistakes('Yes, is important to plan now', TURN, [mistake])).toEqual([mistake]);
	});

	it('does not find a mistake inside its own correction', () => {
		expect(findRepeatedMistakes('It is important to plan.', TURN, [mistake])).toEqual([]);
	});

	it('ignores a saved phrase', () => {
		expect(findRepeatedMistakes('I agree.', TURN, [buildMistake({ turnId: null, said: null })])).toEqual([]);
	});
});
