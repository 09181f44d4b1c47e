import {
	countPracticeMinutes,
	countStreakDays,
	findBestDrillSession,
} from '../../../src/domain/progress/activity.js';
import { addDays } from '../../../src/domain/time/localDate.js';
import { buildCall, buildDrillSession, buildRepairSession } from '../../support/recordBuilders.js';

const TODAY = '2027-01-08';
const NO_RECORDS = { callRecords: [], repairSessions: [], drillSessions: [] };

function buildDrillRecords(...startTimes) {
	return {
		...NO_RECORDS,
		drillSessions: startTimes.map((startTime) =>
			buildDrillSession({ startedAt: new Date(startTime).toISOString() })
		),
	};
}

describe('countStreakDays', () => {
	it('counts debriefed calls, reviews and drills', () => {
		const records = {
			callRecords: [buildCall({ startedAt: '2027-01-08T08:00:00.000Z' })],
			repairSessions: [buildRepairSession({ startedAt: '2027-01-07T08:00:00.000Z' })],
			drillSessions: [buildDrillSession({ startedAt: '2027-01-06T08:00:00.000Z' })],
		};

		expect(countStreakDays(records, TODAY)).toBe(3);
	});

	it('ignores a call without a debrief', () => {
		expect(countStreakDays({ ...NO_RECORDS, callRecords: [buildCall({ status: 'abandoned' })] }, TODAY)).toBe(
			0
		);
	});

	it('ignores an unfinished drill', () => {
		expect(countStreakDays({ ...NO_RECORDS, drillSessions: [buildDrillSession({ items: 9 })] }, TODAY)).toBe(
			0
		);
	});

	it('keeps the streak while today has no activity yet', () => {
		expect(countStreakDays(buildDrillRecords('2027-01-07T10:00', '2027-01-06T10:00'), TODAY)).toBe(2);
	});

	it('stops at a day without activity', () => {
		expect(countStreakDays(buildDrillRecords('2027-01-08T10:00', '2027-01-06T10:00'), TODAY)).toBe(1);
	});

	it('separates days at local midnight', () => {
		expect(countStreakDays(buildDrillRecords('2027-01-07T23:50', '2027-01-08T00:10'), TODAY)).toBe(2);
	});

	it('counts 30 daily reviews as 30 when four were done on New York evenings', () => {
		const repairSessions = Array.from({ length: 30 }, (_, dayIndex) => {
			const localDate = addDays(TODAY, -dayIndex);
			const utcOffset = dayIndex >= 5 && dayIndex < 9 ? '-05:00' : '+01:00';
			return buildRepairSession({
				localDate,
				startedAt: new Date(`${localDate}T20:00${utcOffset}`).toISOString(),
			});
		});

		expect(countStreakDays({ ...NO_RECORDS, repairSessions }, TODAY)).toBe(30);
	});

	it('continues across a daylight-saving change', () => {
		const records = buildDrillRecords('2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:30');

		expect(countStreakDays(records, '2027-03-29')).toBe(3);
	});
});

describe('countPracticeMinutes', () => {
	it('adds the whole minutes of calls, repairs and drills', () => {
		const records = {
			callRecords: [buildCall({ durationSec: 150 })],
			repairSessions: [buildRepairSession({ durationSec: 45 })],
			drillSessions: [buildDrillSession({ durationSec: 100 })],
		};

		expect(countPracticeMinutes(records, TODAY)).toBe(4);
	});

	it.each([
		[59, 0],
		[60, 1],
	])('counts %i s as %i minutes', (durationSec, expectedMinutes) => {
		const records = { ...NO_RECORDS, callRecords: [buildCall({ durationSec })] };

		expect(countPracticeMinutes(records, TODAY)).toBe(expectedMinutes);
	});

	it('includes an activity that starts at local midnight', () => {
		const callRecords = [buildCall({ startedAt: '2027-01-07T23:00:00.000Z', durationSec: 120 })];

		expect(countPracticeMinutes({ ...NO_RECORDS, callRecords }, TODAY)).toBe(2);
	});

	it('ignores other days', () => {
		expect(countPracticeMinutes(buildDrillRecords('2027-01-07T23:59', '2027-01-09T00:00'), TODAY)).toBe(0);
	});
});

describe('findBestDrillSession', () => {
	it('returns the finished session of the day with the most correct answers', () => {
		const drillSessions = [6, 9, 7].map((correct) => buildDrillSession({ correct }));

		expect(findBestDrillSession(drillSessions, 'ear', '2027-01-08').correct).toBe(9);
	});

	it.each([{ items: 9 }, { mode: 'chunk' }, { localDate: '2027-01-07' }])(
		'ignores a session with %j',
		(fields) => {
			expect(findBestDrillSession([buildDrillSession(fields)], 'ear', '2027-01-08')).toBeNull();
		}
	);
});
