import { createSampleBuffer } from '../../../src/domain/audio/sampleBuffer.js';

/** Three chunks of 1 ms, in which each sample's value is its index. */
function createFilledBuffer() {
	const buffer = createSampleBuffer();
	for (const startIndex of [0, 16, 32]) {
		buffer.appendSamples(Int16Array.from({ length: 16 }, (_, index) => startIndex + index));
	}
	return buffer;
}

describe('createSampleBuffer', () => {
	it('reads a range across chunks', () => {
		expect([...createFilledBuffer().readSamples(0.875, 1.125)]).toEqual([14, 15, 16, 17]);
	});

	it('clamps a range to the samples that it holds', () => {
		expect(createFilledBuffer().readSamples(-5, 10)).toHaveLength(48);
	});

	it('releases discarded chunks and keeps the times of the others', () => {
		const buffer = createFilledBuffer();

		buffer.discardSamplesBefore(2);

		expect([...buffer.readSamples(0, 2.125)]).toEqual([32, 33]);
	});
});
