import { normalizeText } from '../text/normalizer.js';
import { compareStrings, foldCharacters } from '../text/strings.js';
import { countDueCards, getDueCards, getNextReviewDate } from './dueQueue.js';

// An item is `{ card, mistake, mistakes }`: a card, its stored mistakes and the newest of them, which is shown.

function compareNewestFirst({ mistake }, { mistake: otherMistake }) {
	return (
		compareStrings(otherMistake.createdAt, mistake.createdAt) ||
		compareStrings(mistake.native, otherMistake.native)
	);
}

/** A card whose mistakes are all missing is omitted. */
export function buildRepairItems(cards, mistakes) {
	const mistakesById = new Map(mistakes.map((mistake) => [mistake.id, mistake]));
	return cards
		.map((card) => {
			const cardMistakes = card.mistakeIds.map((id) => mistakesById.get(id)).filter(Boolean);
			return { card, mistake: cardMistakes.at(-1), mistakes: cardMistakes };
		})
		.filter((item) => item.mistake !== undefined);
}

export function buildRepairQueue({ cards, mistakes, repairSessions, today }) {
	const items = buildRepairItems(cards, mistakes);
	const reviewableCards = items.map((item) => item.card);

	return {
		items,
		dueItems: getDueCards(reviewableCards, today, repairSessions).map(
			(card) => items[reviewableCards.indexOf(card)]
		),
		carriedOverCount: countDueCards(reviewableCards, today, repairSessions).carriedOverCount,
		nextReviewDate: getNextReviewDate(reviewableCards, today, repairSessions),
	};
}

/** Folds the text of `items` once. `findItems` returns those that contain every term of `query`, as typed or as normalized. */
export function indexRepairItems(items) {
	const foldedTexts = items.map(({ card, mistake }) =>
		foldCharacters([mistake.native, card.normalizedNative, mistake.intentIt, mistake.said].join(' '))
	);

	return {
		findItems(query) {
			const typedQuery = foldCharacters(query);
			const termLists = [typedQuery, normalizeText(query) || typedQuery].map((text) => text.split(/\s+/));
			return items.filter((_, index) =>
				termLists.some((terms) => terms.every((term) => foldedTexts[index].includes(term)))
			);
		},
	};
}

export function sortRepairItems(items) {
	return [...items].sort(compareNewestFirst);
}
