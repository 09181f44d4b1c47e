import { FieldValue } from 'firebase-admin/firestore';

function getSnapshotData(snapshot) {
	return snapshot.data() ?? null;
}

/** Firestore rejects a string with an unpaired surrogate, which is what truncating an emoji leaves. */
function replaceUnpairedSurrogates(value) {
	if (typeof value === 'string') {
		return value.toWellFormed();
	}
	if (Array.isArray(value)) {
		return value.map(replaceUnpairedSurrogates);
	}
	if (value?.constructor === Object) {
		return Object.fromEntries(Object.entries(value).map(replaceUnpairedSurrogates));
	}
	return value;
}

/** The database interface of the handlers. A missing document reads as null. */
export function createFirestoreDatabase(firestore) {
	function wrapTransaction(transaction) {
		return {
			getDocument: (path) => transaction.get(firestore.doc(path)).then(getSnapshotData),
			setDocument: (path, data) => transaction.set(firestore.doc(path), replaceUnpairedSurrogates(data)),
			deleteDocument: (path) => transaction.delete(firestore.doc(path)),
		};
	}

	return {
		getDocument: (path) => firestore.doc(path).get().then(getSnapshotData),
		setDocument: (path, data) => firestore.doc(path).set(replaceUnpairedSurrogates(data)),
		deleteRecursively: (path) => firestore.recursiveDelete(firestore.doc(path)),

		/** Atomically adds `amounts` to the numeric fields of the same names and sets `otherFields`. */
		incrementFields(path, amounts, otherFields) {
			const increments = Object.entries(amounts).map(([name, amount]) => [
				name,
				FieldValue.increment(amount),
			]);
			return firestore.doc(path).set({ ...otherFields, ...Object.fromEntries(increments) }, { merge: true });
		},

		/** `operation` must read before it writes, and runs again after a conflict. */
		runTransaction: (operation) =>
			firestore.runTransaction((transaction) => operation(wrapTransaction(transaction))),
	};
}
