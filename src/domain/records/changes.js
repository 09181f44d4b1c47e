// A change list is applied in order by the record store, which stores all of it or none.

export function buildSave(collection, record) {
	return { collection, id: record.id, record };
}

export function buildDeletion(collection, id) {
	return { collection, id, record: null };
}
