import { getDifficulty, getNextDifficulty } from '../../../src/domain/debrief/difficulty.js';
import { buildCall, buildDifficulty, buildMetrics, buildProfile } from '../../support/recordBuilders.js';

/** Returns the level after the last of `callFields`, which are played an hour apart from `level`. */
function getLevelAfterCalls(callFields, level = 3) {
	const callRecords = callFields.map((fields, index) =>
		buildCall({
			id: `call-${index}`,
			difficulty: level,
			startedAt: `2027-01-08T0${index}:00:00.000Z`,
			...fields,
		})
	);
	return getNextDifficulty({
		difficulty: buildDifficulty({ level }),
		callRecord: callRecords.at(-1),
		callRecords,
	});
}

describe('getDifficulty', () => {
	it.each([
		['A2', 1],
		['B1', 2],
		['B2', 3],
		['C1', 5],
	])('starts a %s learner at level %i', (englishLevel, expectedLevel) => {
		const profile = buildProfile({ level: englishLevel });

		expect(getDifficulty({ difficulties: [], callType: 'pitch', profile }).level).toBe(expectedLevel);
	});

	it('returns the stored level of the call type', () => {
		const difficulties = [buildDifficulty({ level: 4 }), buildDifficulty({ callType: 'pitch', level: 7 })];

		expect(getDifficulty({ difficulties, callType: 'pitch', profile: buildProfile() }).level).toBe(7);
	});
});

describe('getNextDifficulty', () => {
	it('rises after a score of 75 with 3 mistakes', () => {
		expect(getLevelAfterCalls([{ score: 75, mistakeCount: 3 }])).toBe(4);
	});

	it('stays after a score of 74', () => {
		expect(getLevelAfterCalls([{ score: 74, mistakeCount: 0 }])).toBe(3);
	});

	it('stays after 4 mistakes', () => {
		expect(getLevelAfterCalls([{ score: 88, mistakeCount: 4 }])).toBe(3);
	});

	it('does not rise above 10', () => {
		expect(getLevelAfterCalls([{ score: 90 }], 10)).toBe(10);
	});

	it('falls after two consecutive scores of 44', () => {
		expect(getLevelAfterCalls([{ score: 44 }, { score: 44 }])).toBe(2);
	});

	it('stays after scores of 44 and 45', () => {
		expect(getLevelAfterCalls([{ score: 44 }, { score: 45 }])).toBe(3);
	});

	it('stays after one low score', () => {
		expect(getLevelAfterCalls([{ score: 10 }])).toBe(3);
	});

	it('stays when the two low scores are not consecutive', () => {
		expect(getLevelAfterCalls([{ score: 30 }, { score: 60 }, { score: 30 }])).toBe(3);
	});

	it('does not fall below 1', () => {
		expect(getLevelAfterCalls([{ score: 30 }, { score: 30 }], 1)).toBe(1);
	});

	it('ignores a low score of another call type', () => {
		expect(getLevelAfterCalls([{ score: 30, callType: 'pitch' }, { score: 30 }])).toBe(3);
	});

	it('ignores a low score from before the last change of level', () => {
		expect(getLevelAfterCalls([{ score: 30, startedAt: '2026-12-31T08:00:00.000Z' }, { score: 30 }])).toBe(3);
	});

	it('counts a call that started at the time of the last change of level', () => {
		expect(getLevelAfterCalls([{ score: 90, startedAt: buildDifficulty().lastChangedAt }])).toBe(4);
	});

	it('ignores a call that was played at another level', () => {
		expect(getLevelAfterCalls([{ score: 90, difficulty: 2 }])).toBe(3);
	});

	it('ignores a call with fewer than 20 words', () => {
		const silentCall = { score: 0, metrics: buildMetrics({ wordCount: 19 }) };

		expect(getLevelAfterCalls([{ score: 30 }, silentCall])).toBe(3);
	});
});
