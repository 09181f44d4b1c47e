import { compareStrings } from '../text/stringOrder.js';
import { addDays } from '../time/localDate.js';

const DAILY_REVIEW_LIMIT = 20;
const MAX_PRACTICE_CARDS = 3;
const LEARNED_INTERVAL_DAYS = 21;

function compareDueDates(card, otherCard) {
	return compareStrings(card.dueAt, otherCard.dueAt);
}

function isDue(card, today) {
	return !card.suspended && card.dueAt <= today && card.lastReviewedOn !== today;
}

function countRemainingReviews(cards, today) {
	return Math.max(0, DAILY_REVIEW_LIMIT - cards.filter((card) => card.lastReviewedOn === today).length);
}

/** Returns the cards left to review on the local date `today`, longest overdue first, within the daily limit. */
export function getDueCards(cards, today) {
	const maxCount = countRemainingReviews(cards, today);
	let dueCards = [];
	// Only the longest overdue are kept sorted, so the time is linear in a backlog of thousands.
	for (const card of cards) {
		if (isDue(card, today) && (dueCards.length < maxCount || card.dueAt < dueCards.at(-1)?.dueAt)) {
			dueCards = [...dueCards, card].sort(compareDueDates).slice(0, maxCount);
		}
	}
	return dueCards;
}

/** Counts the due cards within the daily limit, and those that exceed it. */
export function countDueCards(cards, today) {
	const totalCount = cards.filter((card) => isDue(card, today)).length;
	const dueCount = Math.min(totalCount, countRemainingReviews(cards, today));
	return { dueCount, carriedOverCount: totalCount - dueCount };
}

/** Returns the first local date from `today` that has a card to review, or null when no card is active. */
export function getNextReviewDate(cards, today) {
	const dueDates = cards.filter((card) => !card.suspended).map((card) => card.dueAt);
	if (dueDates.length === 0) {
		return null;
	}
	const earliestDueDate = dueDates.reduce((earliest, date) => (date < earliest ? date : earliest));
	if (earliestDueDate > today) {
		return earliestDueDate;
	}
	return countDueCards(cards, today).dueCount > 0 ? today : addDays(today, 1);
}

/** Returns up to three cards that are being learned: the most recently reviewed, then the lowest ease. */
export function selectPracticeCards(cards) {
	return cards
		.filter((card) => !card.suspended && card.intervalDays < LEARNED_INTERVAL_DAYS)
		.sort(
			(card, otherCard) =>
				compareStrings(otherCard.lastReviewedOn ?? '', card.lastReviewedOn ?? '') ||
				card.ease - otherCard.ease
		)
		.slice(0, MAX_PRACTICE_CARDS);
}
