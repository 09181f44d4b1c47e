import { SECOND_MS } from '../../time/units.js';
import { concatenateSamples } from '../pcm.js';
import { createResampler } from '../resampler.js';
import { createHighPassFilter } from './highPassFilter.js';

export const FRAME_MS = 20;

// Vowels have most of their energy between `cutoffHz` and 2 kHz, the highest frequency at this rate.
export const ANALYSIS_SAMPLE_RATE = 4000;
const FILTER_OPTIONS = { sampleRate: ANALYSIS_SAMPLE_RATE, cutoffHz: 200 };

export const FRAME_SAMPLE_COUNT = (ANALYSIS_SAMPLE_RATE * FRAME_MS) / SECOND_MS;

/** Turns buffers of any length into frames of FRAME_MS that hold only the frequencies of a voice. */
export function createFrameSplitter(sampleRate) {
	const resampler = createResampler({ inputRate: sampleRate, outputRate: ANALYSIS_SAMPLE_RATE });
	// One filter leaves enough of an engine's rumble to resemble a low voice.
	const firstFilter = createHighPassFilter(FILTER_OPTIONS);
	const secondFilter = createHighPassFilter(FILTER_OPTIONS);
	let pendingSamples = new Int16Array(0);

	function splitFrames(samples) {
		pendingSamples = concatenateSamples([pendingSamples, resampler.resampleChunk(samples)]);
		const frames = [];
		while (pendingSamples.length >= FRAME_SAMPLE_COUNT) {
			const frame = pendingSamples.subarray(0, FRAME_SAMPLE_COUNT);
			frames.push(secondFilter.filterChunk(firstFilter.filterChunk(frame)));
			pendingSamples = pendingSamples.subarray(FRAME_SAMPLE_COUNT);
		}
		return frames;
	}

	return { splitFrames };
}
