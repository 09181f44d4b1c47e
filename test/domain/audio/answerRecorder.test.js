import { createAnswerRecorder } from '../../../src/domain/audio/answerRecorder.js';
import { convertSamplesToMs } from '../../../src/domain/audio/pcm.js';
import { synthesizeNoise, synthesizeSpeech, synthesizeTone } from '../../fakes/syntheticAudio.js';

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
	it.each([180, 280])('builds an answer from a word of %i ms', (durationMs) => {
		const recorder = recordChunks(synthesizeSpeech(durationMs), synthesizePause(2000));

		expect(recorder.buildAnswer()).toMatchObject({ onsetMs: 1500 });
	});

	it('builds no answer from a cough without a pitch', () => {
		expect(recordChunks(synthesizeNoise(350, { amplitude: 12_000 })).buildAnswer()).toBeNull();
	});

	it('builds no answer from a tap that rings for 80 ms', () => {
		expect(recordChunks(synthesizeTone(80), synthesizePause(500)).buildAnswer()).toBeNull();
	});

	it('does not take the start of a hum for the onset of the answer', () => {
		const recorder = recordChunks(synthesizeTone(1500, { amplitude: 300 }), synthesizeSpeech(800));

		expect(recorder.buildAnswer()).toMatchObject({ onsetMs: 3000 });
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
