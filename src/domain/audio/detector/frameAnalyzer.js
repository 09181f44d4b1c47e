import { SECOND_MS } from '../../time/units.js';
import { measureEnergyDbfs } from '../pcm.js';
import { ANALYSIS_SAMPLE_RATE, FRAME_MS, FRAME_SAMPLE_COUNT } from './frames.js';
import { createNoiseFloorTracker } from './noiseFloor.js';
import { measurePeriodicity } from './periodicity.js';

const MIN_AUDIBLE_DB_ABOVE_NOISE = 2;
const MIN_VOICED_DB_ABOVE_NOISE = 6;
const MAX_VOICED_DB_BELOW_SPEECH = 30;
const MIN_VOICED_PERIODICITY = 0.5;
const INITIAL_SPEECH_LEVEL_DBFS = -33;
const SPEECH_LEVEL_DECAY_DB_PER_SECOND = 1;
const NO_PITCH = { periodicity: 0, pitchHz: 0 };

/**
 * Describes each frame for the segmenter:
 * - `isAudible`: it is louder than the noise floor, as a consonant is.
 * - `isVoiced`: it is loud and periodic, as a vowel is.
 * - `isSteady`: it ends a long stretch at one level, as in a hum.
 * - `periodicity` (from 0 to 1) and `pitchHz`: 0 when the frame is too quiet to be voiced.
 * - `dbBelowSpeech`: its distance under the speech level, which is the energy of the loudest recent vowel.
 */
export function createFrameAnalyzer() {
	const noiseFloorTracker = createNoiseFloorTracker();
	// One frame is too short to hold two periods of a low voice.
	const lastTwoFrames = new Float32Array(2 * FRAME_SAMPLE_COUNT);
	let speechLevelDbfs = INITIAL_SPEECH_LEVEL_DBFS;

	function analyzeFrame(samples) {
		lastTwoFrames.copyWithin(0, FRAME_SAMPLE_COUNT);
		lastTwoFrames.set(samples, FRAME_SAMPLE_COUNT);

		const energyDbfs = measureEnergyDbfs(samples);
		const { noiseFloorDbfs, isSteady } = noiseFloorTracker.updateNoiseFloor(energyDbfs);
		const dbAboveNoise = energyDbfs - noiseFloorDbfs;
		const dbBelowSpeech = speechLevelDbfs - energyDbfs;
		const isAudible = dbAboveNoise > MIN_AUDIBLE_DB_ABOVE_NOISE;
		const isLoud = dbAboveNoise > MIN_VOICED_DB_ABOVE_NOISE && dbBelowSpeech < MAX_VOICED_DB_BELOW_SPEECH;
		const { periodicity, pitchHz } = isLoud
			? measurePeriodicity(lastTwoFrames, ANALYSIS_SAMPLE_RATE)
			: NO_PITCH;
		const isVoiced = periodicity > MIN_VOICED_PERIODICITY;

		speechLevelDbfs -= (SPEECH_LEVEL_DECAY_DB_PER_SECOND * FRAME_MS) / SECOND_MS;
		if (isVoiced) {
			speechLevelDbfs = Math.max(speechLevelDbfs, energyDbfs);
		}
		return { energyDbfs, isAudible, isVoiced, isSteady, periodicity, pitchHz, dbBelowSpeech };
	}

	return { analyzeFrame };
}
