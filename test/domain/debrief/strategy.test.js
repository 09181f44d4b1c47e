import { calculateConversationStats } from '../../../src/domain/debrief/strategy.js';
import { buildTurn } from '../../support/recordBuilders.js';

describe('calculateConversationStats', () => {
	const turns = [
		buildTurn({ speaker: 'ai', text: 'What is the price?', speakingMs: 42_000 }),
		buildTurn({ speakingMs: 38_000 }),
		buildTurn({ speakingMs: 20_400 }),
	];

	it('rounds the share of speaking time to a percent', () => {
		expect(calculateConversationStats(turns).userTalkPercent).toBe(58);
	});

	it('finds the longest turn of the user', () => {
		expect(calculateConversationStats(turns).longestTurnMs).toBe(38_000);
	});

	it('ignores the questions of the counterpart', () => {
		expect(calculateConversationStats(turns).questionCount).toBe(0);
	});

	it.each([
		['I see. Who decides? And when?', 2],
		['Is 1.5 million enough??', 1],
		['Shall we talk at 3 p.m.?', 1],
		['And what about...?', 1],
		['Eh? I agree.', 0],
	])('counts the questions in "%s"', (text, expectedCount) => {
		expect(calculateConversationStats([buildTurn({ text })]).questionCount).toBe(expectedCount);
	});

	it('returns zeros for a call without turns', () => {
		expect(calculateConversationStats([])).toEqual({
			userTalkPercent: 0,
			questionCount: 0,
			longestTurnMs: 0,
		});
	});
});
