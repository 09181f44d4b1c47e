import { createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { createExclusivePlayback } from '../../domain/audio/exclusivePlayback.js';
import { preparePlaybackSession } from './audioSession.js';

const ROOT_DIRECTORY_NAME = 'recordings';

/** Records store relative paths, because iOS moves the document directory when the app is updated. */
function resolveSegments(relativePath) {
	const segments = relativePath.split('/');
	if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
		throw new Error(`Path must be relative and inside the recordings directory, received '${relativePath}'`);
	}
	return [Paths.document, ROOT_DIRECTORY_NAME, ...segments];
}

function resolveFile(path) {
	return new File(...resolveSegments(path));
}

function resolveDirectory(directoryPath) {
	return new Directory(...resolveSegments(directoryPath));
}

async function startPlayer(playback, path) {
	const file = resolveFile(path);
	if (!file.exists) {
		throw new Error(`Recording not found (path: ${path})`);
	}
	await preparePlaybackSession();
	if (!playback.isActive()) {
		return;
	}
	// By default iOS deactivates the audio session 100 ms after a player ends, which cuts off what follows.
	const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
	const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
		if (error) {
			playback.markFailed(new Error(`Playback failed (path: ${path}): ${error}`));
		} else if (didJustFinish) {
			playback.markFinished();
		}
	});
	playback.addCleanup(() => {
		subscription.remove();
		player.pause();
		// remove() only unregisters the player from the module; release() frees the native object.
		player.remove();
		player.release();
	});
	player.play();
}

export function createRecordings() {
	const { startPlayback, stopPlayback } = createExclusivePlayback();

	return {
		async saveRecording(path, wavBytes) {
			const file = resolveFile(path);
			file.parentDirectory.create({ intermediates: true, idempotent: true });
			file.write(wavBytes);
		},
		hasRecording: async (path) => resolveFile(path).exists,
		readRecording: async (path) => resolveFile(path).bytes(),
		playRecording: (path) => startPlayback((playback) => startPlayer(playback, path)),
		stopPlayback,
		async listEntries(directoryPath) {
			const directory = resolveDirectory(directoryPath);
			return directory.exists ? directory.list().map((entry) => entry.name) : [];
		},
		async deleteDirectory(directoryPath) {
			const directory = resolveDirectory(directoryPath);
			if (directory.exists) {
				directory.delete();
			}
		},
	};
}
