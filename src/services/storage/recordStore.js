import { createEmitter } from '../../domain/events/emitter.js';
import { createRecordCache } from './recordCache.js';
import {
	COLLECTIONS,
	getAccountKeyPrefix,
	getRecordKey,
	parseRecordKey,
	parseValue,
	serializeValue,
} from './storedFormat.js';
import { createWriteQueue } from './writeQueue.js';

/**
 * The records of one uid. Reads are synchronous. A change is visible at once and is then written to `storage`;
 * its promise never rejects, because a failed write stays queued and is reported through `hasFailedWrite`.
 */
export function createRecordStore({ storage, uid }) {
	const emitter = createEmitter();
	const cache = createRecordCache(Object.keys(COLLECTIONS));
	const writeQueue = createWriteQueue({ storage, onStatusChange: emitter.emit });
	const unreadableValues = new Map();
	let isClosed = false;

	function cacheStoredValue(key, text) {
		const { collection, id } = parseRecordKey(key);
		const record = parseValue(text);
		if (record?.id === id) {
			cache.applyChange({ collection, id, record });
		} else if (text !== null) {
			unreadableValues.set(key, text);
		}
	}

	async function loadLaunchRecords() {
		const keyPrefix = getAccountKeyPrefix(uid);
		const keys = (await storage.getAllKeys()).filter(
			(key) => key.startsWith(keyPrefix) && COLLECTIONS[parseRecordKey(key).collection]?.isLoadedAtLaunch
		);
		for (const [key, text] of await storage.multiGet(keys)) {
			cacheStoredValue(key, text);
		}
	}

	async function loadRecord(collection, id) {
		if (cache.getRecord(collection, id) === null) {
			const key = getRecordKey(uid, collection, id);
			const text = await storage.getItem(key);
			// A change applied during the read is newer than the stored value.
			if (cache.getRecord(collection, id) === null) {
				cacheStoredValue(key, text);
				emitter.emit();
			}
		}
		return cache.getRecord(collection, id);
	}

	function enqueueChange({ collection, id, record }) {
		const key = getRecordKey(uid, collection, id);
		if (unreadableValues.has(key)) {
			writeQueue.enqueueWrite(getRecordKey(uid, `unreadable/${collection}`, id), unreadableValues.get(key));
			unreadableValues.delete(key);
		}
		writeQueue.enqueueWrite(key, record === null ? null : serializeValue(record));
	}

	/** `changes` is `[{ collection, id, record }]`, written in order. A null `record` deletes. */
	async function applyChanges(changes) {
		if (isClosed) {
			return;
		}
		changes.forEach(cache.applyChange);
		changes.forEach(enqueueChange);
		emitter.emit();
		await writeQueue.flushWrites();
	}

	return {
		uid,
		loadLaunchRecords,
		loadRecord,
		getRecord: cache.getRecord,
		getRecords: cache.getRecords,
		applyChanges,
		saveRecord: (collection, record) => applyChanges([{ collection, id: record.id, record }]),
		deleteRecord: (collection, id) => applyChanges([{ collection, id, record: null }]),
		hasFailedWrite: writeQueue.hasFailed,
		flushWrites: writeQueue.flushWrites,
		subscribe: emitter.subscribe,
		/** Discards every later change, so that a late result cannot write to an account that was left. */
		closeStore() {
			isClosed = true;
			return writeQueue.flushWrites();
		},
	};
}
