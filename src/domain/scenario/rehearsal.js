// A rehearsal is the record of a real call: its description, its generated scenario and how it went.
import { isFullLengthCall, sortCalls } from '../debrief/callRecords.js';
import { compareStrings } from '../text/strings.js';
import { addDays } from '../time/localDate.js';

const FOLLOW_UP_DAY_COUNT = 14;

/** `outcome` is a key of REAL_CALL_OUTCOMES, and `phrases` is `[{ native, intentIt }]`. */
const EMPTY_FOLLOW_UP = { outcome: null, phrases: [], isComplete: false };

function sortByDate(rehearsals) {
	return [...rehearsals].sort((first, second) => compareStrings(first.date, second.date));
}

/** Returns the rehearsals whose day has not passed, soonest first. */
export function getUpcomingRehearsals(rehearsals, today) {
	return sortByDate(rehearsals).filter(({ date }) => date >= today);
}

/** Returns the rehearsals whose day has passed, latest first. */
export function getPastRehearsals(rehearsals, today) {
	return sortByDate(rehearsals)
		.filter(({ date }) => date < today)
		.reverse();
}

export function getFollowUp(rehearsal) {
	return rehearsal.followUp ?? EMPTY_FOLLOW_UP;
}

/** Returns the rehearsals of the last FOLLOW_UP_DAY_COUNT days whose follow-up is not complete, latest first. */
export function getRehearsalsAwaitingFollowUp(rehearsals, today) {
	const earliestDate = addDays(today, -FOLLOW_UP_DAY_COUNT);
	return getPastRehearsals(rehearsals, today).filter(
		(rehearsal) => rehearsal.date >= earliestDate && !getFollowUp(rehearsal).isComplete
	);
}

/** Returns the full-length calls that were played for `rehearsal`, oldest first. */
export function getAttempts({ scenarioIds }, callRecords) {
	return sortCalls(
		callRecords.filter(
			(callRecord) => scenarioIds.includes(callRecord.scenarioId) && isFullLengthCall(callRecord)
		)
	);
}

/** The attempts of the earlier scenarios stay with the rehearsal. */
export function attachScenario(rehearsal, scenario) {
	return { ...rehearsal, scenario, scenarioIds: [...rehearsal.scenarioIds, scenario.id] };
}
