// The tasks that `getPendingTaskName` names. Each resolves with the next session and can safely run again.
import { EMPTY_SESSION } from '../../domain/account/session.js';
import { downloadBackup } from '../backup/backupDownload.js';
import { removeAccountKeys } from '../storage/accountStorage.js';

async function deleteServerData({ uid }, { authenticator }) {
	try {
		await authenticator.openConnection({ uid }).api.deleteAllData();
	} catch (error) {
		// The server deletes the Auth user after the documents, so an earlier attempt has succeeded.
		if (error.code !== 'account-not-found') {
			throw error;
		}
	}
	return { ...EMPTY_SESSION, isSignedIn: true, uidToErase: uid, isOnboardingDeferred: true };
}

async function eraseDeviceData(session, { auth, authenticator, recordings, reminders, sharing, storage }) {
	await auth.signOut();
	await removeAccountKeys(storage, session.uidToErase);
	await recordings.deleteDirectory(session.uidToErase);
	await sharing.deleteSharedFiles();
	await reminders.cancelAllReminders();
	// With a uid, the stored key is already that of the account which replaces the erased one.
	if (session.uid === null) {
		await authenticator.deleteAccountKey();
	}
	return { ...session, uidToErase: null };
}

async function createAccount(session, { authenticator }) {
	await authenticator.createAccountKeyIfMissing();
	return { ...session, uid: await authenticator.signIn(), restoreComplete: true };
}

async function restoreBackup(session, { authenticator, storage, onProgress }) {
	const { uid } = session;
	await downloadBackup({ backup: authenticator.openConnection({ uid }).backup, storage, uid, onProgress });
	return { ...session, restoreComplete: true };
}

export const SESSION_TASKS = { deleteServerData, eraseDeviceData, createAccount, restoreBackup };
