import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { SAMPLE_RATE } from '../../domain/audio/pcm.js';
import { createResampler } from '../../domain/audio/resampler.js';
import { createSerialCapture } from '../../domain/audio/serialCapture.js';
import { prepareCaptureSession, preparePlaybackSession } from './audioSession.js';
import { getPermissionStatus } from './permissionStatus.js';

/** A device that does not support SAMPLE_RATE delivers another rate, which only its buffers report. */
function createBufferListener(onSamples) {
	let resampler = null;
	return ({ data, sampleRate }) => {
		const samples = new Int16Array(data);
		resampler ??= createResampler({ inputRate: sampleRate, outputRate: SAMPLE_RATE });
		onSamples(sampleRate === SAMPLE_RATE ? samples : resampler.resampleChunk(samples));
	};
}

async function openStream(onSamples) {
	// This is the object that useAudioStream wraps. Its constructor is exported but undocumented.
	// eslint-disable-next-line import/namespace -- The rule mistakes this native module for an ES namespace.
	const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'int16' });
	const subscription = stream.addListener('audioStreamBuffer', createBufferListener(onSamples));

	async function closeStream() {
		subscription.remove();
		stream.stop();
		stream.release();
		await preparePlaybackSession();
	}

	prepareCaptureSession();
	try {
		await stream.start();
	} catch (error) {
		await closeStream();
		throw error;
	}
	return closeStream;
}

export function createMicrophone({ clock, onError }) {
	return {
		getPermission: async () => getPermissionStatus(await getRecordingPermissionsAsync()),
		requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
		...createSerialCapture({ openStream, clock, onError }),
	};
}
