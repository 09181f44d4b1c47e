import { createApiError, createPendingPromise } from '../../support/faults.js';
import { connectCall, createCall, GREETING, REPLY, USER_LINE } from './callHarness.js';

describe('pauseCall', () => {
	it('stops call time', async () => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();

		call.pauseCall();
		await call.advanceTime(60_000);
		call.resumeCall();
		await call.advanceTime(500);

		expect(call.getElapsedMs()).toBe(elapsedMs + 500);
	});

	it('keeps the first deadline when it is called again', async () => {
		const call = await connectCall();
		const deadlineMs = call.clock.now() + 300_000;

		call.pauseCall();
		await call.advanceTime(1000);
		call.pauseCall();

		expect(call.getSnapshot().pause).toEqual({ reason: 'requested', deadlineMs });
	});

	it('saves speech in progress without requesting a reply', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.pauseCall();
		await call.advanceTime(5000);

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE]);
		expect(call.api.nextTurn).not.toHaveBeenCalled();
	});

	it('ends the call with the call time of the pause after 5 minutes', async () => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();

		call.pauseCall();
		await call.advanceTime(300_000);

		expect(call.getSnapshot().result).toEqual({
			outcome: 'completed',
			durationMs: elapsedMs,
			error: null,
			hasPauseExpired: true,
		});
	});

	it.each(['resumeCall', 'endCall'])('expires on %s after 300,001 ms without timers', async (commandName) => {
		const call = await connectCall();
		await call.speakLine();
		call.pauseCall();
		call.skipTime(300_001);

		call[commandName]();
		await call.waitForResult();

		expect(call.getSnapshot().result.hasPauseExpired).toBe(true);
	});
});

describe('resumeCall', () => {
	it('repeats the last line once after 300,000 ms, without a new turn', async () => {
		const call = await connectCall();
		call.pauseCall();
		call.skipTime(300_000);

		call.resumeCall();
		call.resumeCall();
		await call.waitForState('awaitingReply');

		expect(call.getSpokenTexts()).toEqual([GREETING, GREETING]);
		expect(call.getTurnTexts()).toEqual([GREETING]);
	});

	it('speaks the greeting when the call paused while connecting', async () => {
		const call = createCall();
		call.startCall();
		await call.advanceTime(100);
		call.pauseCall();
		await call.advanceTime(5000);

		call.resumeCall();
		await call.waitForState('awaitingReply');

		expect(call.getSpokenTexts()).toEqual([GREETING]);
	});

	it('starts a call that was paused before startCall', async () => {
		const call = createCall();
		call.pauseCall();

		call.resumeCall();
		await call.waitForState('awaitingReply');

		expect(call.getSpokenTexts()).toEqual([GREETING]);
	});

	it('replies to a turn that was finished before the pause', async () => {
		const call = await connectCall();
		await call.speakLine();
		call.finishTurn();
		call.pauseCall();

		call.resumeCall();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE, REPLY]);
	});

	it('answers a turn whose transcription failed during the pause', async () => {
		const call = await connectCall();
		call.api.transcribe.mockRejectedValueOnce(createApiError('internal'));
		await call.speakLine();
		call.finishTurn();
		call.pauseCall();
		await call.advanceTime(60_000);

		call.resumeCall();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE, REPLY]);
	});

	it('speaks a filler line after 6 s when the reply is slow', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockImplementation(createPendingPromise);
		await call.speakLine();
		call.finishTurn();
		call.pauseCall();

		call.resumeCall();

		expect(await call.waitUntil(call.speech.isSpeaking)).toBe(6000);
	});

	it('keeps the order of turns when the text of the interrupted one arrives last', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementationOnce(() => call.respondAfter(8000, 'We can'));
		await call.speakLine(USER_LINE, { silenceMs: 200 });
		call.pauseCall();

		call.resumeCall();
		await call.speakLine();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, 'We can', USER_LINE, REPLY]);
	});
});
