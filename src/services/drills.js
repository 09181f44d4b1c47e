import { DRILL_POOLS, DRILL_SESSIONS } from '../domain/records/collections.js';

export function saveDrillPool({ recordStore, drillPool }) {
	return recordStore.saveRecord(DRILL_POOLS, drillPool);
}

export function saveDrillSession({ recordStore, drillSession }) {
	return recordStore.saveRecord(DRILL_SESSIONS, drillSession);
}
