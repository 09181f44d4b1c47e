function buildDenial(path) {
	return Object.assign(new Error(`The rules deny access to ${path}`), { code: 'permission-denied' });
}

/** A `backup` service over the `database` of inProcessBackend.js, with the access conditions of firestore.rules. */
export function createFakeBackup({ auth, database }) {
	const writeRequests = [];
	const rejectedIds = new Set();

	async function getCollectionPath(uid, collection) {
		const path = `users/${uid}/${collection}`;
		if ((await auth.getCurrentUid()) !== uid) {
			throw buildDenial(path);
		}
		return path;
	}

	return {
		async writeDocument({ uid, collection, id, document }) {
			writeRequests.push({ collection, id, document });
			const path = `${await getCollectionPath(uid, collection)}/${id}`;
			if (document === null) {
				return database.deleteRecursively(path);
			}
			if (rejectedIds.has(id) || !(await database.getDocument(`entitlements/${uid}`))) {
				throw buildDenial(path);
			}
			return database.setDocument(path, document);
		},
		async listDocuments({ uid, collection, afterId, pageSize }) {
			const pathPrefix = `${await getCollectionPath(uid, collection)}/`;
			const ids = database
				.listDocumentPaths()
				.filter((path) => path.startsWith(pathPrefix))
				.map((path) => path.slice(pathPrefix.length))
				.filter((id) => afterId === null || id > afterId)
				.slice(0, pageSize);
			return Promise.all(ids.map(async (id) => ({ id, ...(await database.getDocument(pathPrefix + id)) })));
		},

		writeRequests,
		/** Makes every upload of the record `id` fail, as it does for a record over the size limit. */
		rejectRecord(id) {
			rejectedIds.add(id);
		},
	};
}
