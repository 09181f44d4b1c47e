// Reads of the record store. A result keeps its identity until its records change, as `useRecords` requires.
// A list has no particular order, and a record that does not exist or has not been loaded is null.
import {
	CALL_DETAILS,
	CALLS,
	DIFFICULTIES,
	DRILL_POOLS,
	DRILL_SESSIONS,
	ENTITLEMENT_RECORD_ID,
	ENTITLEMENTS,
	MISTAKES,
	PROFILES,
	REHEARSALS,
	REPAIR_CARDS,
	REPAIR_SESSIONS,
} from './collections.js';

export function listProfiles(recordStore) {
	return recordStore.getRecords(PROFILES);
}

export function getProfile(recordStore) {
	return listProfiles(recordStore)[0] ?? null;
}

export function getEntitlement(recordStore) {
	return recordStore.getRecord(ENTITLEMENTS, ENTITLEMENT_RECORD_ID);
}

export function listDifficulties(recordStore) {
	return recordStore.getRecords(DIFFICULTIES);
}

export function listCalls(recordStore) {
	return recordStore.getRecords(CALLS);
}

export function getCall(recordStore, callId) {
	return recordStore.getRecord(CALLS, callId);
}

export function getCallDetail(recordStore, callId) {
	return recordStore.getRecord(CALL_DETAILS, callId);
}

export function loadCallDetail(recordStore, callId) {
	return recordStore.loadRecord(CALL_DETAILS, callId);
}

/** Complete only after `loadMistakes`. */
export function listMistakes(recordStore) {
	return recordStore.getRecords(MISTAKES);
}

export function getMistake(recordStore, mistakeId) {
	return recordStore.getRecord(MISTAKES, mistakeId);
}

/** A saved phrase is a mistake record that belongs to no turn: a lookup, a suggested line or a drill's correction. */
export function getSavedPhrase(recordStore, native) {
	return (
		listMistakes(recordStore).find((mistake) => mistake.turnId === null && mistake.native === native) ?? null
	);
}

export function loadMistakes(recordStore) {
	return recordStore.loadCollection(MISTAKES);
}

export function areMistakesLoaded(recordStore) {
	return recordStore.isCollectionLoaded(MISTAKES);
}

export function listRepairCards(recordStore) {
	return recordStore.getRecords(REPAIR_CARDS);
}

export function getRepairCard(recordStore, cardId) {
	return recordStore.getRecord(REPAIR_CARDS, cardId);
}

export function listRepairSessions(recordStore) {
	return recordStore.getRecords(REPAIR_SESSIONS);
}

export function listDrillSessions(recordStore) {
	return recordStore.getRecords(DRILL_SESSIONS);
}

export function getDrillPool(recordStore, mode) {
	return recordStore.getRecord(DRILL_POOLS, mode);
}

export function listRehearsals(recordStore) {
	return recordStore.getRecords(REHEARSALS);
}

export function getRehearsal(recordStore, rehearsalId) {
	return recordStore.getRecord(REHEARSALS, rehearsalId);
}
