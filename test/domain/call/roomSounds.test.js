import { connectCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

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

describe("the echo of the counterpart's last 400 ms", () => {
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
