import { BACKUP_COLLECTIONS, FLAGS } from '../../domain/records/collections.js';
import { listAccountKeys } from '../storage/accountStorage.js';
import {
	getRecordKey,
	getSyncKey,
	serializeBackupDocument,
	serializeValue,
} from '../storage/storedFormat.js';
import { BACKUP_FLAG } from './backupActivation.js';

const PAGE_SIZE = 100;

async function downloadCollection({ backup, collection, onPage }) {
	let documents = [];
	do {
		const afterId = documents.at(-1)?.id ?? null;
		documents = await backup.listDocuments({ collection, afterId, pageSize: PAGE_SIZE });
		await onPage(collection, documents);
	} while (documents.length === PAGE_SIZE);
}

/**
 * Copies the backup of `uid` into `storage`, and calls `onProgress(recordCount)` after each page. It skips a record
 * that the phone has or has deleted, so it can run again after an interruption and never undoes a local change.
 */
export async function downloadBackup({ backup, storage, uid, onProgress }) {
	const localKeys = new Set(await listAccountKeys(storage, uid));
	let recordCount = 0;

	function isKnownLocally(collection, id) {
		return localKeys.has(getRecordKey(uid, collection, id)) || localKeys.has(getSyncKey(uid, collection, id));
	}

	async function storePage(collection, documents) {
		const keyValuePairs = documents
			.filter((document) => !isKnownLocally(collection, document.id))
			.map((document) => [getRecordKey(uid, collection, document.id), serializeBackupDocument(document)]);
		// `multiSet` throws on an empty array.
		if (keyValuePairs.length > 0) {
			await storage.multiSet(keyValuePairs);
		}
		recordCount += documents.length;
		onProgress(recordCount);
	}

	for (const collection of BACKUP_COLLECTIONS) {
		await downloadCollection({ backup, collection, onPage: storePage });
	}
	if (recordCount > 0) {
		await storage.setItem(getRecordKey(uid, FLAGS, BACKUP_FLAG.id), serializeValue(BACKUP_FLAG));
	}
}
