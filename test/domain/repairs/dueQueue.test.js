import { randomUUID } from 'node:crypto';
import { getDueCards, getNextReviewDate, selectPracticeCards } from '../../../src/domain/repairs/dueQueue.js';
import { buildRepairCard, buildRepairSession } from '../../support/recordBuilders.js';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const REVIEWED_TODAY = { lastReviewedOn: TODAY, dueAt: '2027-01-11' };

function buildCards(cardCount, overrides) {
	return Array.from({ length: cardCount }, () => buildRepairCard({ id: randomUUID(), ...overrides }));
}

function listIds(cards) {
	return cards.map((card) => card.id);
}

describe('getDueCards', () => {
	it('returns the cards due until today, longest overdue first', () => {
		const cards = [
			buildRepairCard({ id: 'today', dueAt: TODAY }),
			buildRepairCard({ id: 'tomorrow', dueAt: TOMORROW }),
			buildRepairCard({ id: 'overdue', dueAt: '2026-12-30' }),
		];

		expect(listIds(getDueCards(cards, TODAY))).toEqual(['overdue', 'today']);
	});

	it('excludes suspended cards', () => {
		expect(getDueCards([buildRepairCard({ dueAt: TODAY, suspended: true })], TODAY)).toEqual([]);
	});

	it.each([
		[20, 0],
		[1, 19],
		[0, 20],
		[0, 21],
	])('returns %i of 25 due cards after %i reviews today', (expectedCount, reviewedCount) => {
		const cards = [...buildCards(25, { dueAt: TODAY }), ...buildCards(reviewedCount, REVIEWED_TODAY)];

		expect(getDueCards(cards, TODAY)).toHaveLength(expectedCount);
	});

	it('counts a card once when both it and a repair session record its review', () => {
		const reviewedCards = buildCards(5, REVIEWED_TODAY);
		const repairSessions = [buildRepairSession({ reviewedCardIds: listIds(reviewedCards) })];

		expect(getDueCards([...buildCards(25), ...reviewedCards], TODAY, repairSessions)).toHaveLength(15);
	});

	it.each([
		['reviewed', { lastReviewedOn: '2028-01-08', dueAt: '2028-01-11' }],
		['created', { lastReviewedOn: null, dueAt: '2028-01-09' }],
	])('returns a card that was %s with the clock a year ahead', (_, schedule) => {
		expect(getDueCards([buildRepairCard(schedule)], TODAY)).toHaveLength(1);
	});

	it('excludes a card that was reviewed in a time zone a day ahead', () => {
		expect(getDueCards([buildRepairCard({ lastReviewedOn: TOMORROW, dueAt: '2027-01-12' })], TODAY)).toEqual(
			[]
		);
	});

	it('keeps the 20 longest overdue when one of them is stored last', () => {
		const todayCards = buildCards(20, { dueAt: TODAY });
		const overdueCard = buildRepairCard({ dueAt: '2026-12-30' });

		const dueCards = getDueCards([...todayCards, overdueCard], TODAY);

		expect(dueCards).toEqual([overdueCard, ...todayCards.slice(0, 19)]);
	});

	it('carries the cards above the limit over to the next day', () => {
		const cards = [...buildCards(5, { dueAt: TODAY }), ...buildCards(20, REVIEWED_TODAY)];

		expect(getDueCards(cards, TOMORROW)).toHaveLength(5);
	});
});

describe('getNextReviewDate', () => {
	it('returns the earliest due date', () => {
		const cards = [buildRepairCard({ dueAt: '2027-02-01' }), buildRepairCard({ dueAt: '2027-01-12' })];

		expect(getNextReviewDate(cards, TODAY)).toBe('2027-01-12');
	});

	it('returns today when an overdue card can be reviewed', () => {
		expect(getNextReviewDate([buildRepairCard({ dueAt: '2027-01-02' })], TODAY)).toBe(TODAY);
	});

	it('returns tomorrow when the daily limit defers a due card', () => {
		const cards = [buildRepairCard({ dueAt: TODAY }), ...buildCards(20, REVIEWED_TODAY)];

		expect(getNextReviewDate(cards, TODAY)).toBe(TOMORROW);
	});

	it('returns null when every card is suspended', () => {
		expect(getNextReviewDate([buildRepairCard({ suspended: true })], TODAY)).toBeNull();
	});
});

describe('selectPracticeCards', () => {
	it('returns at most 3 cards', () => {
		expect(selectPracticeCards(buildCards(4))).toHaveLength(3);
	});

	it('excludes cards with an interval of 21 days or more', () => {
		const cards = [
			buildRepairCard({ id: 'learned', intervalDays: 21 }),
			buildRepairCard({ id: 'learning', intervalDays: 20 }),
		];

		expect(listIds(selectPracticeCards(cards))).toEqual(['learning']);
	});

	it('excludes suspended cards', () => {
		expect(selectPracticeCards([buildRepairCard({ suspended: true })])).toEqual([]);
	});

	it('prefers the most recently reviewed cards', () => {
		const cards = [
			buildRepairCard({ id: 'new' }),
			buildRepairCard({ id: 'earlier', lastReviewedOn: '2027-01-05' }),
			buildRepairCard({ id: 'latest', lastReviewedOn: TODAY }),
		];

		expect(listIds(selectPracticeCards(cards))).toEqual(['latest', 'earlier', 'new']);
	});

	it('prefers the lowest ease among cards reviewed on the same day', () => {
		const cards = [
			buildRepairCard({ id: 'high', ease: 2.5, ...REVIEWED_TODAY }),
			buildRepairCard({ id: 'low', ease: 1.9, ...REVIEWED_TODAY }),
		];

		expect(listIds(selectPracticeCards(cards))).toEqual(['low', 'high']);
	});
});
