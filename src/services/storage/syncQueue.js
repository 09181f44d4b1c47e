import { BACKUP_COLLECTIONS } from '../../domain/records/collections.js';
import { getSyncKey, parseSyncKey } from './storedFormat.js';

const ENTRY_VALUE = '1';

function compareUploadOrder(entry, otherEntry) {
	return BACKUP_COLLECTIONS.indexOf(entry.collection) - BACKUP_COLLECTIONS.indexOf(otherEntry.collection);
}

/**
 * The records that were saved or deleted since their last upload. An entry is `{ collection, id }` and is
 * stored as a key of its own, so adding one costs the same at any length and the key list alone restores the queue.
 */
export function createSyncQueue({ uid, enqueueWrite }) {
	const entriesByKey = new Map();

	return {
		loadEntries(accountKeys) {
			for (const key of accountKeys) {
				const entry = parseSyncKey(key);
				if (entry) {
					entriesByKey.set(key, entry);
				}
			}
		},
		addEntry(collection, id) {
			const key = getSyncKey(uid, collection, id);
			if (!entriesByKey.has(key)) {
				enqueueWrite(key, ENTRY_VALUE);
			}
			entriesByKey.set(key, { collection, id });
		},
		/** Each change replaces the entry object, so a record that changed since `entry` was listed stays queued. */
		removeEntry(entry) {
			const key = getSyncKey(uid, entry.collection, entry.id);
			if (entriesByKey.get(key) === entry) {
				entriesByKey.delete(key);
				enqueueWrite(key, null);
			}
		},
		listEntries: () => [...entriesByKey.values()].sort(compareUploadOrder),
		countEntries: () => entriesByKey.size,
	};
}
