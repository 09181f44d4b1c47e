import { Platform } from 'react-native';
import { createAudioSession, preparePlaybackSession } from '../../src/services/device/audioSession.js';
import { createMicrophone } from '../../src/services/device/microphone.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import { audioDevice, resetAudioDevice } from './mocks/expoAudio.js';

jest.mock('expo-audio', () => require('./mocks/expoAudio.js').expoAudioMock);

let clock;
let onInterruption;
let releaseSession;

function emitPlayerStatus({ playing }) {
	const [player] = audioDevice.players;
	player.playing = playing;
	player.emitEvent({ playing });
}

async function captureUserTurn() {
	const microphone = createMicrophone({ clock });
	await microphone.startCapture(jest.fn());
	await microphone.stopCapture();
}

// Each test starts while the counterpart speaks its first line.
beforeEach(async () => {
	resetAudioDevice();
	clock = createVirtualClock();
	onInterruption = jest.fn();
	releaseSession = createAudioSession({ clock }).acquireSession(onInterruption);
	await preparePlaybackSession();
	emitPlayerStatus({ playing: true });
});

afterEach(() => releaseSession());

describe('A held audio session', () => {
	it('keeps other apps silent between turns', async () => {
		await captureUserTurn();

		expect(audioDevice.areOtherAppsSilenced).toBe(true);
	});

	it('reports one interruption when the system pauses its player', async () => {
		emitPlayerStatus({ playing: false });
		emitPlayerStatus({ playing: false });
		await clock.advanceTime(1000);

		expect(onInterruption).toHaveBeenCalledTimes(1);
	});

	it('reports no interruption when the loop restarts', async () => {
		emitPlayerStatus({ playing: false });
		await clock.advanceTime(100);
		emitPlayerStatus({ playing: true });
		await clock.advanceTime(1000);

		expect(onInterruption).not.toHaveBeenCalled();
	});

	it('treats a pause during capture as an interruption only on Android, since iOS capture stops playback', async () => {
		await createMicrophone({ clock }).startCapture(jest.fn());

		emitPlayerStatus({ playing: false });
		await clock.advanceTime(1000);

		expect(onInterruption).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
	});
});

describe('A released audio session', () => {
	it('lets other apps resume', () => {
		releaseSession();

		expect(audioDevice.areOtherAppsSilenced).toBe(false);
	});

	it('stays released after a later capture', async () => {
		releaseSession();

		await captureUserTurn();

		expect(audioDevice.areOtherAppsSilenced).toBe(false);
	});

	it('discards a pending interruption', async () => {
		emitPlayerStatus({ playing: false });

		releaseSession();
		await clock.advanceTime(1000);

		expect(onInterruption).not.toHaveBeenCalled();
	});
});
