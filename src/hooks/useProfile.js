import { useServices } from '../context/ServicesContext.js';
import { getProfile } from '../domain/records/selectors.js';
import { saveProfile } from '../services/profiles.js';
import { useRecords, useRecordStore } from './useRecords.js';

/** `profile` is null before onboarding and after "delete all data". */
export function useProfile() {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();

	return {
		profile: useRecords(getProfile),
		saveProfile: (changedFields) => saveProfile({ recordStore, clock, random, changedFields }),
	};
}
