// Thresholds that calls, repairs and drills share.
import { calculateSum } from '../math.js';

/** A silence of this length inside a turn or an answer counts as a hesitation. */
export const HESITATION_PAUSE_MS = 1200;

/** A quick "No." lasts 180 ms. A shorter sound is a tap or a cough, on which a transcriber hallucinates text. */
export const MIN_SPEECH_MS = 150;

/** The stream sends no event when it loses the microphone; it only stops delivering buffers. */
export const BUFFER_TIMEOUT_MS = 1000;

/** From the request to the first buffer. Opening the microphone can take 1.5 s. */
export const MICROPHONE_OPEN_TIMEOUT_MS = 4000;

/** Audio kept on each side of detected speech, which holds weak consonants that the detector misses. */
export const SPEECH_PADDING_MS = 300;

/** `intervals` is `[{ startMs, endMs }]`. */
export function sumDurationsMs(intervals) {
	return calculateSum(intervals.map(({ startMs, endMs }) => endMs - startMs));
}
