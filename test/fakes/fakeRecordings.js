import { createExclusivePlayback } from '../../src/domain/audio/exclusivePlayback.js';
import { convertSamplesToMs } from '../../src/domain/audio/pcm.js';
import { createMemoryRecordingStore } from './memoryRecordingStore.js';

/** A `recordings` service in memory, whose silent playback lasts as long as the recording. */
export function createFakeRecordings({ clock }) {
	const { startPlayback, stopPlayback } = createExclusivePlayback();
	const store = createMemoryRecordingStore();
	const playedPaths = [];

	function playRecording(path) {
		return startPlayback(async (playback) => {
			const sampleCount = store.readRecording(path).length / Int16Array.BYTES_PER_ELEMENT;
			const timerId = clock.setTimeout(playback.finish, convertSamplesToMs(sampleCount));
			playback.addCleanup(() => clock.clearTimeout(timerId));
			playedPaths.push(path);
		});
	}

	return { ...store, playRecording, stopPlayback, playedPaths };
}
