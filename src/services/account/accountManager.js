import { EMPTY_ACCOUNT_SESSION, getPendingTaskName } from '../../domain/account/accountSession.js';
import { createEmitter } from '../../domain/emitter.js';
import { CodedError } from '../../domain/errors.js';
import { startBackupSync } from '../backup/backupSync.js';
import { DAILY_REMINDER } from '../dailyReminder.js';
import { cancelRehearsalReminders } from '../rehearsalReminders.js';
import { createRecordStore } from '../storage/recordStore.js';
import { DEVICE_KEYS, parseValue, serializeValue } from '../storage/storedFormat.js';
import { ACCOUNT_TASKS } from './accountTasks.js';
import { createAuthenticator } from './authenticator.js';

/**
 * Opens the account that the stored `accountSession` names, without waiting for Firebase, whose first auth state can
 * take 60 s on a stalled network. Every action stores a new `accountSession` and runs its pending tasks, as a launch does.
 *
 * The snapshot is `{ account, task }`, both null while signed out. `task` is `{ name, recordCount, error }`.
 */
export function createAccountManager(services) {
	const { auth, errorReporter, reminders, storage } = services;
	const authenticator = createAuthenticator(services);
	const emitter = createEmitter();
	let accountSession = EMPTY_ACCOUNT_SESSION;
	let snapshot = { account: null, task: null };
	let lastSignIn = null;
	let isStopped = false;

	function setSnapshot({ account = null, task = null }) {
		snapshot = { account, task };
		emitter.emit();
	}

	function updateTask(changedFields) {
		setSnapshot({ task: { ...snapshot.task, ...changedFields } });
	}

	function assertRunning() {
		if (isStopped) {
			throw new Error('The account manager is stopped');
		}
	}

	async function writeAccountSession(value) {
		try {
			await storage.setItem(DEVICE_KEYS.session, serializeValue(value));
		} catch (error) {
			throw new CodedError('storage-write-failed', error.message, { cause: error });
		}
	}

	async function saveAccountSession(nextAccountSession) {
		assertRunning();
		await writeAccountSession(nextAccountSession);
		accountSession = nextAccountSession;
	}

	async function openAccount({ uid, isOnboardingDeferred, wasBackupEmpty }) {
		const recordStore = createRecordStore({ storage, uid, onWriteError: errorReporter.reportError });
		await recordStore.loadLaunchRecords();
		assertRunning();
		const { api, backup } = authenticator.openConnection({
			uid,
			onAccountNotFound: (error) => closeAccount({ name: 'renewSignIn', recordCount: 0, error }),
		});
		return {
			uid,
			recordStore,
			api,
			sync: startBackupSync({ ...services, backup, recordStore }),
			isOnboardingDeferred,
			wasBackupEmpty,
		};
	}

	/** Shows `task`, or Welcome when it is null. Resolves once nothing of the account can write or sign in. */
	async function closeAccount(task) {
		const { account } = snapshot;
		account?.sync.stopSync();
		setSnapshot({ task });
		await Promise.all([account?.recordStore.closeStore(), authenticator.closeConnection()]);
	}

	async function runTask(name) {
		await closeAccount({ name, recordCount: 0, error: null });
		assertRunning();
		const onProgress = (recordCount) => updateTask({ recordCount });
		await saveAccountSession(
			await ACCOUNT_TASKS[name](accountSession, { ...services, authenticator, onProgress })
		);
	}

	/** A failure goes to the task on screen. When there is none, it rejects. */
	async function runPendingTasks() {
		try {
			while (getPendingTaskName(accountSession) !== null) {
				await runTask(getPendingTaskName(accountSession));
			}
			setSnapshot({ account: accountSession.isSignedIn ? await openAccount(accountSession) : null });
		} catch (error) {
			if (snapshot.task === null) {
				throw error;
			}
			updateTask({ error });
			errorReporter.reportError(error);
		}
	}

	async function changeAccountSession(nextAccountSession) {
		await saveAccountSession(nextAccountSession);
		await runPendingTasks();
	}

	async function signInWithStoredKey() {
		if (await authenticator.createAccountKeyIfMissing()) {
			await saveAccountSession({ ...EMPTY_ACCOUNT_SESSION, restoreComplete: true });
		}
		// After a sign-out the uid is known, so the account opens without the network.
		const uid = accountSession.uid ?? (await authenticator.signIn());
		await changeAccountSession({ ...accountSession, uid, isSignedIn: true });
	}

	/** Opens the account of `accountKey` and erases any other from the phone. An unknown key changes nothing. */
	async function recoverAccount(accountKey) {
		// A slow sign-in from Welcome that finished later would pair its uid with this key.
		await Promise.allSettled([lastSignIn]);
		const { uid } = await authenticator.findAccount(accountKey);
		const uidToErase = accountSession.uid === uid ? null : accountSession.uid;
		// The account session is cleared first, so that an interruption cannot pair the previous uid with the new key.
		await writeAccountSession(EMPTY_ACCOUNT_SESSION);
		await authenticator.saveAccountKey(accountKey);
		await changeAccountSession({ ...EMPTY_ACCOUNT_SESSION, uid, isSignedIn: true, uidToErase });
	}

	return {
		getSnapshot: () => snapshot,
		subscribe: emitter.subscribe,
		async resumeAccountSession() {
			isStopped = false;
			accountSession = {
				...EMPTY_ACCOUNT_SESSION,
				...parseValue(await storage.getItem(DEVICE_KEYS.session)),
			};
			await runPendingTasks();
		},
		/** Ends the sync and any task without changing the account session, so the next launch resumes them. */
		stopAccountSession() {
			isStopped = true;
			return closeAccount(null);
		},
		retryTask: runPendingTasks,
		readAccountKey: authenticator.readAccountKey,
		findAccount: authenticator.findAccount,
		signIn() {
			lastSignIn = signInWithStoredKey();
			return lastSignIn;
		},
		recoverAccount,
		async signOut() {
			await snapshot.account?.recordStore.assertChangesStored();
			await saveAccountSession({ ...accountSession, isSignedIn: false });
			await closeAccount(null);
			await Promise.all([
				auth.signOut(),
				reminders.cancelReminder(DAILY_REMINDER.id),
				cancelRehearsalReminders(reminders),
			]);
		},
		signOutAndErase: () => changeAccountSession({ ...EMPTY_ACCOUNT_SESSION, uidToErase: accountSession.uid }),
		deleteAllData: () => changeAccountSession({ ...accountSession, deletionPending: true }),
	};
}
