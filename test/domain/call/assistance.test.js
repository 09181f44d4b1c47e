import { FALLBACK_HINTS } from '../../../constants/counterpartLines.js';
import { createApiError, createPendingPromise } from '../../support/faults.js';
import { connectCall, createCall, GREETING, matchDuration, SUGGESTION } from './callHarness.js';

async function startGreeting() {
	const call = createCall();
	call.startCall();
	await call.waitUntil(call.speech.isSpeaking);
	return call;
}

function waitForHint(call) {
	return call.waitUntil(({ hint }) => !hint.isLoading);
}

describe('requestHint', () => {
	it('shows and counts one suggestion on a double tap', async () => {
		const call = await connectCall();

		call.requestHint();
		call.requestHint();
		await waitForHint(call);

		expect(call.api.suggestReply).toHaveBeenCalledTimes(1);
		expect(call.getSnapshot()).toMatchObject({ hint: { text: SUGGESTION }, hintCount: 1 });
	});

	it('holds the reply window while it loads', async () => {
		const call = await connectCall({ silenceMs: 7500 });

		call.requestHint();

		expect(await call.waitForState('counterpartSpeaking')).toEqual(matchDuration(1500));
	});

	it('shows a fallback hint when the request fails', async () => {
		const call = await connectCall();
		call.api.suggestReply.mockRejectedValue(createApiError('unavailable'));

		call.requestHint();
		await waitForHint(call);

		expect(FALLBACK_HINTS).toContain(call.getSnapshot().hint.text);
	});

	it('stops loading after 4 s', async () => {
		const call = await connectCall();
		call.api.suggestReply.mockImplementation(createPendingPromise);

		call.requestHint();

		expect(await waitForHint(call)).toBe(4000);
	});

	it('sends the line that is still being spoken', async () => {
		const call = await startGreeting();

		call.requestHint();

		expect(call.api.suggestReply).toHaveBeenCalledWith(
			expect.objectContaining({ history: [{ speaker: 'ai', text: GREETING }] })
		);
	});

	it("keeps the hint until the counterpart's next turn", async () => {
		const call = await connectCall();
		call.requestHint();

		await call.speakLine();
		await call.waitUntil(({ hint }) => hint === null);

		expect(call.getState()).toBe('counterpartSpeaking');
	});

	it('discards a suggestion that arrives after the end', async () => {
		const call = await connectCall();
		call.requestHint();

		call.endCall();
		await call.advanceTime(2000);

		expect(call.getSnapshot()).toMatchObject({ hint: null, hintCount: 0 });
	});
});

describe('repeatLastLine', () => {
	it('repeats the line once, slower, on a double tap', async () => {
		const call = await connectCall();

		call.repeatLastLine();
		await call.advanceTime(200);
		call.repeatLastLine();
		await call.waitForState('awaitingReply');

		expect(call.speech.utterances).toMatchObject([
			{ text: GREETING, speed: 0.9 },
			{ text: GREETING, speed: expect.closeTo(0.72) },
		]);
	});

	it('adds no turn', async () => {
		const call = await startGreeting();

		call.repeatLastLine();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING]);
	});

	it('repeats the last turn rather than a silence prompt', async () => {
		const call = await connectCall();
		await call.waitForState('counterpartSpeaking');

		call.repeatLastLine();
		await call.waitForState('awaitingReply');

		expect(call.getSpokenTexts()).toEqual([GREETING, 'Are you still there?', GREETING]);
	});
});

describe('interruptCounterpart', () => {
	it('stops the speech and starts capture once on a double tap', async () => {
		const call = await startGreeting();

		call.interruptCounterpart();
		call.interruptCounterpart();

		expect(call.speech.isSpeaking()).toBe(false);
		expect(call.microphone.getStartCount()).toBe(1);
	});

	it('saves the interrupted turn with the time that it was spoken for', async () => {
		const call = await startGreeting();
		await call.advanceTime(650);

		call.interruptCounterpart();

		expect(call.turns).toMatchObject([{ text: GREETING, speakingMs: 500 }]);
	});
});
