import { concatenateSamples, convertMsToSamples, convertSamplesToMs } from './pcm.js';

/** Holds the recent part of a PCM stream. Times count from the first sample appended, as the detector's do. */
export function createSampleBuffer() {
	let chunks = [];
	let sampleCount = 0;

	function appendSamples(samples) {
		chunks.push({ samples, startIndex: sampleCount, endIndex: sampleCount + samples.length });
		sampleCount += samples.length;
	}

	/** Returns a copy of the part of the range that the buffer holds. */
	function readSamples(startMs, endMs) {
		const getOffset = (timeMs, chunk) => Math.max(0, convertMsToSamples(timeMs) - chunk.startIndex);
		return concatenateSamples(
			chunks.map((chunk) => chunk.samples.subarray(getOffset(startMs, chunk), getOffset(endMs, chunk)))
		);
	}

	function discardSamplesBefore(timeMs) {
		chunks = chunks.filter((chunk) => chunk.endIndex > convertMsToSamples(timeMs));
	}

	return {
		appendSamples,
		readSamples,
		discardSamplesBefore,
		getEndMs: () => convertSamplesToMs(sampleCount),
	};
}
