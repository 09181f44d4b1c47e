import { CALL_TYPE_IDS } from '../../../constants/callTypes.js';
import { DRILL_ITEM_COUNT } from '../../../constants/drillModes.js';
import { CHUNK_ITEMS } from '../../../constants/drills/chunkItems.js';
import { EAR_ITEMS } from '../../../constants/drills/earItems.js';
import { QUICK_REPLY_ITEMS } from '../../../constants/drills/quickReplyItems.js';
import { ENGLISH_LEVELS } from '../../../constants/englishLevels.js';
import { shuffleValues } from './sampling.js';

const DEFAULT_PROFILE = { level: 'B1', focusTypes: CALL_TYPE_IDS };
const ASCENDING_LEVELS = Object.keys(ENGLISH_LEVELS);
const ITEMS_BY_MODE = { quickReply: QUICK_REPLY_ITEMS, chunk: CHUNK_ITEMS, ear: EAR_ITEMS };

export function getPoolItems(mode, profile) {
	const { level, focusTypes } = profile ?? DEFAULT_PROFILE;
	return ITEMS_BY_MODE[mode].filter(
		(item) =>
			ASCENDING_LEVELS.indexOf(item.minLevel) <= ASCENDING_LEVELS.indexOf(level) &&
			item.callTypes.some((callType) => focusTypes.includes(callType))
	);
}

/** Returns unused items first, then used ones if the session needs more. `profile` and `drillPool` may be null. */
export function selectSessionItems({ mode, profile, drillPool, random }) {
	const usedItemIds = new Set(drillPool?.usedItemIds);
	const items = shuffleValues(getPoolItems(mode, profile), random);
	const unusedItems = items.filter((item) => !usedItemIds.has(item.id));
	const usedItems = items.filter((item) => usedItemIds.has(item.id));
	return [...unusedItems, ...usedItems].slice(0, DRILL_ITEM_COUNT);
}

/**
 * Returns the next `drillPools` record. The first item played from an exhausted pool starts a new cycle.
 * Ids outside the pool of `profile` are retained, so they stay used after a profile change.
 */
export function markItemPlayed({ mode, profile, drillPool, itemId }) {
	const usedItemIds = drillPool?.usedItemIds ?? [];
	const poolItemIds = getPoolItems(mode, profile).map((item) => item.id);
	const isExhausted = poolItemIds.every((id) => usedItemIds.includes(id));
	const retainedItemIds = isExhausted ? usedItemIds.filter((id) => !poolItemIds.includes(id)) : usedItemIds;
	return { id: mode, usedItemIds: [...new Set([...retainedItemIds, itemId])] };
}
