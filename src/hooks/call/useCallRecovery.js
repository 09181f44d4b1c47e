import { useServices } from '../../context/ServicesContext.js';
import { settleLiveCalls } from '../../services/call/liveCalls.js';
import { useAsyncValue } from '../useAsyncValue.js';
import { useRecordStore } from '../useRecords.js';

/** Settles, at launch, the calls that a terminated app left live. After a failed read, the next launch retries. */
export function useCallRecovery() {
	const { recordings } = useServices();
	const recordStore = useRecordStore();

	useAsyncValue(() => settleLiveCalls({ recordStore, recordings }));
}
