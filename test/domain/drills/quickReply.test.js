import {
	getRemainingSeconds,
	gradeReplyTiming,
	markCorrectedWords,
} from '../../../src/domain/drills/quickReply.js';

describe('gradeReplyTiming', () => {
	it.each([
		[0, 'inTime'],
		[5000, 'inTime'],
		[5001, 'tooLate'],
		[null, 'noAnswer'],
	])('grades latencyMs %s as %s', (latencyMs, expectedTiming) => {
		expect(gradeReplyTiming(latencyMs)).toBe(expectedTiming);
	});
});

describe('markCorrectedWords', () => {
	const transcript = 'Of course. It depends OF the volume, I think.';
	const correction = { said: 'it depends of the volume', native: 'It depends on the volume.' };

	it('marks only the words that the correction changes', () => {
		const parts = markCorrectedWords(transcript, correction);

		expect(parts.filter((part) => part.isChanged)).toEqual([{ text: 'OF', isChanged: true }]);
	});

	it('preserves the text of the transcript', () => {
		const parts = markCorrectedWords(transcript, correction);

		expect(parts.map((part) => part.text).join('')).toBe(transcript);
	});

	it('marks nothing without a correction', () => {
		expect(markCorrectedWords(transcript, null)).toEqual([{ text: transcript, isChanged: false }]);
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
