import { planCallRecovery } from '../../domain/debrief/callRecovery.js';
import { listCalls, loadCallDetail } from '../../domain/records/selectors.js';
import { pruneRecordings } from './callRecordings.js';

/** Ends every call whose stored status is 'live'. No call may be running. */
export async function settleLiveCalls({ recordStore, recordings }) {
	const liveCalls = listCalls(recordStore).filter((call) => call.status === 'live');
	for (const call of liveCalls) {
		const detail = await loadCallDetail(recordStore, call.id);
		await recordStore.applyChanges(planCallRecovery({ call, detail }));
		await pruneRecordings({ recordStore, recordings });
	}
}
