import { applyTimeout } from '../time/timeout.js';
import { createAnswerRecorder } from './answerRecorder.js';
import { convertSamplesToMs, measureAudioLevel } from './pcm.js';
import { BUFFER_TIMEOUT_MS, MICROPHONE_OPEN_TIMEOUT_MS } from './speechTiming.js';

/**
 * Captures one spoken answer. `onStatusChange` receives 'opening', 'awaitingSpeech' and 'speaking'.
 * `result` never rejects. It resolves, after closing the microphone, to
 * `{ outcome: 'answered', samples, latencyMs, speakingMs, pauseCount }` or
 * `{ outcome: 'noSpeech' | 'cancelled' | 'microphoneFailed' }`.
 * `latencyMs` and `startTimeoutMs` count from this call.
 * `finishCapture()` keeps the speech so far; `cancelCapture()` discards it.
 */
export function startAnswerCapture({
	microphone,
	clock,
	startTimeoutMs,
	endOfAnswerTimeoutMs,
	onStatusChange,
	onLevel,
}) {
	const recorder = createAnswerRecorder({ endOfAnswerTimeoutMs });
	const startedAtMs = clock.now();
	let openDelayMs = null;
	let status = null;
	let isSettled = false;
	let watchdogTimerId = null;
	let resolveResult;
	const result = new Promise((resolve) => {
		resolveResult = resolve;
	});

	function setStatus(newStatus) {
		if (newStatus !== status) {
			status = newStatus;
			onStatusChange?.(status);
		}
	}

	function resolveCapture(value) {
		if (isSettled) {
			return;
		}
		isSettled = true;
		clock.clearTimeout(watchdogTimerId);
		// A stop that never settles must not block the result.
		const timeoutOptions = { clock, timeoutMs: MICROPHONE_OPEN_TIMEOUT_MS, operationName: 'stopCapture' };
		const deliverResult = () => resolveResult(value);
		applyTimeout(microphone.stopCapture(), timeoutOptions).then(deliverResult, deliverResult);
	}

	function failCapture() {
		resolveCapture({ outcome: 'microphoneFailed' });
	}

	function finishCapture() {
		const answer = recorder.buildAnswer();
		if (answer === null) {
			resolveCapture({ outcome: 'noSpeech' });
			return;
		}
		const { samples, onsetMs, speakingMs, pauseCount } = answer;
		const latencyMs = Math.round(openDelayMs + onsetMs);
		resolveCapture({ outcome: 'answered', samples, latencyMs, speakingMs, pauseCount });
	}

	function handleSamples(samples) {
		clock.clearTimeout(watchdogTimerId);
		watchdogTimerId = clock.setTimeout(failCapture, BUFFER_TIMEOUT_MS);

		const elapsedMs = clock.now() - startedAtMs;
		openDelayMs ??= Math.max(0, elapsedMs - convertSamplesToMs(samples.length));
		recorder.pushSamples(samples);
		onLevel?.(measureAudioLevel(samples));

		const hasEnded = recorder.hasSpeech() ? recorder.isComplete() : elapsedMs >= startTimeoutMs;
		if (hasEnded) {
			finishCapture();
		} else {
			setStatus(recorder.hasSpeech() ? 'speaking' : 'awaitingSpeech');
		}
	}

	setStatus('opening');
	watchdogTimerId = clock.setTimeout(failCapture, MICROPHONE_OPEN_TIMEOUT_MS);
	microphone.startCapture(handleSamples).catch(failCapture);

	return { result, finishCapture, cancelCapture: () => resolveCapture({ outcome: 'cancelled' }) };
}
