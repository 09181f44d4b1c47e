import { buildCall, buildMistake, buildProfile } from '../support/recordBuilders.js';
import { createTestServices } from '../support/testServices.js';
import {
	launchSecondPhone,
	launchPhone,
	launchSignedInPhone,
	recoverOnSecondPhone,
	relaunchPhone,
} from './phoneHarness.js';

async function backUpAccount(records = { calls: [buildCall()] }) {
	const phone = await launchSignedInPhone({ records });
	await phone.sync.flushSyncQueue();
	return { ...phone, accountKey: await phone.manager.readAccountKey() };
}

function getRecordStore(manager) {
	return manager.getSnapshot().account.recordStore;
}

describe('signing in', () => {
	it('downloads nothing for a new key, also after a failed first attempt', async () => {
		const { services, manager } = await launchPhone(createTestServices());
		const listDocuments = jest.spyOn(services.backup, 'listDocuments');
		services.network.setOnline(false);
		await expect(manager.signIn()).rejects.toMatchObject({ code: 'internal' });
		services.network.setOnline(true);

		await manager.signIn();

		expect(listDocuments).not.toHaveBeenCalled();
	});

	it('restores the backup after a reinstall that kept the key', async () => {
		const phone = await backUpAccount();
		await phone.services.storage.multiRemove(await phone.services.storage.getAllKeys());
		const { manager } = await relaunchPhone(phone);

		await manager.signIn();

		expect(getRecordStore(manager).getRecords('calls')).toEqual([buildCall()]);
	});

	it('keeps local saves and deletions when the account session is unreadable', async () => {
		const phone = await backUpAccount({ calls: [buildCall(), buildCall({ id: 'call-2' })] });
		await phone.recordStore.saveRecord('calls', buildCall({ score: 90 }));
		await phone.recordStore.deleteRecord('calls', 'call-2');
		await phone.services.storage.setItem('sciolto/session', '{"ver');
		const { manager } = await relaunchPhone(phone);

		await manager.signIn();

		expect(getRecordStore(manager).getRecords('calls')).toEqual([buildCall({ score: 90 })]);
	});
});

describe('signing out', () => {
	it('keeps the account open while it has changes that could not be stored', async () => {
		const { services, manager, recordStore } = await launchSignedInPhone();
		jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('The storage is full'));
		await recordStore.saveRecord('calls', buildCall());

		await expect(manager.signOut()).rejects.toMatchObject({ code: 'storage-write-failed' });

		expect(getRecordStore(manager).getRecords('calls')).toEqual([buildCall()]);
	});
});

describe('recovering an account', () => {
	it.each([100, 101])('downloads all of %i records', async (length) => {
		const mistakes = Array.from({ length }, (value, index) => buildMistake({ id: `mistake-${index}` }));

		const { recordStore } = await recoverOnSecondPhone(await backUpAccount({ mistakes }));

		await recordStore.loadCollection('mistakes');
		expect(recordStore.getRecords('mistakes')).toHaveLength(length);
	});

	it('queues no upload of what it downloaded', async () => {
		const { recordStore } = await recoverOnSecondPhone(await backUpAccount());

		expect(recordStore.listSyncEntries()).toEqual([]);
	});

	it('keeps only the newer of two profiles', async () => {
		const newerProfile = buildProfile({ id: 'profile-2', createdAt: '2027-01-08T08:30:00.000Z' });

		const { recordStore } = await recoverOnSecondPhone(
			await backUpAccount({ profiles: [buildProfile(), newerProfile] })
		);

		expect(recordStore.getRecords('profiles')).toEqual([newerProfile]);
	});

	it('stores a document of a later format version as an unreadable record', async () => {
		const firstPhone = await backUpAccount();
		const { database } = firstPhone.services.backend;
		await database.setDocument(`users/${firstPhone.uid}/calls/call-2`, {
			version: 3,
			json: '{"id":"call-2"}',
		});

		const { recordStore } = await recoverOnSecondPhone(firstPhone);

		expect(recordStore.isUnreadable('calls', 'call-2')).toBe(true);
	});

	it('opens no account until the download is complete, and resumes it at launch', async () => {
		const firstPhone = await backUpAccount();
		const secondPhone = await launchSecondPhone(firstPhone);
		secondPhone.services.backup.setFault('listDocuments', { code: 'unavailable' });
		await secondPhone.manager.recoverAccount(firstPhone.accountKey);
		const interruptedSnapshot = secondPhone.manager.getSnapshot();
		secondPhone.services.backup.setFault('listDocuments', null);

		const { recordStore } = await relaunchPhone(secondPhone);

		expect(interruptedSnapshot.account).toBeNull();
		expect(recordStore.getRecords('calls')).toEqual([buildCall()]);
	});

	it('opens no account when the download cannot be stored', async () => {
		const firstPhone = await backUpAccount();
		const { services, manager } = await launchSecondPhone(firstPhone);
		jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('The storage is full'));

		await manager.recoverAccount(firstPhone.accountKey);

		expect(manager.getSnapshot()).toMatchObject({ account: null, task: { error: expect.any(Error) } });
	});

	it('requests no further page after the account session stops', async () => {
		const firstPhone = await backUpAccount();
		const { services, manager } = await launchSecondPhone(firstPhone);
		const listDocuments = jest.spyOn(services.backup, 'listDocuments');
		services.backup.setFault('listDocuments', { delayMs: 1000 });
		Promise.allSettled([manager.recoverAccount(firstPhone.accountKey)]);
		await jest.advanceTimersByTimeAsync(500);

		await manager.stopAccountSession();
		await jest.advanceTimersByTimeAsync(60_000);

		expect(listDocuments).toHaveBeenCalledTimes(1);
	});

	it('erases the account that it replaces from the phone', async () => {
		const firstPhone = await backUpAccount();
		const { services, manager } = await launchSecondPhone(firstPhone);
		await manager.signIn();
		await getRecordStore(manager).saveRecord('profiles', buildProfile());

		await manager.recoverAccount(firstPhone.accountKey);

		const keys = await services.storage.getAllKeys();
		expect(keys.filter((key) => !key.includes(firstPhone.uid))).toEqual(['sciolto/session']);
		expect(await manager.readAccountKey()).toBe(firstPhone.accountKey);
	});

	it('is not undone by an earlier sign-in that finishes late', async () => {
		const firstPhone = await backUpAccount();
		const { services, manager } = await launchSecondPhone(firstPhone);
		services.transport.setFault('createSignInToken', { delayMs: 20_000 });
		manager.signIn();
		await jest.advanceTimersByTimeAsync(1000);
		services.transport.setFault('createSignInToken', null);

		manager.recoverAccount(firstPhone.accountKey);
		await jest.advanceTimersByTimeAsync(20_000);

		expect(getRecordStore(manager).uid).toBe(firstPhone.uid);
	});

	it('keeps the current key when the storage is full', async () => {
		const firstPhone = await backUpAccount();
		const { services, manager } = await launchSecondPhone(firstPhone);
		await manager.signIn();
		const currentKey = await manager.readAccountKey();
		services.storage.setFull(true);

		await expect(manager.recoverAccount(firstPhone.accountKey)).rejects.toThrow('The storage is full');

		expect(await manager.readAccountKey()).toBe(currentKey);
	});
});
