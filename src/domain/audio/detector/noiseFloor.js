import { FRAME_MS } from './frames.js';

// Without a lower limit, any sound after digital zeros would be infinitely far above the floor.
const MIN_NOISE_FLOOR_DBFS = -78;
const PEAK_WINDOW_MS = 100;
const FLOOR_WINDOW_MS = 5000;
const WARM_UP_MS = 1000;
const MAX_STEADY_RANGE_DB = 2.5;

/** No speech keeps one level for this long. */
export const STEADY_WINDOW_MS = 1200;

function appendToWindow(values, value, windowMs) {
	values.push(value);
	if (values.length * FRAME_MS > windowMs) {
		values.shift();
	}
}

/**
 * Estimates the background noise as the quietest 100 ms of the last 5 s, since even fluent speech has gaps.
 * Each 100 ms is rated by its loudest frame, so that the pulses of an engine stay under the floor.
 */
export function createNoiseFloorTracker() {
	const energiesDbfs = [];
	let peaksDbfs = [];

	/** `isSteady` is true when the last STEADY_WINDOW_MS had one level, which becomes the floor at once. */
	function updateNoiseFloor(frameEnergyDbfs) {
		appendToWindow(energiesDbfs, frameEnergyDbfs, PEAK_WINDOW_MS);
		appendToWindow(peaksDbfs, Math.max(MIN_NOISE_FLOOR_DBFS, ...energiesDbfs), FLOOR_WINDOW_MS);
		const recentPeaksDbfs = peaksDbfs.slice(-STEADY_WINDOW_MS / FRAME_MS);
		const isSteady =
			recentPeaksDbfs.length * FRAME_MS === STEADY_WINDOW_MS &&
			Math.max(...recentPeaksDbfs) - Math.min(...recentPeaksDbfs) < MAX_STEADY_RANGE_DB;
		if (isSteady) {
			peaksDbfs = recentPeaksDbfs;
		}
		// A stream can start in the middle of a word, which must not be taken for the noise.
		const isWarmingUp = peaksDbfs.length * FRAME_MS <= WARM_UP_MS;
		return { noiseFloorDbfs: isWarmingUp ? MIN_NOISE_FLOOR_DBFS : Math.min(...peaksDbfs), isSteady };
	}

	return { updateNoiseFloor };
}
