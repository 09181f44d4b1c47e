import { buildSave } from '../../src/domain/records/changes.js';
import { createCallSession } from '../../src/services/call/callSession.js';
import { settleLiveCalls } from '../../src/services/call/liveCalls.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createFakeMicrophone } from '../fakes/fakeMicrophone.js';
import { createFakeRecordings } from '../fakes/fakeRecordings.js';
import { createFakeSpeech } from '../fakes/fakeSpeech.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import {
	buildCall,
	buildCallDetail,
	buildProfile,
	buildScenario,
	buildTurn,
} from '../support/recordBuilders.js';

const UID = 'user-1';
const START_TIME = '2027-01-08T09:00:00.000Z';
const USER_LINE = 'I am calling about the renewal.';
const WAV_HEADER_BYTE_COUNT = 44;

function createHarness() {
	const clock = createVirtualClock(Date.parse(START_TIME));
	const recordStore = createRecordStore({ storage: createInMemoryStorage(), uid: UID });
	let idCount = 0;
	const services = {
		clock,
		microphone: createFakeMicrophone({ clock }),
		random: { createId: () => `id-${++idCount}` },
		recordings: createFakeRecordings({ clock }),
		speech: createFakeSpeech({ clock }),
	};
	const api = {
		nextTurn: async () => ({ text: 'Go on.' }),
		suggestReply: async () => ({ text: 'What I can offer is…' }),
		transcribe: async () => ({ text: USER_LINE }),
	};
	const session = createCallSession({
		services,
		api,
		recordStore,
		scenario: buildScenario(),
		profile: buildProfile(),
		onLevel: () => {},
	});
	return {
		...services,
		session,
		recordStore,
		getDetail: () => recordStore.getRecord('callDetails', session.callId),
	};
}

async function playGreeting({ session, clock }) {
	session.startCall();
	await clock.advanceTime(2000);
}

async function playFirstExchange(harness) {
	await playGreeting(harness);
	await harness.clock.advanceTime(harness.microphone.speakLine(USER_LINE) + 4000);
}

async function endCall({ session, clock }) {
	session.endCall();
	await clock.advanceTime(0);
}

/** Stores `callCount` earlier calls with a recording each. 'earlier-0' is the oldest. */
async function addRecordedCalls({ recordStore, recordings }, callCount) {
	for (let index = 0; index < callCount; index += 1) {
		const call = buildCall({ id: `earlier-${index}`, startedAt: `2026-12-${10 + index}T08:00:00.000Z` });
		await recordStore.saveRecord('calls', call);
		await recordings.saveRecording(`${UID}/${call.id}/turn-1.wav`, new Uint8Array());
	}
}

