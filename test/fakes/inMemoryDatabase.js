/** The interface of functions/src/firebase/firestoreDatabase.js over a Map, with `listDocumentPaths`. */
export function createInMemoryDatabase() {
	const documents = new Map();
	let previousTransaction = Promise.resolve();

	async function getDocument(path) {
		return documents.get(path) ?? null;
	}

	async function commitTransaction(operation) {
		const writes = [];
		const result = await operation({
			getDocument(path) {
				if (writes.length > 0) {
					throw new Error(`A transaction read ${path} after a write`);
				}
				return getDocument(path);
			},
			setDocument: (path, data) => writes.push(() => documents.set(path, data)),
			deleteDocument: (path) => writes.push(() => documents.delete(path)),
		});
		writes.forEach((applyWrite) => applyWrite());
		return result;
	}

	return {
		getDocument,

		async setDocument(path, data) {
			documents.set(path, data);
		},

		async incrementFields(path, amounts, otherFields) {
			const data = { ...documents.get(path), ...otherFields };
			for (const [name, amount] of Object.entries(amounts)) {
				data[name] = (data[name] ?? 0) + amount;
			}
			documents.set(path, data);
		},

		async deleteRecursively(rootPath) {
			for (const path of documents.keys()) {
				if (path === rootPath || path.startsWith(`${rootPath}/`)) {
					documents.delete(path);
				}
			}
		},

		// Transactions run one at a time, which isolates them from each other.
		runTransaction(operation) {
			const transaction = previousTransaction.then(() => commitTransaction(operation));
			previousTransaction = Promise.allSettled([transaction]);
			return transaction;
		},

		listDocumentPaths: () => [...documents.keys()].sort(),
	};
}
