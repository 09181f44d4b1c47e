import { convertSamplesToMs } from '../../src/domain/audio/pcm.js';
import { decodeWav } from '../../src/domain/audio/wav.js';
import { buildSave } from '../../src/domain/records/changes.js';
import { getCall, loadCallDetail } from '../../src/domain/records/selectors.js';
import { transcribePendingTurns } from '../../src/services/call/callRecovery.js';
import { GREETING, matchDuration, USER_LINE } from '../domain/call/callHarness.js';
import { createApiError, createPendingPromise } from '../support/faults.js';
import { buildCall, buildCallDetail, buildTurn } from '../support/recordBuilders.js';
import { connectStoredCall, createStoredCall, UID } from './callSessionHarness.js';

const START_TIME = '2027-01-08T09:00:00.000Z';

async function recoverCall(callRecord, detail) {
	const call = createStoredCall();
	await call.recordStore.applyChanges([
		buildSave('calls', callRecord),
		{ collection: 'callDetails', id: callRecord.id, record: detail },
	]);
	const { recordStore } = await call.relaunchApp();
	return getCall(recordStore, callRecord.id);
}

/** Terminates the app at 02:12, while `operationName` hangs after an answer that started before 02:00. */
async function terminateWhileWaiting(operationName) {
	const call = await connectStoredCall({ mutedMs: 115_000 });
	call.api[operationName].mockImplementation(createPendingPromise);
	await call.speakLine(USER_LINE, { durationMs: 10_000 });
	await call.advanceTime(132_000 - call.getElapsedMs());
	return call.relaunchApp();
}

function listSegmentPaths({ recordings }) {
	return recordings.listPaths().filter((path) => path.includes('/segments/'));
}

async function loadTurns({ recordStore, callId }) {
	return (await loadCallDetail(recordStore, callId)).turns;
}

describe('recoverInterruptedCalls', () => {
	it.each([
		{ endMs: 119_999, status: 'abandoned', durationSec: 119, endedAt: '2027-01-08T09:01:59.999Z' },
		{ endMs: 120_000, status: 'processing', durationSec: 120, endedAt: '2027-01-08T09:02:00.000Z' },
	])(
		'gives status $status to a call whose last turn ends at $endMs ms',
		async ({ endMs, ...expectedFields }) => {
			const liveCall = buildCall({ status: 'live', startedAt: START_TIME, durationSec: 0 });

			const callRecord = await recoverCall(liveCall, buildCallDetail({ turns: [buildTurn({ endMs })] }));

			expect(callRecord).toMatchObject(expectedFields);
		}
	);

	it.each([
		['no turn', buildCallDetail({ turns: [] })],
		['no detail record', null],
	])('deletes a live call with %s', async (_, detail) => {
		expect(await recoverCall(buildCall({ status: 'live' }), detail)).toBeNull();
	});

	it('does not change a call that has ended', async () => {
		expect(await recoverCall(buildCall(), buildCallDetail())).toEqual(buildCall());
	});

	it('keeps the answer that awaited its reply, and asks for the debrief', async () => {
		const launch = await terminateWhileWaiting('nextTurn');

		expect(await loadTurns(launch)).toMatchObject([{ text: GREETING }, { text: USER_LINE }]);
		expect(launch.onDebriefDue.mock.calls).toEqual([[launch.callId]]);
	});

	it('gives that answer a recording, with 300 ms on each side', async () => {
		const launch = await terminateWhileWaiting('nextTurn');

		const [, { audioPath }] = await loadTurns(launch);

		const samples = decodeWav(await launch.recordings.readRecording(audioPath));
		expect(convertSamplesToMs(samples.length)).toEqual(matchDuration(10_600));
	});

	it('keeps the call time of a pause during which the app was terminated', async () => {
		const call = await connectStoredCall();
		call.setMuted(true);
		await call.advanceTime(140_000 - call.getElapsedMs());
		call.appState.setState('background');

		const { recordStore } = await call.relaunchApp();

		expect(getCall(recordStore, call.callId)).toMatchObject({ status: 'processing', durationSec: 140 });
	});
});

describe('transcribePendingTurns', () => {
	it('turns the stored audio into text and metrics, and deletes it', async () => {
		const launch = await terminateWhileWaiting('transcribe');

		await transcribePendingTurns(launch);

		expect((await loadTurns(launch))[1]).toMatchObject({ text: USER_LINE, pendingSegments: [] });
		expect(getCall(launch.recordStore, launch.callId).metrics.wordCount).toBe(5);
		expect(listSegmentPaths(launch)).toEqual([]);
	});

	it('transcribes a segment that did not fit on a full disk', async () => {
		const call = await connectStoredCall();
		jest.spyOn(call.recordings, 'saveRecording').mockRejectedValue(new Error('The disk is full'));
		call.network.setOnline(false);
		await call.speakLine();
		call.endCall();
		await call.waitForResult();
		call.network.setOnline(true);

		await Promise.all([transcribePendingTurns(call), call.advanceTime(1000)]);

		expect(call.getStoredDetail().turns[1]).toMatchObject({ text: USER_LINE, pendingSegments: [] });
	});

	it('removes a turn that has no words', async () => {
		const launch = await terminateWhileWaiting('transcribe');
		launch.api.transcribe.mockResolvedValue({ text: '' });

		await transcribePendingTurns(launch);

		expect(await loadTurns(launch)).toMatchObject([{ text: GREETING }]);
	});

	it('rejects while offline', async () => {
		const launch = await terminateWhileWaiting('transcribe');
		launch.network.setOnline(false);
		launch.api.transcribe.mockRejectedValue(createApiError('internal'));

		await expect(transcribePendingTurns(launch)).rejects.toMatchObject({ code: 'internal' });
	});

	it('keeps the audio that the server refuses, and leaves its turn out of the metrics', async () => {
		const launch = await terminateWhileWaiting('transcribe');
		launch.api.transcribe.mockRejectedValue(createApiError('resource-exhausted'));

		await transcribePendingTurns(launch);

		expect((await loadTurns(launch))[1].pendingSegments).toHaveLength(1);
		expect(listSegmentPaths(launch)).toHaveLength(1);
		expect(getCall(launch.recordStore, launch.callId).metrics.avgLatencyMs).toBe(0);
	});

	it('leaves a segment pending when its file is missing', async () => {
		const launch = await terminateWhileWaiting('transcribe');
		await launch.recordings.deleteDirectory(UID);

		await transcribePendingTurns(launch);

		expect((await loadTurns(launch))[1].pendingSegments).toHaveLength(1);
	});
});
