/** Which account this phone holds. It is stored as a single value, so its fields change atomically. */
export const EMPTY_ACCOUNT_SESSION = {
	uid: null,
	isSignedIn: false,
	restoreComplete: false,
	deletionPending: false,
	uidToErase: null,
	isOnboardingDeferred: false,
	wasBackupEmpty: false,
};

/** Returns the task that must finish before Welcome or the account can open, or null when there is none. */
export function getPendingTaskName({ uid, isSignedIn, restoreComplete, deletionPending, uidToErase }) {
	if (deletionPending) {
		return 'deleteServerData';
	}
	if (uidToErase !== null) {
		return 'eraseDeviceData';
	}
	if (!isSignedIn) {
		return null;
	}
	if (uid === null) {
		return 'createAccount';
	}
	return restoreComplete ? null : 'restoreBackup';
}
