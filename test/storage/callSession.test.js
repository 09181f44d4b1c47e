import { GREETING, REPLY, USER_LINE } from '../domain/call/callHarness.js';
import { buildCall } from '../support/recordBuilders.js';
import { connectStoredCall, createStoredCall, UID } from './callSessionHarness.js';

const WAV_HEADER_BYTE_COUNT = 44;

async function completeExchange(call, text) {
	await call.speakLine(text);
	await call.waitForState('awaitingReply');
}

async function endCall(call) {
	call.endCall();
	await call.waitForResult();
	await call.advanceTime(0);
}

function listStoredTexts(call) {
	return call.getStoredDetail().turns.map((turn) => turn.text);
}

/** Stores `callCount` earlier calls with a recording each. 'earlier-0' is the oldest. */
async function addRecordedCalls({ recordStore, recordings }, callCount, fields) {
	for (let index = 0; index < callCount; index += 1) {
		const startedAt = `1969-12-${10 + index}T08:00:00.000Z`;
		const callRecord = buildCall({ id: `earlier-${index}`, startedAt, ...fields });
		await recordStore.saveRecord('calls', callRecord);
		await recordings.saveRecording(`${UID}/${callRecord.id}/turn-1.wav`, new Uint8Array());
	}
}

describe('the records of a call', () => {
	it('hold each finished turn while the call is live', async () => {
		const call = await connectStoredCall();

		await completeExchange(call);

		expect(call.getStoredCall().status).toBe('live');
		expect(listStoredTexts(call)).toEqual([GREETING, USER_LINE, REPLY]);
	});

	it('hold one turn, and no removed line, after a false endpoint', async () => {
		const call = await connectStoredCall();
		await completeExchange(call);

		call.continueTurn();
		await call.advanceTime(1000);
		await completeExchange(call, 'For two years.');

		expect(listStoredTexts(call)).toEqual([GREETING, `${USER_LINE} For two years.`, REPLY]);
	});

	it('hold no turn for a sound without words', async () => {
		const call = await connectStoredCall();

		await completeExchange(call, '');

		expect(listStoredTexts(call)).toEqual([GREETING]);
	});

	it('hold a lookup, which counts as a hint', async () => {
		const call = await connectStoredCall();
		const lookup = { italian: 'acconto', english: 'down payment', example: null };

		call.recordLookup(lookup);

		expect(call.getStoredDetail()).toMatchObject({
			hintCount: 1,
			lookups: [{ ...lookup, contextLine: GREETING }],
		});
	});

	it('count a prompt that follows the last turn', async () => {
		const call = await connectStoredCall();
		await call.waitForState('counterpartSpeaking');

		await endCall(call);

		expect(call.getStoredCall().metrics.hesitations).toBe(1);
	});

	it('hold the text and audio of speech in progress at the end', async () => {
		const call = await connectStoredCall();
		await call.advanceTime(call.microphone.speakLine(USER_LINE) / 2);

		await endCall(call);

		expect(call.getStoredDetail().turns.at(-1)).toMatchObject({
			text: USER_LINE,
			audioPath: expect.any(String),
		});
	});

	it('do not exist when nothing was said', async () => {
		const call = createStoredCall();
		call.startCall();

		await endCall(call);

		expect(call.getStoredCall()).toBeNull();
		expect(call.getStoredDetail()).toBeNull();
	});
});

describe('the debrief', () => {
	it('is due once when a call of 2 minutes ends', async () => {
		const call = await connectStoredCall({ mutedMs: 120_000 });

		await endCall(call);

		expect(call.onDebriefDue.mock.calls).toEqual([[call.callId]]);
	});

	it('is due when the last turn was at 01:39 and a pause at 02:20 expires', async () => {
		const call = await connectStoredCall({ mutedMs: 90_000 });
		await completeExchange(call);
		call.setMuted(true);
		await call.advanceTime(140_000 - call.getElapsedMs());

		call.pauseCall();
		await call.advanceTime(300_000);

		expect(call.getStoredCall()).toMatchObject({ status: 'processing', durationSec: 140 });
		expect(call.onDebriefDue).toHaveBeenCalledTimes(1);
	});
});

