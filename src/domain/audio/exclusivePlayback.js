/** Runs one playback at a time and settles each exactly once, whatever callbacks its engine fires later. */
export function createExclusivePlayback() {
	let activePlayback = null;

	function createPlayback(resolve, reject) {
		const cleanups = [];

		function settlePlayback(outcome, error) {
			if (!playback.isActive()) {
				return;
			}
			activePlayback = null;
			if (outcome === 'failed') {
				reject(error);
			} else {
				resolve(outcome);
			}
			cleanups.forEach((cleanUp) => cleanUp(outcome));
		}

		const playback = {
			isActive: () => activePlayback === playback,
			/** `cleanUp` receives 'finished', 'stopped' or 'failed'. */
			addCleanup: (cleanUp) => cleanups.push(cleanUp),
			markFinished: () => settlePlayback('finished'),
			markStopped: () => settlePlayback('stopped'),
			markFailed: (error) => settlePlayback('failed', error),
		};
		return playback;
	}

	/**
	 * Stops the previous playback and calls the async function `startEngine(playback)`.
	 * Resolves to 'finished' or 'stopped'; rejects when `startEngine` rejects or calls `playback.markFailed`.
	 */
	function startPlayback(startEngine) {
		activePlayback?.markStopped();
		return new Promise((resolve, reject) => {
			const playback = createPlayback(resolve, reject);
			activePlayback = playback;
			startEngine(playback).catch(playback.markFailed);
		});
	}

	async function stopPlayback() {
		activePlayback?.markStopped();
	}

	return { startPlayback, stopPlayback };
}
