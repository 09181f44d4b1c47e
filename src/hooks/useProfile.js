import { useServices } from '../context/ServicesContext.js';
import { createProfile } from '../domain/profile/profile.js';
import { useRecords, useRecordStore } from './useRecords.js';

/** `profile` is null before onboarding and after "delete all data". */
export function useProfile() {
	const { clock, random } = useServices();
	const store = useRecordStore();
	const [profile = null] = useRecords('profiles');

	function saveProfile(changedFields) {
		const currentProfile =
			store.getRecords('profiles')[0] ?? createProfile({ id: random.createId(), now: new Date(clock.now()) });
		return store.saveRecord('profiles', { ...currentProfile, ...changedFields });
	}

	return { profile, saveProfile };
}
