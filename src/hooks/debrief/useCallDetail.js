import { useAsyncValue } from '../useAsyncValue.js';
import { useRecord, useRecordStore } from '../useRecords.js';

/** Loads the detail of `callId`. `detail` is null while it loads, and afterwards when it could not be read. */
export function useCallDetail(callId) {
	const store = useRecordStore();
	const detail = useRecord('callDetails', callId);
	const { isLoading, reloadValue } = useAsyncValue(() => store.loadRecord('callDetails', callId));

	return { detail, isLoading: isLoading && detail === null, reloadDetail: reloadValue };
}
