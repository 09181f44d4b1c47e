import { measureEnergyDbfs } from '../pcm.js';
import { ANALYSIS_SAMPLE_RATE, FRAME_MS, FRAME_SAMPLE_COUNT } from './frames.js';
import { createNoiseFloorTracker } from './noiseFloor.js';
import { measurePeriodicity } from './periodicity.js';

const MIN_AUDIBLE_DB_ABOVE_NOISE = 3;
const MIN_VOICED_PERIODICITY = 0.5;
const SPEECH_LEVEL_DECAY_DB_PER_FRAME = FRAME_MS / 1000;

export function createFrameAnalyzer() {
	const noiseFloorTracker = createNoiseFloorTracker();
	// One frame is too short to hold two periods of a low voice.
	const lastTwoFrames = new Float32Array(2 * FRAME_SAMPLE_COUNT);
	let speechLevelDbfs = -Infinity;

	function analyzeFrame(samples) {
		lastTwoFrames.copyWithin(0, FRAME_SAMPLE_COUNT);
		lastTwoFrames.set(samples, FRAME_SAMPLE_COUNT);

		const energyDbfs = measureEnergyDbfs(samples);
		const dbAboveNoise = energyDbfs - noiseFloorTracker.updateNoiseFloor(energyDbfs);
		const isAudible = dbAboveNoise > MIN_AUDIBLE_DB_ABOVE_NOISE;
		const periodicity = isAudible ? measurePeriodicity(lastTwoFrames, ANALYSIS_SAMPLE_RATE) : 0;
		const isVoiced = periodicity > MIN_VOICED_PERIODICITY;

		speechLevelDbfs -= SPEECH_LEVEL_DECAY_DB_PER_FRAME;
		if (isVoiced) {
			speechLevelDbfs = Math.max(speechLevelDbfs, energyDbfs);
		}
		return { isAudible, isVoiced, periodicity, dbAboveNoise, dbBelowSpeech: speechLevelDbfs - energyDbfs };
	}

	return { analyzeFrame };
}
