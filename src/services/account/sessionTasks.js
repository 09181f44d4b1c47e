// The tasks that `getPendingTaskName` names. Each resolves with the next account session and can safely run again.
import { EMPTY_ACCOUNT_SESSION } from '../../domain/account/accountSession.js';
import { downloadBackup } from '../backup/backupDownload.js';
import { hasBackup } from '../backup/backupState.js';
import { removeAccountKeys } from '../storage/accountStorage.js';
import { createRecordStore } from '../storage/recordStore.js';
import { listKeyUids } from '../storage/storedFormat.js';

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
	// An interrupted `recoverAccount` leaves records whose uid is in no account session.
	const storedUids = new Set([accountSession.uidToErase, ...listKeyUids(await storage.getAllKeys())]);
	storedUids.delete(accountSession.uid);
	for (const uid of storedUids) {
		await recordings.deleteDirectory(uid);
		await removeAccountKeys(storage, uid);
	}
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

async function restoreBackup(accountSession, { authenticator, clock, random, storage, onProgress }) {
	const { uid } = accountSession;
	const { backup } = authenticator.openConnection({ uid });
	const recordStore = createRecordStore({ storage, uid });
	await recordStore.loadLaunchRecords();
	await downloadBackup({ backup, clock, random, recordStore, onProgress });
	await recordStore.assertChangesStored();
	return { ...accountSession, restoreComplete: true, wasBackupEmpty: !hasBackup(recordStore) };
}

export const SESSION_TASKS = { deleteServerData, eraseDeviceData, createAccount, restoreBackup };
