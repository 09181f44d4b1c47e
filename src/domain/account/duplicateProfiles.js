import { buildDeletion } from '../records/changes.js';
import { PROFILES } from '../records/collections.js';

/** Keeps the newest profile. A backup has two when each of two phones finished onboarding before it started. */
export function planDuplicateProfileDeletions(profiles) {
	return [...profiles]
		.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
		.slice(1)
		.map((profile) => buildDeletion(PROFILES, profile.id));
}
