import {
	buildRepairQueue,
	indexRepairItems,
	sortRepairItems,
} from '../../../src/domain/repairs/repairItems.js';
import { buildMistake, buildRepairCard } from '../../support/recordBuilders.js';

const TODAY = '2027-01-08';

function buildItem(mistakeOverrides) {
	return { card: buildRepairCard(), mistake: buildMistake(mistakeOverrides) };
}

describe('buildRepairQueue', () => {
	it('pairs a card with its newest stored mistake', () => {
		const cards = [buildRepairCard({ mistakeId: 'missing', mistakeIds: ['older', 'newer', 'missing'] })];
		const mistakes = [buildMistake({ id: 'newer' }), buildMistake({ id: 'older' })];

		const { dueItems } = buildRepairQueue({ cards, mistakes, today: TODAY });

		expect(dueItems).toMatchObject([{ mistake: { id: 'newer' } }]);
	});

	it('ignores a card that has no stored mistake', () => {
		expect(buildRepairQueue({ cards: [buildRepairCard()], mistakes: [], today: TODAY })).toEqual({
			items: [],
			dueItems: [],
			carriedOverCount: 0,
			nextReviewDate: null,
		});
	});

	it.each([
		[20, 0],
		[21, 1],
	])('with %i due cards carries over %i', (cardCount, expectedCount) => {
		const cards = Array(cardCount).fill(buildRepairCard());

		const { carriedOverCount } = buildRepairQueue({ cards, mistakes: [buildMistake()], today: TODAY });

		expect(carriedOverCount).toBe(expectedCount);
	});
});

describe('indexRepairItems', () => {
	it.each(['native', 'intentIt', 'said'])('searches %s', (fieldName) => {
		const expectedItem = buildItem({ [fieldName]: 'Budget' });

		expect(indexRepairItems([buildItem(), expectedItem]).findItems('budg')).toEqual([expectedItem]);
	});

	function isFound(query, native) {
		const item = { card: { normalizedNative: '' }, mistake: { native, intentIt: '', said: null } };
		return indexRepairItems([item]).findItems(query).length > 0;
	}

	it.each([
		['DEPEND', 'It depends on the volume'],
		['perche', 'Perché no?'],
		['perché', 'perche no'],
		['we’ll', "We'll sign"],
		['  volume  depends ', 'It depends on the volume'],
		['um', 'The volume'],
		['', 'It depends'],
	])('finds the query %j in %j', (query, native) => {
		expect(isFound(query, native)).toBe(true);
	});

	it.each([
		['with one absent term', 'depends price'],
		['that normalizes to nothing', 'um'],
		['of pattern characters', '.*'],
	])('does not find a query %s', (_, query) => {
		expect(isFound(query, 'It depends')).toBe(false);
	});
});

describe('sortRepairItems', () => {
	it('orders by newest mistake, then by phrase', () => {
		const items = [
			buildItem({ native: 'A', createdAt: '2027-01-01T08:00:00.000Z' }),
			buildItem({ native: 'C' }),
			buildItem({ native: 'B' }),
		];

		expect(sortRepairItems(items).map((item) => item.mistake.native)).toEqual(['B', 'C', 'A']);
	});
});
