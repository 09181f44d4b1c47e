import { convertMsToSamples, SAMPLE_RATE } from '../../src/domain/audio/pcm.js';
import { createSerialCapture } from '../../src/domain/audio/serialCapture.js';

const BUFFER_SAMPLE_COUNT = convertMsToSamples(100);
// Reopening the device for each turn would prompt again in some browsers, and rewind Chromium's fake audio file.
const DEVICE_RELEASE_DELAY_MS = 30_000;
const MAX_AMPLITUDE = 32_767;
// A phone's PCM stream has none of this processing.
const CONSTRAINTS = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

// An audio worklet runs on its own thread, so its source cannot be a module of the bundle.
const WORKLET_SOURCE = `
	registerProcessor('capture', class extends AudioWorkletProcessor {
		samples = [];

		process([[channel = []]]) {
			this.samples.push(...channel);
			if (this.samples.length >= ${BUFFER_SAMPLE_COUNT}) {
				this.port.postMessage(this.samples.splice(0));
			}
			return true;
		}
	});
`;

function convertToInt16(floatSamples) {
	return Int16Array.from(floatSamples, (sample) => Math.max(-1, Math.min(1, sample)) * MAX_AMPLITUDE);
}

function stopTracks(mediaStream) {
	mediaStream.getTracks().forEach((track) => track.stop());
}

/** Returns the AudioContext that delivers the samples until it is closed. */
async function connectListener(mediaStream, onSamples) {
	const context = new AudioContext({ sampleRate: SAMPLE_RATE });
	await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`);
	const processor = new AudioWorkletNode(context, 'capture');
	processor.port.onmessage = ({ data }) => onSamples(convertToInt16(data));
	context.createMediaStreamSource(mediaStream).connect(processor).connect(context.destination);
	return context;
}

export function createBrowserMicrophone({ clock }) {
	// Some browsers report 'prompt' again after a grant that is valid for this page only.
	let lastRequestResult = 'undetermined';
	let mediaStream = null;
	let releaseTimerId = null;

	async function openStream(onSamples) {
		clearTimeout(releaseTimerId);
		if (!mediaStream?.active) {
			mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
		}
		const context = await connectListener(mediaStream, onSamples);
		return () => {
			releaseTimerId = setTimeout(() => stopTracks(mediaStream), DEVICE_RELEASE_DELAY_MS);
			return context.close();
		};
	}

	return {
		async getPermission() {
			const { state } = await navigator.permissions.query({ name: 'microphone' });
			return state === 'prompt' ? lastRequestResult : state;
		},
		async requestPermission() {
			try {
				stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
				lastRequestResult = 'granted';
			} catch {
				// The user refused, or the computer has no microphone.
				lastRequestResult = 'denied';
			}
			return lastRequestResult;
		},
		...createSerialCapture({ openStream, clock }),
	};
}
