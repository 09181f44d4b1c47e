import { createExclusivePlayback } from '../../src/domain/audio/exclusivePlayback.js';

const CACHE_NAME = 'recordings';

function openCache() {
	return window.caches.open(CACHE_NAME);
}

async function findResponse(path) {
	const cache = await openCache();
	return cache.match(`/${path}`);
}

async function listPathsUnder(directoryPath) {
	const cache = await openCache();
	const paths = (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
	return paths.filter((path) => path.startsWith(`${directoryPath}/`));
}

async function readRecording(path) {
	const response = await findResponse(path);
	if (!response) {
		throw new Error(`Recording not found (path: ${path})`);
	}
	return new Uint8Array(await response.arrayBuffer());
}

/** Keeps recordings in the browser's cache storage, which outlasts a reload, and plays them through an audio element. */
export function createBrowserRecordings() {
	const { startPlayback, stopPlayback } = createExclusivePlayback();

	function playRecording(path) {
		return startPlayback(async (playback) => {
			const wavBytes = await readRecording(path);
			if (!playback.isActive()) {
				return;
			}
			const url = URL.createObjectURL(new Blob([wavBytes], { type: 'audio/wav' }));
			const audioElement = new Audio(url);
			audioElement.onended = playback.markFinished;
			playback.addCleanup(() => {
				audioElement.pause();
				URL.revokeObjectURL(url);
			});
			await audioElement.play();
		});
	}

	return {
		async saveRecording(path, wavBytes) {
			const cache = await openCache();
			await cache.put(`/${path}`, new Response(wavBytes));
		},
		hasRecording: async (path) => (await findResponse(path)) !== undefined,
		readRecording,
		playRecording,
		stopPlayback,
		async listEntries(directoryPath) {
			const depth = directoryPath.split('/').length;
			return [...new Set((await listPathsUnder(directoryPath)).map((path) => path.split('/')[depth]))];
		},
		async deleteDirectory(directoryPath) {
			const cache = await openCache();
			await Promise.all((await listPathsUnder(directoryPath)).map((path) => cache.delete(`/${path}`)));
		},
	};
}
