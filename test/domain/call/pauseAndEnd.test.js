import {
	connectCall,
	createApiError,
	createCall,
	createPendingPromise,
	GREETING,
	REPLY,
	USER_LINE,
} from './callHarness.js';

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

	it('ends the call at its last saved turn after 5 minutes', async () => {
		const call = await connectCall();

		call.pauseCall();
		await call.advanceTime(300_000);

		expect(call.getSnapshot().result).toEqual({
			outcome: 'completed',
			durationMs: call.turns[0].endMs,
			error: null,
		});
	});

	it.each(['resumeCall', 'endCall'])('expires on %s after 300,001 ms without timers', async (commandName) => {
		const call = await connectCall();
		await call.speakLine();
		call.pauseCall();
		call.skipTime(300_001);

		call[commandName]();
		await call.waitForResult();

		expect(call.getSnapshot().result.durationMs).toBe(call.getUserTurn().endMs);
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

	it('repeats the last line when transcription failed during the pause', async () => {
		const call = await connectCall();
		call.api.transcribe.mockRejectedValue(createApiError('internal'));
		await call.speakLine();
		call.finishTurn();
		call.pauseCall();
		await call.advanceTime(60_000);

		call.resumeCall();
		await call.waitForState('awaitingReply');

		expect(call.getSpokenTexts()).toEqual([GREETING, GREETING]);
	});

	it('keeps the order of turns when the text of the interrupted one arrives last', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementationOnce(() => call.respondAfter(8000, 'We can'));
		await call.speakLine();
		call.pauseCall();

		call.resumeCall();
		await call.speakLine();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, 'We can', USER_LINE, REPLY]);
	});
});

describe('endCall', () => {
	it('completes the call with its call time, a jump of the clock included', async () => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();
		call.skipTime(120_000);

		call.endCall();
		await call.waitForResult();

		expect(call.getSnapshot().result).toEqual({
			outcome: 'completed',
			durationMs: elapsedMs + 120_000,
			error: null,
		});
	});

	it('closes the microphone at once, and has no result while it transcribes', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.endCall();

		expect(call.microphone.isCapturing()).toBe(false);
		expect(call.getSnapshot()).toMatchObject({ state: 'ended', result: null });
	});

	it('saves speech in progress once on a double tap', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.endCall();
		call.endCall();
		await call.waitForResult();

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE]);
	});

	it('waits 5 s for a transcript, then saves the text that is known', async () => {
		const call = await connectCall();
		await call.speakLine('We can offer', { silenceMs: 1500 });
		call.api.transcribe.mockImplementation(createPendingPromise);
		await call.speakLine('ten percent.');

		call.endCall();

		expect(await call.waitForResult()).toBe(5000);
		expect(call.getTurnTexts()).toEqual([GREETING, 'We can offer']);
	});

	it('ignores a transcript that arrives after the result', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementation(() => call.respondAfter(6000, USER_LINE));
		await call.speakLine();

		call.endCall();
		await call.advanceTime(10_000);

		expect(call.getTurnTexts()).toEqual([GREETING]);
	});

	it('does not speak a late reply', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockImplementation(() => call.respondAfter(4000, REPLY));
		await call.speakLine();
		await call.waitForState('awaitingCounterpart');

		call.endCall();
		await call.advanceTime(10_000);

		expect(call.getSpokenTexts()).toEqual([GREETING]);
	});

	it('prevents a later startCall', async () => {
		const call = createCall();

		call.endCall();
		call.startCall();
		await call.waitForResult();

		expect(call.api.nextTurn).not.toHaveBeenCalled();
	});

	it('closes a microphone that is still opening', async () => {
		const call = await connectCall({ silenceMs: 0 });

		call.endCall();
		await call.advanceTime(1000);

		expect(call.microphone.isCapturing()).toBe(false);
	});
});

describe('the call limit', () => {
	it.each([
		[659_999, false],
		[660_000, true],
	])('at %i ms sends isWrappingUp: %s', async (requestTimeMs, isWrappingUp) => {
		const call = await connectCall();
		call.api.transcribe.mockResolvedValue({ text: USER_LINE });
		await call.speakLine();
		call.skipTime(requestTimeMs - call.getElapsedMs());

		call.finishTurn();
		await call.waitForState('counterpartSpeaking');

		expect(call.api.nextTurn).toHaveBeenCalledWith(expect.objectContaining({ isWrappingUp }));
	});

	it.each([
		[719_999, 'awaitingReply'],
		[720_000, 'ended'],
	])('at %i ms leaves a muted call in state %s', async (elapsedMs, expectedState) => {
		const call = await connectCall();
		call.setMuted(true);

		await call.advanceTime(elapsedMs - call.getElapsedMs());

		expect(call.getState()).toBe(expectedState);
	});

	it('ends the call at 12 minutes of call time when the clock jumps past them', async () => {
		const call = await connectCall();

		call.skipTime(900_000);
		await call.waitForResult();

		expect(call.getSnapshot().result.durationMs).toBe(720_000);
	});
});