describe('the profile', () => {
	it('keeps the 0.5 s that a false endpoint adds to the timeout', async () => {
		const call = await connectStoredCall();
		await completeExchange(call);

		call.continueTurn();
		await endCall(call);

		expect(call.getStoredProfile().endOfTurnExtensionMs).toBe(500);
	});

	it.each([
		[1000, 750],
		[0, 0],
	])('goes from an extension of %i ms to %i ms after a call without one', async (extensionMs, expectedMs) => {
		const call = await connectStoredCall({ endOfTurnExtensionMs: extensionMs });

		await endCall(call);

		expect(call.getStoredProfile().endOfTurnExtensionMs).toBe(expectedMs);
	});
});

describe('the audio session', () => {
	it('is held from the start to the end of the call', async () => {
		const call = createStoredCall();

		call.startCall();
		expect(call.audioSession.isHeld()).toBe(true);

		call.endCall();
		expect(call.audioSession.isHeld()).toBe(false);
	});

	it('pauses the call when it is interrupted, and is released', async () => {
		const call = await connectStoredCall();

		call.audioSession.interruptSession();

		expect(call.getState()).toBe('paused');
		expect(call.audioSession.isHeld()).toBe(false);
	});

	it('is acquired again on resuming', async () => {
		const call = await connectStoredCall();
		call.audioSession.interruptSession();

		call.resumeCall();

		expect(call.audioSession.isHeld()).toBe(true);
	});
});

describe('the recordings', () => {
	it("hold only the user's turns after the call, under the uid and the call id", async () => {
		const call = await connectStoredCall();
		await completeExchange(call);

		await endCall(call);

		const { turns } = call.getStoredDetail();
		const expectedPath = `${UID}/${call.callId}/${turns[1].id}.wav`;
		expect(turns.map((turn) => turn.audioPath)).toEqual([null, expectedPath, null]);
		expect(call.recordings.listPaths()).toEqual([expectedPath]);
	});

	it('have a normalized gain', async () => {
		const call = await connectStoredCall();

		await completeExchange(call);

		const wavBytes = await call.recordings.readRecording(call.getStoredDetail().turns[1].audioPath);
		const samples = new Int16Array(wavBytes.buffer, WAV_HEADER_BYTE_COUNT);
		expect(samples.some((sample) => sample > 29_000)).toBe(true);
	});

	it('lose no text when they cannot be written', async () => {
		const call = await connectStoredCall();
		jest.spyOn(call.recordings, 'saveRecording').mockRejectedValue(new Error('The disk is full'));

		await completeExchange(call);

		expect(call.getStoredDetail().turns[1]).toMatchObject({ text: USER_LINE, audioPath: null });
	});

	it.each([
		{ earlierCallCount: 9, oldestRetainedId: 'earlier-0' },
		{ earlierCallCount: 10, oldestRetainedId: 'earlier-1' },
	])(
		'are kept for 10 calls after $earlierCallCount earlier ones',
		async ({ earlierCallCount, oldestRetainedId }) => {
			const call = await connectStoredCall();
			await addRecordedCalls(call, earlierCallCount);
			await completeExchange(call);

			await endCall(call);

			const recordedCallIds = await call.recordings.listEntries(UID);
			expect(recordedCallIds).toHaveLength(10);
			expect(recordedCallIds[0]).toBe(oldestRetainedId);
		}
	);

	it('are kept for an older call that awaits its debrief', async () => {
		const call = await connectStoredCall();
		await addRecordedCalls(call, 10, { status: 'processing' });

		await endCall(call);

		expect(await call.recordings.listEntries(UID)).toContain('earlier-0');
	});
});
