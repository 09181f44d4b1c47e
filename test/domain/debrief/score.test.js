import { calculateScore } from '../../../src/domain/debrief/score.js';

const PERFECT_CALL = {
	goalProgress: 1,
	mistakeCount: 0,
	wordCount: 200,
	wpm: 130,
	hesitationsPerMin: 0,
	avgLatencyMs: 0,
};

function scoreCall(overrides) {
	return calculateScore({ ...PERFECT_CALL, ...overrides });
}

describe('calculateScore', () => {
	it('gives a perfect call 40, 30 and 30 points', () => {
		expect(scoreCall()).toEqual({ total: 100, goal: 40, accuracy: 30, fluency: 30 });
	});

	it.each([
		{ goalProgress: 0, goal: 0 },
		{ goalProgress: 0.49, goal: 20 },
		{ goalProgress: 0.85, goal: 34 },
	])('gives $goal goal points for goalProgress $goalProgress', ({ goalProgress, goal }) => {
		expect(scoreCall({ goalProgress }).goal).toBe(goal);
	});

	it.each([
		{ mistakeCount: 1, accuracy: 27 },
		{ mistakeCount: 9, accuracy: 3 },
		{ mistakeCount: 10, accuracy: 0 },
		{ mistakeCount: 11, accuracy: 0 },
	])('gives $accuracy accuracy points for $mistakeCount mistakes', ({ mistakeCount, accuracy }) => {
		expect(scoreCall({ mistakeCount }).accuracy).toBe(accuracy);
	});

	it('rounds exactly 24.5 fluency points up', () => {
		expect(scoreCall({ wpm: 107, hesitationsPerMin: 6, avgLatencyMs: 1950 }).fluency).toBe(25);
	});

	// Points are rounded, so each scale is pinned on both sides of its first and its last rounding step.
	it.each([
		{ wpm: 30, fluency: 20 },
		{ wpm: 52.9, fluency: 20 },
		{ wpm: 53.1, fluency: 21 },
		{ wpm: 106.9, fluency: 29 },
		{ wpm: 107.1, fluency: 30 },
		{ wpm: 152.9, fluency: 30 },
		{ wpm: 153.1, fluency: 29 },
		{ wpm: 206.9, fluency: 21 },
		{ wpm: 207.1, fluency: 20 },
		{ wpm: 260, fluency: 20 },
	])('gives $fluency fluency points at $wpm words per minute', ({ wpm, fluency }) => {
		expect(scoreCall({ wpm }).fluency).toBe(fluency);
	});

	it.each([
		{ hesitationsPerMin: 2.49, fluency: 30 },
		{ hesitationsPerMin: 2.51, fluency: 29 },
		{ hesitationsPerMin: 11.49, fluency: 21 },
		{ hesitationsPerMin: 11.51, fluency: 20 },
		{ hesitationsPerMin: 30, fluency: 20 },
	])(
		'gives $fluency fluency points at $hesitationsPerMin hesitations per minute',
		({ fluency, ...metrics }) => {
			expect(scoreCall(metrics).fluency).toBe(fluency);
		}
	);

	it.each([
		{ avgLatencyMs: 1724, fluency: 30 },
		{ avgLatencyMs: 1726, fluency: 29 },
		{ avgLatencyMs: 5774, fluency: 21 },
		{ avgLatencyMs: 5776, fluency: 20 },
		{ avgLatencyMs: 20_000, fluency: 20 },
	])('gives $fluency fluency points at a latency of $avgLatencyMs ms', ({ avgLatencyMs, fluency }) => {
		expect(scoreCall({ avgLatencyMs }).fluency).toBe(fluency);
	});

	it('rounds each part before adding them', () => {
		const score = scoreCall({ goalProgress: 0.51, hesitationsPerMin: 2.6 });

		expect(score).toEqual({ total: 79, goal: 20, accuracy: 30, fluency: 29 });
	});

	it('gives only goal points for 19 words', () => {
		expect(scoreCall({ wordCount: 19 })).toEqual({ total: 40, goal: 40, accuracy: 0, fluency: 0 });
	});

	it('scores every part for 20 words', () => {
		expect(scoreCall({ wordCount: 20 }).total).toBe(100);
	});
});
