// Operations on all the keys of one uid.
import {
	BACKUP_COLLECTIONS,
	FORMAT_VERSION,
	getAccountKeyPrefix,
	getUnreadableKeyPrefix,
	parseRecord,
	parseRecordKey,
} from './storedFormat.js';

const EXPORT_BATCH_SIZE = 200;

export async function listAccountKeys(storage, uid) {
	const keyPrefix = getAccountKeyPrefix(uid);
	return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/**
 * Calls `onValue(key, text)` for each key. The time of AsyncStorage's `multiGet` is quadratic in its key count,
 * and it merges concurrent calls, so the batches are read one after another.
 */
export async function readInBatches({ storage, keys, batchSize, onValue }) {
	for (let startIndex = 0; startIndex < keys.length; startIndex += batchSize) {
		const keyValuePairs = await storage.multiGet(keys.slice(startIndex, startIndex + batchSize));
		keyValuePairs.forEach(([key, text]) => onValue(key, text));
	}
}

/** Resolves with the user's records by collection, and the text of every unreadable value by key. */
export async function readStoredData(storage, uid) {
	const records = Object.fromEntries(BACKUP_COLLECTIONS.map((collection) => [collection, []]));
	const unreadableValues = {};
	const unreadableKeyPrefix = getUnreadableKeyPrefix(uid);

	function collectValue(key, text) {
		const { collection, id } = parseRecordKey(key);
		const record = parseRecord(text, id);
		if (record) {
			records[collection].push(record);
		} else if (text !== null) {
			unreadableValues[key] = text;
		}
	}

	const keys = (await listAccountKeys(storage, uid)).filter(
		(key) => parseRecordKey(key).collection in records || key.startsWith(unreadableKeyPrefix)
	);
	await readInBatches({ storage, keys, batchSize: EXPORT_BATCH_SIZE, onValue: collectValue });
	return { formatVersion: FORMAT_VERSION, records, unreadableValues };
}

export async function removeAccountKeys(storage, uid) {
	await storage.multiRemove(await listAccountKeys(storage, uid));
}
