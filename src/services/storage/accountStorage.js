// Operations on all the keys of one uid.
import { BACKUP_COLLECTIONS } from '../../domain/records/collections.js';
import { FORMAT_VERSION } from '../../domain/records/formatUpgrade.js';
import {
	getAccountKeyPrefix,
	getRecordJson,
	getUnreadableKeyPrefix,
	parseRecord,
	parseRecordKey,
} from './storedFormat.js';

const DEFAULT_BATCH_SIZE = 200;

export async function listAccountKeys(storage, uid) {
	const keyPrefix = getAccountKeyPrefix(uid);
	return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/**
 * Calls `onValue(key, text)` for each key. The time of AsyncStorage's `multiGet` is quadratic in its key count,
 * and it merges concurrent calls, so the batches are read one after another.
 */
export async function readInBatches({ storage, keys, batchSize = DEFAULT_BATCH_SIZE, onValue }) {
	for (let startIndex = 0; startIndex < keys.length; startIndex += batchSize) {
		const keyValuePairs = await storage.multiGet(keys.slice(startIndex, startIndex + batchSize));
		keyValuePairs.forEach(([key, text]) => onValue(key, text));
	}
}

/**
 * Resolves with the JSON of each record by collection, and the text of every unreadable value by key.
 * Keeping the text is faster than holding every transcript as objects and serializing it again.
 */
export async function readStoredData(storage, uid) {
	const recordJsons = Object.fromEntries(BACKUP_COLLECTIONS.map((collection) => [collection, []]));
	const unreadableValues = {};
	const unreadableKeyPrefix = getUnreadableKeyPrefix(uid);

	function collectValue(key, text) {
		const { collection } = parseRecordKey(key);
		if (parseRecord(key, text)) {
			recordJsons[collection].push(getRecordJson(text));
		} else if (text !== null) {
			unreadableValues[key] = text;
		}
	}

	const keys = (await listAccountKeys(storage, uid)).filter(
		(key) => parseRecordKey(key).collection in recordJsons || key.startsWith(unreadableKeyPrefix)
	);
	await readInBatches({ storage, keys, onValue: collectValue });
	return { formatVersion: FORMAT_VERSION, recordJsons, unreadableValues };
}

export async function removeAccountKeys(storage, uid) {
	await storage.multiRemove(await listAccountKeys(storage, uid));
}
