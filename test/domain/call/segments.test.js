import { splitIntoSegments } from '../../../src/domain/call/userTurn/segments.js';

function splitRanges(...ranges) {
	const intervals = ranges.map(([startMs, endMs]) => ({ startMs, endMs }));
	return splitIntoSegments(intervals).map(({ startMs, endMs }) => `${startMs}-${endMs}`);
}

describe('splitIntoSegments', () => {
	it('grows a segment across a pause of 1,199 ms', () => {
		expect(splitRanges([0, 1000], [2199, 3000])).toEqual(['0-3000']);
	});

	it('closes a segment at a pause of 1,200 ms', () => {
		expect(splitRanges([0, 1000], [2200, 3000])).toEqual(['0-1000', '2200-3000']);
	});

	it('grows a segment of 4,999 ms across a short pause', () => {
		expect(splitRanges([0, 4999], [5300, 6000])).toEqual(['0-6000']);
	});

	it('closes a segment of 5,000 ms at a pause of 250 ms', () => {
		expect(splitRanges([0, 5000], [5250, 6000])).toEqual(['0-5000', '5250-6000']);
	});

	it('does not treat a gap of 249 ms as a pause', () => {
		expect(splitRanges([0, 5000], [5249, 6000])).toEqual(['0-6000']);
	});

	it('splits continuous speech every 30 s', () => {
		expect(splitRanges([0, 61_000])).toEqual(['0-30000', '30000-60000', '60000-61000']);
	});

	it('closes a segment at its last pause rather than exceed 30 s', () => {
		expect(splitRanges([0, 2000], [2500, 30_001])).toEqual(['0-2000', '2500-30001']);
	});

	it('returns no segment for 299 ms of speech', () => {
		expect(splitRanges([0, 299])).toEqual([]);
	});

	it('returns a segment for 300 ms of speech', () => {
		expect(splitRanges([0, 300])).toEqual(['0-300']);
	});

	it('joins a short first word to the next segment', () => {
		expect(splitRanges([0, 200], [1700, 3000])).toEqual(['0-3000']);
	});

	it('joins a short last word to the previous segment', () => {
		expect(splitRanges([0, 1000], [2500, 2700])).toEqual(['0-2700']);
	});
});
