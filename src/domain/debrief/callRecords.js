// A call is two records with the same id: a summary in `calls`, and its scenario, turns and debrief in `callDetails`.
import { MIN_DEBRIEF_DURATION_MS } from '../call/callRules.js';
import { hasPendingSegments } from '../call/turnRecords.js';
import { buildDeletion, buildSave } from '../records/changes.js';
import { CALLS, CALL_DETAILS } from '../records/collections.js';
import { compareStrings } from '../text/strings.js';
import { getLocalDate } from '../time/localDate.js';
import { SECOND_MS } from '../time/units.js';
import { calculateMetrics } from './metrics.js';
import { hasEnoughWords } from './score.js';

function hasMinDebriefDuration(durationSec) {
	return durationSec * SECOND_MS >= MIN_DEBRIEF_DURATION_MS;
}

function getEndStatus({ durationSec, hasFailed }) {
	if (hasFailed) {
		return 'failed';
	}
	return hasMinDebriefDuration(durationSec) ? 'processing' : 'abandoned';
}

export function isAwaitingDebrief(callRecord) {
	return (
		callRecord.status === 'processing' ||
		(callRecord.status === 'failed' && hasMinDebriefDuration(callRecord.durationSec))
	);
}

/** False for a call that is live, or that ended or failed too early for a debrief. */
export function isFullLengthCall(callRecord) {
	return callRecord.status === 'done' || isAwaitingDebrief(callRecord);
}

/** Only a scored call counts for comparisons, charts and difficulty. */
export function isScoredCall({ status, metrics }) {
	return status === 'done' && hasEnoughWords(metrics);
}

/** Returns a copy of `callRecords`, oldest first. */
export function sortCalls(callRecords) {
	return [...callRecords].sort((first, second) => compareStrings(first.startedAt, second.startedAt));
}

/** Returns the call that started last among those for which `isMatch(callRecord)` is true, or null. */
export function findLatestCall(callRecords, isMatch) {
	return callRecords
		.filter(isMatch)
		.reduce((latest, callRecord) => (latest?.startedAt > callRecord.startedAt ? latest : callRecord), null);
}

export function findPreviousScoredCall(callRecords, { startedAt }) {
	return findLatestCall(callRecords, (other) => other.startedAt < startedAt && isScoredCall(other));
}

/** Returns the `adviceIt` of the latest earlier call that has one, or null. */
export function findPreviousAdvice(callRecords, { startedAt }) {
	return (
		findLatestCall(callRecords, (other) => other.startedAt < startedAt && other.adviceIt)?.adviceIt ?? null
	);
}

/** Returns the scored calls, oldest first. */
export function getScoredCalls(callRecords) {
	return sortCalls(callRecords.filter(isScoredCall));
}

export function planCallStart({ callId, scenario, now }) {
	return [
		buildSave(CALL_DETAILS, {
			id: callId,
			scenario,
			turns: [],
			silencePromptCount: 0,
			hintCount: 0,
			lookups: [],
			debrief: null,
		}),
		buildSave(CALLS, {
			id: callId,
			scenarioId: scenario.id,
			callType: scenario.callType,
			difficulty: scenario.difficulty,
			title: scenario.title,
			counterpartName: scenario.counterpartName,
			startedAt: now.toISOString(),
			endedAt: null,
			localDate: getLocalDate(now),
			status: 'live',
			durationSec: 0,
			metrics: null,
			score: null,
			mistakeCount: null,
			outcome: null,
			dealSummaryIt: null,
			adviceIt: null,
			missedCheckIds: null,
			patternIds: null,
			isDebriefUnread: false,
		}),
	];
}

export function planCallEnd({ callRecord, detail, durationMs, hasFailed, now }) {
	const durationSec = Math.floor(durationMs / SECOND_MS);

	return [
		buildSave(CALL_DETAILS, detail),
		buildSave(CALLS, {
			...callRecord,
			endedAt: now.toISOString(),
			localDate: getLocalDate(now),
			status: getEndStatus({ durationSec, hasFailed }),
			durationSec,
			metrics: calculateMetrics(detail),
		}),
	];
}

/** Ends a call that the user did not come back to. It counts for the day on which it was made. */
export function planInterruptedCallEnd({ callRecord, detail, durationMs }) {
	const endTime = new Date(Date.parse(callRecord.startedAt) + durationMs);
	return planCallEnd({ callRecord, detail, durationMs, hasFailed: false, now: endTime });
}

/** Ends a call that a terminated app left live, at its last stored turn or pause. `detail` can be null. */
export function planCallRecovery({ callRecord, detail }) {
	const lastTurn = detail?.turns.at(-1);
	if (!lastTurn) {
		return [buildDeletion(CALL_DETAILS, callRecord.id), buildDeletion(CALLS, callRecord.id)];
	}
	return planInterruptedCallEnd({
		callRecord,
		detail,
		durationMs: Math.max(lastTurn.endMs, callRecord.durationSec * SECOND_MS),
	});
}

/** Stores a `turn` that was transcribed after its call ended. One that proved to have no words is removed. */
export function planTurnUpdate({ callRecord, detail, turn }) {
	const { id, text, pauses, pendingSegments } = turn;
	const turns = detail.turns
		.map((storedTurn) =>
			storedTurn.id === id ? { ...storedTurn, text, pauses, pendingSegments } : storedTurn
		)
		.filter((storedTurn) => storedTurn.text !== '' || hasPendingSegments(storedTurn));

	return [
		buildSave(CALL_DETAILS, { ...detail, turns }),
		buildSave(CALLS, { ...callRecord, metrics: calculateMetrics({ ...detail, turns }) }),
	];
}
