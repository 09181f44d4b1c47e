import { createProfile } from '../domain/account/profile.js';
import { getDifficulty } from '../domain/debrief/difficulty.js';
import { buildSave } from '../domain/records/changes.js';
import { DIFFICULTIES, PROFILES } from '../domain/records/collections.js';
import { getProfile, listCalls, listDifficulties } from '../domain/records/selectors.js';

/** A call type with no stored difficulty follows the English level. Storing it keeps a played type where it is. */
function planPlayedDifficultySaves(recordStore, profile) {
	const difficulties = listDifficulties(recordStore);
	const playedCallTypes = new Set(listCalls(recordStore).map((callRecord) => callRecord.callType));
	return [...playedCallTypes].map((callType) =>
		buildSave(DIFFICULTIES, getDifficulty({ difficulties, callType, profile }))
	);
}

export function saveProfile({ recordStore, clock, random, changedFields }) {
	const profile =
		getProfile(recordStore) ?? createProfile({ id: random.createId(), now: new Date(clock.now()) });
	const nextProfile = { ...profile, ...changedFields };
	return recordStore.applyChanges([
		...(nextProfile.level === profile.level ? [] : planPlayedDifficultySaves(recordStore, profile)),
		buildSave(PROFILES, nextProfile),
	]);
}
