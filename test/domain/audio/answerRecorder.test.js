import { createAnswerRecorder } from '../../../src/domain/audio/answerRecorder.js';
import { convertSamplesToMs } from '../../../src/domain/audio/pcm.js';
import { synthesizeNoise, synthesizeSpeech } from '../../fakes/syntheticAudio.js';

// The detector's filters ring for one frame, so speech seems to last this much longer.
const RINGING_MS = 20;

function synthesizePause(durationMs) {
	return synthesizeNoise(RINGING_MS + durationMs);
}

function recordChunks(...chunks) {
	const recorder = createAnswerRecorder({ endOfAnswerTimeoutMs: 2000 });
	[synthesizeNoise(1500), ...chunks].forEach(recorder.pushSamples);
	return recorder;
}

describe('createAnswerRecorder', () => {
	it('builds no answer from 149 ms of speech', () => {
		expect(recordChunks(synthesizeSpeech(149)).buildAnswer()).toBeNull();
	});

	it('builds an answer from 150 ms of speech', () => {
		expect(recordChunks(synthesizeSpeech(150)).buildAnswer()).toMatchObject({
			onsetMs: 1500,
			speakingMs: 150,
		});
	});

	it('pads the speech with 300 ms on each side', () => {
		const { samples, speakingMs } = recordChunks(synthesizeSpeech(800), synthesizePause(2000)).buildAnswer();

		expect(convertSamplesToMs(samples.length)).toBe(speakingMs + 600);
	});

	it.each([
		[1180, 0],
		[1200, 1],
	])('gives a pause of %i ms a pauseCount of %i', (pauseMs, pauseCount) => {
		const recorder = recordChunks(synthesizeSpeech(500), synthesizePause(pauseMs), synthesizeSpeech(500));

		expect(recorder.buildAnswer()).toMatchObject({ pauseCount });
	});

	it('includes inner pauses in speakingMs', () => {
		const recorder = recordChunks(synthesizeSpeech(500), synthesizeNoise(1000), synthesizeSpeech(500));

		expect(recorder.buildAnswer()).toMatchObject({ speakingMs: 2000 });
	});

	it.each([
		[1999, false],
		[2000, true],
	])('after %i ms of silence, isComplete is %s', (silenceMs, isComplete) => {
		expect(recordChunks(synthesizeSpeech(500), synthesizePause(silenceMs)).isComplete()).toBe(isComplete);
	});
});
