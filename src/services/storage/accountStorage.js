import { createSerialQueue } from '../../domain/serialQueue.js';
import {
	getAccountKeyPrefix,
	getJournalKey,
	parseRecordKey,
	parseValue,
	serializeValue,
} from './storedFormat.js';

// The time of AsyncStorage's `multiGet` is quadratic in its key count, and it merges concurrent calls.
const READ_BATCH_SIZE = 100;

async function listAccountKeys(storage, uid) {
	const keyPrefix = getAccountKeyPrefix(uid);
	return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function removeAccountKeys(storage, uid) {
	const keys = await listAccountKeys(storage, uid);
	await applyWrites(
		storage,
		keys.map((key) => [key, null])
	);
}

// `multiSet` and `multiRemove` reject an empty array.
async function applyWrites(storage, writes) {
	const keyValuePairs = writes.filter(([, text]) => text !== null);
	const removedKeys = writes.filter(([, text]) => text === null).map(([key]) => key);
	if (keyValuePairs.length > 0) {
		await storage.multiSet(keyValuePairs);
	}
	if (removedKeys.length > 0) {
		await storage.multiRemove(removedKeys);
	}
}

/**
 * The keys and values of `uid`. A write is `[key, text]`, where a null `text` removes the key. Batches of writes
 * reach `storage` in order: one that fails stays first until the next flush. Reads include the unwritten batches.
 */
export function createAccountStorage({ storage, uid, onStatusChange, onWriteError }) {
	const journalKey = getJournalKey(uid);
	const enqueueFlush = createSerialQueue();
	const pendingBatches = [];
	const keysByCollection = new Map();
	let hasFailedWrite = false;

	/** Returns the Set of the keys in the same collection as `key`. */
	function getCollectionKeys(key) {
		const { collection } = parseRecordKey(key);
		if (!keysByCollection.has(collection)) {
			keysByCollection.set(collection, new Set());
		}
		return keysByCollection.get(collection);
	}

	/** With `isAtomic`, a later launch finds all of `writes` or none. */
	function enqueueWrites(writes, { isAtomic }) {
		if (writes.length === 0) {
			return;
		}
		const lastWritePerKey = [...new Map(writes)];
		pendingBatches.push({ writes: lastWritePerKey, isAtomic });
		for (const [key, text] of lastWritePerKey) {
			if (text === null) {
				getCollectionKeys(key).delete(key);
			} else {
				getCollectionKeys(key).add(key);
			}
		}
	}

	/** Also completes the atomic batch that an earlier launch did not finish. */
	async function loadKeys() {
		const keys = await listAccountKeys(storage, uid);
		keys.forEach((key) => getCollectionKeys(key).add(key));
		if (keys.includes(journalKey)) {
			enqueueWrites(parseValue(await storage.getItem(journalKey)) ?? [], { isAtomic: true });
			await flushWrites();
		}
	}

	/** Calls `onBatch` with the `[key, text]` pairs of the `keys` that have a value. */
	async function readInBatches(keys, onBatch) {
		const unwrittenValues = new Map(pendingBatches.flatMap((batch) => batch.writes));
		for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
			const storedPairs = await storage.multiGet(keys.slice(startIndex, startIndex + READ_BATCH_SIZE));
			onBatch(
				storedPairs
					.map(([key, text]) => [key, unwrittenValues.has(key) ? unwrittenValues.get(key) : text])
					.filter(([, text]) => text !== null)
			);
		}
	}

	// AsyncStorage is atomic for a single value only, so an atomic batch is first stored as one: the journal.
	async function writeBatch({ writes, isAtomic }) {
		if (!isAtomic) {
			await applyWrites(storage, writes);
			return;
		}
		await storage.setItem(journalKey, serializeValue(writes));
		await applyWrites(storage, writes);
		await storage.removeItem(journalKey);
	}

	function setFailedWrite(nextHasFailedWrite) {
		if (hasFailedWrite !== nextHasFailedWrite) {
			hasFailedWrite = nextHasFailedWrite;
			onStatusChange();
		}
	}

	async function writePendingBatches() {
		try {
			while (pendingBatches.length > 0) {
				await writeBatch(pendingBatches[0]);
				pendingBatches.shift();
			}
			setFailedWrite(false);
		} catch (error) {
			// AsyncStorage's errors have no code. The user sees every one as a full disk, and can retry.
			setFailedWrite(true);
			onWriteError?.(error);
		}
	}

	/** Never rejects: a failure shows in `hasFailedWrite`. */
	function flushWrites() {
		return enqueueFlush(writePendingBatches);
	}

	return {
		loadKeys,
		hasKey: (key) => getCollectionKeys(key).has(key),
		listKeys: (collections) =>
			collections.flatMap((collection) => [...(keysByCollection.get(collection) ?? [])]),
		readInBatches,
		enqueueWrites,
		flushWrites,
		hasFailedWrite: () => hasFailedWrite,
	};
}
