import { getCall, getCallDetail, getProfile } from '../../src/domain/records/selectors.js';
import { recoverInterruptedCalls } from '../../src/services/call/callRecovery.js';
import { createCallSession } from '../../src/services/call/callSession.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createCall, decodeUpload } from '../domain/call/callHarness.js';
import { createFakeAppState } from '../fakes/fakeAppState.js';
import { createFakeAudioSession } from '../fakes/fakeDeviceFeatures.js';
import { createFakeRecordings } from '../fakes/fakeRecordings.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';

export const UID = 'user-1';

function createStoredEngine({
	api,
	scenario,
	profile,
	createId,
	onLevel,
	clock,
	microphone,
	network,
	speech,
}) {
	const storage = createInMemoryStorage();
	const recordStore = createRecordStore({ storage, uid: UID });
	const services = {
		appState: createFakeAppState(),
		audioSession: createFakeAudioSession(),
		clock,
		errorReporter: { reportError: jest.fn() },
		microphone,
		network,
		random: { createId },
		recordings: createFakeRecordings({ clock }),
		speech,
	};
	const onDebriefDue = jest.fn();
	recordStore.saveRecord('profiles', profile);
	const callSession = createCallSession({ services, api, recordStore, scenario, onLevel, onDebriefDue });
	const { callId } = callSession;

	/** Discards what is only in memory, and resolves with the dependencies of a new launch with a working API. */
	async function relaunchApp() {
		await recordStore.closeStore();
		const nextRecordStore = createRecordStore({ storage, uid: UID });
		await nextRecordStore.loadLaunchRecords();
		const launch = {
			...services,
			api: { transcribe: jest.fn(async (request) => ({ text: decodeUpload(request) })) },
			recordStore: nextRecordStore,
			callId,
			onDebriefDue,
		};
		await recoverInterruptedCalls(launch);
		return launch;
	}

	return {
		...services,
		...callSession,
		recordStore,
		onDebriefDue,
		relaunchApp,
		getStoredCall: () => getCall(recordStore, callId),
		getStoredDetail: () => getCallDetail(recordStore, callId),
		getStoredProfile: () => getProfile(recordStore),
	};
}

/** Like `createCall`, with a call session in place of the bare engine. */
export function createStoredCall(options) {
	return createCall({ ...options, createEngine: createStoredEngine });
}

/** Returns a stored call whose greeting ended 1 s ago, after `mutedMs` of call time with the microphone muted. */
export async function connectStoredCall({ mutedMs = 0, ...options } = {}) {
	const call = createStoredCall(options);
	call.setMuted(true);
	call.startCall();
	await call.waitForState('awaitingReply');
	await call.advanceTime(mutedMs);
	call.setMuted(false);
	await call.advanceTime(1000);
	return call;
}
