/** Records in memory. `getRecords` returns the same array until its collection changes. */
export function createRecordCache(collections) {
	const recordsByCollection = new Map(collections.map((collection) => [collection, new Map()]));
	const arraysByCollection = new Map();

	return {
		getRecord: (collection, id) => recordsByCollection.get(collection).get(id) ?? null,
		getRecords(collection) {
			if (!arraysByCollection.has(collection)) {
				arraysByCollection.set(collection, [...recordsByCollection.get(collection).values()]);
			}
			return arraysByCollection.get(collection);
		},
		applyChange({ collection, id, record }) {
			if (record === null) {
				recordsByCollection.get(collection).delete(id);
			} else {
				recordsByCollection.get(collection).set(id, record);
			}
			arraysByCollection.delete(collection);
		},
	};
}
