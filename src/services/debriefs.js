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
	loadCallDetail,
	loadMistakes,
} from '../domain/records/selectors.js';

/** Returns the stored records that scoring the call `callId` depends on. */
export function readCallRecords(recordStore, callId) {
	return {
		call: getCall(recordStore, callId),
		detail: getCallDetail(recordStore, callId),
		records: {
			profile: getProfile(recordStore),
			calls: listCalls(recordStore),
			difficulties: listDifficulties(recordStore),
			mistakes: listMistakes(recordStore),
			cards: listRepairCards(recordStore),
		},
	};
}

export async function fetchDebrief({ api, recordStore, clock, random, callId }) {
	await loadMistakes(recordStore);
	const { scenario, turns } = await loadCallDetail(recordStore, callId);
	const response = await api.buildDebrief({
		callId,
		scenario,
		turns: turns.map(({ id, speaker, text, isTruncated }) => ({ id, speaker, text, isTruncated })),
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

export function markDebriefRead({ recordStore, call }) {
	return recordStore.saveRecord(CALLS, { ...call, isDebriefUnread: false });
}
