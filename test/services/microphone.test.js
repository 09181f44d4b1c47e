import { Platform } from 'react-native';
import { waitForDelay } from '../../src/domain/time/timeout.js';
import { createMicrophone } from '../../src/services/device/microphone.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import { createPendingPromise } from '../support/faults.js';
import { audioDevice, resetAudioDevice } from './mocks/expoAudio.js';

jest.mock('expo-audio', () => require('./mocks/expoAudio.js').expoAudioMock);

function emitBuffer(samples, sampleRate = 16_000) {
	const data = Int16Array.from(samples).buffer;
	audioDevice.streams.forEach((stream) => stream.emitEvent({ data, sampleRate, channels: 1, timestamp: 0 }));
}

function countOpenStreams() {
	return audioDevice.streams.filter((stream) => stream.isStreaming).length;
}

describe('createMicrophone', () => {
	let clock;
	let microphone;
	let onSamples;

	beforeEach(() => {
		resetAudioDevice();
		clock = createVirtualClock();
		microphone = createMicrophone({ clock });
		onSamples = jest.fn();
	});

	it.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (permission) => {
		audioDevice.permission = permission;

		expect(await microphone.getPermission()).toBe(permission);
	});

	it('reports an expired one-time permission as undetermined', async () => {
		audioDevice.permission = 'denied';
		audioDevice.canAskAfterDenial = true;

		expect(await microphone.getPermission()).toBe('undetermined');
	});

	it('returns the answer to a permission request', async () => {
		audioDevice.permission = 'undetermined';

		expect(await microphone.requestPermission()).toBe('granted');
	});

	it('requests 16 kHz mono int16', async () => {
		await microphone.startCapture(onSamples);

		expect(audioDevice.streams[0].options).toEqual({ sampleRate: 16_000, channels: 1, encoding: 'int16' });
	});

	it('delivers 16 kHz buffers unchanged', async () => {
		await microphone.startCapture(onSamples);

		emitBuffer([1, -2, 3]);

		expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -2, 3));
	});

	it('resamples 48 kHz buffers to 16 kHz', async () => {
		await microphone.startCapture(onSamples);

		emitBuffer([10, 20, 30, 40, 50, 60], 48_000);

		expect(onSamples).toHaveBeenCalledWith(Int16Array.of(20, 50));
	});

	it('delivers no buffer once stopCapture is called', async () => {
		await microphone.startCapture(onSamples);

		const stopping = microphone.stopCapture();
		emitBuffer([1]);
		await stopping;

		expect(onSamples).not.toHaveBeenCalled();
	});

	it('closes a stream that was still starting at stopCapture', async () => {
		audioDevice.streamReadiness = waitForDelay(clock, 1500);
		microphone.startCapture(onSamples);
		await clock.advanceTime(100);

		microphone.stopCapture();
		await clock.advanceTime(1400);

		expect(audioDevice.streams).toMatchObject([{ isStreaming: false, isReleased: true }]);
	});

	it('replaces the previous capture on a second startCapture', async () => {
		await microphone.startCapture(onSamples);

		await microphone.startCapture(jest.fn());
		emitBuffer([1]);

		expect(countOpenStreams()).toBe(1);
		expect(onSamples).not.toHaveBeenCalled();
	});

	it('leaves output audible after stopCapture', async () => {
		await microphone.startCapture(onSamples);

		await microphone.stopCapture();

		expect(audioDevice.isOutputAudible).toBe(true);
	});

	it('sets the audio mode once on iOS and never on Android, however often it is stopped', async () => {
		await microphone.startCapture(onSamples);

		await microphone.stopCapture();
		await microphone.stopCapture();

		expect(audioDevice.audioModes).toHaveLength(Platform.select({ ios: 1, android: 0 }));
	});

	it('stops without rejecting during a phone call', async () => {
		await microphone.startCapture(onSamples);
		audioDevice.isInPhoneCall = true;

		await microphone.stopCapture();

		expect(countOpenStreams()).toBe(0);
	});

	it('rejects and leaves output audible when the stream cannot start', async () => {
		audioDevice.permission = 'denied';

		await expect(microphone.startCapture(onSamples)).rejects.toThrow('The stream cannot start');

		expect(audioDevice.isOutputAudible).toBe(true);
	});

	it('starts again after a start that never settles', async () => {
		audioDevice.streamReadiness = createPendingPromise();
		await Promise.allSettled([microphone.startCapture(onSamples), clock.advanceTime(5000)]);
		audioDevice.streamReadiness = Promise.resolve();

		await microphone.startCapture(onSamples);

		expect(countOpenStreams()).toBe(1);
	});

	it('closes a stream that opens after its start timed out', async () => {
		audioDevice.streamReadiness = waitForDelay(clock, 6000);

		await Promise.allSettled([microphone.startCapture(onSamples), clock.advanceTime(6000)]);

		expect(audioDevice.streams).toMatchObject([{ isStreaming: false, isReleased: true }]);
	});

	it('starts again after a failed start', async () => {
		audioDevice.permission = 'denied';
		await Promise.allSettled([microphone.startCapture(onSamples)]);
		audioDevice.permission = 'granted';

		await microphone.startCapture(onSamples);

		expect(countOpenStreams()).toBe(1);
	});
});
