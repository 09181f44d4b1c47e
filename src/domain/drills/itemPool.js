import { CALL_TYPE_IDS } from '../../../constants/callTypes.js';
import { DRILL_ITEM_COUNT } from '../../../constants/drillModes.js';
import { CHUNK_ITEMS } from '../../../constants/drills/chunkItems.js';
import { EAR_ITEMS } from '../../../constants/drills/earItems.js';
import { QUICK_REPLY_ITEMS } from '../../../constants/drills/quickReplyItems.js';
import { ENGLISH_LEVELS } from '../../../constants/englishLevels.js';
import { compareStrings } from '../text/strings.js';
import { sumContrastResults } from './drillSession.js';
import { shuffleValues } from './sampling.js';

const DEFAULT_PROFILE = { level: 'B1', focusTypes: CALL_TYPE_IDS };
const EMPTY_POOL = { usedItemIds: [], missedItemIds: [] };
const ASCENDING_CEFR_LEVELS = Object.keys(ENGLISH_LEVELS);
const ITEMS_BY_MODE = { quickReply: QUICK_REPLY_ITEMS, chunk: CHUNK_ITEMS, ear: EAR_ITEMS };

const MAX_MISSED_ITEM_COUNT = 3;
const MAX_WEAK_ITEM_COUNT = 3;
const MAX_WEAK_CONTRAST_COUNT = 2;
const RECENT_EAR_SESSION_COUNT = 10;
const MIN_CONTRAST_ITEM_COUNT = 3;
const MIN_STRONG_ACCURACY = 0.75;

export function getPoolItems(mode, profile) {
	const { level: cefrLevel, focusTypes } = profile ?? DEFAULT_PROFILE;
	return ITEMS_BY_MODE[mode].filter(
		(item) =>
			ASCENDING_CEFR_LEVELS.indexOf(item.minLevel) <= ASCENDING_CEFR_LEVELS.indexOf(cefrLevel) &&
			item.callTypes.some((callType) => focusTypes.includes(callType))
	);
}

/** Returns the ids of the contrasts with the lowest accuracy in the recent ear sessions of `drillSessions`. */
function listWeakContrastIds(drillSessions) {
	const recentEarSessions = drillSessions
		.filter(({ mode }) => mode === 'ear')
		.sort((first, second) => compareStrings(first.startedAt, second.startedAt))
		.slice(-RECENT_EAR_SESSION_COUNT);
	return Object.entries(sumContrastResults(recentEarSessions))
		.filter(([, { itemCount }]) => itemCount >= MIN_CONTRAST_ITEM_COUNT)
		.map(([contrastId, { itemCount, correctCount }]) => ({ contrastId, accuracy: correctCount / itemCount }))
		.filter(({ accuracy }) => accuracy < MIN_STRONG_ACCURACY)
		.sort((first, second) => first.accuracy - second.accuracy)
		.slice(0, MAX_WEAK_CONTRAST_COUNT)
		.map(({ contrastId }) => contrastId);
}

/**
 * Returns the oldest missed items, then items of weak contrasts, then unused items, then used ones.
 * `profile` and `drillPool` may be null.
 */
export function selectDrillItems({ mode, profile, drillPool, drillSessions, random }) {
	const { usedItemIds, missedItemIds } = drillPool ?? EMPTY_POOL;
	const poolItems = shuffleValues(getPoolItems(mode, profile), random);
	const orderedItems = [
		...poolItems.filter((item) => !usedItemIds.includes(item.id)),
		...poolItems.filter((item) => usedItemIds.includes(item.id)),
	];
	const missedItems = missedItemIds
		.flatMap((itemId) => poolItems.filter((item) => item.id === itemId))
		.slice(0, MAX_MISSED_ITEM_COUNT);
	const weakContrastIds = listWeakContrastIds(drillSessions);
	const weakItems = orderedItems
		.filter((item) => weakContrastIds.includes(item.contrastId))
		.slice(0, MAX_WEAK_ITEM_COUNT);
	return [...new Set([...missedItems, ...weakItems, ...orderedItems])].slice(0, DRILL_ITEM_COUNT);
}

/**
 * Returns the next `drillPools` record. The first item played from an exhausted pool starts a new cycle.
 * Ids outside the pool of `profile` are retained, so they stay used after a profile change.
 */
export function markItemPlayed({ mode, profile, drillPool, itemId, isCorrect }) {
	const { usedItemIds, missedItemIds } = drillPool ?? EMPTY_POOL;
	const poolItemIds = getPoolItems(mode, profile).map((item) => item.id);
	const isExhausted = poolItemIds.every((id) => usedItemIds.includes(id));
	const retainedItemIds = isExhausted ? usedItemIds.filter((id) => !poolItemIds.includes(id)) : usedItemIds;
	const otherMissedItemIds = missedItemIds.filter((id) => id !== itemId);
	return {
		id: mode,
		usedItemIds: [...new Set([...retainedItemIds, itemId])],
		missedItemIds: isCorrect ? otherMissedItemIds : [...otherMissedItemIds, itemId],
	};
}
