import { useMemo, useSyncExternalStore } from 'react';
import { useAccountSession } from '../context/AccountSessionContext.js';
import {
	areMistakesLoaded,
	listCalls,
	listDrillSessions,
	listRepairSessions,
	loadMistakes,
} from '../domain/records/selectors.js';
import { useAsyncValue } from './useAsyncValue.js';

export function useRecordStore() {
	return useAccountSession().account.recordStore;
}

/** Returns `selectRecords(recordStore, argument)`, a selector of domain/records/selectors.js, and follows its changes. */
export function useRecords(selectRecords, argument) {
	const recordStore = useRecordStore();

	return useSyncExternalStore(recordStore.subscribe, () => selectRecords(recordStore, argument));
}

/** Returns true while a change is only in memory. A screen checks it before it says that something is saved. */
export function useHasFailedWrite() {
	const recordStore = useRecordStore();

	return useSyncExternalStore(recordStore.subscribe, recordStore.hasFailedWrite);
}

/** Starts loading the mistakes. A failed read goes to the error boundary, as it does at launch. */
export function useAreMistakesLoaded() {
	const recordStore = useRecordStore();
	const { error } = useAsyncValue(() => loadMistakes(recordStore));
	const isLoaded = useRecords(areMistakesLoaded);

	if (error) {
		throw error;
	}
	return isLoaded;
}

/** Returns `{ callRecords, repairSessions, drillSessions }`, which keeps its identity until one of them changes. */
export function useActivityRecords() {
	const callRecords = useRecords(listCalls);
	const repairSessions = useRecords(listRepairSessions);
	const drillSessions = useRecords(listDrillSessions);

	return useMemo(
		() => ({ callRecords, repairSessions, drillSessions }),
		[callRecords, drillSessions, repairSessions]
	);
}
