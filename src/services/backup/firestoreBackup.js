import {
	collection as getCollectionReference,
	doc,
	documentId,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	startAfter,
	writeBatch,
} from 'firebase/firestore/lite';
import { applyTimeout } from '../../domain/time/timeout.js';

const REQUEST_TIMEOUT_MS = 60_000;

/** The `backup` service. A method rejects with an error that has a Firestore `code`. */
export function createFirestoreBackup({ firestore, clock }) {
	function limitDuration(promise, operationName) {
		return applyTimeout(promise, { clock, timeoutMs: REQUEST_TIMEOUT_MS, operationName });
	}

	function getHeadReference(uid) {
		return doc(firestore, 'users', uid, 'backup', 'head');
	}

	return {
		/** Resolves with the revision of the latest commit, or 0 before the first. */
		async readRevision({ uid }) {
			const snapshot = await limitDuration(getDoc(getHeadReference(uid)), 'readRevision');
			return snapshot.exists() ? snapshot.data().revision : 0;
		},
		/**
		 * Writes `changes` (`[{ collection, id, document }]`, where a null `document` deletes) atomically.
		 * The rules reject it unless `revision` is one more than the backup's.
		 */
		commitChanges({ uid, revision, changes }) {
			const batch = writeBatch(firestore).set(getHeadReference(uid), { revision });
			for (const { collection, id, document } of changes) {
				const reference = doc(firestore, 'users', uid, collection, id);
				if (document === null) {
					batch.delete(reference);
				} else {
					batch.set(reference, document);
				}
			}
			return limitDuration(batch.commit(), 'commitChanges');
		},
		/** Resolves with `[{ id, ...document }]` in order of id. `afterId` is null for the first page. */
		async listDocuments({ uid, collection, afterId, pageSize }) {
			const pageQuery = query(
				getCollectionReference(firestore, 'users', uid, collection),
				orderBy(documentId()),
				...(afterId === null ? [] : [startAfter(afterId)]),
				limit(pageSize)
			);
			const { docs } = await limitDuration(getDocs(pageQuery), 'listDocuments');
			return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
		},
	};
}
