import { getCallDetail, loadCallDetail } from '../../domain/records/selectors.js';
import { useAsyncValue } from '../useAsyncValue.js';
import { useRecords, useRecordStore } from '../useRecords.js';

/** Loads the detail of `callId`. `detail` is null while it loads, and afterwards when it could not be read. */
export function useCallDetail(callId) {
	const recordStore = useRecordStore();
	const detail = useRecords(getCallDetail, callId);
	const { isLoading, reloadValue } = useAsyncValue(() => loadCallDetail(recordStore, callId));

	return { detail, isLoading: isLoading && detail === null, reloadDetail: reloadValue };
}
