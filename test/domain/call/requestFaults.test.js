import { FILLER_LINES } from '../../../constants/counterpartLines.js';
import { createApiError, createPendingPromise } from '../../support/faults.js';
import { connectCall, createCall, GREETING, matchDuration, REPLY, USER_LINE } from './callHarness.js';

describe.each([
	['transcribe', USER_LINE],
	['nextTurn', REPLY],
])('a slow or failing %s', (operationName, responseText) => {
	it('starts a filler line after 6 s, with the microphone closed', async () => {
		const call = await connectCall();
		call.api[operationName].mockImplementation(createPendingPromise);

		await call.speakLine();

		expect(await call.waitUntil(call.speech.isSpeaking)).toEqual(matchDuration(6000));
		expect(call.microphone.isCapturing()).toBe(false);
	});

	it('gets one filler line, which is not a turn', async () => {
		const call = await connectCall();
		call.api[operationName]
			.mockImplementationOnce(createPendingPromise)
			.mockImplementationOnce(() => call.respondAfter(11_000, responseText));

		await call.speakLine();
		await call.waitForState('awaitingReply');

		expect(call.getSpokenTexts()).toEqual([GREETING, FILLER_LINES[0], REPLY]);
		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE, REPLY]);
	});

	it('recovers on the third attempt', async () => {
		const call = await connectCall();
		const error = createApiError('unavailable');
		call.api[operationName].mockRejectedValueOnce(error).mockRejectedValueOnce(error);

		await call.speakLine();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE, REPLY]);
	});

	it('gets three attempts after a speculative one that failed', async () => {
		const call = await connectCall();
		call.api[operationName].mockRejectedValue(createApiError('unavailable'));

		await call.speakLine();
		await call.waitForResult();

		expect(call.api[operationName]).toHaveBeenCalledTimes(4);
	});

	it('is reported as late after 12 s', async () => {
		const call = await connectCall();
		call.api[operationName].mockImplementation(createPendingPromise);

		await call.speakLine();

		expect(await call.waitUntil(({ isReplyLate }) => isReplyLate)).toEqual(matchDuration(12_000));
	});

	it('fails the call after three attempts that time out', async () => {
		const call = await connectCall();
		call.api[operationName].mockImplementation(createPendingPromise);

		await call.speakLine();
		await call.waitForResult();

		expect(call.api[operationName]).toHaveBeenCalledTimes(3);
		expect(call.getSnapshot().result).toMatchObject({
			outcome: 'failed',
			error: { code: 'deadline-exceeded' },
		});
	});

	it.each(['invalid-argument', 'permission-denied', 'resource-exhausted', 'failed-precondition'])(
		'is not retried after %s',
		async (code) => {
			const call = await connectCall();
			call.api[operationName].mockRejectedValue(createApiError(code));

			await call.speakLine();
			await call.waitForResult();

			expect(call.api[operationName]).toHaveBeenCalledTimes(1);
			expect(call.getSnapshot().result).toMatchObject({ outcome: 'failed', error: { code } });
		}
	);
});

describe('the details of a server error', () => {
	async function startCallWithError(details) {
		const call = createCall();
		call.api.nextTurn.mockRejectedValueOnce(Object.assign(createApiError('internal'), { details }));
		call.startCall();
		await call.advanceTime(0);
		return call;
	}

	it.each([{ isRetryable: false }, { retryAfterMs: 60_000 }])(
		'fail the call at once with %j',
		async (details) => {
			const call = await startCallWithError(details);

			expect(call.getSnapshot().result.outcome).toBe('failed');
		}
	);

	it('delay the next attempt by retryAfterMs', async () => {
		const call = await startCallWithError({ retryAfterMs: 3000 });

		expect(await call.waitUntil(() => call.api.nextTurn.mock.calls.length === 2)).toBe(3000);
	});
});

describe('a slow greeting', () => {
	it('gets a filler line after 6 s', async () => {
		const call = createCall();
		call.api.nextTurn.mockImplementation(createPendingPromise);

		call.startCall();

		expect(await call.waitUntil(call.speech.isSpeaking)).toBe(6000);
	});
});

