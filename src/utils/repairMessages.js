import { formatLongDate, prefixArticle } from './formatDate.js';
import { formatCount, formatNumber } from './formatNumber.js';

const CARDS_PER_MINUTE = 3;

export function describeDueCount(dueCount) {
	return dueCount === 0
		? 'Nessun ripasso per oggi'
		: `${formatCount(dueCount, 'ripasso', 'ripassi')} per oggi`;
}

export function describeReviewDuration(dueCount) {
	return `Circa ${formatCount(Math.ceil(dueCount / CARDS_PER_MINUTE), 'minuto', 'minuti')}`;
}

export function describeCarryOver(cardCount) {
	return cardCount === 1
		? 'Un’altra frase ti aspetta domani'
		: `Altre ${formatNumber(cardCount)} frasi ti aspettano da domani`;
}

/** `nextReviewDate` is null when there is no active card. */
export function describeNextReview(nextReviewDate) {
	return nextReviewDate
		? `Prossimo ripasso ${prefixArticle('il', formatLongDate(nextReviewDate))}`
		: 'Qui tornano gli errori delle tue call';
}