describe('createCallSession', () => {
	it('stores each finished turn while the call is live', async () => {
		const harness = createHarness();

		await playFirstExchange(harness);

		expect(harness.recordStore.getRecords('calls')).toMatchObject([
			{ status: 'live', startedAt: START_TIME },
		]);
		expect(harness.getDetail().turns.map((turn) => turn.text)).toEqual(['Go on.', USER_LINE, 'Go on.']);
	});

	it('stores the prompt and hint counts with a turn', async () => {
		const harness = createHarness();
		await playGreeting(harness);
		harness.session.requestHint();
		await harness.clock.advanceTime(8000);

		await harness.clock.advanceTime(harness.microphone.speakLine(USER_LINE) + 4000);

		expect(harness.getDetail()).toMatchObject({ silencePromptCount: 1, hintCount: 1 });
	});

	it('stores a prompt that follows the last turn when the call ends', async () => {
		const harness = createHarness();
		await playGreeting(harness);
		await harness.clock.advanceTime(8000);

		await endCall(harness);

		expect(harness.recordStore.getRecords('calls')).toMatchObject([{ metrics: { hesitations: 1 } }]);
	});

	it('stores the text and audio of speech in progress when the call ends', async () => {
		const harness = createHarness();
		await playGreeting(harness);
		await harness.clock.advanceTime(harness.microphone.speakLine(USER_LINE) / 2);

		await endCall(harness);

		expect(harness.getDetail().turns.at(-1)).toMatchObject({
			text: USER_LINE,
			audioPath: expect.any(String),
		});
	});

	it('leaves no record when nothing was said', async () => {
		const harness = createHarness();
		harness.session.startCall();

		await endCall(harness);

		expect(harness.recordStore.getRecords('calls')).toEqual([]);
		expect(harness.getDetail()).toBeNull();
	});

	it('records only the user, under the uid, the call id and the turn id', async () => {
		const harness = createHarness();

		await playFirstExchange(harness);

		const { id: callId, turns } = harness.getDetail();
		const expectedPath = `${UID}/${callId}/${turns[1].id}.wav`;
		expect(turns.map((turn) => turn.audioPath)).toEqual([null, expectedPath, null]);
		expect(harness.recordings.listPaths()).toEqual([expectedPath]);
	});

	it('normalizes the gain of a recording', async () => {
		const harness = createHarness();

		await playFirstExchange(harness);

		const wavBytes = harness.recordings.readRecording(harness.getDetail().turns[1].audioPath);
		const samples = new Int16Array(wavBytes.buffer, WAV_HEADER_BYTE_COUNT);
		expect(samples.some((sample) => sample > 29_000)).toBe(true);
	});

	it('keeps a turn whose recording cannot be written', async () => {
		const harness = createHarness();
		jest.spyOn(harness.recordings, 'saveRecording').mockRejectedValue(new Error('The disk is full'));

		await playFirstExchange(harness);

		expect(harness.getDetail().turns[1]).toMatchObject({ text: USER_LINE, audioPath: null });
	});

	it.each([
		{ earlierCallCount: 9, oldestRetainedId: 'earlier-0' },
		{ earlierCallCount: 10, oldestRetainedId: 'earlier-1' },
	])(
		'retains the recordings of 10 calls after $earlierCallCount earlier ones',
		async ({ earlierCallCount, oldestRetainedId }) => {
			const harness = createHarness();
			await addRecordedCalls(harness, earlierCallCount);
			await playFirstExchange(harness);

			await endCall(harness);

			const recordedCallIds = await harness.recordings.listEntries(UID);
			expect(recordedCallIds).toHaveLength(10);
			expect(recordedCallIds[0]).toBe(oldestRetainedId);
		}
	);
});

describe('settleLiveCalls', () => {
	async function settleCall(call, detail) {
		const harness = createHarness();
		await harness.recordStore.applyChanges([
			buildSave('calls', call),
			{ collection: 'callDetails', id: call.id, record: detail },
		]);
		await settleLiveCalls(harness);
		return harness.recordStore.getRecord('calls', call.id);
	}

	it.each([
		{ endMs: 119_999, status: 'abandoned', durationSec: 119, endedAt: '2027-01-08T09:01:59.999Z' },
		{ endMs: 120_000, status: 'processing', durationSec: 120, endedAt: '2027-01-08T09:02:00.000Z' },
	])(
		'gives status $status to a call whose last turn ends at $endMs ms',
		async ({ endMs, ...expectedFields }) => {
			const detail = buildCallDetail({ turns: [buildTurn({ endMs })] });

			const call = await settleCall(buildCall({ status: 'live', startedAt: START_TIME }), detail);

			expect(call).toMatchObject(expectedFields);
		}
	);

	it.each([
		['no turn', buildCallDetail({ turns: [] })],
		['no detail record', null],
	])('deletes a live call with %s', async (description, detail) => {
		const call = await settleCall(buildCall({ status: 'live' }), detail);

		expect(call).toBeNull();
	});

	it('does not change a call that has ended', async () => {
		const call = await settleCall(buildCall(), buildCallDetail());

		expect(call).toEqual(buildCall());
	});
});
