import { planDebrief, planMistakeDismissal } from '../domain/debrief/debriefChanges.js';
import { planMistakeSaves, planMistakeUnsave } from '../domain/repairs/repairCards.js';

/** Returns the stored records that scoring the call `callId` depends on. */
export function readCallRecords(store, callId) {
	return {
		call: store.getRecord('calls', callId),
		detail: store.getRecord('callDetails', callId),
		records: {
			profile: store.getRecords('profiles')[0],
			calls: store.getRecords('calls'),
			difficulties: store.getRecords('difficulties'),
			mistakes: store.getRecords('mistakes'),
			cards: store.getRecords('repairCards'),
		},
	};
}

export async function fetchDebrief({ api, store, clock, random, callId }) {
	await store.loadCollection('mistakes');
	const { scenario, turns } = await store.loadRecord('callDetails', callId);
	const analysis = await api.buildDebrief({
		callId,
		scenario,
		turns: turns.map(({ id, speaker, text, isTruncated }) => ({ id, speaker, text, isTruncated })),
	});
	const now = new Date(clock.now());
	await store.applyChanges(
		planDebrief({ ...readCallRecords(store, callId), analysis, now, createId: random.createId })
	);
}

/** The detail record of the mistake's call must be loaded. */
export function dismissMistake({ store, clock, mistake }) {
	const now = new Date(clock.now());
	return store.applyChanges(
		planMistakeDismissal({ ...readCallRecords(store, mistake.callId), mistake, now })
	);
}

export function setMistakeSaved({ store, clock, random, mistake, isSaved }) {
	const { mistakes, cards } = readCallRecords(store, mistake.callId).records;
	const now = new Date(clock.now());
	return store.applyChanges(
		isSaved
			? planMistakeSaves({ mistakesToSave: [mistake], mistakes, cards, now, createId: random.createId })
			: planMistakeUnsave({ mistake, cards })
	);
}
