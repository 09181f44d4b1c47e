import { buildBandAxis, buildZeroBasedAxis } from '../../../src/domain/progress/chartAxis.js';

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
