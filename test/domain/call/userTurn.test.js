import { addSpeechInterval, createUserTurn, updateSegment } from '../../../src/domain/call/userTurn.js';

function buildUserTurn(...ranges) {
	const userTurn = createUserTurn({ id: 'turn-1', onsetMs: 0, latencyMs: 0, hintCount: 0 });
	return ranges.reduce((turn, [startMs, endMs]) => addSpeechInterval(turn, { startMs, endMs }), userTurn);
}

function listSegmentRanges(...ranges) {
	return buildUserTurn(...ranges).segments.map(({ startMs, endMs }) => `${startMs}-${endMs}`);
}

describe('addSpeechInterval', () => {
	it('grows a segment across a silence of 1,199 ms', () => {
		expect(listSegmentRanges([0, 1000], [2199, 3000])).toEqual(['0-3000']);
	});

	it('closes a segment at a silence of 1,200 ms', () => {
		expect(listSegmentRanges([0, 1000], [2200, 3000])).toEqual(['0-1000', '2200-3000']);
	});

	it('grows a segment of 4,999 ms across a short silence', () => {
		expect(listSegmentRanges([0, 4999], [5300, 6000])).toEqual(['0-6000']);
	});

	it('closes a segment of 5,000 ms at a silence of 250 ms', () => {
		expect(listSegmentRanges([0, 5000], [5250, 6000])).toEqual(['0-5000', '5250-6000']);
	});

	it('treats 249 ms as a gap between words', () => {
		expect(listSegmentRanges([0, 5000], [5249, 6000])).toEqual(['0-6000']);
	});

	it('closes a segment at its last silence rather than exceed 30 s', () => {
		expect(listSegmentRanges([0, 2000], [2500, 30_001])).toEqual(['0-2000', '2500-30001']);
	});

	it.each([
		[149, 'done'],
		[150, 'unsent'],
	])('gives a segment of %i ms the status %s', (durationMs, status) => {
		expect(buildUserTurn([0, durationMs]).segments).toMatchObject([{ status, text: '' }]);
	});
});

describe('updateSegment', () => {
	it('ignores the text of a segment that has grown since its request', () => {
		const [sentSegment] = buildUserTurn([0, 1000]).segments;
		const grownTurn = buildUserTurn([0, 1000], [1500, 2000]);

		const { segments } = updateSegment(grownTurn, sentSegment, { status: 'done', text: 'We can' });

		expect(segments).toMatchObject([{ status: 'unsent', text: '' }]);
	});
});
