import { createEmitter } from '../../domain/emitter.js';
import { CodedError } from '../../domain/errors.js';
import { buildDeletion, buildSave } from '../../domain/records/changes.js';
import { BACKUP_COLLECTIONS, COLLECTIONS, LAUNCH_COLLECTIONS } from '../../domain/records/collections.js';
import { createSerialQueue } from '../../domain/serialQueue.js';
import { createAccountStorage } from './accountStorage.js';
import {
	getRecordKey,
	getUnreadableKey,
	parseRecord,
	parseRecordKey,
	serializeValue,
	SYNC_SEGMENT,
	UNREADABLE_SEGMENT,
} from './storedFormat.js';
import { createSyncQueue } from './syncQueue.js';

/** Records in memory. `getRecords` returns the same array until its collection changes. */
function createRecordCache() {
	const recordsByCollection = new Map(COLLECTIONS.map((collection) => [collection, new Map()]));
	const arraysByCollection = new Map();

	return {
		getRecord: (collection, id) => recordsByCollection.get(collection).get(id) ?? null,
		getRecords(collection) {
			if (!arraysByCollection.has(collection)) {
				arraysByCollection.set(collection, [...recordsByCollection.get(collection).values()]);
			}
			return arraysByCollection.get(collection);
		},
		applyChange({ collection, id, record }) {
			if (record === null) {
				recordsByCollection.get(collection).delete(id);
			} else {
				recordsByCollection.get(collection).set(id, record);
			}
			arraysByCollection.delete(collection);
		},
	};
}

/**
 * The records of one uid. Reads are synchronous. A change is visible at once and is then written to `storage`;
 * its promise never rejects, because a failed write stays queued and is reported through `hasFailedWrite`.
 */
