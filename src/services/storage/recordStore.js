import { createEmitter } from '../../domain/events/emitter.js';
import { buildDeletion, buildSave } from '../../domain/records/changes.js';
import { listAccountKeys, readInBatches } from './accountStorage.js';
import { createRecordCache } from './recordCache.js';
import {
	COLLECTIONS,
	getRecordKey,
	getUnreadableKeyPrefix,
	parseRecord,
	parseRecordKey,
	serializeValue,
} from './storedFormat.js';
import { createSyncQueue } from './syncQueue.js';
import { createWriteQueue } from './writeQueue.js';

// Launch makes at most five storage calls. The theme, the session and the key list take three.
const LAUNCH_BATCH_COUNT = 2;

/**
 * The records of one uid. Reads are synchronous. A change is visible at once and is then written to `storage`;
 * its promise never rejects, because a failed write stays queued and is reported through `hasFailedWrite`.
 */
export function createRecordStore({ storage, uid }) {
	const emitter = createEmitter();
	const cache = createRecordCache(Object.keys(COLLECTIONS));
	const writeQueue = createWriteQueue({ storage, onStatusChange: emitter.emit });
	const syncQueue = createSyncQueue({ uid, enqueueWrite: writeQueue.enqueueWrite });
	const unreadableValues = new Map();
	const changedKeys = new Set();
	let isClosed = false;

	function cacheStoredValue(key, text) {
		const { collection, id } = parseRecordKey(key);
		const record = parseRecord(text, id);
		if (record) {
			cache.applyChange({ collection, id, record });
		} else if (text !== null) {
			unreadableValues.set(key, text);
		}
	}

	async function loadLaunchRecords() {
		const accountKeys = await listAccountKeys(storage, uid);
		syncQueue.loadEntries(accountKeys);
		const keys = accountKeys.filter((key) => COLLECTIONS[parseRecordKey(key).collection]?.isLoadedAtLaunch);
		const batchSize = Math.ceil(keys.length / LAUNCH_BATCH_COUNT);
		await readInBatches({ storage, keys, batchSize, onValue: cacheStoredValue });
	}

	async function loadRecord(collection, id) {
		if (cache.getRecord(collection, id) === null) {
			const key = getRecordKey(uid, collection, id);
			const text = await storage.getItem(key);
			// A save or a deletion since launch is newer than the stored value, which it may not have replaced yet.
			if (!changedKeys.has(key)) {
				cacheStoredValue(key, text);
				emitter.emit();
			}
		}
		return cache.getRecord(collection, id);
	}

	function enqueueChange({ collection, id, record }) {
		const key = getRecordKey(uid, collection, id);
		if (unreadableValues.has(key)) {
			writeQueue.enqueueWrite(`${getUnreadableKeyPrefix(uid)}${collection}/${id}`, unreadableValues.get(key));
			unreadableValues.delete(key);
		}
		// The entry is written first, so that an interruption cannot leave a change that is never uploaded.
		if (COLLECTIONS[collection].isBackedUp) {
			syncQueue.addEntry(collection, id);
		}
		writeQueue.enqueueWrite(key, record === null ? null : serializeValue(record));
		changedKeys.add(key);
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
		loadRecord,
		getRecord: cache.getRecord,
		getRecords: cache.getRecords,
		applyChanges,
		saveRecord: (collection, record) => applyChanges([buildSave(collection, record)]),
		deleteRecord: (collection, id) => applyChanges([buildDeletion(collection, id)]),
		hasFailedWrite: writeQueue.hasFailed,
		flushWrites: writeQueue.flushWrites,
		isUnreadable: (collection, id) => unreadableValues.has(getRecordKey(uid, collection, id)),
		countUnreadableRecords: () => unreadableValues.size,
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
