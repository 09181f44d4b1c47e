import { calculateMetrics } from '../../../src/domain/debrief/metrics.js';
import { buildTurn } from '../../support/recordBuilders.js';

function measureTurns(turnFields, silencePromptCount = 0) {
	return calculateMetrics({ turns: turnFields.map(buildTurn), silencePromptCount });
}

describe('calculateMetrics', () => {
	it('divides the words of all turns by their total speaking time', () => {
		const metrics = measureTurns([
			{ text: 'We can start next week.', speakingMs: 1000 },
			{ text: 'Does that work?', speakingMs: 3000 },
		]);

		expect(metrics).toMatchObject({ wordCount: 8, wpm: 120 });
	});

	it('ignores the turns of the counterpart', () => {
		const metrics = measureTurns([
			{ speaker: 'ai', text: 'Um, that is too expensive.', speakingMs: 9000, latencyMs: null },
			{ text: 'I understand.', speakingMs: 1000 },
		]);

		expect(metrics).toMatchObject({ wordCount: 2, wpm: 120, hesitations: 0 });
	});

	it('does not count fillers as words', () => {
		expect(measureTurns([{ text: 'Ehm, I agree, you know.' }]).wordCount).toBe(2);
	});

	it('counts a figure as it is spoken', () => {
		expect(measureTurns([{ text: '15%' }]).wordCount).toBe(2);
	});

	it('adds up fillers, pauses and silence prompts as hesitations', () => {
		const metrics = measureTurns([{ text: 'Uh, I agree.', pauseCount: 2 }], 4);

		expect(metrics.hesitations).toBe(7);
	});

	it('gives hesitations per minute of speaking time', () => {
		const metrics = measureTurns([{ pauseCount: 3, speakingMs: 30_000 }]);

		expect(metrics.hesitationsPerMin).toBe(6);
	});

	it('rounds the mean of the known latencies to a millisecond', () => {
		const metrics = measureTurns([{ latencyMs: 1000 }, { latencyMs: null }, { latencyMs: 2001 }]);

		expect(metrics.avgLatencyMs).toBe(1501);
	});

	it('gives rates of 0 when the user never spoke', () => {
		expect(measureTurns([], 3)).toEqual({
			wordCount: 0,
			wpm: 0,
			hesitations: 3,
			hesitationsPerMin: 0,
			avgLatencyMs: 0,
		});
	});
});
