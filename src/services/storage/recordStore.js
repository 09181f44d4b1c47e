import { createEmitter } from '../../domain/events/emitter.js';
import { buildDeletion, buildSave } from '../../domain/records/changes.js';
import { BACKUP_COLLECTIONS, COLLECTIONS } from '../../domain/records/collections.js';
import { listAccountKeys } from './accountStorage.js';
import { createRecordCache } from './recordCache.js';
import { createRecordLoader } from './recordLoader.js';
import { getRecordKey, getUnreadableKeyPrefix, serializeValue } from './storedFormat.js';
import { createSyncQueue } from './syncQueue.js';
import { createWriteQueue } from './writeQueue.js';

/**
 * The records of one uid. Reads are synchronous. A change is visible at once and is then written to `storage`;
 * its promise never rejects, because a failed write stays queued and is reported through `hasFailedWrite`.
 */
export function createRecordStore({ storage, uid }) {
	const emitter = createEmitter();
	const cache = createRecordCache(COLLECTIONS);
	const writeQueue = createWriteQueue({ storage, onStatusChange: emitter.emit });
	const syncQueue = createSyncQueue({ uid, enqueueWrite: writeQueue.enqueueWrite });
	const loader = createRecordLoader({ storage, uid, cache, onLoad: emitter.emit });
	let isClosed = false;

	async function loadLaunchRecords() {
		const accountKeys = await listAccountKeys(storage, uid);
		syncQueue.loadEntries(accountKeys);
		await loader.loadLaunchCollections(accountKeys);
	}

	function enqueueChange({ collection, id, record }) {
		const key = getRecordKey(uid, collection, id);
		const unreadableValue = loader.markChanged(key);
		if (unreadableValue !== undefined) {
			writeQueue.enqueueWrite(`${getUnreadableKeyPrefix(uid)}${collection}/${id}`, unreadableValue);
		}
		// The entry is written first, so that an interruption cannot leave a change that is never uploaded.
		if (BACKUP_COLLECTIONS.includes(collection)) {
			syncQueue.addEntry(collection, id);
		}
		writeQueue.enqueueWrite(key, record === null ? null : serializeValue(record));
	}

	async function commitUpdate(applyUpdate) {
		if (isClosed) {
			return;
		}
		applyUpdate();
		emitter.emit();
		await writeQueue.flushWrites();
	}

	/** `changes` is `[{ collection, id, record }]`, written in order. A null `record` deletes. */
	function applyChanges(changes) {
		return commitUpdate(() => {
			changes.forEach(cache.applyChange);
			changes.forEach(enqueueChange);
		});
	}

	return {
		uid,
		loadLaunchRecords,
		loadCollection: loader.loadCollection,
		isCollectionLoaded: loader.isCollectionLoaded,
		loadRecord: loader.loadRecord,
		getRecord: cache.getRecord,
		getRecords: cache.getRecords,
		applyChanges,
		saveRecord: (collection, record) => applyChanges([buildSave(collection, record)]),
		deleteRecord: (collection, id) => applyChanges([buildDeletion(collection, id)]),
		hasFailedWrite: writeQueue.hasFailed,
		flushWrites: writeQueue.flushWrites,
		isUnreadable: loader.isUnreadable,
		countUnreadableRecords: loader.countUnreadableRecords,
		listSyncEntries: syncQueue.listEntries,
		countSyncEntries: syncQueue.countEntries,
		removeSyncEntry: (entry) => commitUpdate(() => syncQueue.removeEntry(entry)),
		subscribe: emitter.subscribe,
		isClosed: () => isClosed,
		/** Discards every later change, so that a late result cannot write to an account that was left. */
		closeStore() {
			isClosed = true;
			return writeQueue.flushWrites();
		},
	};
}
