import { addDays } from '../time/localDate.js';

const DAILY_REVIEW_LIMIT = 20;
const MAX_PRACTICE_CARDS = 3;
const LEARNED_INTERVAL_DAYS = 21;

// localeCompare would call the platform's collator for every pair on Hermes.
function compareLocalDates(date, otherDate) {
	if (date === otherDate) {
		return 0;
	}
	return date < otherDate ? -1 : 1;
}

function isDue(card, today) {
	return !card.suspended && card.dueAt <= today && card.lastReviewedOn !== today;
}

/** Returns the cards left to review on the local date `today`, longest overdue first, within the daily limit. */
export function getDueCards(cards, today) {
	const reviewedCount = cards.filter((card) => card.lastReviewedOn === today).length;
	return cards
		.filter((card) => isDue(card, today))
		.sort((card, otherCard) => compareLocalDates(card.dueAt, otherCard.dueAt))
		.slice(0, Math.max(0, DAILY_REVIEW_LIMIT - reviewedCount));
}

/** Counts the due cards that exceed the daily limit. */
export function countCarriedOverCards(cards, today) {
	return cards.filter((card) => isDue(card, today)).length - getDueCards(cards, today).length;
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
	return getDueCards(cards, today).length > 0 ? today : addDays(today, 1);
}

/** Returns up to three cards that are being learned: the most recently reviewed, then the lowest ease. */
export function selectPracticeCards(cards) {
	return cards
		.filter((card) => !card.suspended && card.intervalDays < LEARNED_INTERVAL_DAYS)
		.sort(
			(card, otherCard) =>
				compareLocalDates(otherCard.lastReviewedOn ?? '', card.lastReviewedOn ?? '') ||
				card.ease - otherCard.ease
		)
		.slice(0, MAX_PRACTICE_CARDS);
}
