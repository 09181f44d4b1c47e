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

	it('has the whole sentence', async () => {
		const call = await connectCall();
		call.api.suggestReply.mockResolvedValue({ text: SUGGESTION, sentence: 'What if we sign today?' });

		call.requestHint();
		await waitForHint(call);

		expect(call.getSnapshot().hint.sentence).toBe('What if we sign today?');
	});

	it('counts for the turn that follows, together with a lookup in that turn', async () => {
		const call = await connectCall();
		call.requestHint();
		await waitForHint(call);

		await call.speakLine();
		call.recordLookup({ italian: 'acconto', english: 'down payment', example: null });
		await call.waitForState('awaitingReply');
		await call.speakLine();
		await call.waitForState('counterpartSpeaking');

		expect(call.turns.map((turn) => turn.hintCount)).toEqual([0, 2, 0, 0]);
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

describe('setHeld', () => {
	async function holdCall(call, durationMs) {
		call.setHeld(true);
		await call.advanceTime(durationMs);
		call.setHeld(false);
	}

	it('closes the microphone while call time runs on', async () => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();

		call.setHeld(true);
		await call.advanceTime(20_000);

		expect(call.microphone.isCapturing()).toBe(false);
		expect(call.getElapsedMs()).toBe(elapsedMs + 20_000);
	});

	it('holds the reply window', async () => {
		const call = await connectCall({ silenceMs: 1000 });

		await holdCall(call, 20_000);

		expect(await call.waitForState('counterpartSpeaking')).toEqual(matchDuration(7000));
	});

	it('holds a turn in progress, and is left out of its metrics', async () => {
		const call = await connectCall();
		await call.speakLine('We ask for a', { silenceMs: 1500 });

		await holdCall(call, 100_000);
		await call.advanceTime(1500);
		await call.speakLine('down payment.', { durationMs: 1000 });
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn()).toMatchObject({
			text: 'We ask for a down payment.',
			speakingMs: matchDuration(3000),
			pauseCount: 0,
		});
	});

	it('does not repeat a silence prompt that it interrupted', async () => {
		const call = await connectCall();
		await call.waitUntil(call.speech.isSpeaking);

		await holdCall(call, 1000);

		expect(call.getSnapshot()).toMatchObject({ state: 'awaitingReply', caption: GREETING });
	});

	it("delays the line until the sheet's microphone has closed", async () => {
		const call = await startGreeting();
		call.setHeld(true);
		call.microphone.startCapture(jest.fn());

		call.setHeld(false);

		expect(await call.waitUntil(call.speech.isSpeaking)).toEqual(matchDuration(200));
	});

	it('does not take the end of a phrase that the sheet played for a turn', async () => {
		const call = await connectCall();

		await holdCall(call, 5000);
		await call.speakLine('payment', { durationMs: 300, silenceMs: 3000 });

		expect(call.api.transcribe).not.toHaveBeenCalled();
	});

	it('holds the reply to a finished turn until the release', async () => {
		const call = await connectCall();
		await call.speakLine();
		call.finishTurn();

		await holdCall(call, 20_000);

		expect(call.getState()).toBe('counterpartSpeaking');
	});
});
