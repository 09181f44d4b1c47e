import { planCallRecovery } from '../../domain/debrief/callRecovery.js';
import { pruneRecordings } from './callRecordings.js';

/** Ends every call whose stored status is 'live'. No call may be running. */
export async function settleLiveCalls({ store, recordings }) {
	const liveCalls = store.getRecords('calls').filter((call) => call.status === 'live');
	for (const call of liveCalls) {
		const detail = await store.loadRecord('callDetails', call.id);
		await store.applyChanges(planCallRecovery({ call, detail }));
		await pruneRecordings({ store, recordings });
	}
}
