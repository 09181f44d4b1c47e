import { CALL_CHECKS } from '../../../constants/callChecks.js';
import { getDifficulty } from '../debrief/difficulty.js';
import { getSuggestedCallType } from '../scenario/suggestedCallType.js';

function findLastCheckedCall(calls, callType) {
	return calls
		.filter((callRecord) => callRecord.callType === callType && callRecord.missedCheckIds !== null)
		.reduce((latest, callRecord) => (latest?.startedAt > callRecord.startedAt ? latest : callRecord), null);
}

/**
 * Returns the call that Home suggests. `skill` belongs to the first check missed in the last debriefed call of
 * that type, and `counterpartName` to that call. Both can be null.
 */
export function getSuggestedCall({ profile, calls, difficulties }) {
	const callType = getSuggestedCallType(profile.focusTypes, calls);
	const lastCall = findLastCheckedCall(calls, callType);
	const missedCheck = CALL_CHECKS[callType].find(({ id }) => lastCall?.missedCheckIds.includes(id));

	return {
		callType,
		difficulty: getDifficulty({ difficulties, callType, profile }).level,
		skill: missedCheck?.skill ?? null,
		counterpartName: lastCall?.counterpartName ?? null,
	};
}
