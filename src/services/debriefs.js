import { hasPendingSegments } from '../domain/call/turnRecords.js';
import { findPreviousAdvice } from '../domain/debrief/callRecords.js';
import { planDebrief, planMistakeDismissal } from '../domain/debrief/debriefChanges.js';
import { CALLS } from '../domain/records/collections.js';
import { upgradeAnalysis } from '../domain/records/formatUpgrade.js';
import {
	getCall,
	getCallDetail,
	getProfile,
	listCalls,
	listDifficulties,
	listMistakes,
	listRepairCards,
	loadMistakes,
} from '../domain/records/selectors.js';
import { transcribePendingTurns } from './call/callRecovery.js';

/** Returns the stored records that scoring the call `callId` depends on. */
export function readCallRecords(recordStore, callId) {
	return {
		callRecord: getCall(recordStore, callId),
		detail: getCallDetail(recordStore, callId),
		records: {
			profile: getProfile(recordStore),
			callRecords: listCalls(recordStore),
			difficulties: listDifficulties(recordStore),
			mistakes: listMistakes(recordStore),
			cards: listRepairCards(recordStore),
		},
	};
}

// The server reports no mistake at the edge of a truncated turn, where words can be missing.
function buildRequestTurn(turn) {
	const { id, speaker, text, latencyMs, pauses, hintCount } = turn;
	const isTruncated = turn.isTruncated || hasPendingSegments(turn);
	return { id, speaker, text, isTruncated, latencyMs, pauses, hintCount };
}

/** Transcribes what the call left as audio, then requests and stores its debrief. `options` includes the services. */
export async function fetchDebrief(options) {
	const { api, recordStore, clock, random, callId } = options;
	await Promise.all([loadMistakes(recordStore), transcribePendingTurns(options)]);
	const { scenario, turns } = getCallDetail(recordStore, callId);
	const response = await api.buildDebrief({
		callId,
		scenario,
		turns: turns.filter((turn) => turn.text !== '').map(buildRequestTurn),
		previousAdviceIt: findPreviousAdvice(listCalls(recordStore), getCall(recordStore, callId)),
	});
	const now = new Date(clock.now());
	await recordStore.applyChanges(
		planDebrief({
			...readCallRecords(recordStore, callId),
			analysis: upgradeAnalysis(response),
			now,
			createId: random.createId,
		})
	);
}

/** The detail record of the mistake's call must be loaded. */
export function dismissMistake({ recordStore, clock, mistake }) {
	const now = new Date(clock.now());
	return recordStore.applyChanges(
		planMistakeDismissal({ ...readCallRecords(recordStore, mistake.callId), mistake, now })
	);
}

export function markDebriefRead({ recordStore, callRecord }) {
	return recordStore.saveRecord(CALLS, { ...callRecord, isDebriefUnread: false });
}
