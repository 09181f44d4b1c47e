import { calculateConversationStats, checkPracticePhrases } from '../../../src/domain/debrief/strategy.js';
import { buildScenario, buildTurn } from '../../support/recordBuilders.js';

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

describe('checkPracticePhrases', () => {
	function isPhraseUsed(phrase, turnFields) {
		const scenario = buildScenario({ practicePhrases: [phrase] });
		return checkPracticePhrases({ scenario, turns: [buildTurn(turnFields)] })[0].isUsed;
	}

	it('finds an equivalent form of the phrase inside a turn', () => {
		expect(isPhraseUsed('I will send it.', { text: 'Sure, I’ll, um, send it today.' })).toBe(true);
	});

	it('does not accept the uncorrected mistake', () => {
		expect(isPhraseUsed('It depends on the volume.', { text: 'It depends of the volume.' })).toBe(false);
	});

	it('does not accept a phrase that the counterpart said', () => {
		expect(isPhraseUsed('I agree.', { speaker: 'ai', text: 'I agree.' })).toBe(false);
	});
});
