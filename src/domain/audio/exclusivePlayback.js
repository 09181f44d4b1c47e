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
			finish: () => settlePlayback('finished'),
			stop: () => settlePlayback('stopped'),
			fail: (error) => settlePlayback('failed', error),
		};
		return playback;
	}

	/**
	 * Stops the previous playback and calls the async function `startEngine(playback)`.
	 * Resolves to 'finished' or 'stopped'; rejects when `startEngine` rejects or calls `playback.fail`.
	 */
	function startPlayback(startEngine) {
		activePlayback?.stop();
		return new Promise((resolve, reject) => {
			const playback = createPlayback(resolve, reject);
			activePlayback = playback;
			startEngine(playback).catch(playback.fail);
		});
	}

	async function stopPlayback() {
		activePlayback?.stop();
	}

	return { startPlayback, stopPlayback };
}
