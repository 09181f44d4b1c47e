import { REHEARSALS } from '../domain/records/collections.js';

export function saveRehearsal({ recordStore, rehearsal }) {
	return recordStore.saveRecord(REHEARSALS, rehearsal);
}

export function deleteRehearsal({ recordStore, rehearsalId }) {
	return recordStore.deleteRecord(REHEARSALS, rehearsalId);
}
