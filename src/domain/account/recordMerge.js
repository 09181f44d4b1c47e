// Change lists for records that two phones created or changed independently.
import { buildDeletion, buildSave } from '../records/changes.js';
import { PROFILES, REPAIR_CARDS } from '../records/collections.js';
import { compareStrings } from '../text/strings.js';
import { hasAiConsent } from './profile.js';

/** When `profiles` disagree on the AI consent, nothing shows which choice came last, so `keptProfile` gets none. */
export function planConsentMerge(keptProfile, profiles) {
	const hasConflict = new Set(profiles.map(hasAiConsent)).size > 1;
	return hasConflict ? [buildSave(PROFILES, { ...keptProfile, aiConsentVersion: null })] : [];
}

/** Keeps the newest profile. A backup has two when each of two phones finished onboarding before it started. */
export function planProfileMerge(profiles) {
	const [newestProfile, ...olderProfiles] = [...profiles].sort((first, second) =>
		compareStrings(second.createdAt, first.createdAt)
	);
	return [
		...planConsentMerge(newestProfile, profiles),
		...olderProfiles.map((profile) => buildDeletion(PROFILES, profile.id)),
	];
}

function groupCardsByPhrase(cards) {
	const cardsByPhrase = new Map();
	for (const card of cards) {
		cardsByPhrase.set(card.normalizedNative, [...(cardsByPhrase.get(card.normalizedNative) ?? []), card]);
	}
	return [...cardsByPhrase.values()];
}

// Saved phrases and unreadable mistakes sort first, so that a card points at its newest mistake from a call.
function getSortKey(mistake) {
	return mistake?.turnId ? mistake.createdAt : '';
}

function compareLatestReviewFirst(card, otherCard) {
	return compareStrings(otherCard.lastReviewedOn ?? '', card.lastReviewedOn ?? '');
}

/**
 * Leaves one card for each phrase: the one reviewed last, with the mistakes of all. A mistake that was deleted or
 * is no longer saved leaves its card, and a card with no mistake is deleted.
 */
export function planCardMerges({ cards, mistakes, isMistakeUnreadable }) {
	const mistakesById = new Map(mistakes.map((mistake) => [mistake.id, mistake]));

	return groupCardsByPhrase(cards).flatMap((phraseCards) => {
		const [keptCard, ...otherCards] = phraseCards.sort(compareLatestReviewFirst);
		const mistakeIds = [...new Set(phraseCards.flatMap((card) => card.mistakeIds))]
			.filter((id) => mistakesById.get(id)?.saved || isMistakeUnreadable(id))
			.sort((id, otherId) =>
				compareStrings(getSortKey(mistakesById.get(id)), getSortKey(mistakesById.get(otherId)))
			);

		if (mistakeIds.length === 0) {
			return phraseCards.map((card) => buildDeletion(REPAIR_CARDS, card.id));
		}
		if (otherCards.length === 0 && mistakeIds.length === keptCard.mistakeIds.length) {
			return [];
		}
		return [
			buildSave(REPAIR_CARDS, { ...keptCard, mistakeIds, mistakeId: mistakeIds.at(-1) }),
			...otherCards.map((card) => buildDeletion(REPAIR_CARDS, card.id)),
		];
	});
}
