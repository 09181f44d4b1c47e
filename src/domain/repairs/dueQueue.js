import { compareStrings } from '../text/strings.js';
import { addDays } from '../time/localDate.js';

const DAILY_REVIEW_LIMIT = 20;
const MAX_PRACTICE_CARDS = 3;
const MAX_NEW_CARD_WAIT_DAYS = 30;
const MATURE_INTERVAL_DAYS = 21;

function compareDueDates(card, otherCard) {
	return compareStrings(card.dueAt, otherCard.dueAt);
}

function filterDueCards(cards, today) {
	// Travelling west can put the last review one day ahead. More than that comes from a wrong clock, as does a
	// long wait for a card that was never reviewed.
	const maxReviewDate = addDays(today, 1);
	const maxNewCardDueDate = addDays(today, MAX_NEW_CARD_WAIT_DAYS);
	const wasScheduledInFuture = ({ lastReviewedOn, dueAt }) =>
		lastReviewedOn === null ? dueAt > maxNewCardDueDate : lastReviewedOn > maxReviewDate;

	return cards.filter(
		(card) =>
			!card.suspended && card.lastReviewedOn !== today && (card.dueAt <= today || wasScheduledInFuture(card))
	);
}

/** Returns whether `card` awaits a review on the local date `today`, whatever the daily limit. */
export function isCardDue(card, today) {
	return filterDueCards([card], today).length > 0;
}

// Only `repairSessions` still counts a card that was deleted after its review.
function countRemainingReviews(cards, today, repairSessions) {
	const reviewedCardIds = new Set([
		...cards.filter((card) => card.lastReviewedOn === today).map((card) => card.id),
		...repairSessions
			.filter(({ localDate }) => localDate === today)
			.flatMap((record) => record.reviewedCardIds),
	]);
	return Math.max(0, DAILY_REVIEW_LIMIT - reviewedCardIds.size);
}

/** Returns the cards left to review on the local date `today`, longest overdue first, within the daily limit. */
export function getDueCards(cards, today, repairSessions = []) {
	const maxCount = countRemainingReviews(cards, today, repairSessions);
	let dueCards = [];
	// Only the longest overdue are kept sorted, so the time is linear in a backlog of thousands.
	for (const card of filterDueCards(cards, today)) {
		if (dueCards.length < maxCount || card.dueAt < dueCards.at(-1)?.dueAt) {
			dueCards = [...dueCards, card].sort(compareDueDates).slice(0, maxCount);
		}
	}
	return dueCards;
}

/** Counts the due cards within the daily limit, and those that exceed it. */
export function countDueCards(cards, today, repairSessions = []) {
	const totalCount = filterDueCards(cards, today).length;
	const dueCount = Math.min(totalCount, countRemainingReviews(cards, today, repairSessions));
	return { dueCount, carriedOverCount: totalCount - dueCount };
}

/** Returns the first local date from `today` that has a card to review, or null when no card is active. */
export function getNextReviewDate(cards, today, repairSessions = []) {
	const { dueCount, carriedOverCount } = countDueCards(cards, today, repairSessions);
	if (dueCount > 0) {
		return today;
	}
	const dueDates = cards.filter((card) => !card.suspended).map((card) => card.dueAt);
	if (dueDates.length === 0) {
		return null;
	}
	const earliestDueDate = dueDates.reduce((earliest, date) => (date < earliest ? date : earliest));
	return carriedOverCount === 0 && earliestDueDate > today ? earliestDueDate : addDays(today, 1);
}

/** Returns up to three cards that are being learned: the most recently reviewed, then the lowest ease. */
export function selectPracticeCards(cards) {
	return cards
		.filter((card) => !card.suspended && card.intervalDays < MATURE_INTERVAL_DAYS)
		.sort(
			(card, otherCard) =>
				compareStrings(otherCard.lastReviewedOn ?? '', card.lastReviewedOn ?? '') ||
				card.ease - otherCard.ease
		)
		.slice(0, MAX_PRACTICE_CARDS);
}
