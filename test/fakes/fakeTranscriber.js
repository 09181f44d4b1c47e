import { ServiceError } from '../../functions/src/errors.js';
import { getDurationSeconds } from '../../functions/src/wavAudio.js';
import { extractTranscripts } from './embeddedTranscript.js';
import { LEARNER_LINES } from './learnerLines.js';

/** Returns the lines that the fake microphone embedded in the audio, or else the scripted learner's next line. */
export function createFakeTranscriber() {
	const requests = [];
	let scriptedLineCount = 0;
	let pendingFailureCount = 0;

	function takeScriptedLine() {
		const line = LEARNER_LINES[scriptedLineCount % LEARNER_LINES.length];
		scriptedLineCount += 1;
		return line;
	}

	return {
		requests,

		async transcribeAudio({ wavBytes, prompt }) {
			requests.push({ durationSeconds: getDurationSeconds(wavBytes), prompt });
			if (pendingFailureCount > 0) {
				pendingFailureCount -= 1;
				throw new ServiceError('unavailable', 'Scripted failure of the fake transcriber');
			}
			const embeddedLines = extractTranscripts(wavBytes);
			return embeddedLines.length > 0 ? embeddedLines.join(' ') : takeScriptedLine();
		},

		failNextRequests(count = 1) {
			pendingFailureCount = count;
		},
	};
}
