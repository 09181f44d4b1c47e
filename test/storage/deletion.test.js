import { waitForDelay } from '../../src/domain/time/timeout.js';
import { exportData, exportPhrases } from '../../src/services/account/dataExport.js';
import { createCallRecordings } from '../../src/services/call/callRecordings.js';
import { fetchDebrief } from '../../src/services/debriefs.js';
import { buildCall, buildCallDetail, buildMistake, buildProfile } from '../support/recordBuilders.js';
import { launchSignedInPhone, relaunchPhone } from './phoneHarness.js';

const RECORDS = {
	profiles: [buildProfile()],
	calls: [buildCall({ status: 'processing' })],
	callDetails: [buildCallDetail()],
	mistakes: [buildMistake()],
};
const ONLY_THE_NEW_ACCOUNT = {
	authUsers: ['new uid'],
	documents: [],
	storageKeys: ['sciolto/session'],
	recordingPaths: [],
	sharedFiles: [],
	reminders: [],
	isOldUidStored: false,
};

/** Lists everything on the server and the phone, apart from the usage counts, which must survive a deletion. */
async function listRemainingData({ services, uid }) {
	const { backend, recordings, reminders, sharing, storage } = services;
	const documentPaths = backend.listDocumentPaths();
	const storageKeys = await storage.getAllKeys();
	const contents = await Promise.all([
		storage.multiGet(storageKeys),
		...documentPaths.map(backend.database.getDocument),
	]);

	return {
		authUsers: backend.listUserIds().map((userId) => (userId === uid ? 'old uid' : 'new uid')),
		documents: documentPaths.filter((path) => !path.startsWith('usage/')),
		storageKeys,
		recordingPaths: recordings.listPaths(),
		sharedFiles: sharing.sharedFiles,
		reminders: reminders.listReminders(),
		isOldUidStored: JSON.stringify([documentPaths, contents]).includes(uid),
	};
}

function requestDebrief({ services, api, recordStore }) {
	return fetchDebrief({ ...services, api, recordStore, callId: 'call-1' });
}

let phone;
let services;
let manager;

beforeEach(async () => {
	phone = await launchSignedInPhone({ records: RECORDS });
	({ services, manager } = phone);
});

describe('deleting all data', () => {
	it('leaves only a new, empty account', async () => {
		await requestDebrief(phone);
		await phone.sync.flushSyncQueue();
		await phone.recordStore.saveRecord('calls', buildCall({ id: 'queued' }));
		await phone.api.reportContent({ contentType: 'line', content: 'Hello.', reason: 'other' });
		await services.storage.setItem(`sciolto/${phone.uid}/unreadable/calls/call-9`, '{"ver');
		await services.storage.setItem(`sciolto/${phone.uid}/journal/current`, '{"ver');
		for (const path of ['call-1/turn-1.wav', 'call-1/segments/segment-1.wav', 'answer/latest.wav']) {
			await services.recordings.saveRecording(`${phone.uid}/${path}`, new Uint8Array(44));
		}
		await services.reminders.scheduleDatedReminder({ id: 'rehearsal-1' });
		await services.reminders.scheduleDailyReminder({ id: 'daily', hour: 8, minute: 30 });
		await services.sharing.shareFile({ fileName: 'export.json' });

		await manager.deleteAllData();

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it('also erases an account whose replacement was interrupted', async () => {
		await services.storage.setItem('sciolto/replaced-uid/calls/call-1', '{}');
		await services.recordings.saveRecording('replaced-uid/call-1/turn-1.wav', new Uint8Array(44));

		await manager.deleteAllData();

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it('keeps the records and the key on the phone until the server has confirmed', async () => {
		const keys = await services.storage.getAllKeys();
		const accountKey = await manager.readAccountKey();
		services.transport.setFault('deleteAllData', { code: 'unavailable' });

		await manager.deleteAllData();

		expect(await services.storage.getAllKeys()).toEqual(keys);
		expect(await manager.readAccountKey()).toBe(accountKey);
	});

	it.each([
		['api', 'deleteAllData'],
		['storage', 'multiRemove'],
		['recordings', 'deleteDirectory'],
		['secureStorage', 'deleteItemAsync'],
		['api', 'createSignInToken'],
	])('resumes at launch after %s.%s failed', async (serviceName, methodName) => {
		const error = new Error('Injected failure');
		jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(error);
		await manager.deleteAllData();
		const failedTask = manager.getSnapshot().task;

		await relaunchPhone(phone);

		expect(failedTask.error).toBe(error);
		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it('finishes when the server has already deleted the account and Firebase has lost its session', async () => {
		await phone.api.deleteAllData({});
		await services.auth.signOut();

		await manager.deleteAllData();

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});
});

describe('work in flight during a deletion', () => {
	async function deleteDuring(operation) {
		const settlement = Promise.allSettled([operation]);
		await jest.advanceTimersByTimeAsync(1000);
		await manager.deleteAllData();
		await jest.advanceTimersByTimeAsync(120_000);
		await settlement;
	}

	it('leaves nothing of a debrief', async () => {
		const analysis = await phone.api.buildDebrief({ ...buildCallDetail(), callId: 'call-1' });
		jest
			.spyOn(services.api, 'buildDebrief')
			.mockReturnValue(waitForDelay(services.clock, 5000).then(() => analysis));

		await deleteDuring(requestDebrief(phone));

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it('leaves nothing of an upload', async () => {
		services.backup.setFault('commitChanges', { delayMs: 5000 });

		await deleteDuring(phone.sync.flushSyncQueue());

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it('leaves nothing of a recording', async () => {
		const { saveTurnAudio } = createCallRecordings({ ...services, ...phone, callId: 'call-1' });
		const saveRecording = () => saveTurnAudio('turn-1', new Int16Array(160));

		await deleteDuring(waitForDelay(services.clock, 5000).then(saveRecording));

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it.each([
		['JSON', exportData],
		['CSV', exportPhrases],
	])('leaves nothing of a %s export', async (format, exportFile) => {
		jest
			.spyOn(services.storage, 'multiGet')
			.mockReturnValueOnce(waitForDelay(services.clock, 5000).then(() => []));

		await deleteDuring(exportFile({ ...services, ...phone }));

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});

	it('leaves no Auth user of a request that needs a new sign-in', async () => {
		services.transport.setFault('verifyEntitlement', { delayMs: 5000, code: 'unauthenticated' });

		await deleteDuring(phone.api.verifyEntitlement({}));

		expect(await listRemainingData(phone)).toEqual(ONLY_THE_NEW_ACCOUNT);
	});
});
