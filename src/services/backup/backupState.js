// What this phone knows about the account's backup. The records in `flags` are not backed up.
import { buildSave } from '../../domain/records/changes.js';
import { CALL_DETAILS, CALLS, FLAGS, MISTAKES } from '../../domain/records/collections.js';
import { getCall, getEntitlement } from '../../domain/records/selectors.js';

const BACKUP_STARTED_ID = 'backupStarted';
const SYNC_MARKER_ID = 'syncMarker';

/** True when the backup holds, or has held, a document. */
export function hasBackup(recordStore) {
	return recordStore.getRecord(FLAGS, BACKUP_STARTED_ID) !== null;
}

/**
 * The rules accept uploads from the account that holds a subscription, also an expired one. A phone that has just
 * restored the backup has no entitlement until its first verification.
 */
export function canWriteBackup(recordStore) {
	const entitlement = getEntitlement(recordStore);
	return entitlement === null ? hasBackup(recordStore) : entitlement.expiresAt !== null;
}

/**
 * Returns `{ revision, writerId }`: the backup's revision at this phone's last sync, and the random id on the
 * documents that this phone uploads. It is null until a download has finished, as after an upgrade from format 1.
 */
export function getSyncMarker(recordStore) {
	return recordStore.getRecord(FLAGS, SYNC_MARKER_ID);
}

export function saveSyncMarker(recordStore, { revision, writerId, hasDocuments }) {
	return recordStore.applyChanges([
		buildSave(FLAGS, { id: SYNC_MARKER_ID, revision, writerId }),
		...(hasDocuments ? [buildSave(FLAGS, { id: BACKUP_STARTED_ID })] : []),
	]);
}

function isCallEntry({ collection }) {
	return collection === CALLS || collection === CALL_DETAILS;
}

/** A live call is not uploaded: another phone would end it as an interrupted one, and overwrite its later turns. */
export function isLiveCallEntry(recordStore, syncEntry) {
	return isCallEntry(syncEntry) && getCall(recordStore, syncEntry.id)?.status === 'live';
}

/** Counts what the backup lacks. A call counts once, although it has two records. */
export function countQueuedChanges(syncEntries) {
	const callEntries = syncEntries.filter(isCallEntry);
	const mistakeCount = syncEntries.filter(({ collection }) => collection === MISTAKES).length;
	return {
		callCount: new Set(callEntries.map(({ id }) => id)).size,
		mistakeCount,
		otherCount: syncEntries.length - callEntries.length - mistakeCount,
	};
}
