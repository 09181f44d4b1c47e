import { calculateSum, scaleLinearly } from '../math.js';
import { SECOND_MS } from '../time/units.js';

/** All audio in the app is mono 16-bit PCM at this rate, in Hz. */
export const SAMPLE_RATE = 16_000;

const FULL_SCALE_AMPLITUDE = 32_768;
const MIN_LEVEL_DBFS = -60;
const MAX_LEVEL_DBFS = -20;
const NORMALIZED_PEAK_AMPLITUDE = 0.9 * FULL_SCALE_AMPLITUDE;
const MAX_GAIN = 30;

export function convertSamplesToMs(sampleCount) {
	return (sampleCount * SECOND_MS) / SAMPLE_RATE;
}

export function convertMsToSamples(durationMs) {
	return Math.round((durationMs * SAMPLE_RATE) / SECOND_MS);
}

export function concatenateSamples(chunks) {
	const samples = new Int16Array(calculateSum(chunks.map((chunk) => chunk.length)));
	let offset = 0;
	for (const chunk of chunks) {
		samples.set(chunk, offset);
		offset += chunk.length;
	}
	return samples;
}

/** Returns the mean energy in decibels relative to full scale: 0 is the maximum, -Infinity is digital silence. */
export function measureEnergyDbfs(samples) {
	let sumOfSquares = 0;
	for (let index = 0; index < samples.length; index++) {
		sumOfSquares += samples[index] * samples[index];
	}
	const rootMeanSquare = Math.sqrt(sumOfSquares / Math.max(1, samples.length));
	return 20 * Math.log10(rootMeanSquare / FULL_SCALE_AMPLITUDE);
}

/** Returns the loudness of `samples` from 0 to 1, for the waveform. */
export function measureAudioLevel(samples) {
	return scaleLinearly(measureEnergyDbfs(samples), { zero: MIN_LEVEL_DBFS, full: MAX_LEVEL_DBFS });
}

function measurePeakAmplitude(samples) {
	let maxSquare = 0;
	for (let index = 0; index < samples.length; index++) {
		const square = samples[index] * samples[index];
		if (square > maxSquare) {
			maxSquare = square;
		}
	}
	return Math.sqrt(maxSquare);
}

/** Returns a copy that is loud enough to replay. MAX_GAIN keeps near-silence from becoming loud noise. */
export function normalizeGain(samples) {
	const gain = Math.min(MAX_GAIN, NORMALIZED_PEAK_AMPLITUDE / measurePeakAmplitude(samples));
	return samples.map((sample) => sample * gain);
}
