import { measureEnergyDbfs, measureAudioLevel } from '../audio/pcm.js';
import { createSampleBuffer } from '../audio/sampleBuffer.js';
import { BUFFER_TIMEOUT_MS, MICROPHONE_OPEN_TIMEOUT_MS, SPEECH_PADDING_MS } from '../audio/speechTiming.js';
import { createNamedTimers } from './timers.js';
import { MAX_SEGMENT_MS } from './userTurn.js';

// Speech this close to the start or the end of a capture probably continues beyond it.
const CAPTURE_EDGE_MS = 60;
// Sound that is under way when capture starts after a line, and ends within MAX_ECHO_MS, is the end of that line.
const MAX_SPEAKER_DELAY_MS = 400;
const DETECTOR_HANGOVER_MS = 250;
const MAX_ECHO_MS = MAX_SPEAKER_DELAY_MS + DETECTOR_HANGOVER_MS;
const MIN_ECHO_DB_ABOVE_ROOM = 6;
// The detector reports the end of speech this late.
const DETECTION_DELAY_MS = 200;
const CUT_SEARCH_MS = 3000;
const CUT_FRAME_MS = 50;

/**
 * Feeds the microphone to the detector and keeps the PCM. Its times are audio time, which counts captured samples
 * only. It calls `onSpeechStart(onsetMs)` and `onSpeechEnd({ startMs, endMs, isTruncated, callTimeOffsetMs })`,
 * and `onChange()` after each buffer and each asynchronous change of its status.
 */
