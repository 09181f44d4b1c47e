import { BACKUP_COLLECTIONS } from '../../domain/records/collections.js';
import { getSyncKey, parseSyncKey } from './storedFormat.js';

// Any other value counts as new, so a record whose history is unknown is kept.
const UPLOADED_BEFORE_VALUE = 'uploadedBefore';
const NEW_VALUE = 'new';

function compareUploadOrder(entry, otherEntry) {
	return BACKUP_COLLECTIONS.indexOf(entry.collection) - BACKUP_COLLECTIONS.indexOf(otherEntry.collection);
}

/**
 * The records that were saved or deleted since their last upload. An entry is `{ collection, id, isNew }`, where
 * `isNew` means never uploaded. Each has a key of its own, so adding one costs the same at any queue length.
 * `addEntry` and `removeEntry` return the writes that store their effect.
 */
export function createSyncQueue(uid) {
	const entriesByKey = new Map();
	let sortedEntries = null;

	return {
		loadEntries(keyValuePairs) {
			for (const [key, text] of keyValuePairs) {
				entriesByKey.set(key, { ...parseSyncKey(key), isNew: text !== UPLOADED_BEFORE_VALUE });
			}
			sortedEntries = null;
		},
		/** Replaces the entry object, so its identity tells whether the record has changed again. */
		addEntry({ collection, id, isCreated }) {
			const key = getSyncKey(uid, collection, id);
			const isNew = isCreated || entriesByKey.get(key)?.isNew === true;
			entriesByKey.set(key, { collection, id, isNew });
			sortedEntries = null;
			return [[key, isNew ? NEW_VALUE : UPLOADED_BEFORE_VALUE]];
		},
		removeEntry({ collection, id }) {
			const key = getSyncKey(uid, collection, id);
			sortedEntries = null;
			return entriesByKey.delete(key) ? [[key, null]] : [];
		},
		getEntry: (collection, id) => entriesByKey.get(getSyncKey(uid, collection, id)) ?? null,
		/** Returns the same array, in upload order, until the queue changes. */
		listEntries() {
			sortedEntries ??= [...entriesByKey.values()].sort(compareUploadOrder);
			return sortedEntries;
		},
	};
}
