import { getScoreTone } from '../../src/utils/scoreTone.js';

describe('getScoreTone', () => {
	it.each([
		{ score: 44, tone: 'warning' },
		{ score: 45, tone: 'accent' },
		{ score: 74, tone: 'accent' },
		{ score: 75, tone: 'success' },
	])('returns $tone for $score', ({ score, tone }) => {
		expect(getScoreTone(score)).toBe(tone);
	});
});
