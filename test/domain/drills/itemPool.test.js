import { CALL_TYPE_IDS } from '../../../constants/callTypes.js';
import { getPoolItems, markItemPlayed, selectDrillItems } from '../../../src/domain/drills/itemPool.js';
import { createSeededRandom } from '../../fakes/seededRandom.js';
import { buildDrillSession, buildProfile } from '../../support/recordBuilders.js';

const MODE = 'quickReply';
const PROFILE = buildProfile({ level: 'A2', focusTypes: ['pitch'] });
const POOL_ITEM_IDS = getPoolItems(MODE, PROFILE).map((item) => item.id);

function buildDrillPool(usedItemIds, missedItemIds = []) {
	return { id: MODE, usedItemIds, missedItemIds };
}

function selectItemIds(drillPool, seed = 1) {
	const random = createSeededRandom(seed);
	return selectDrillItems({ mode: MODE, profile: PROFILE, drillPool, drillSessions: [], random }).map(
		(item) => item.id
	);
}

function playItem(drillPool, itemId, { isCorrect = true } = {}) {
	return markItemPlayed({ mode: MODE, profile: PROFILE, drillPool, itemId, isCorrect });
}

function playSessions(sessionCount) {
	const playedItemIds = [];
	let drillPool = null;
	for (let seed = 0; seed < sessionCount; seed += 1) {
		for (const itemId of selectItemIds(drillPool, seed)) {
			drillPool = playItem(drillPool, itemId);
			playedItemIds.push(itemId);
		}
	}
	return playedItemIds;
}

describe('getPoolItems', () => {
	it.each([
		['A2', ['A2']],
		['B1', ['A2', 'B1']],
		['B2', ['A2', 'B1', 'B2']],
		['C1', ['A2', 'B1', 'B2', 'C1']],
	])('includes for level %s the items with minLevel %j', (level, expectedLevels) => {
		const items = getPoolItems(MODE, buildProfile({ level }));

		expect(new Set(items.map((item) => item.minLevel))).toEqual(new Set(expectedLevels));
	});

	it('excludes items that suit no focus type', () => {
		const items = getPoolItems(MODE, buildProfile({ focusTypes: ['pitch'] }));

		expect(items.filter((item) => !item.callTypes.includes('pitch'))).toEqual([]);
	});

	it('includes items that suit only one of several focus types', () => {
		const items = getPoolItems(MODE, buildProfile({ focusTypes: ['pitch', 'discovery'] }));

		expect(items.map((item) => item.callTypes)).toEqual(expect.arrayContaining([['pitch'], ['discovery']]));
	});

	it('uses level B1 and all call types without a profile', () => {
		const expectedItems = getPoolItems(MODE, buildProfile({ level: 'B1', focusTypes: CALL_TYPE_IDS }));

		expect(getPoolItems(MODE, null)).toEqual(expectedItems);
	});
});

describe('selectDrillItems', () => {
	it.each([
		['no stored pool', null],
		['3 unused items', buildDrillPool(POOL_ITEM_IDS.slice(3))],
		['an exhausted pool', buildDrillPool(POOL_ITEM_IDS)],
		['the id of a removed item', buildDrillPool(['removed-item'])],
	])('returns 10 distinct items given %s', (_, drillPool) => {
		const itemIds = selectItemIds(drillPool);

		expect(itemIds).toHaveLength(10);
		expect(new Set(itemIds).size).toBe(10);
	});

	it('starts with the remaining unused items when the pool wraps', () => {
		const itemIds = selectItemIds(buildDrillPool(POOL_ITEM_IDS.slice(3)));

		expect(new Set(itemIds.slice(0, 3))).toEqual(new Set(POOL_ITEM_IDS.slice(0, 3)));
	});

	it('repeats the three oldest missed items', () => {
		const missedItemIds = POOL_ITEM_IDS.slice(0, 5).reverse();

		const itemIds = selectItemIds(buildDrillPool(missedItemIds, missedItemIds));

		expect(itemIds.filter((itemId) => missedItemIds.includes(itemId))).toEqual(missedItemIds.slice(0, 3));
	});

	it('skips a missed item that is outside the pool of the profile', () => {
		expect(selectItemIds(buildDrillPool([], ['negotiation-discount']))).not.toContain('negotiation-discount');
	});

	it('returns another selection for another seed', () => {
		expect(selectItemIds(null, 1)).not.toEqual(selectItemIds(null, 2));
	});

	it.each([0, 1, 2])('plays every item once in cycle %i', (cycleIndex) => {
		const poolSize = POOL_ITEM_IDS.length;

		const cycleItemIds = playSessions(poolSize).slice(cycleIndex * poolSize, (cycleIndex + 1) * poolSize);

		expect(new Set(cycleItemIds)).toEqual(new Set(POOL_ITEM_IDS));
	});
});

