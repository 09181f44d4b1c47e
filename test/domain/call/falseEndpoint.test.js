import { connectCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

const LONG_REPLY = 'That is far more than we paid last year, and my director will ask me why we should stay.';

/** Returns a call in which the counterpart has just started to answer "We can offer ten percent." */
async function reachEndpoint({ reply = LONG_REPLY, ...profileFields } = {}) {
	const call = await connectCall(profileFields);
	call.api.nextTurn.mockResolvedValueOnce({ text: reply });
	await call.speakLine();
	await call.waitForState('counterpartSpeaking');
	return call;
}

async function continueWithLine(call, text) {
	call.continueTurn();
	await call.advanceTime(1500);
	await call.speakLine(text, { durationMs: 1000 });
}

describe('continueTurn', () => {
	it('stops the line and opens the microphone', async () => {
		const call = await reachEndpoint();

		call.continueTurn();

		expect(call.speech.isSpeaking()).toBe(false);
		expect(call.microphone.isCapturing()).toBe(true);
		expect(call.getSnapshot()).toMatchObject({ state: 'userSpeaking', caption: GREETING });
	});

	it('answers the whole turn, without the removed line', async () => {
		const call = await reachEndpoint();

		await continueWithLine(call, 'For two years.');
		await call.waitForState('counterpartSpeaking');

		expect(call.api.nextTurn.mock.lastCall[0].history).toEqual([
			{ speaker: 'ai', text: GREETING },
			{ speaker: 'user', text: `${USER_LINE} For two years.` },
		]);
	});

	it('counts the time in between as neither speaking time, a pause nor latency', async () => {
		const call = await reachEndpoint();
		await call.advanceTime(2000);

		await continueWithLine(call, 'For two years.');
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn()).toMatchObject({
			speakingMs: matchDuration(3000),
			pauseCount: 0,
			latencyMs: matchDuration(1000),
		});
	});

	it('adds 0.5 s to the end-of-turn timeout once on a double tap', async () => {
		const call = await reachEndpoint();

		call.continueTurn();
		await continueWithLine(call, 'For two years.');

		await call.advanceTime(2400);
		expect(call.getState()).toBe('userSpeaking');
		await call.advanceTime(250);
		expect(call.getState()).toBe('counterpartSpeaking');
	});

	it('does not raise the timeout above 4 s', async () => {
		const call = await reachEndpoint({ level: 'A2', endOfTurnExtensionMs: 750 });

		call.continueTurn();

		expect(call.getSnapshot().endOfTurnExtensionMs).toBe(1000);
	});

	it('answers again when the user adds nothing', async () => {
		const call = await reachEndpoint();

		call.continueTurn();
		await call.waitForState('awaitingReply');

		expect(call.getSnapshot().caption).toBe(REPLY);
	});
});

describe('canContinueTurn', () => {
	it.each([
		['a long', LONG_REPLY],
		['a short', 'Why?'],
	])('lasts 5 s from the start of %s line', async (_, reply) => {
		const call = await reachEndpoint({ reply });

		expect(await call.waitUntil(({ canContinueTurn }) => !canContinueTurn)).toEqual(matchDuration(5000));
	});

	it('is false after the greeting', async () => {
		const call = await connectCall();

		expect(call.getSnapshot().canContinueTurn).toBe(false);
	});

	it('is false after a sound whose empty transcript arrives after the timeout', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementationOnce(() => call.respondAfter(3000, ''));

		await call.speakLine('', { durationMs: 300, silenceMs: 4000 });

		expect(call.getSnapshot()).toMatchObject({ state: 'awaitingReply', canContinueTurn: false });
	});

	it('is false after finishTurn', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.finishTurn();
		await call.waitForState('counterpartSpeaking');

		expect(call.getSnapshot().canContinueTurn).toBe(false);
	});

	it('is false after a deliberate interruption', async () => {
		const call = await connectCall({ difficulty: 10 });

		await call.speakLine(USER_LINE, { durationMs: 15_100 });
		await call.waitForState('counterpartSpeaking');

		expect(call.getSnapshot().canContinueTurn).toBe(false);
	});
});
