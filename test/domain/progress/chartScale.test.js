import { createChartScale, findNearestPoint } from '../../../src/domain/progress/chartScale.js';

const scale = createChartScale({
	bounds: { left: 30, right: 330, top: 10, bottom: 110 },
	dayCount: 7,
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
