import { startAnswerCapture } from '../../../src/domain/audio/answerCapture.js';
import { encodeWav } from '../../../src/domain/audio/wav.js';
import { extractTranscripts } from '../../fakes/embeddedTranscript.js';
import { createFakeMicrophone } from '../../fakes/fakeMicrophone.js';
import { createVirtualClock } from '../../fakes/virtualClock.js';
import { createPendingPromise } from '../../support/faults.js';

const LINE = 'It depends on the budget';

describe('startAnswerCapture', () => {
	let clock;
	let microphone;

	beforeEach(() => {
		clock = createVirtualClock(1_000_000);
		microphone = createFakeMicrophone({ clock });
	});

	function startCapture(options) {
		return startAnswerCapture({
			microphone,
			clock,
			startTimeoutMs: 5000,
			endOfAnswerTimeoutMs: 2000,
			...options,
		});
	}

	async function waitForResult(capture) {
		await clock.advanceTime(40_000);
		return capture.result;
	}

	async function captureLine({ delayMs = 1500, durationMs = 2000, ...options } = {}) {
		const capture = startCapture(options);
		await clock.advanceTime(delayMs);
		microphone.speakLine(LINE, { durationMs });
		return waitForResult(capture);
	}

	it('returns the audio of the answer', async () => {
		const { samples } = await captureLine();

		expect(extractTranscripts(encodeWav(samples))).toEqual([LINE]);
	});

	it('counts latencyMs from the call, including the time that the microphone takes to open', async () => {
		expect(await captureLine({ delayMs: 1500 })).toMatchObject({ outcome: 'answered', latencyMs: 1500 });
	});

	it('measures a line of 25 s as one speech interval', async () => {
		const result = await captureLine({ durationMs: 25_000, endOfAnswerTimeoutMs: 200 });

		expect(result.speakingMs).toBeCloseTo(25_000, -2);
	});

	it('ends an answer at 30 s', async () => {
		expect(await captureLine({ durationMs: 35_000 })).toMatchObject({ speakingMs: 30_000 });
	});

	it('reports each status once, in order', async () => {
		const onStatusChange = jest.fn();

		await captureLine({ onStatusChange });

		expect(onStatusChange.mock.calls.flat()).toEqual(['opening', 'awaitingSpeech', 'speaking']);
	});

	it('reports a level that follows the voice', async () => {
		const levels = [];

		await captureLine({ onLevel: (level) => levels.push(level) });

		expect(levels[0]).toBe(0);
		expect(Math.max(...levels)).toBeGreaterThan(0.5);
	});

	it('closes the microphone after an answer', async () => {
		await captureLine();

		expect(microphone.isCapturing()).toBe(false);
	});

	it.each([
		[4900, 'answered'],
		[5000, 'noSpeech'],
	])('with a 5 s startTimeoutMs, speech at %i ms gives %s', async (delayMs, outcome) => {
		expect(await captureLine({ delayMs })).toMatchObject({ outcome });
	});

	it('waits for the answer after a cough', async () => {
		const capture = startCapture();
		await clock.advanceTime(1500);
		microphone.speakLine('', { durationMs: 100 });
		await clock.advanceTime(3000);

		microphone.speakLine(LINE);

		expect(await waitForResult(capture)).toMatchObject({ outcome: 'answered', latencyMs: 4500 });
	});

	it('keeps the speech so far on finish', async () => {
		const capture = startCapture();
		await clock.advanceTime(1500);
		microphone.speakLine(LINE);
		await clock.advanceTime(700);

		capture.finishCapture();

		expect(await capture.result).toMatchObject({ outcome: 'answered', speakingMs: 700 });
	});

	it('gives noSpeech on finish before any speech', async () => {
		const capture = startCapture();

		capture.finishCapture();

		expect(await waitForResult(capture)).toEqual({ outcome: 'noSpeech' });
	});

	it('leaves the microphone closed when cancelled while it opens', async () => {
		const capture = startCapture();

		capture.cancelCapture();

		expect(await waitForResult(capture)).toEqual({ outcome: 'cancelled' });
		expect(microphone.isCapturing()).toBe(false);
	});

	it('does not stop a later capture when cancelled after its result', async () => {
		const firstCapture = startCapture();
		await waitForResult(firstCapture);
		startCapture();

		firstCapture.cancelCapture();

		expect(microphone.isCapturing()).toBe(true);
	});

	it('gives microphoneFailed when the microphone cannot open', async () => {
		microphone.failNextStart();

		expect(await startCapture().result).toEqual({ outcome: 'microphoneFailed' });
	});

	it('gives microphoneFailed when the microphone never responds', async () => {
		const microphone = { startCapture: createPendingPromise, stopCapture: createPendingPromise };

		const capture = startCapture({ microphone });

		expect(await waitForResult(capture)).toEqual({ outcome: 'microphoneFailed' });
	});

	it('gives microphoneFailed after 1 s without buffers', async () => {
		const capture = startCapture();
		await clock.advanceTime(1000);
		microphone.stallBuffers();

		await clock.advanceTime(999);
		const wasCapturing = microphone.isCapturing();
		await clock.advanceTime(1);

		expect(wasCapturing).toBe(true);
		expect(await capture.result).toEqual({ outcome: 'microphoneFailed' });
	});
});
