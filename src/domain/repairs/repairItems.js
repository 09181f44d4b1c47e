import { createSearchIndex } from '../text/searchIndex.js';
import { compareStrings } from '../text/stringOrder.js';
import { countDueCards, getDueCards, getNextReviewDate } from './dueQueue.js';

// An item is `{ card, mistake }`: a card's schedule with the text that it reviews.

function compareNewestFirst({ mistake }, { mistake: otherMistake }) {
	return (
		compareStrings(otherMistake.createdAt, mistake.createdAt) ||
		compareStrings(mistake.native, otherMistake.native)
	);
}

/** Pairs each card with its newest stored mistake. A card whose mistakes are all missing is omitted. */
export function buildRepairItems(cards, mistakes) {
	const mistakesById = new Map(mistakes.map((mistake) => [mistake.id, mistake]));
	return cards
		.map((card) => ({
			card,
			mistake: mistakesById.get(card.mistakeIds.findLast((id) => mistakesById.has(id))),
		}))
		.filter((item) => item.mistake !== undefined);
}

export function buildRepairQueue({ cards, mistakes, today }) {
	const items = buildRepairItems(cards, mistakes);
	const reviewableCards = items.map((item) => item.card);

	return {
		items,
		dueItems: getDueCards(reviewableCards, today).map((card) => items[reviewableCards.indexOf(card)]),
		carriedOverCount: countDueCards(reviewableCards, today).carriedOverCount,
		nextReviewDate: getNextReviewDate(reviewableCards, today),
	};
}

export function indexRepairItems(items) {
	return createSearchIndex(items, ({ mistake }) => `${mistake.native} ${mistake.intentIt} ${mistake.said}`);
}

export function sortRepairItems(items) {
	return [...items].sort(compareNewestFirst);
}
