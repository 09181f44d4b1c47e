import {
	concatenateSamples,
	convertMsToSamples,
	convertSamplesToMs,
	measureAudioLevel,
	normalizeGain,
} from '../../../src/domain/audio/pcm.js';

describe('durations', () => {
	it('converts 1,600 samples to 100 ms', () => {
		expect(convertSamplesToMs(1600)).toBe(100);
	});

	it('converts a duration to a whole number of samples', () => {
		expect(convertMsToSamples(100.05)).toBe(1601);
	});
});

describe('concatenateSamples', () => {
	it('joins chunks in order', () => {
		const chunks = [Int16Array.of(1, 2), Int16Array.of(), Int16Array.of(3)];

		expect(concatenateSamples(chunks)).toEqual(Int16Array.of(1, 2, 3));
	});
});

describe('measureLevel', () => {
	it.each([
		['an empty buffer', [], 0],
		['digital zeros', [0, 0], 0],
		['-40 dBFS', [328, -328], 0.5],
		['full scale', [32_767, -32_768], 1],
	])('measures %s', (_, samples, expectedLevel) => {
		expect(measureAudioLevel(Int16Array.from(samples))).toBeCloseTo(expectedLevel);
	});
});

describe('normalizeGain', () => {
	it('scales the peak to 90% of full scale', () => {
		expect(normalizeGain(Int16Array.of(1000, -2000))).toEqual(Int16Array.of(14_745, -29_491));
	});

	it('amplifies at most 30 times', () => {
		expect(normalizeGain(Int16Array.of(10))).toEqual(Int16Array.of(300));
	});

	it('leaves digital zeros silent', () => {
		expect(normalizeGain(Int16Array.of(0, 0))).toEqual(Int16Array.of(0, 0));
	});

	it('does not modify its input', () => {
		const samples = Int16Array.of(1000);

		normalizeGain(samples);

		expect(samples).toEqual(Int16Array.of(1000));
	});
});
