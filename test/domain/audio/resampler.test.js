import { concatenateSamples } from '../../../src/domain/audio/pcm.js';
import { createResampler } from '../../../src/domain/audio/resampler.js';
import { synthesizeTone } from '../../fakes/syntheticAudio.js';

function resampleChunks(chunks, inputRate) {
	const resampler = createResampler({ inputRate, outputRate: 16_000 });
	return concatenateSamples(chunks.map(resampler.resampleChunk));
}

describe('createResampler', () => {
	it('averages each three samples at 48 kHz', () => {
		expect(resampleChunks([Int16Array.of(10, 20, 30, -3, -6, -9)], 48_000)).toEqual(Int16Array.of(20, -6));
	});

	it('repeats each sample at 8 kHz', () => {
		expect(resampleChunks([Int16Array.of(5, -7)], 8000)).toEqual(Int16Array.of(5, 5, -7, -7));
	});

	it('keeps the duration at a rate that is no multiple of the output rate', () => {
		expect(resampleChunks([new Int16Array(44_100)], 44_100)).toHaveLength(16_000);
	});

	it('carries a partial output sample over to the next chunk', () => {
		const samples = synthesizeTone(20, { sampleRate: 44_100 });

		const output = resampleChunks([samples.subarray(0, 101), samples.subarray(101)], 44_100);

		expect(output).toEqual(resampleChunks([samples], 44_100));
	});
});