describe('a lost network', () => {
	it('loses no word when it lasts 3.5 s early in a turn', async () => {
		const call = await connectCall();
		await call.speakLine('We can offer ten percent.');
		call.network.setOnline(false);
		await call.advanceTime(1500);
		await call.speakLine('That is for two years.', { durationMs: 1500, silenceMs: 500 });
		call.network.setOnline(true);

		await call.speakLine('Support is included.', { durationMs: 12_000 });
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([
			GREETING,
			'We can offer ten percent. That is for two years. Support is included.',
			REPLY,
		]);
	});

	it('pauses the call only when the reply is due', async () => {
		const call = await connectCall();
		call.network.setOnline(false);

		await call.speakLine(USER_LINE, { silenceMs: 1900 });
		expect(call.getState()).toBe('userSpeaking');

		await call.advanceTime(300);
		expect(call.getSnapshot()).toMatchObject({ pause: { reason: 'offline' }, canResume: false });
	});

	it('pauses a call that is already waiting for the reply', async () => {
		const call = await connectCall();
		await call.speakLine();
		call.finishTurn();

		call.network.setOnline(false);

		expect(call.getSnapshot().pause.reason).toBe('offline');
	});

	it('does not fail the call when it returns before a sheet is closed', async () => {
		const call = await connectCall();
		await call.speakLine();
		call.finishTurn();
		call.setHeld(true);
		call.network.setOnline(false);
		await call.advanceTime(1000);

		call.network.setOnline(true);
		call.setHeld(false);
		await call.advanceTime(1000);

		expect(call.getSpokenTexts()).toEqual([GREETING, REPLY]);
	});

	it('does not fail the call when it returns before the filler line ends', async () => {
		const call = await connectCall();
		call.api.transcribe.mockImplementationOnce(() => call.respondAfter(6100, USER_LINE));
		await call.speakLine();
		call.finishTurn();
		await call.advanceTime(6050);
		call.network.setOnline(false);
		await call.advanceTime(200);

		call.network.setOnline(true);
		await call.advanceTime(4000);

		expect(call.getSpokenTexts()).toEqual([GREETING, FILLER_LINES[0], REPLY]);
	});
});

describe('a reply that arrives during the filler line', () => {
	it('waits for that line to finish', async () => {
		const call = await connectCall();
		const playUtterance = jest.spyOn(call.speech, 'playUtterance');
		call.api.nextTurn.mockImplementation(() => call.respondAfter(6000, REPLY));

		await call.speakLine();
		await call.waitForState('awaitingReply');

		const outcomes = await Promise.all(playUtterance.mock.results.map((result) => result.value));
		expect(outcomes).toEqual(['finished', 'finished']);
	});
});

describe('a discarded reply', () => {
	it('is not retried', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockRejectedValue(createApiError('unavailable'));

		await call.speakLine('We can offer', { silenceMs: 700 });
		await call.speakLine('ten percent.', { durationMs: 5000 });

		expect(call.api.nextTurn).toHaveBeenCalledTimes(1);
	});

	it('does not fail the call', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockRejectedValueOnce(createApiError('failed-precondition'));

		await call.speakLine('We can offer', { silenceMs: 1000 });
		await call.speakLine('ten percent.');
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING, 'We can offer ten percent.', REPLY]);
	});
});

describe('a failed call', () => {
	it('has no turns when the greeting fails', async () => {
		const call = createCall();
		call.api.nextTurn.mockRejectedValue(createApiError('unavailable'));

		call.startCall();
		await call.waitForResult();

		expect(call.getSnapshot().result.outcome).toBe('failed');
		expect(call.turns).toEqual([]);
	});

	it('keeps the turn that got no reply', async () => {
		const call = await connectCall();
		call.api.nextTurn.mockRejectedValue(createApiError('unavailable'));

		await call.speakLine();
		await call.waitForResult();

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE]);
	});

	it.each([
		['an open', 700],
		['a closed', 1500],
	])('keeps the text of %s segment when a later transcription fails', async (_, silenceMs) => {
		const call = await connectCall();
		await call.speakLine('We can offer', { durationMs: 2000, silenceMs });
		call.api.transcribe.mockRejectedValue(createApiError('unavailable'));

		await call.speakLine('ten percent.');
		await call.waitForResult();

		expect(call.getUserTurn()).toMatchObject({
			text: 'We can offer',
			pendingSegments: [expect.anything()],
		});
	});
});
