import { SAMPLE_RATE } from '../../src/domain/audio/pcm.js';
import { createSerialCapture } from '../../src/domain/audio/serialCapture.js';

// 128 ms. The size must be a power of two.
const BUFFER_SAMPLE_COUNT = 2048;
const MAX_AMPLITUDE = 32_767;
// A phone's PCM stream has none of this processing.
const CONSTRAINTS = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

function convertToInt16(floatSamples) {
	return Int16Array.from(floatSamples, (sample) => Math.max(-1, Math.min(1, sample)) * MAX_AMPLITUDE);
}

function stopTracks(mediaStream) {
	mediaStream.getTracks().forEach((track) => track.stop());
}

async function openStream(onSamples) {
	const mediaStream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
	const context = new AudioContext({ sampleRate: SAMPLE_RATE });
	// An AudioWorklet would need a script file of its own, outside the bundle.
	const processor = context.createScriptProcessor(BUFFER_SAMPLE_COUNT, 1, 1);
	processor.onaudioprocess = ({ inputBuffer }) => onSamples(convertToInt16(inputBuffer.getChannelData(0)));
	context.createMediaStreamSource(mediaStream).connect(processor).connect(context.destination);

	return () => {
		stopTracks(mediaStream);
		return context.close();
	};
}

export function createBrowserMicrophone() {
	// Some browsers report 'prompt' again after a grant that is valid for this page only.
	let lastRequestResult = 'undetermined';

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
		...createSerialCapture(openStream),
	};
}
