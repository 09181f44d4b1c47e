import { getRemainingSeconds, gradeQuickReply } from '../../../src/domain/drills/quickReply.js';

describe('gradeQuickReply', () => {
	it.each([
		['three words started at 5000 ms', 'correct', 5000, 'Yes, we can.'],
		['three words started at 5001 ms', 'tooLate', 5001, 'Yes, we can.'],
		['an answer started at 0 ms', 'correct', 0, 'Yes, we can.'],
		['two words', 'tooShort', 1000, 'Of course.'],
		['two words and two fillers', 'tooShort', 1000, 'Ehm, um, of course.'],
		['no speech', 'noAnswer', null, null],
		['noise with an empty transcript', 'noAnswer', 1000, ''],
		['untranscribed speech started in time', 'needsSelfCheck', 5000, null],
		['untranscribed speech started late', 'tooLate', 5001, null],
	])('grades %s as %s', (_, expectedGrade, latencyMs, transcript) => {
		expect(gradeQuickReply({ latencyMs, transcript })).toBe(expectedGrade);
	});
});

describe('getRemainingSeconds', () => {
	it.each([
		[0, 5],
		[999, 5],
		[1000, 4],
		[5000, 0],
		[6500, 0],
	])('at %i ms of a 5000 ms window returns %i', (nowMs, expectedSeconds) => {
		expect(getRemainingSeconds(5000, nowMs)).toBe(expectedSeconds);
	});
});
