import { createDrillSession, sumContrastResults } from '../../../src/domain/drills/drillSession.js';
import { buildDrillSession } from '../../support/recordBuilders.js';

const SESSION_FIELDS = { id: 'session-1', mode: 'quickReply', startedAt: '2027-01-08T08:00:00.000Z' };

function summarizeResults(results) {
	return createDrillSession({ ...SESSION_FIELDS, durationMs: 94_600, results }, '2027-01-08T08:02:00.000Z');
}

describe('createDrillSession', () => {
	it('summarizes the results in a record with integer values', () => {
		const drillSession = summarizeResults([
			{ isCorrect: true, latencyMs: 1000 },
			{ isCorrect: false, latencyMs: 2001 },
		]);

		expect(drillSession).toEqual({
			...SESSION_FIELDS,
			localDate: '2027-01-08',
			items: 2,
			correct: 1,
			avgLatencyMs: 1501,
			durationSec: 95,
			contrastResults: {},
		});
	});

	it('averages the latency of timed items only', () => {
		const drillSession = summarizeResults([
			{ isCorrect: true, latencyMs: 0 },
			{ isCorrect: true, latencyMs: 3000 },
			{ isCorrect: false, latencyMs: null },
		]);

		expect(drillSession.avgLatencyMs).toBe(1500);
	});

	it('sets avgLatencyMs to null when no item is timed', () => {
		expect(summarizeResults([{ isCorrect: true }]).avgLatencyMs).toBeNull();
	});

	it('counts the results of each ear contrast', () => {
		const drillSession = summarizeResults([
			{ isCorrect: true, contrastId: 'th' },
			{ isCorrect: false, contrastId: 'date' },
			{ isCorrect: false, contrastId: 'th' },
		]);

		expect(drillSession.contrastResults).toEqual({
			th: { itemCount: 2, correctCount: 1 },
			date: { itemCount: 1, correctCount: 0 },
		});
	});
});

describe('sumContrastResults', () => {
	it('adds the counts of each contrast over the drill sessions', () => {
		const drillSessions = [
			{ th: { itemCount: 3, correctCount: 1 }, date: { itemCount: 1, correctCount: 1 } },
			{},
			{ th: { itemCount: 2, correctCount: 2 } },
		].map((contrastResults) => buildDrillSession({ contrastResults }));

		expect(sumContrastResults(drillSessions)).toEqual({
			th: { itemCount: 5, correctCount: 3 },
			date: { itemCount: 1, correctCount: 1 },
		});
	});
});
