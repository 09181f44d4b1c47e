import { convertSamplesToMs } from '../../../src/domain/audio/pcm.js';
import { connectCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

/** Silence is counted in samples, so a timeout expires with the 100 ms buffer that completes it. */
function expectTimeout(actualMs, expectedMs) {
	expect(actualMs).toBeGreaterThanOrEqual(expectedMs);
	expect(actualMs).toBeLessThanOrEqual(expectedMs + 100);
}

describe('the end-of-turn timeout', () => {
	it.each([
		['A2', 3000],
		['B1', 2500],
		['B2', 2000],
		['C1', 2000],
	])('at level %s lets the counterpart speak after %i ms', async (level, expectedMs) => {
		const call = await connectCall({ level });

		await call.speakLine();

		expectTimeout(await call.waitForState('counterpartSpeaking'), expectedMs);
	});

	it('overlaps transcription and generation', async () => {
		const call = await connectCall();

		await call.speakLine(USER_LINE, { silenceMs: 700 });

		expect(call.api.nextTurn).toHaveBeenCalledTimes(1);
		expect(call.getState()).toBe('userSpeaking');
	});

	it.each(['Yes, we can.', 'I think so.'])('is not extended after "%s"', async (text) => {
		const call = await connectCall();

		await call.speakLine(text);

		expectTimeout(await call.waitForState('counterpartSpeaking'), 2000);
	});

	it('is 1.5 s longer after a function word', async () => {
		const call = await connectCall();

		await call.speakLine('It depends on the');

		expectTimeout(await call.waitUntil(({ state }) => state !== 'userSpeaking'), 3500);
	});

	it('defers nextTurn after a function word until 1.5 s before it ends', async () => {
		const call = await connectCall();

		await call.speakLine('It depends on the');

		expectTimeout(await call.waitUntil(() => call.api.nextTurn.mock.calls.length === 1), 2000);
	});

	it('is extended by a transcript that arrives after the base timeout', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementation(() => call.respondAfter(2000, 'It depends on the'));

		await call.speakLine();

		expectTimeout(await call.waitForState('counterpartSpeaking'), 3500);
	});
});

describe('speech that resumes', () => {
	it('discards the pending reply', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockResolvedValueOnce({ text: 'Offer what?' });

		await call.speakLine('We can offer', { silenceMs: 1800 });
		await call.speakLine('ten percent.');
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, 'We can offer ten percent.', REPLY]);
	});

	it('uploads an open segment again whole', async () => {
		const call = await connectCall();

		await call.speakLine('We can offer', { silenceMs: 600 });
		await call.speakLine('ten percent.', { silenceMs: 3000 });

		expect(call.getUploadedTexts()).toEqual(['We can offer', 'We can offer ten percent.']);
	});

	it('uploads a closed segment once', async () => {
		const call = await connectCall();

		await call.speakLine('We can offer', { silenceMs: 1300 });
		await call.speakLine('ten percent.', { silenceMs: 3000 });

		expect(call.getUploadedTexts()).toEqual(['We can offer', 'ten percent.']);
	});

	it('continues the turn while the reply is late, without counting the wait', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockImplementationOnce(() => call.respondAfter(5000, REPLY));

		await call.speakLine('Ten percent.', { durationMs: 1000, silenceMs: 4000 });
		await call.speakLine('Or twelve.', { durationMs: 1000 });
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn()).toMatchObject({
			text: 'Ten percent. Or twelve.',
			speakingMs: matchDuration(2000),
			pauseCount: 0,
		});
	});
});

describe('finishTurn', () => {
	it('stops capture at once', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.finishTurn();

		expect(call.getState()).toBe('awaitingCounterpart');
		expect(call.microphone.isCapturing()).toBe(false);
	});

	it('waits only for the requests, even after a function word', async () => {
		const call = await connectCall();
		await call.speakLine('That is what it is for');

		call.finishTurn();

		expect(await call.waitForState('counterpartSpeaking')).toBe(800);
	});

	it('reuses the requests in flight on a double tap', async () => {
		const call = await connectCall();
		await call.speakLine(USER_LINE, { silenceMs: 700 });

		call.finishTurn();
		call.finishTurn();
		await call.waitForState('awaitingReply');

		expect(call.api.transcribe).toHaveBeenCalledTimes(1);
		expect(call.api.nextTurn).toHaveBeenCalledTimes(1);
		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE, REPLY]);
	});

	it.each([
		[0, true],
		[300, false],
	])('after %i ms of silence sets isTruncated to %s', async (silenceMs, isTruncated) => {
		const call = await connectCall();
		await call.speakLine(USER_LINE, { silenceMs });

		call.finishTurn();
		await call.waitForState('counterpartSpeaking');

		expect(call.getUserTurn().isTruncated).toBe(isTruncated);
	});

	it('is ignored before the user speaks', async () => {
		const call = await connectCall();

		call.finishTurn();

		expect(call.getSnapshot()).toMatchObject({ state: 'awaitingReply', isMicrophoneOpen: true });
	});
});

describe('a long turn', () => {
	it('is cut between two words before 30 s, and no audio is uploaded twice', async () => {
		const call = await connectCall();

		await call.speakLine(USER_LINE, { durationMs: 500 });
		await call.speakLine(USER_LINE, { durationMs: 34_500, silenceMs: 400 });

		const [firstWav, secondWav] = call.api.transcribe.mock.calls.map(([{ audio }]) =>
			Buffer.from(audio, 'base64')
		);
		const sampleCount = (firstWav.length + secondWav.length) / Int16Array.BYTES_PER_ELEMENT;
		expect(firstWav.readInt16LE(firstWav.length - Int16Array.BYTES_PER_ELEMENT)).toBe(0);
		expect(convertSamplesToMs(sampleCount)).toEqual(matchDuration(300 + 35_000 + 300));
	});

	it('ends after 90 s', async () => {
		const call = await connectCall();

		call.microphone.speakLine(USER_LINE, { durationMs: 95_000 });

		expect(await call.waitUntil(() => !call.microphone.isCapturing())).toEqual(matchDuration(90_000));
	});

	it('is interrupted at the first pause after 15 s at difficulty 10', async () => {
		const call = await connectCall({ difficulty: 10 });

		await call.speakLine(USER_LINE, { durationMs: 15_100, silenceMs: 600 });

		expect(call.microphone.isCapturing()).toBe(false);
		expect(call.api.nextTurn).toHaveBeenCalledWith(expect.objectContaining({ isInterrupting: true }));
	});

	it('is not interrupted at a pause that starts before 15 s', async () => {
		const call = await connectCall({ difficulty: 10 });

		await call.speakLine(USER_LINE, { durationMs: 14_900, silenceMs: 600 });

		expect(call.microphone.isCapturing()).toBe(true);
		expect(call.api.nextTurn).toHaveBeenCalledWith(expect.objectContaining({ isInterrupting: false }));
	});
});

describe('sound without words', () => {
	it('is not a turn, and starts the reply window again', async () => {
		const call = await connectCall();
		call.api.transcribe.mockResolvedValue({ text: '' });

		await call.speakLine();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING]);
		expect(call.api.nextTurn).not.toHaveBeenCalled();
		expect(call.getSnapshot().replyWindow.remainingMs).toBe(8000);
	});
});