export function createRecordStore({ storage, uid, onWriteError }) {
	const emitter = createEmitter();
	const cache = createRecordCache();
	const accountStorage = createAccountStorage({ storage, uid, onStatusChange: emitter.emit, onWriteError });
	const syncQueue = createSyncQueue(uid);
	const enqueueLoad = createSerialQueue();
	const loadedCollections = new Set();
	const changedKeys = new Set();
	const unreadableValues = new Map();
	let isClosed = false;

	/** `updateMemory` returns the writes that store its effect. */
	async function commitUpdate(updateMemory, { isAtomic }) {
		if (isClosed) {
			return;
		}
		accountStorage.enqueueWrites(updateMemory(), { isAtomic });
		emitter.emit();
		await accountStorage.flushWrites();
	}

	/** Returns the writes that store an upgraded record, whose `localDate` would otherwise follow the time zone. */
	function cacheStoredValue([key, text]) {
		// A change made during the read is newer than `text`.
		if (changedKeys.has(key)) {
			return [];
		}
		const { collection, id } = parseRecordKey(key);
		const { record, wasUpgraded } = parseRecord({ collection, id, text });
		cache.applyChange({ collection, id, record });
		if (record === null) {
			unreadableValues.set(key, text);
		}
		return wasUpgraded ? [[key, serializeValue(record)]] : [];
	}

	async function loadValues(keys) {
		await accountStorage.readInBatches(keys, (keyValuePairs) => {
			const upgradeWrites = keyValuePairs.flatMap(cacheStoredValue);
			if (upgradeWrites.length > 0) {
				commitUpdate(() => upgradeWrites, { isAtomic: false });
			}
		});
	}

	async function loadLaunchRecords() {
		await accountStorage.loadKeys();
		await accountStorage.readInBatches(accountStorage.listKeys([SYNC_SEGMENT]), syncQueue.loadEntries);
		await loadValues(accountStorage.listKeys(LAUNCH_COLLECTIONS));
	}

	/** Loads a collection that launch omits, once. */
	function loadCollection(collection) {
		return enqueueLoad(async () => {
			if (!loadedCollections.has(collection)) {
				await loadValues(accountStorage.listKeys([collection]));
				loadedCollections.add(collection);
				emitter.emit();
			}
		});
	}

	async function loadRecord(collection, id) {
		if (cache.getRecord(collection, id) === null) {
			await loadValues([getRecordKey(uid, collection, id)]);
			emitter.emit();
		}
		return cache.getRecord(collection, id);
	}

	/** Resolves with the user's records by collection and the text of each unreadable value by key. Caches nothing. */
	async function readAllRecords() {
		const records = Object.fromEntries(BACKUP_COLLECTIONS.map((collection) => [collection, []]));
		const unreadableTexts = {};

		function collectValue([key, text]) {
			const { collection, id } = parseRecordKey(key);
			const record = collection === UNREADABLE_SEGMENT ? null : parseRecord({ collection, id, text }).record;
			if (record === null) {
				unreadableTexts[key] = text;
			} else {
				records[collection].push(record);
			}
		}

		const keys = accountStorage.listKeys([...BACKUP_COLLECTIONS, UNREADABLE_SEGMENT]);
		await accountStorage.readInBatches(keys, (keyValuePairs) => keyValuePairs.forEach(collectValue));
		return { records, unreadableValues: unreadableTexts };
	}

	/** Returns the writes of the change. An unreadable value that it replaces moves to another key. */
	function replaceRecord({ collection, id, record }) {
		const key = getRecordKey(uid, collection, id);
		const writes = [[key, record && serializeValue(record)]];
		if (unreadableValues.has(key)) {
			writes.unshift([getUnreadableKey(uid, collection, id), unreadableValues.get(key)]);
			unreadableValues.delete(key);
		}
		changedKeys.add(key);
		cache.applyChange({ collection, id, record });
		return writes;
	}

	function applyLocalChange(change) {
		const { collection, id } = change;
		const isCreated = !accountStorage.hasKey(getRecordKey(uid, collection, id));
		const syncWrites = BACKUP_COLLECTIONS.includes(collection)
			? syncQueue.addEntry({ collection, id, isCreated })
			: [];
		return [...syncWrites, ...replaceRecord(change)];
	}

	function applyBackupValue({ collection, id, text }) {
		const { record } = parseRecord({ collection, id, text });
		const writes = [
			...syncQueue.removeEntry({ collection, id }),
			...replaceRecord({ collection, id, record }),
		];
		if (record === null && text !== null) {
			const key = getRecordKey(uid, collection, id);
			unreadableValues.set(key, text);
			writes.push([key, text]);
		}
		return writes;
	}

	/** `changes` is `[{ collection, id, record }]`, where a null `record` deletes. All are stored, or none. */
	function applyChanges(changes) {
		return commitUpdate(() => changes.flatMap(applyLocalChange), { isAtomic: true });
	}

	/** `values` is `[{ collection, id, text }]`, where a null `text` deletes. They replace any queued change. */
	function applyBackupValues(values) {
		return commitUpdate(() => values.flatMap(applyBackupValue), { isAtomic: false });
	}

	function queueAsNewRecord(collection, id) {
		return commitUpdate(() => syncQueue.addEntry({ collection, id, isCreated: true }), { isAtomic: false });
	}

	/** A record that has changed since its entry was listed stays queued. */
	function removeSyncEntries(entries) {
		const unchangedEntries = entries.filter(
			(entry) => syncQueue.getEntry(entry.collection, entry.id) === entry
		);
		return commitUpdate(() => unchangedEntries.flatMap(syncQueue.removeEntry), { isAtomic: false });
	}

	/** Retries the failed writes, and rejects with code 'storage-write-failed' when one fails again. */
	async function assertChangesStored() {
		await accountStorage.flushWrites();
		if (accountStorage.hasFailedWrite()) {
			throw new CodedError('storage-write-failed', `Changes of uid ${uid} could not be written to storage`);
		}
	}

	return {
		uid,
		loadLaunchRecords,
		loadCollection,
		isCollectionLoaded: (collection) => loadedCollections.has(collection),
		loadRecord,
		readAllRecords,
		getRecord: cache.getRecord,
		getRecords: cache.getRecords,
		/** Includes the records that are unreadable or not loaded. */
		listRecordIds: (collection) => accountStorage.listKeys([collection]).map((key) => parseRecordKey(key).id),
		hasUserRecords: () => accountStorage.listKeys(BACKUP_COLLECTIONS).length > 0,
		applyChanges,
		saveRecord: (collection, record) => applyChanges([buildSave(collection, record)]),
		deleteRecord: (collection, id) => applyChanges([buildDeletion(collection, id)]),
		hasFailedWrite: accountStorage.hasFailedWrite,
		flushWrites: accountStorage.flushWrites,
		assertChangesStored,
		isUnreadable: (collection, id) => unreadableValues.has(getRecordKey(uid, collection, id)),
		countUnreadableRecords: () => unreadableValues.size,
		applyBackupValues,
		getSyncEntry: syncQueue.getEntry,
		listSyncEntries: syncQueue.listEntries,
		queueAsNewRecord,
		removeSyncEntries,
		subscribe: emitter.subscribe,
		isClosed: () => isClosed,
		/** Discards every later change, so that a late result cannot write to an account that was left. */
		closeStore() {
			isClosed = true;
			return accountStorage.flushWrites();
		},
	};
}
