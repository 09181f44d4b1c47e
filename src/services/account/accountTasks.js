// The tasks that `getPendingTaskName` names. Each resolves with the next account session and can safely run again.
import { EMPTY_ACCOUNT_SESSION } from '../../domain/account/accountSession.js';
import { downloadBackup } from '../backup/backupDownload.js';
import { hasBackup } from '../backup/backupState.js';
import { removeAccountKeys } from '../storage/accountStorage.js';
import { createRecordStore } from '../storage/recordStore.js';
import { listKeyUids } from '../storage/storedFormat.js';

async function eraseAccount(uid, { recordings, storage }) {
	await recordings.deleteDirectory(uid);
	await removeAccountKeys(storage, uid);
}

/** An interrupted `recoverAccount` leaves records whose key is gone and whose uid is in no account session. */
async function eraseOtherAccounts(keptUid, { recordings, storage }) {
	const storedUids = listKeyUids(await storage.getAllKeys());
	for (const uid of storedUids.filter((storedUid) => storedUid !== keptUid)) {
		await eraseAccount(uid, { recordings, storage });
	}
}

async function deleteServerData({ uid }, { authenticator }) {
	try {
		await authenticator.openConnection({ uid }).api.deleteAllData();
	} catch (error) {
		// The server deletes the Auth user after the documents, so an earlier attempt has succeeded.
		if (error.code !== 'account-not-found') {
			throw error;
		}
	}
	return { ...EMPTY_ACCOUNT_SESSION, isSignedIn: true, uidToErase: uid, isOnboardingDeferred: true };
}

async function eraseDeviceData(
	accountSession,
	{ auth, authenticator, recordings, reminders, sharing, storage }
) {
	await auth.signOut();
	await eraseAccount(accountSession.uidToErase, { recordings, storage });
	await eraseOtherAccounts(accountSession.uid, { recordings, storage });
	await sharing.deleteSharedFiles();
	await reminders.cancelAllReminders();
	// With a uid, the stored key is already that of the account which replaces the erased one.
	if (accountSession.uid === null) {
		await authenticator.deleteAccountKey();
	}
	return { ...accountSession, uidToErase: null };
}

async function createAccount(accountSession, { authenticator }) {
	await authenticator.createAccountKeyIfMissing();
	return { ...accountSession, uid: await authenticator.signIn(), restoreComplete: true };
}

async function restoreBackup(
	accountSession,
	{ authenticator, clock, random, recordings, storage, onProgress }
) {
	const { uid } = accountSession;
	await eraseOtherAccounts(uid, { recordings, storage });
	const { backup } = authenticator.openConnection({ uid });
	const recordStore = createRecordStore({ storage, uid });
	await recordStore.loadLaunchRecords();
	await downloadBackup({ backup, clock, random, recordStore, onProgress });
	await recordStore.assertChangesStored();
	return { ...accountSession, restoreComplete: true, wasBackupEmpty: !hasBackup(recordStore) };
}

export const ACCOUNT_TASKS = { deleteServerData, eraseDeviceData, createAccount, restoreBackup };
