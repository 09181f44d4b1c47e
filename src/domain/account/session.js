/** The stored session. It is a single value, so its fields change atomically. */
export const EMPTY_SESSION = {
	uid: null,
	isSignedIn: false,
	restoreComplete: false,
	deletionPending: false,
	uidToErase: null,
	isOnboardingDeferred: false,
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
