import { connectCall, createCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

describe('a short sound', () => {
	it.each([180, 280])('is answered when it is a word of %i ms', async (durationMs) => {
		const call = await connectCall();

		call.microphone.speakLine('No.', { durationMs });
		await call.waitUntil(call.speech.isSpeaking);

		expect(call.getTurnTexts()).toEqual([GREETING, 'No.']);
		expect(call.getSpokenTexts()).toEqual([GREETING, REPLY]);
	});

	it('is not uploaded when it is a tap of 100 ms', async () => {
		const call = await connectCall();

		await call.speakLine('Thank you.', { durationMs: 100, silenceMs: 3000 });

		expect(call.getUploadedTexts()).toEqual([]);
		expect(call.getState()).toBe('awaitingReply');
	});
});

describe('a cough, whose transcript is empty', () => {
	it('counts as latency when the answer follows before that transcript arrives', async () => {
		const call = await connectCall();

		await call.speakLine('', { durationMs: 300, silenceMs: 400 });
		await call.speakLine();
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn()).toMatchObject({
			latencyMs: matchDuration(1700),
			speakingMs: matchDuration(2000),
		});
	});

	it('is not speaking time when it follows the answer', async () => {
		const call = await connectCall();

		await call.speakLine(USER_LINE, { silenceMs: 900 });
		await call.speakLine('', { durationMs: 300 });
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn().speakingMs).toEqual(matchDuration(2000));
	});
});

describe('a quick "No."', () => {
	it('is a turn when it starts 100 ms after the microphone opened', async () => {
		const call = await connectCall({ silenceMs: 0 });

		call.microphone.speakLine('No.', { durationMs: 200, leadingSilenceMs: 100 });
		await call.waitUntil(call.speech.isSpeaking);

		expect(call.getTurnTexts()).toEqual([GREETING, 'No.']);
	});

	it('is a turn when it is under way as a microphone opens 1 s after the line', async () => {
		const call = createCall();
		const { startCapture } = call.microphone;
		call.microphone.startCapture = (onSamples) => call.respondAfter(800).then(() => startCapture(onSamples));
		call.startCall();
		await call.waitForState('awaitingReply');

		call.microphone.speakLine('No.', { durationMs: 200 });
		await call.waitUntil(call.speech.isSpeaking);

		expect(call.getTurnTexts()).toEqual([GREETING, 'No.']);
	});
});

describe("the echo of the counterpart's last 400 ms", () => {
	it('is not uploaded when it starts with a consonant that the detector misses', async () => {
		const call = createCall();
		const { startCapture } = call.microphone;
		// A hiss of 8 kHz, like an s, replaces the first buffer.
		const hisses = [Int16Array.from({ length: 1600 }, (_, index) => (index % 2 === 0 ? 500 : -500))];
		call.microphone.startCapture = (onSamples) =>
			startCapture((samples) => onSamples(hisses.shift() ?? samples));
		call.microphone.speakLine('speaking.', { durationMs: 300, leadingSilenceMs: 100 });

		call.startCall();
		await call.advanceTime(6000);

		expect(call.getUploadedTexts()).toEqual([]);
	});

	it('neither starts a turn nor stops the reply window', async () => {
		const call = await connectCall({ silenceMs: 0 });

		call.microphone.speakLine('speaking.', { durationMs: 400 });

		expect(await call.waitUntil(({ state }) => state !== 'awaitingReply')).toEqual(matchDuration(8000));
	});

	it('does not change the answer that follows', async () => {
		const call = await connectCall({ silenceMs: 0 });
		call.microphone.speakLine('speaking.', { durationMs: 400 });
		await call.advanceTime(2000);

		await call.speakLine();
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn()).toMatchObject({
			text: USER_LINE,
			latencyMs: matchDuration(2000),
			speakingMs: matchDuration(2000),
			pauseCount: 0,
		});
	});
});

describe('a steady hum', () => {
	it('is no turn', async () => {
		const call = await connectCall();

		call.microphone.setBackgroundSound('hum');
		await call.waitUntil(call.speech.isSpeaking);

		expect(call.getSpokenTexts()).toEqual([GREETING, 'Are you still there?']);
	});

	it('does not change the answer that follows', async () => {
		const call = await connectCall();
		call.microphone.setBackgroundSound('hum');
		await call.advanceTime(3000);

		await call.speakLine();
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn()).toMatchObject({
			latencyMs: matchDuration(4000),
			pauseCount: 0,
		});
		// In noise the detector extends speech by up to 250 ms.
		expect(call.getUserTurn().speakingMs).toBeLessThanOrEqual(2250);
	});
});

describe('a second voice, 10 dB lower, that never stops', () => {
	async function speakOverSecondVoice() {
		const call = await connectCall();
		call.microphone.setBackgroundSound('secondVoice');
		await call.speakLine(USER_LINE, { durationMs: 4000 });
		return call;
	}

	it('lets the counterpart reply within 7 s', async () => {
		const call = await speakOverSecondVoice();

		await call.advanceTime(7000);

		expect(call.getSpokenTexts()).toEqual([GREETING, REPLY]);
	});

	it('stays reported after it has stopped', async () => {
		const call = await speakOverSecondVoice();
		await call.advanceTime(10_000);

		call.microphone.setBackgroundSound('quietRoom');
		await call.advanceTime(5000);

		expect(call.getSnapshot().hasBackgroundSpeech).toBe(true);
	});
});
