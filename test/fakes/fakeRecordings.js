import { createExclusivePlayback } from '../../src/domain/audio/exclusivePlayback.js';
import { convertSamplesToMs } from '../../src/domain/audio/pcm.js';

/** A `recordings` service in memory, whose silent playback lasts as long as the recording. */
export function createFakeRecordings({ clock }) {
	const { startPlayback, stopPlayback } = createExclusivePlayback();
	const wavBytesByPath = new Map();
	const playedPaths = [];

	function listPaths() {
		return [...wavBytesByPath.keys()];
	}

	function listPathsUnder(directoryPath) {
		return listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
	}

	function getWavBytes(path) {
		if (!wavBytesByPath.has(path)) {
			throw new Error(`Recording not found (path: ${path})`);
		}
		return wavBytesByPath.get(path);
	}

	function playRecording(path) {
		return startPlayback(async (playback) => {
			const sampleCount = getWavBytes(path).length / Int16Array.BYTES_PER_ELEMENT;
			const timerId = clock.setTimeout(playback.markFinished, convertSamplesToMs(sampleCount));
			playback.addCleanup(() => clock.clearTimeout(timerId));
			playedPaths.push(path);
		});
	}

	return {
		async saveRecording(path, wavBytes) {
			wavBytesByPath.set(path, wavBytes);
		},
		hasRecording: async (path) => wavBytesByPath.has(path),
		readRecording: async (path) => getWavBytes(path),
		playRecording,
		stopPlayback,
		async listEntries(directoryPath) {
			const depth = directoryPath.split('/').length;
			return [...new Set(listPathsUnder(directoryPath).map((path) => path.split('/')[depth]))];
		},
		async deleteDirectory(directoryPath) {
			listPathsUnder(directoryPath).forEach((path) => wavBytesByPath.delete(path));
		},

		listPaths,
		playedPaths,
	};
}
