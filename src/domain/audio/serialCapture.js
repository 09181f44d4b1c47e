import { createSerialQueue } from '../serialQueue.js';
import { applyTimeout } from '../time/timeout.js';
import { MICROPHONE_OPEN_TIMEOUT_MS } from './speechTiming.js';

/**
 * Builds a microphone's `startCapture` and `stopCapture` over `openStream(onSamples)`, which resolves to
 * the function that closes the stream. The two run in order, because a stream ignores a stop while it is
 * still starting and would stay open.
 */
export function createSerialCapture({ openStream, clock, onError }) {
	const enqueueTask = createSerialQueue();
	let closeStream = null;
	let activeCaptureId = 0;

	async function closeOpenStream() {
		try {
			await closeStream?.();
		} catch (error) {
			// iOS can refuse to restore the audio session during a phone call. The next playback retries it.
			onError?.(error);
		}
		closeStream = null;
	}

	/** A start that never settles would block the queue, so it is abandoned. If it opens later, it is closed. */
	async function openStreamWithTimeout(onSamples) {
		const opening = openStream(onSamples);
		try {
			return await applyTimeout(opening, {
				clock,
				timeoutMs: MICROPHONE_OPEN_TIMEOUT_MS,
				operationName: 'openStream',
			});
		} catch (error) {
			Promise.allSettled([opening.then((closeLateStream) => closeLateStream())]);
			throw error;
		}
	}

	/** Replaces any previous capture. `onSamples` receives Int16Array buffers, mono, at SAMPLE_RATE. */
	function startCapture(onSamples) {
		activeCaptureId += 1;
		const captureId = activeCaptureId;
		return enqueueTask(async () => {
			await closeOpenStream();
			closeStream = await openStreamWithTimeout((samples) => {
				if (captureId === activeCaptureId) {
					onSamples(samples);
				}
			});
		});
	}

	/** Stops the buffers at once, and resolves when the stream is closed. Never rejects. */
	function stopCapture() {
		activeCaptureId += 1;
		return enqueueTask(closeOpenStream);
	}

	return { startCapture, stopCapture };
}
