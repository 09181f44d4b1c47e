import { connectCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

/** Returns a call in which the user opened the microphone 1 s after the greeting, 1 s ago. */
async function startManualTurn(options) {
	const call = await connectCall({ turnMode: 'manual', ...options });
	call.startTurn();
	await call.advanceTime(1000);
	return call;
}

describe('manual turns', () => {
	it('run the reply window with the microphone closed', async () => {
		const call = await connectCall({ turnMode: 'manual', silenceMs: 0 });

		expect(await call.waitForState('counterpartSpeaking')).toEqual(matchDuration(8000));
		expect(call.microphone.getStartCount()).toBe(0);
	});

	it('measure latency up to the first word', async () => {
		const call = await startManualTurn();
		await call.speakLine(USER_LINE, { silenceMs: 1000 });

		call.finishTurn();

		expect(call.getUserTurn().latencyMs).toEqual(matchDuration(2000));
	});

	it('continue after a long silence, which is a hesitation', async () => {
		const call = await startManualTurn();
		await call.speakLine('Ten percent.', { silenceMs: 10_000 });
		await call.speakLine('Or twelve.', { silenceMs: 1000 });

		call.finishTurn();

		expect(call.getUserTurn()).toMatchObject({ text: 'Ten percent. Or twelve.', pauseCount: 1 });
	});

	it('get the reply at once when it was prepared during the last silence', async () => {
		const call = await startManualTurn();
		await call.speakLine(USER_LINE, { silenceMs: 1500 });

		call.finishTurn();
		await call.advanceTime(0);

		expect(call.getSpokenTexts()).toEqual([GREETING, REPLY]);
	});

	it('are not interrupted by the counterpart', async () => {
		const call = await startManualTurn({ difficulty: 10 });

		await call.speakLine(USER_LINE, { durationMs: 16_000, silenceMs: 1000 });

		expect(call.getState()).toBe('userSpeaking');
	});

	it('are not ended by mute', async () => {
		const call = await startManualTurn();
		await call.speakLine();

		call.setMuted(true);
		await call.advanceTime(5000);

		expect(call.getState()).toBe('userSpeaking');
	});

	it('end after 90 s', async () => {
		const call = await startManualTurn();

		await call.speakLine(USER_LINE, { silenceMs: 88_200 });

		expect(call.getState()).toBe('counterpartSpeaking');
	});

	it('do not pad an upload with the last word of the previous turn', async () => {
		const call = await connectCall({ turnMode: 'manual' });

		for (const word of ['Yes.', 'No.']) {
			await call.advanceTime(1000);
			call.startTurn();
			await call.speakLine(word, { durationMs: 300 });
			call.finishTurn();
			await call.waitForState('awaitingReply');
		}

		expect(call.getUploadedTexts()).toEqual(['Yes.', 'No.']);
	});

	it('keep a short answer that starts as the microphone opens', async () => {
		const call = await connectCall({ turnMode: 'manual' });

		call.startTurn();
		await call.speakLine('Yes.', { durationMs: 300, silenceMs: 1000 });

		expect(call.getSnapshot().userText).toBe('Yes.');
	});
});

describe('setTurnMode', () => {
	it.each([
		['automatic', 'manual', false],
		['manual', 'automatic', true],
	])('from %s to %s applies to the open reply window', async (turnMode, nextTurnMode, isCapturing) => {
		const call = await connectCall({ turnMode });

		call.setTurnMode(nextTurnMode);

		expect(call.microphone.isCapturing()).toBe(isCapturing);
	});
});
