import { CALL_CHECKS } from '../../../constants/callChecks.js';
import { findLatestCall, isFullLengthCall } from '../debrief/callRecords.js';
import { getDifficulty } from '../debrief/difficulty.js';
import { compareStrings } from '../text/strings.js';

/** Returns the first focus type without a full-length call, or else the one whose latest is oldest. */
export function getSuggestedCallType(focusTypes, callRecords) {
	const candidates = focusTypes.map((callType) => {
		const latestCall = findLatestCall(
			callRecords,
			(other) => other.callType === callType && isFullLengthCall(other)
		);
		return { callType, startedAt: latestCall?.startedAt ?? '' };
	});
	return candidates.sort((first, second) => compareStrings(first.startedAt, second.startedAt))[0].callType;
}

/**
 * Returns the call that Home suggests. `skill` belongs to the first check missed in the last debriefed call of
 * that type, and `counterpartName` to that call. Both can be null.
 */
export function getSuggestedCall({ profile, callRecords, difficulties }) {
	const callType = getSuggestedCallType(profile.focusTypes, callRecords);
	const lastCall = findLatestCall(
		callRecords,
		(other) => other.callType === callType && other.missedCheckIds !== null
	);
	const missedCheck = CALL_CHECKS[callType].find(({ id }) => lastCall?.missedCheckIds.includes(id));

	return {
		callType,
		difficulty: getDifficulty({ difficulties, callType, profile }).level,
		skill: missedCheck?.skill ?? null,
		counterpartName: lastCall?.counterpartName ?? null,
	};
}
