import { concatenateSamples, convertMsToSamples } from '../../src/domain/audio/pcm.js';
import { embedTranscript } from './embeddedTranscript.js';
import { estimateSpeechMs } from './speechDuration.js';
import { synthesizeNoise, synthesizeSpeech } from './syntheticAudio.js';

const OPEN_DELAY_MS = 200;
const BUFFER_MS = 100;
const WORDS_PER_MINUTE = 130;
// Late enough not to disturb the detector's onset, and early enough to survive a line that is cut short.
const TRANSCRIPT_OFFSET_MS = 100;

const NOISE_BUFFER = synthesizeNoise(BUFFER_MS);

function synthesizeLine(text, durationMs) {
	const samples = synthesizeSpeech(durationMs);
	embedTranscript(samples, convertMsToSamples(Math.min(TRANSCRIPT_OFFSET_MS, durationMs / 2)), text);
	return samples;
}

/** A `microphone` service that delivers faint noise, and the lines given to `speakLine` as voiced PCM. */
export function createFakeMicrophone({ clock, permission: initialPermission = 'granted' }) {
	const queuedLines = [];
	let currentLine = null;
	let permission = initialPermission;
	let requestResult = null;
	let capture = null;
	let startCount = 0;
	let shouldFailNextStart = false;

	function readBuffer() {
		const buffer = NOISE_BUFFER.slice();
		const line = currentLine ?? queuedLines.shift();
		if (line) {
			buffer.set(line.subarray(0, buffer.length));
			currentLine = line.length > buffer.length ? line.subarray(buffer.length) : null;
		}
		return buffer;
	}

	function scheduleBuffer() {
		capture.timerId = clock.setTimeout(() => {
			if (!capture.isStalled) {
				scheduleBuffer();
				capture.onSamples(readBuffer());
			}
		}, BUFFER_MS);
	}

	/** The rest of a line in progress is lost, as it is when a person talks to a closed microphone. */
	function closeCapture() {
		if (capture) {
			clock.clearTimeout(capture.timerId);
		}
		capture = null;
		currentLine = null;
	}

	async function startCapture(onSamples) {
		closeCapture();
		startCount += 1;
		if (shouldFailNextStart || permission !== 'granted') {
			shouldFailNextStart = false;
			throw new Error(`The fake microphone failed to open (permission: ${permission})`);
		}
		const requestedCapture = { onSamples, isStalled: false, timerId: null };
		capture = requestedCapture;
		await new Promise((resolve) => {
			clock.setTimeout(() => {
				if (capture === requestedCapture) {
					scheduleBuffer();
				}
				resolve();
			}, OPEN_DELAY_MS);
		});
	}

	return {
		getPermission: async () => permission,
		async requestPermission() {
			permission = requestResult ?? (permission === 'denied' ? 'denied' : 'granted');
			return permission;
		},
		startCapture,
		stopCapture: async () => closeCapture(),

		/** Queues `text` until capture is open, and returns its duration in ms. */
		speakLine(text, { durationMs = estimateSpeechMs(text, WORDS_PER_MINUTE), leadingSilenceMs = 0 } = {}) {
			queuedLines.push(
				concatenateSamples([synthesizeNoise(leadingSilenceMs), synthesizeLine(text, durationMs)])
			);
			return durationMs;
		},
		setPermission(status) {
			permission = status;
		},
		setRequestResult(status) {
			requestResult = status;
		},
		failNextStart() {
			shouldFailNextStart = true;
		},
		/** Stops delivering buffers until the next start, as when a phone call takes the microphone. */
		stallBuffers() {
			if (capture) {
				capture.isStalled = true;
			}
		},
		isCapturing: () => capture !== null,
		getStartCount: () => startCount,
	};
}
