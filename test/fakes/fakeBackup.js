function buildDenial(path) {
	return Object.assign(new Error(`The rules deny access to ${path}`), { code: 'permission-denied' });
}

/** A `backup` service over the `database` of inProcessBackend.js, with the access conditions of firestore.rules. */
export function createFakeBackup({ auth, database }) {
	const requestedChanges = [];

	async function getCollectionPath(uid, collection) {
		const path = `users/${uid}/${collection}`;
		if ((await auth.getCurrentUid()) !== uid) {
			throw buildDenial(path);
		}
		return path;
	}

	async function getHeadPath(uid) {
		return `${await getCollectionPath(uid, 'backup')}/head`;
	}

	async function readRevision({ uid }) {
		return (await database.getDocument(await getHeadPath(uid)))?.revision ?? 0;
	}

	return {
		readRevision,
		async commitChanges({ uid, revision, changes }) {
			requestedChanges.push(...changes);
			const headPath = await getHeadPath(uid);
			const entitlement = await database.getDocument(`entitlements/${uid}`);
			if (!entitlement?.subscriptionPath || revision !== (await readRevision({ uid })) + 1) {
				throw buildDenial(headPath);
			}
			await database.setDocument(headPath, { revision });
			for (const { collection, id, document } of changes) {
				const path = `users/${uid}/${collection}/${id}`;
				await (document === null ? database.deleteRecursively(path) : database.setDocument(path, document));
			}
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

		requestedChanges,
	};
}
