import {
	collection as getCollectionReference,
	deleteDoc,
	doc,
	documentId,
	getDocs,
	limit,
	orderBy,
	query,
	setDoc,
	startAfter,
} from 'firebase/firestore/lite';
import { applyTimeout } from '../../domain/time/timeout.js';

const REQUEST_TIMEOUT_MS = 60_000;

/** The `backup` service. A method rejects with an error that has a Firestore `code`. */
export function createFirestoreBackup({ firestore, clock }) {
	function limitDuration(promise, operationName) {
		return applyTimeout(promise, { clock, timeoutMs: REQUEST_TIMEOUT_MS, operationName });
	}

	return {
		/** `document` is `{ version, json }`, or null to delete. */
		writeDocument({ uid, collection, id, document }) {
			const reference = doc(firestore, 'users', uid, collection, id);
			return limitDuration(document ? setDoc(reference, document) : deleteDoc(reference), 'writeDocument');
		},
		/** Resolves with `[{ id, version, json }]` in order of id. `afterId` is null for the first page. */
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
