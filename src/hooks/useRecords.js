import { useSyncExternalStore } from 'react';
import { useSession } from '../context/SessionContext.js';

export function useRecordStore() {
	return useSession().account.store;
}

/** Returns the collection's records in no particular order. The array changes only when they do. */
export function useRecords(collection) {
	const store = useRecordStore();

	return useSyncExternalStore(store.subscribe, () => store.getRecords(collection));
}

/** Returns the record, or null when it does not exist or has not been loaded. */
export function useRecord(collection, id) {
	const store = useRecordStore();

	return useSyncExternalStore(store.subscribe, () => store.getRecord(collection, id));
}
