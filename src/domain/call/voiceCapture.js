import { measureLevel } from '../audio/pcm.js';
import { createSampleBuffer } from '../audio/sampleBuffer.js';
import { BUFFER_TIMEOUT_MS, MICROPHONE_OPEN_TIMEOUT_MS, SPEECH_PADDING_MS } from '../audio/speechTiming.js';
import { createEmitter } from '../events/emitter.js';
import { createNamedTimers } from './namedTimers.js';

// Speech this close to the start or the end of a capture probably continues beyond it.
const CAPTURE_EDGE_MS = 60;

/**
 * Feeds the microphone to the detector and keeps the speech that it finds, as PCM and as intervals
 * `{ startMs, endMs, isTruncated }`. Their times are audio time, which counts captured samples only.
 * Dispatches 'speechStarted' with `{ timeMs, epochMs }`, 'speechEnded' and 'microphoneLost'.
 */
export function createVoiceCapture({ microphone, detector, clock, store, dispatchEvent, onLevel }) {
	const timers = createNamedTimers(clock);
	const buffer = createSampleBuffer();
	const audioTimeEmitter = createEmitter();
	let intervals = [];
	let speechStartMs = null;
	let session = null;
	let stopRequest = Promise.resolve();

	function startBufferTimer(timeoutMs) {
		timers.startTimer('buffer', timeoutMs, () => dispatchEvent('microphoneLost'));
	}

	function recordBoundary({ type, timeMs }) {
		if (type === 'speechStart') {
			speechStartMs = timeMs;
			return;
		}
		const edgeDistanceMs = Math.min(speechStartMs - session.startMs, buffer.getEndMs() - timeMs);
		const interval = {
			startMs: speechStartMs,
			endMs: timeMs,
			isTruncated: edgeDistanceMs <= CAPTURE_EDGE_MS,
		};
		intervals = [...intervals, interval];
	}

	function dispatchBoundary({ type, timeMs }, epochOffsetMs) {
		dispatchEvent(type === 'speechStart' ? 'speechStarted' : 'speechEnded', {
			timeMs,
			epochMs: timeMs + epochOffsetMs,
		});
	}

	function processSamples(samples) {
		startBufferTimer(BUFFER_TIMEOUT_MS);
		buffer.appendSamples(samples);
		session.epochOffsetMs ??= clock.now() - buffer.getEndMs();
		store.updateSnapshot({ isMicrophoneOpen: true });
		for (const boundary of detector.pushSamples(samples)) {
			recordBoundary(boundary);
			dispatchBoundary(boundary, session.epochOffsetMs);
		}
		audioTimeEmitter.emit();
		onLevel(measureLevel(samples));
	}

	function startCapture() {
		if (session) {
			return;
		}
		const newSession = { startMs: buffer.getEndMs(), epochOffsetMs: null };
		session = newSession;
		buffer.discardSamplesBefore(session.startMs);
		startBufferTimer(MICROPHONE_OPEN_TIMEOUT_MS);
		microphone
			.startCapture((samples) => store.batchUpdates(() => processSamples(samples)))
			.catch(() => {
				if (session === newSession) {
					dispatchEvent('microphoneLost');
				}
			});
	}

	/** Closes the interval of speech in progress. Resolves once speech output is audible again. */
	function stopCapture() {
		if (session) {
			detector.endSpeech().forEach(recordBoundary);
			session = null;
			timers.cancelTimer('buffer');
			stopRequest = microphone.stopCapture();
			store.updateSnapshot({ isMicrophoneOpen: false });
		}
		return stopRequest;
	}

	function readSpeech({ startMs, endMs }, paddingMs = SPEECH_PADDING_MS) {
		return buffer.readSamples(startMs - paddingMs, endMs + paddingMs);
	}

	function discardSpeechBefore(timeMs) {
		intervals = intervals.filter((interval) => interval.startMs >= timeMs);
		buffer.discardSamplesBefore(timeMs - SPEECH_PADDING_MS);
	}

	return {
		startCapture,
		stopCapture,
		readSpeech,
		discardSpeechBefore,
		getIntervals: () => intervals,
		getAudioTimeMs: buffer.getEndMs,
		subscribeToAudioTime: audioTimeEmitter.subscribe,
	};
}
