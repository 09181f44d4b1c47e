import { buildDeletion } from '../records/changes.js';
import { CALLS, CALL_DETAILS } from '../records/collections.js';
import { planCallEnd } from './callRecords.js';

/** Ends a call that was live when the app was terminated, at its last stored turn. `detail` can be null. */
export function planCallRecovery({ call, detail }) {
	const lastTurn = detail?.turns.at(-1);
	if (!lastTurn) {
		return [buildDeletion(CALL_DETAILS, call.id), buildDeletion(CALLS, call.id)];
	}
	const endTime = new Date(Date.parse(call.startedAt) + lastTurn.endMs);
	return planCallEnd({ call, detail, durationMs: lastTurn.endMs, hasFailed: false, now: endTime });
}