export function createVoiceCapture(options) {
	const { microphone, detector, clock, getCallTimeMs } = options;
	const { onSpeechStart, onSpeechEnd, onChange, onLevel, onError } = options;
	const timers = createNamedTimers(clock);
	const buffer = createSampleBuffer();
	// 'closed', 'opening', 'open', 'lost' or 'closing'
	let status = 'closed';
	let revision = 0;
	const captureStartsMs = [];
	// In call time.
	let lineEndMs = 0;
	let callTimeOffsetMs = 0;
	// { startMs, isReported }, or null during silence.
	let openSpeech = null;

	function measureEnergyBefore(endMs, durationMs) {
		return measureEnergyDbfs(buffer.readSamples(endMs - durationMs, endMs));
	}

	function isInEchoWindow(endMs) {
		const captureStartMs = captureStartsMs.at(-1);
		return (
			captureStartMs + callTimeOffsetMs - lineEndMs <= MAX_ECHO_MS &&
			openSpeech.startMs - captureStartMs < MAX_SPEAKER_DELAY_MS &&
			endMs - captureStartMs <= MAX_ECHO_MS
		);
	}

	/** The detector misses an initial consonant, so the start of capture is also compared with the present silence. */
	function wasSoundUnderWay() {
		const edgeMs = captureStartsMs.at(-1) + CAPTURE_EDGE_MS;
		const roomDbfs = measureEnergyBefore(buffer.getEndMs(), CAPTURE_EDGE_MS);
		return (
			openSpeech.startMs <= edgeMs ||
			measureEnergyBefore(edgeMs, CAPTURE_EDGE_MS) > roomDbfs + MIN_ECHO_DB_ABOVE_ROOM
		);
	}

	function reportSpeechStart() {
		if (!openSpeech.isReported) {
			openSpeech.isReported = true;
			onSpeechStart(openSpeech.startMs);
		}
	}

	/** Returns the time of the lowest energy shortly before `limitMs`, which is most probably between two words. */
	function findCutTimeMs(limitMs) {
		const frames = Array.from({ length: CUT_SEARCH_MS / CUT_FRAME_MS }, (_, index) => {
			const endMs = limitMs - index * CUT_FRAME_MS;
			return { endMs, energyDbfs: measureEnergyBefore(endMs, CUT_FRAME_MS) };
		});
		const minEnergyDbfs = Math.min(...frames.map((frame) => frame.energyDbfs));
		return frames.find((frame) => frame.energyDbfs === minEnergyDbfs).endMs - CUT_FRAME_MS / 2;
	}

	function splitLongInterval(interval) {
		if (interval.endMs - interval.startMs <= MAX_SEGMENT_MS) {
			return [interval];
		}
		const cutTimeMs = findCutTimeMs(interval.startMs + MAX_SEGMENT_MS);
		return [{ ...interval, endMs: cutTimeMs }, ...splitLongInterval({ ...interval, startMs: cutTimeMs })];
	}

	function handleBoundary({ type, timeMs }) {
		if (type === 'speechStart') {
			openSpeech = { startMs: timeMs, isReported: false };
			return;
		}
		const isEcho = isInEchoWindow(timeMs) && wasSoundUnderWay();
		if (!isEcho) {
			reportSpeechStart();
		}
		const { startMs, isReported } = openSpeech;
		openSpeech = null;
		// The detector retracts the onset of a hum with an empty interval.
		if (isReported && timeMs > startMs) {
			const isTruncated =
				Math.min(startMs - captureStartsMs.at(-1), buffer.getEndMs() - timeMs) <= CAPTURE_EDGE_MS;
			splitLongInterval({ startMs, endMs: timeMs, isTruncated, callTimeOffsetMs }).forEach(onSpeechEnd);
		}
	}

	/** Returns a callback that sets `nextStatus`, unless capture has been started or stopped again by then. */
	function deferStatus(nextStatus) {
		const expectedRevision = revision;
		return () => {
			if (revision === expectedRevision) {
				status = nextStatus;
				onChange();
			}
		};
	}

	function processSamples(samples) {
		status = 'open';
		timers.startTimer('buffer', BUFFER_TIMEOUT_MS, deferStatus('lost'));
		buffer.appendSamples(samples);
		callTimeOffsetMs = getCallTimeMs() - buffer.getEndMs();
		detector.pushSamples(samples).forEach(handleBoundary);
		if (openSpeech && !isInEchoWindow(buffer.getEndMs() - DETECTION_DELAY_MS)) {
			reportSpeechStart();
		}
		onLevel(measureAudioLevel(samples));
		onChange();
	}

	function isCapturing() {
		return status !== 'closed' && status !== 'closing';
	}

	/** `lastLineEndMs` is the call time at which the counterpart stopped speaking. */
	function startCapture(lastLineEndMs) {
		revision += 1;
		status = 'opening';
		captureStartsMs.push(buffer.getEndMs());
		lineEndMs = lastLineEndMs;
		const markLost = deferStatus('lost');
		timers.startTimer('buffer', MICROPHONE_OPEN_TIMEOUT_MS, markLost);
		microphone.startCapture(processSamples).catch((error) => {
			onError(error);
			markLost();
		});
	}

	/** The status is 'closing' until speech output is audible again, whoever opened the microphone. */
	function closeMicrophone() {
		revision += 1;
		status = 'closing';
		timers.cancelTimer('buffer');
		microphone.stopCapture().then(deferStatus('closed'));
	}

	/** Closes the microphone and ends the speech in progress. */
	function stopCapture() {
		if (isCapturing()) {
			closeMicrophone();
			detector.endSpeech().forEach(handleBoundary);
		}
	}

	/** The padding stops at `otherRanges` and at the adjacent captures, so that no word is read twice. */
	function readPaddedSamples({ startMs, endMs }, otherRanges = []) {
		const limitsMs = [...captureStartsMs, ...otherRanges.flatMap((range) => [range.startMs, range.endMs])];
		return buffer.readSamples(
			Math.max(startMs - SPEECH_PADDING_MS, ...limitsMs.filter((limitMs) => limitMs <= startMs)),
			Math.min(endMs + SPEECH_PADDING_MS, ...limitsMs.filter((limitMs) => limitMs >= endMs))
		);
	}

	return {
		startCapture,
		stopCapture,
		closeMicrophone,
		isCapturing,
		getStatus: () => status,
		isSpeechOpen: () => openSpeech !== null,
		getAudioTimeMs: buffer.getEndMs,
		readPaddedSamples,
		discardAudioBefore: (onsetMs) => buffer.discardSamplesBefore(onsetMs - SPEECH_PADDING_MS),
	};
}
