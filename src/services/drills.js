import { markItemPlayed, selectDrillItems } from '../domain/drills/itemPool.js';
import { DRILL_POOLS, DRILL_SESSIONS } from '../domain/records/collections.js';
import { getDrillPool, getProfile, listDrillSessions } from '../domain/records/selectors.js';

function readPoolOptions(recordStore, mode) {
	return { mode, profile: getProfile(recordStore), drillPool: getDrillPool(recordStore, mode) };
}

export function drawDrillItems({ recordStore, random, mode }) {
	return selectDrillItems({
		...readPoolOptions(recordStore, mode),
		drillSessions: listDrillSessions(recordStore),
		random: random.createNumber,
	});
}

export function saveItemResult({ recordStore, mode, itemId, isCorrect }) {
	const drillPool = markItemPlayed({ ...readPoolOptions(recordStore, mode), itemId, isCorrect });
	return recordStore.saveRecord(DRILL_POOLS, drillPool);
}

export function saveDrillSession({ recordStore, drillSession }) {
	return recordStore.saveRecord(DRILL_SESSIONS, drillSession);
}
