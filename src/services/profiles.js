import { createProfile } from '../domain/profile/profile.js';
import { PROFILES } from '../domain/records/collections.js';
import { getProfile } from '../domain/records/selectors.js';

export function saveProfile({ recordStore, clock, random, changedFields }) {
	const profile =
		getProfile(recordStore) ?? createProfile({ id: random.createId(), now: new Date(clock.now()) });
	return recordStore.saveRecord(PROFILES, { ...profile, ...changedFields });
}
