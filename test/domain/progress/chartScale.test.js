import {
	buildBandAxis,
	buildScoreAxis,
	buildZeroBasedAxis,
	createChartScale,
	findNearestPoint,
} from '../../../src/domain/progress/chartScale.js';

const scale = createChartScale({
	bounds: { left: 30, right: 330, top: 10, bottom: 110 },
	lastDayIndex: 6,
	axis: { min: 100, max: 150 },
});

describe('createChartScale', () => {
	it('spreads the days from the left bound to the right bound', () => {
		expect([0, 3, 6].map(scale.getX)).toEqual([30, 180, 330]);
	});

	it('places the axis minimum at the bottom and its maximum at the top', () => {
		expect([100, 125, 150].map(scale.getY)).toEqual([110, 60, 10]);
	});
});

describe('findNearestPoint', () => {
	it.each([
		{ x: -20, dayIndex: 0 },
		{ x: 104, dayIndex: 0 },
		{ x: 106, dayIndex: 3 },
		{ x: 500, dayIndex: 3 },
	])('returns day $dayIndex for x $x', ({ x, dayIndex }) => {
		expect(findNearestPoint([{ dayIndex: 0 }, { dayIndex: 3 }], scale, x)).toEqual({ dayIndex });
	});
});

const BAND = { min: 110, max: 150 };

describe('buildZeroBasedAxis', () => {
	it('rounds the maximum up so that every tick is a multiple of tickUnit', () => {
		expect(buildZeroBasedAxis([1900, 4100], 1000)).toEqual({ min: 0, max: 6000, ticks: [0, 3000, 6000] });
	});

	it('has a nonzero range when every value is 0', () => {
		expect(buildZeroBasedAxis([0, 0], 1).ticks).toEqual([0, 1, 2]);
	});
});

describe('buildBandAxis', () => {
	it('covers the whole band when every value is below it', () => {
		expect(buildBandAxis([86, 95], BAND)).toEqual({ min: 80, max: 150, ticks: [80, 110, 150] });
	});

	it('extends above the band to cover a higher value', () => {
		expect(buildBandAxis([84, 183], BAND)).toEqual({ min: 80, max: 190, ticks: [80, 110, 150, 190] });
	});

	it('omits a tick that is too close to the band', () => {
		expect(buildBandAxis([60, 152], BAND).ticks).toEqual([60, 110, 150]);
	});
});

describe('buildScoreAxis', () => {
	it.each([
		{ scores: [52, 79], expected: [40, 70, 100] },
		{ scores: [100], expected: [80, 90, 100] },
		{ scores: [0, 65], expected: [0, 50, 100] },
	])('has the ticks $expected for the scores $scores', ({ scores, expected }) => {
		expect(buildScoreAxis(scores).ticks).toEqual(expected);
	});
});
