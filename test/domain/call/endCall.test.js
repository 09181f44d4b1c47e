import { createPendingPromise } from '../../support/faults.js';
import { connectCall, createCall, GREETING, REPLY, USER_LINE } from './callHarness.js';

describe('endCall', () => {
	it('completes the call with its call time', async () => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();
		call.skipTime(120_000);

		call.endCall();
		await call.waitForResult();

		expect(call.getSnapshot().result).toEqual({
			outcome: 'completed',
			durationMs: elapsedMs + 120_000,
			error: null,
			hasPauseExpired: false,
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

	it('waits for a transcript that takes 7 s', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementation(() => call.respondAfter(7000, USER_LINE));
		await call.speakLine();

		call.endCall();
		await call.waitForResult();

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE]);
	});

	it('saves a segment as pending when its request times out after 12 s', async () => {
		const call = await connectCall();
		await call.speakLine('We can offer', { silenceMs: 1500 });
		call.api.transcribe.mockImplementation(createPendingPromise);
		await call.speakLine('ten percent.');

		call.endCall();

		expect(await call.waitForResult()).toBe(12_000);
		expect(call.getUserTurn()).toMatchObject({ text: 'We can offer', pendingSegments: [{ textOffset: 12 }] });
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

describe('call time', () => {
	it.each([3_600_000, -3_600_000])('ignores a change of the clock by %i ms', async (offsetMs) => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();

		call.moveWallClock(offsetMs);
		await call.advanceTime(10_000);
		call.endCall();

		expect(call.getSnapshot().result.durationMs).toBe(elapsedMs + 10_000);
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

	it('ends the call at 12 minutes of call time when its timer is late', async () => {
		const call = await connectCall();

		call.skipTime(900_000);
		await call.waitForResult();

		expect(call.getSnapshot().result.durationMs).toBe(720_000);
	});
});