describe('selectDrillItems for the ear gym', () => {
	const thItemIds = getPoolItems('ear', PROFILE)
		.filter((item) => item.contrastId === 'th')
		.map((item) => item.id);

	function buildEarSession(thResult, startedAt = '2027-01-08T08:00:00.000Z') {
		return buildDrillSession({ mode: 'ear', startedAt, contrastResults: { th: thResult } });
	}

	// Every item of the contrast is used, so it is selected only when the contrast is weak.
	function countThItems(drillSessions) {
		const drillPool = { id: 'ear', usedItemIds: thItemIds, missedItemIds: [] };
		const items = selectDrillItems({
			mode: 'ear',
			profile: PROFILE,
			drillPool,
			drillSessions,
			random: createSeededRandom(1),
		});
		return items.filter((item) => item.contrastId === 'th').length;
	}

	it.each([
		[3, { itemCount: 4, correctCount: 2 }],
		[0, { itemCount: 4, correctCount: 3 }],
		[0, { itemCount: 2, correctCount: 0 }],
	])('repeats %i items of a contrast with %j', (expectedCount, thResult) => {
		expect(countThItems([buildEarSession(thResult)])).toBe(expectedCount);
	});

	it('ignores results older than the last 10 ear sessions', () => {
		const recentSessions = Array(10).fill(buildEarSession({ itemCount: 1, correctCount: 1 }));
		const oldSession = buildEarSession({ itemCount: 10, correctCount: 0 }, '2026-12-01T08:00:00.000Z');

		expect(countThItems([...recentSessions, oldSession])).toBe(0);
	});
});

describe('markItemPlayed', () => {
	const [itemId] = POOL_ITEM_IDS;

	it('records only the played item', () => {
		expect(playItem(null, itemId)).toEqual({ id: 'quickReply', usedItemIds: [itemId], missedItemIds: [] });
	});

	it('records an item once when it is marked twice', () => {
		expect(playItem(buildDrillPool([itemId]), itemId).usedItemIds).toEqual([itemId]);
	});

	it('moves a missed item to the end of missedItemIds', () => {
		const drillPool = playItem(buildDrillPool([], [itemId, 'other-item']), itemId, { isCorrect: false });

		expect(drillPool.missedItemIds).toEqual(['other-item', itemId]);
	});

	it('removes a correctly answered item from missedItemIds', () => {
		expect(playItem(buildDrillPool([], [itemId, 'other-item']), itemId).missedItemIds).toEqual([
			'other-item',
		]);
	});

	it('starts a new cycle when the pool is exhausted', () => {
		expect(playItem(buildDrillPool(POOL_ITEM_IDS), itemId).usedItemIds).toEqual([itemId]);
	});

	it('retains the used items of other call types in a new cycle', () => {
		const drillPool = buildDrillPool(['negotiation-discount', ...POOL_ITEM_IDS]);

		expect(playItem(drillPool, itemId).usedItemIds).toEqual(['negotiation-discount', itemId]);
	});
});
