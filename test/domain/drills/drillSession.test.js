import { createDrillSession } from '../../../src/domain/drills/drillSession.js';

const SESSION_FIELDS = { id: 'session-1', mode: 'quickReply', startedAt: '2027-01-08T08:00:00.000Z' };

function createSession(results) {
	return createDrillSession({ ...SESSION_FIELDS, durationMs: 94_600, results }, '2027-01-08T08:02:00.000Z');
}

describe('createDrillSession', () => {
	it('summarizes the results in a record with integer values', () => {
		const session = createSession([
			{ isCorrect: true, latencyMs: 1000 },
			{ isCorrect: false, latencyMs: 2001 },
		]);

		expect(session).toEqual({
			...SESSION_FIELDS,
			localDate: '2027-01-08',
			items: 2,
			correct: 1,
			avgLatencyMs: 1501,
			durationSec: 95,
		});
	});

	it('averages the latency of timed items only', () => {
		const session = createSession([
			{ isCorrect: true, latencyMs: 0 },
			{ isCorrect: true, latencyMs: 3000 },
			{ isCorrect: false, latencyMs: null },
		]);

		expect(session.avgLatencyMs).toBe(1500);
	});

	it('sets avgLatencyMs to null when no item is timed', () => {
		expect(createSession([{ isCorrect: true }]).avgLatencyMs).toBeNull();
	});
});
