import { convertSamplesToMs } from '../../src/domain/audio/pcm.js';
import { createMemoryRecordingStore } from './memoryRecordingStore.js';

/** A `recordings` service in memory, whose silent playback lasts as long as the recording. */
export function createFakeRecordings({ clock }) {
	const store = createMemoryRecordingStore();
	const playedPaths = [];
	let playback = null;

	function settlePlayback(outcome) {
		if (playback) {
			clock.clearTimeout(playback.timerId);
			playback.resolve(outcome);
			playback = null;
		}
	}

	async function playRecording(path) {
		settlePlayback('stopped');
		const durationMs = convertSamplesToMs(store.readRecording(path).length / Int16Array.BYTES_PER_ELEMENT);
		playedPaths.push(path);
		return new Promise((resolve) => {
			playback = { resolve, timerId: clock.setTimeout(() => settlePlayback('finished'), durationMs) };
		});
	}

	return { ...store, playRecording, stopPlayback: async () => settlePlayback('stopped'), playedPaths };
}
