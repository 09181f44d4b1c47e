// A call is two records with the same id: a summary in `calls`, and its scenario, turns and debrief in `callDetails`.
import { MIN_DEBRIEF_DURATION_MS } from '../call/callRules.js';
import { buildSave } from '../records/changes.js';
import { compareStrings } from '../text/stringOrder.js';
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

export function isAwaitingDebrief(call) {
	return (
		call.status === 'processing' || (call.status === 'failed' && hasMinDebriefDuration(call.durationSec))
	);
}

/** Returns a copy of `calls`, oldest first. */
export function sortCalls(calls) {
	return [...calls].sort((first, second) => compareStrings(first.startedAt, second.startedAt));
}

/** Returns the calls that count for comparisons, charts and difficulty, oldest first. */
export function getScoredCalls(calls) {
	return sortCalls(calls.filter((call) => call.status === 'done' && hasEnoughWords(call.metrics)));
}

export function findPreviousScoredCall(calls, call) {
	return getScoredCalls(calls).findLast((other) => other.startedAt < call.startedAt) ?? null;
}

export function planCallStart({ callId, scenario, now }) {
	return [
		buildSave('callDetails', {
			id: callId,
			scenario,
			turns: [],
			silencePromptCount: 0,
			hintCount: 0,
			debrief: null,
		}),
		buildSave('calls', {
			id: callId,
			scenarioId: scenario.id,
			callType: scenario.callType,
			difficulty: scenario.difficulty,
			title: scenario.title,
			startedAt: now.toISOString(),
			endedAt: null,
			status: 'live',
			durationSec: 0,
			metrics: null,
			score: null,
			mistakeCount: null,
			isDebriefUnread: false,
		}),
	];
}

export function planCallEnd({ call, detail, durationMs, hasFailed, now }) {
	const durationSec = Math.floor(durationMs / SECOND_MS);

	return [
		buildSave('callDetails', detail),
		buildSave('calls', {
			...call,
			endedAt: now.toISOString(),
			status: getEndStatus({ durationSec, hasFailed }),
			durationSec,
			metrics: calculateMetrics(detail),
		}),
	];
}
