import { ServiceError } from '../../functions/src/errors.js';
import { getDurationSeconds } from '../../functions/src/wavAudio.js';
import { extractTranscripts } from './embeddedTranscript.js';

/** Returns the lines that the fake microphone embedded in the audio. Any other audio gives an empty transcript. */
export function createFakeTranscriber() {
	const requests = [];
	let pendingFailureCount = 0;

	return {
		requests,

		async transcribeAudio({ wavBytes, prompt }) {
			requests.push({ durationSeconds: getDurationSeconds(wavBytes), prompt });
			if (pendingFailureCount > 0) {
				pendingFailureCount -= 1;
				throw new ServiceError('unavailable', 'Scripted failure of the fake transcriber');
			}
			return extractTranscripts(wavBytes).join(' ');
		},

		failNextRequests(count = 1) {
			pendingFailureCount = count;
		},
	};
}
