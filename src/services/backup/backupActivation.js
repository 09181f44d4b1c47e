import { FLAGS } from '../../domain/records/collections.js';
import { getEntitlement } from '../../domain/records/selectors.js';

/** The record in `flags` which says that the backup holds, or has held, a document. */
export const BACKUP_FLAG = { id: 'backupStarted' };

/**
 * The rules accept uploads from the account's first subscription on. The cached entitlement does not always
 * show that there was one: `expiresAt` is null again after the subscription moves to another account.
 */
export function isBackupActive(recordStore) {
	const entitlement = getEntitlement(recordStore);
	return Boolean(entitlement?.expiresAt || recordStore.getRecord(FLAGS, BACKUP_FLAG.id));
}

export async function markBackupStarted(recordStore) {
	if (!recordStore.getRecord(FLAGS, BACKUP_FLAG.id)) {
		await recordStore.saveRecord(FLAGS, BACKUP_FLAG);
	}
}
