import { LAUNCH_COLLECTIONS } from '../../domain/records/collections.js';
import { readInBatches } from './accountStorage.js';
import { getRecordKey, parseRecord, parseRecordKey } from './storedFormat.js';

// Launch makes at most five storage calls. The theme, the session and the key list take three.
const LAUNCH_BATCH_COUNT = 2;

/** Reads the records of `uid` from `storage` into `cache`, and keeps the values that it cannot parse. */
export function createRecordLoader({ storage, uid, cache, onLoad }) {
	const unreadableValues = new Map();
	const changedKeys = new Set();
	const pendingLoads = new Map();
	const loadedCollections = new Set();
	let keysAtLaunch = [];

	function cacheStoredValue(key, text) {
		// A save or a deletion since launch is newer than the stored value, which it may not have replaced yet.
		if (text === null || changedKeys.has(key)) {
			return;
		}
		const { collection, id } = parseRecordKey(key);
		const record = parseRecord(key, text);
		if (record) {
			cache.applyChange({ collection, id, record });
		} else {
			unreadableValues.set(key, text);
		}
	}

	async function loadLaunchCollections(accountKeys) {
		keysAtLaunch = accountKeys;
		const keys = accountKeys.filter((key) => LAUNCH_COLLECTIONS.includes(parseRecordKey(key).collection));
		const batchSize = Math.ceil(keys.length / LAUNCH_BATCH_COUNT);
		await readInBatches({ storage, keys, batchSize, onValue: cacheStoredValue });
	}

	async function readCollection(collection) {
		const keys = keysAtLaunch.filter((key) => parseRecordKey(key).collection === collection);
		await readInBatches({ storage, keys, onValue: cacheStoredValue });
		loadedCollections.add(collection);
		onLoad();
	}

	/** Loads a collection that launch omits. Concurrent callers share one read. */
	async function loadCollection(collection) {
		if (!loadedCollections.has(collection) && !pendingLoads.has(collection)) {
			const pendingLoad = readCollection(collection).finally(() => pendingLoads.delete(collection));
			pendingLoads.set(collection, pendingLoad);
		}
		await pendingLoads.get(collection);
	}

	async function loadRecord(collection, id) {
		if (cache.getRecord(collection, id) === null) {
			const key = getRecordKey(uid, collection, id);
			cacheStoredValue(key, await storage.getItem(key));
			onLoad();
		}
		return cache.getRecord(collection, id);
	}

	/** Returns the unreadable value that the change to `key` replaces, if there is one. */
	function markChanged(key) {
		const unreadableValue = unreadableValues.get(key);
		unreadableValues.delete(key);
		changedKeys.add(key);
		return unreadableValue;
	}

	return {
		loadLaunchCollections,
		loadCollection,
		isCollectionLoaded: (collection) => loadedCollections.has(collection),
		loadRecord,
		markChanged,
		isUnreadable: (collection, id) => unreadableValues.has(getRecordKey(uid, collection, id)),
		countUnreadableRecords: () => unreadableValues.size,
	};
}
