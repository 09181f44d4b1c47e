import { FRAME_MS } from './frames.js';

const MIN_NOISE_FLOOR_DBFS = -78;
const WINDOW_FRAME_COUNT = 5000 / FRAME_MS;
const SMOOTHING_FACTOR = 0.3;

/** Estimates the background noise as the quietest moment of the last 5 s, since even fluent speech has gaps. */
export function createNoiseFloorTracker() {
	const recentEnergiesDbfs = [];

	function updateNoiseFloor(frameEnergyDbfs) {
		const energyDbfs = Math.max(MIN_NOISE_FLOOR_DBFS, frameEnergyDbfs);
		const previousDbfs = recentEnergiesDbfs.at(-1) ?? energyDbfs;
		// Without smoothing, one unusually quiet frame would set the floor below the noise.
		recentEnergiesDbfs.push(previousDbfs + SMOOTHING_FACTOR * (energyDbfs - previousDbfs));
		if (recentEnergiesDbfs.length > WINDOW_FRAME_COUNT) {
			recentEnergiesDbfs.shift();
		}
		return Math.min(...recentEnergiesDbfs);
	}

	return { updateNoiseFloor };
}
