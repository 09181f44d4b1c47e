import { File, Paths } from 'expo-file-system';
import { createRecordings } from '../../src/services/device/recordings.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import { audioDevice, resetAudioDevice } from './mocks/expoAudio.js';

// expo-file-system runs over the in-memory native module that it ships for jest-expo.
jest.mock('expo-audio', () => require('./mocks/expoAudio.js').expoAudioMock);

const PATH = 'user/call-1/turn-1.wav';
const WAV_BYTES = Uint8Array.of(1, 2, 3);

let recordings;

beforeEach(async () => {
	resetAudioDevice();
	recordings = createRecordings();
	await recordings.deleteDirectory('user');
	await recordings.saveRecording(PATH, WAV_BYTES);
});

async function startPlayback() {
	const outcome = recordings.playRecording(PATH);
	await createVirtualClock().advanceTime(0);
	return { outcome, player: audioDevice.players.at(-1) };
}

describe('files', () => {
	it('saves the bytes under the document directory', async () => {
		expect(await new File(Paths.document, 'recordings', PATH).bytes()).toEqual(WAV_BYTES);
	});

	it.each([
		[PATH, true],
		['user/call-1/turn-2.wav', false],
	])('answers hasRecording for %s with %s', async (path, isSaved) => {
		expect(await recordings.hasRecording(path)).toBe(isSaved);
	});

	it('lists the names in a directory', async () => {
		await recordings.saveRecording('user/call-2/turn-1.wav', WAV_BYTES);

		expect(await recordings.listEntries('user')).toEqual(['call-1', 'call-2']);
	});

	it('lists nothing for a missing directory', async () => {
		expect(await recordings.listEntries('another-user')).toEqual([]);
	});

	it('deletes only the given directory', async () => {
		await recordings.saveRecording('user/call-2/turn-1.wav', WAV_BYTES);

		await recordings.deleteDirectory('user/call-1');

		expect(await recordings.listEntries('user')).toEqual(['call-2']);
	});

	it.each(['', 'user/', '/user', 'user/..'])('refuses to delete the path "%s"', async (path) => {
		await expect(recordings.deleteDirectory(path)).rejects.toThrow('inside the recordings directory');
	});
});

describe('playback', () => {
	it('plays the file and keeps the audio session active', async () => {
		const { player } = await startPlayback();

		expect(player).toMatchObject({
			isPlaying: true,
			source: { uri: expect.stringContaining(`/recordings/${PATH}`) },
			options: { keepAudioSessionActive: true },
		});
	});

	it('resolves as finished and releases the player at the end', async () => {
		const { outcome, player } = await startPlayback();

		player.emitEvent({ didJustFinish: true, error: null });

		expect(await outcome).toBe('finished');
		expect(player.isReleased).toBe(true);
	});

	it('resolves as stopped and silences the player on stopPlayback', async () => {
		const { outcome, player } = await startPlayback();

		await recordings.stopPlayback();

		expect(await outcome).toBe('stopped');
		expect(player.isPlaying).toBe(false);
	});

	it('creates no player when stopped at once', async () => {
		const starting = startPlayback();

		await recordings.stopPlayback();
		await starting;

		expect(audioDevice.players).toEqual([]);
	});

	it('stops the previous recording', async () => {
		await startPlayback();

		await startPlayback();

		expect(audioDevice.players).toMatchObject([{ isPlaying: false }, { isPlaying: true }]);
	});

	it('rejects when the player reports an error', async () => {
		const { outcome, player } = await startPlayback();

		player.emitEvent({ didJustFinish: false, error: 'Source error' });

		await expect(outcome).rejects.toThrow(`Playback failed (path: ${PATH}): Source error`);
	});

	it('rejects a missing recording', async () => {
		await expect(recordings.playRecording('user/missing.wav')).rejects.toThrow('Recording not found');
	});
});
