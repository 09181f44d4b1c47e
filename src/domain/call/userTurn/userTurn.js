import { buildSegment } from './segments.js';
import { buildTurnFields } from './turnFields.js';
import { createTurnTranscriber } from './turnTranscriber.js';

/** Starts the turn whose first sound is at `onsetMs` in audio time, and releases all earlier PCM. */
export function startUserTurn(call, onsetMs) {
	const { capture, callTime, replyWindow, turnLog, endOfTurnTimeoutMs } = call;
	const transcriber = createTurnTranscriber(call);
	const onset = {
		timeMs: onsetMs,
		callTimeMs: callTime.getElapsedMs() - getElapsedMs(),
		latencyMs: replyWindow.getLatencyMs(),
	};
	// The transcription of a turn that `pauseCall` ended can still be pending.
	const precedingHistory = turnLog.waitForPendingTurns().then(turnLog.getHistory);
	let finalTranscription = null;
	capture.discardSpeechBefore(onsetMs);

	function getElapsedMs() {
		return capture.getAudioTimeMs() - onsetMs;
	}

	/** Returns the time since the last speech. Valid only during a silence or after `finishTurn`. */
	function getSilenceMs() {
		return capture.getAudioTimeMs() - capture.getIntervals().at(-1).endMs;
	}

	/** Resolves to the text of the speech so far. */
	function transcribeSpeech() {
		return finalTranscription ?? transcriber.transcribeIntervals(capture.getIntervals());
	}

	function buildFields() {
		return buildTurnFields({ transcript: transcriber.getTranscript(), onset, endOfTurnTimeoutMs });
	}

	/** Stops capture and queues the turn, which is saved when its text arrives, in any state. Idempotent. */
	function finishTurn() {
		if (finalTranscription) {
			return;
		}
		capture.stopCapture();
		finalTranscription = transcribeSpeech();
		const samples = capture.readSpeech(buildSegment(capture.getIntervals()));
		turnLog.queueUserTurn({ transcription: finalTranscription, buildFields, samples });
	}

	return { precedingHistory, getElapsedMs, getSilenceMs, transcribeSpeech, finishTurn };
}
