import { SILENCE_PROMPTS } from '../../../constants/counterpartLines.js';
import { connectCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

async function waitForPrompt(call) {
	await call.waitForState('counterpartSpeaking');
	await call.waitForState('awaitingReply');
}

async function completeTurn(call) {
	await call.speakLine();
	await call.waitForState('awaitingReply');
	return call.getUserTurn();
}

describe('the silence prompt', () => {
	it('follows 3.5 s of silence at difficulty 10', async () => {
		const call = await connectCall({ difficulty: 10, silenceMs: 0 });

		const silenceMs = await call.waitForState('counterpartSpeaking');

		expect(silenceMs).toBe(3500);
		expect(call.getSnapshot()).toMatchObject({ caption: 'Are you still there?', silencePromptCount: 1 });
	});

	it('is not a turn, and leaves the unanswered line in the caption', async () => {
		const call = await connectCall();

		await waitForPrompt(call);

		expect(call.getTurnTexts()).toEqual([GREETING]);
		expect(call.getSnapshot().caption).toBe(GREETING);
	});

	it('pauses the call after three in a row', async () => {
		const call = await connectCall();

		await call.waitForState('paused');

		expect(call.getSpokenTexts()).toEqual([GREETING, ...SILENCE_PROMPTS]);
		expect(call.getSnapshot()).toMatchObject({ silencePromptCount: 3, pause: { reason: 'silence' } });
	});

	it('starts a new sequence after a turn', async () => {
		const call = await connectCall();
		await waitForPrompt(call);
		await waitForPrompt(call);

		await completeTurn(call);
		await call.waitForState('paused');

		expect(call.getSnapshot().silencePromptCount).toBe(5);
	});

	it('starts a new sequence after the call resumes', async () => {
		const call = await connectCall();
		await call.waitForState('paused');

		call.resumeCall();
		await call.waitForState('paused');

		expect(call.getSnapshot().silencePromptCount).toBe(6);
	});
});

describe('latency', () => {
	it("adds up across a prompt, without the prompt's duration", async () => {
		const call = await connectCall();
		await waitForPrompt(call);
		await call.advanceTime(1000);

		const turn = await completeTurn(call);

		expect(turn.latencyMs).toEqual(matchDuration(9000));
	});

	it('adds up across an empty transcript', async () => {
		const call = await connectCall({ silenceMs: 3000 });
		call.api.transcribe.mockResolvedValueOnce({ text: '' });
		await call.speakLine('', { durationMs: 500, silenceMs: 3000 });

		const turn = await completeTurn(call);

		expect(turn.latencyMs).toEqual(matchDuration(6500));
	});

	it('excludes muted time', async () => {
		const call = await connectCall({ silenceMs: 1000 });
		call.setMuted(true);
		await call.advanceTime(20_000);
		call.setMuted(false);
		await call.advanceTime(500);

		const turn = await completeTurn(call);

		expect(turn.latencyMs).toEqual(matchDuration(1500));
	});

	it('starts from zero for each line', async () => {
		const call = await connectCall({ silenceMs: 5000 });
		await completeTurn(call);
		await call.advanceTime(1000);

		const turn = await completeTurn(call);

		expect(turn.latencyMs).toEqual(matchDuration(1000));
	});

	it('is not changed by a jump of the clock', async () => {
		const call = await connectCall({ silenceMs: 1000 });
		call.moveWallClock(120_000);

		const turn = await completeTurn(call);

		expect(turn.latencyMs).toEqual(matchDuration(1000));
	});
});

describe('setMuted', () => {
	it('stops capture and holds the reply window', async () => {
		const call = await connectCall({ silenceMs: 1000 });

		call.setMuted(true);
		await call.advanceTime(60_000);

		expect(call.microphone.isCapturing()).toBe(false);
		expect(call.getSnapshot().replyWindow).toEqual({
			durationMs: 8000,
			remainingMs: matchDuration(7000),
			deadlineMs: null,
		});
	});

	it('lets call time run', async () => {
		const call = await connectCall();
		const elapsedMs = call.getElapsedMs();

		call.setMuted(true);
		await call.advanceTime(60_000);

		expect(call.getElapsedMs()).toBe(elapsedMs + 60_000);
	});

	it('continues the reply window on unmute', async () => {
		const call = await connectCall({ silenceMs: 1000 });
		call.setMuted(true);
		await call.advanceTime(60_000);

		call.setMuted(false);

		expect(call.getSnapshot().replyWindow.deadlineMs).toEqual(matchDuration(call.clock.now() + 7000));
		expect(await call.waitForState('counterpartSpeaking')).toEqual(matchDuration(7000));
	});

	it('ends a turn in progress, and keeps the microphone closed after the reply', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.setMuted(true);
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE, REPLY]);
		expect(call.microphone.isCapturing()).toBe(false);
	});
});
