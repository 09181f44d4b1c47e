import { ENTITLEMENT_RECORD_ID } from '../entitlementManager.js';

/** The record in `flags` which says that the backup holds, or has held, a document. */
export const BACKUP_FLAG = { id: 'backupStarted' };

/**
 * The rules accept uploads from the account's first subscription on. The cached entitlement does not always
 * show that there was one: `expiresAt` is null again after the subscription moves to another account.
 */
export function isBackupActive(store) {
	const entitlement = store.getRecord('entitlements', ENTITLEMENT_RECORD_ID);
	return Boolean(entitlement?.expiresAt || store.getRecord('flags', BACKUP_FLAG.id));
}

export async function markBackupStarted(store) {
	if (!store.getRecord('flags', BACKUP_FLAG.id)) {
		await store.saveRecord('flags', BACKUP_FLAG);
	}
}
