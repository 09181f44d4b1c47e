import { useSyncExternalStore } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useAsyncValue } from './useAsyncValue.js';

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

/** Starts loading a collection that launch omits. A failed read goes to the error boundary, as it does at launch. */
export function useIsCollectionLoaded(collection) {
	const store = useRecordStore();
	const { error } = useAsyncValue(() => store.loadCollection(collection));
	const isLoaded = useSyncExternalStore(store.subscribe, () => store.isCollectionLoaded(collection));

	if (error) {
		throw error;
	}
	return isLoaded;
}
