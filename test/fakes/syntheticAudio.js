import { SAMPLE_RATE } from '../../src/domain/audio/pcm.js';
import { createSeededRandom } from './seededRandom.js';

const PITCH_HZ = 125;
const HARMONIC_NUMBERS = [1, 2, 3, 4, 5];
const GAP_INTERVAL_MS = 1000;
const GAP_MS = 140;
const UNSTRESSED_SYLLABLE = { startMs: 400, endMs: 600, gain: 0.6 };
const MIN_FINAL_VOWEL_MS = 100;
const NOISE_PATTERN_SAMPLE_COUNT = 4800;

const generateRandom = createSeededRandom(1);
const NOISE_PATTERN = Array.from({ length: NOISE_PATTERN_SAMPLE_COUNT }, () => 2 * generateRandom() - 1);

function countSamples(durationMs, sampleRate) {
	return Math.round((durationMs * sampleRate) / 1000);
}

function repeatPattern(pattern, sampleCount) {
	const samples = new Int16Array(sampleCount);
	for (let offset = 0; offset < sampleCount; offset += pattern.length) {
		samples.set(pattern.subarray(0, sampleCount - offset), offset);
	}
	return samples;
}

/** White noise. The default amplitude is that of a quiet room. */
export function synthesizeNoise(durationMs, { amplitude = 20, sampleRate = SAMPLE_RATE } = {}) {
	const pattern = new Int16Array(NOISE_PATTERN.map((value) => value * amplitude));
	return repeatPattern(pattern, countSamples(durationMs, sampleRate));
}

/** A steady pitch with its harmonics, like a held vowel or a machine's hum. */
export function synthesizeTone(
	durationMs,
	{ amplitude = 2000, pitchHz = PITCH_HZ, sampleRate = SAMPLE_RATE } = {}
) {
	const periodSampleCount = Math.round(sampleRate / pitchHz);
	const period = Int16Array.from({ length: periodSampleCount }, (_, index) => {
		const phase = (2 * Math.PI * index) / periodSampleCount;
		return HARMONIC_NUMBERS.reduce(
			(sum, harmonic) => sum + (amplitude / harmonic) * Math.sin(harmonic * phase),
			0
		);
	});
	return repeatPattern(period, countSamples(durationMs, sampleRate));
}

/** A tone with an unstressed syllable and the short gaps of fluent speech, without which it would be a hum. */
export function synthesizeSpeech(durationMs, { sampleRate = SAMPLE_RATE, ...toneOptions } = {}) {
	const samples = synthesizeTone(durationMs, { sampleRate, ...toneOptions });
	const { startMs, endMs, gain } = UNSTRESSED_SYLLABLE;
	const syllable = samples.subarray(countSamples(startMs, sampleRate), countSamples(endMs, sampleRate));
	syllable.set(syllable.map((sample) => sample * gain));
	for (
		let gapEndMs = GAP_INTERVAL_MS;
		gapEndMs <= durationMs - MIN_FINAL_VOWEL_MS;
		gapEndMs += GAP_INTERVAL_MS
	) {
		samples.fill(0, countSamples(gapEndMs - GAP_MS, sampleRate), countSamples(gapEndMs, sampleRate));
	}
	return samples;
}
