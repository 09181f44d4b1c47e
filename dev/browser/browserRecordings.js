import { createExclusivePlayback } from '../../src/domain/audio/exclusivePlayback.js';
import { createMemoryRecordingStore } from '../../test/fakes/memoryRecordingStore.js';

/** Keeps recordings until the page reloads, and plays them through an audio element. */
export function createBrowserRecordings() {
	const { startPlayback, stopPlayback } = createExclusivePlayback();
	const store = createMemoryRecordingStore();

	function playRecording(path) {
		return startPlayback(async (playback) => {
			const url = URL.createObjectURL(new Blob([store.readRecording(path)], { type: 'audio/wav' }));
			const audioElement = new Audio(url);
			audioElement.onended = playback.finish;
			playback.addCleanup(() => {
				audioElement.pause();
				URL.revokeObjectURL(url);
			});
			await audioElement.play();
		});
	}

	return { ...store, playRecording, stopPlayback };
}
