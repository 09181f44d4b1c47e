import {
	findPreviousScoredCall,
	isAwaitingDebrief,
	planCallEnd,
	planCallStart,
} from '../../../src/domain/debrief/callRecords.js';
import { buildCall, buildCallDetail, buildMetrics, buildScenario } from '../../support/recordBuilders.js';

const NOW = new Date('2027-01-08T09:00:00.000Z');

function getEndedCall({ durationMs, hasFailed = false }) {
	const callRecord = buildCall({ status: 'live', metrics: null });
	return planCallEnd({ callRecord, detail: buildCallDetail(), durationMs, hasFailed, now: NOW }).at(-1)
		.record;
}

function buildCallOnDay(day, overrides) {
	return buildCall({ id: `call-${day}`, startedAt: `2027-01-0${day}T08:00:00.000Z`, ...overrides });
}

describe('planCallStart', () => {
	it('stores an empty detail, then a live call', () => {
		const changes = planCallStart({ callId: 'call-1', scenario: buildScenario(), now: NOW });

		expect(changes).toMatchObject([
			{ collection: 'callDetails', id: 'call-1', record: { turns: [], debrief: null } },
			{ collection: 'calls', id: 'call-1', record: { status: 'live', startedAt: NOW.toISOString() } },
		]);
	});
});

describe('planCallEnd', () => {
	it('abandons a call just under 120 s', () => {
		expect(getEndedCall({ durationMs: 119_999 })).toMatchObject({ status: 'abandoned', durationSec: 119 });
	});

	it('processes a call of 120 s', () => {
		expect(getEndedCall({ durationMs: 120_000 })).toMatchObject({ status: 'processing', durationSec: 120 });
	});

	it.each([60_000, 180_000])('marks a call that failed after %i ms as failed', (durationMs) => {
		expect(getEndedCall({ durationMs, hasFailed: true }).status).toBe('failed');
	});

	it('stores the metrics with the call', () => {
		expect(getEndedCall({ durationMs: 120_000 }).metrics).toMatchObject({ wordCount: 5, wpm: 100 });
	});
});

describe('isAwaitingDebrief', () => {
	it.each([
		{ status: 'processing', durationSec: 120, expected: true },
		{ status: 'failed', durationSec: 120, expected: true },
		{ status: 'failed', durationSec: 119, expected: false },
		{ status: 'abandoned', durationSec: 60, expected: false },
		{ status: 'live', durationSec: 180, expected: false },
		{ status: 'done', durationSec: 180, expected: false },
	])('is $expected for status $status after $durationSec s', ({ expected, ...fields }) => {
		expect(isAwaitingDebrief(buildCall(fields))).toBe(expected);
	});
});

describe('findPreviousScoredCall', () => {
	it('returns the latest call that started earlier', () => {
		const callRecords = [2, 4, 1, 3].map((day) => buildCallOnDay(day));

		expect(findPreviousScoredCall(callRecords, buildCallOnDay(3)).id).toBe('call-2');
	});

	it('skips a call without a debrief', () => {
		const callRecords = [buildCallOnDay(1), buildCallOnDay(2, { status: 'abandoned' })];

		expect(findPreviousScoredCall(callRecords, buildCallOnDay(3)).id).toBe('call-1');
	});

	it('skips a call with fewer than 20 words', () => {
		const callRecords = [buildCallOnDay(1), buildCallOnDay(2, { metrics: buildMetrics({ wordCount: 19 }) })];

		expect(findPreviousScoredCall(callRecords, buildCallOnDay(3)).id).toBe('call-1');
	});

	it('returns null for the first call', () => {
		expect(findPreviousScoredCall([buildCallOnDay(1)], buildCallOnDay(1))).toBeNull();
	});
});
