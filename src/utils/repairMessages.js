import { isCardDue } from '../domain/repairs/dueQueue.js';
import { countDaysBetween } from '../domain/time/localDate.js';
import { formatLongDate, prefixArticle } from './formatDate.js';
import { formatCount, formatNumber } from './formatNumber.js';

const CARDS_PER_MINUTE = 3;
const MAX_DAYS_WITHOUT_YEAR = 180;

export const GRADE_LABELS = { again: 'Da rifare', hard: 'Difficile', good: 'Bene', easy: 'Facile' };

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

/** "oggi", "domani", "l’11 gennaio" or "il 5 gennaio 2028" */
function describeReviewDate(localDate, today) {
	const dayCount = countDaysBetween(today, localDate);
	if (dayCount <= 1) {
		return dayCount === 1 ? 'domani' : 'oggi';
	}
	const dateText = prefixArticle('il', formatLongDate(localDate));
	const [year] = localDate.split('-');
	return dayCount > MAX_DAYS_WITHOUT_YEAR ? `${dateText} ${year}` : dateText;
}

/** `nextReviewDate` is null when there is no active card. */
export function describeNextReview(nextReviewDate, today) {
	return nextReviewDate
		? `Prossimo ripasso ${describeReviewDate(nextReviewDate, today)}`
		: 'Qui tornano i tuoi errori';
}

export function describeInterval(intervalDays) {
	return intervalDays === 1 ? 'Torna domani' : `Torna fra ${formatNumber(intervalDays)} giorni`;
}

export function describeCardSchedule(card, today) {
	if (card.suspended) {
		return 'Sospesa';
	}
	return isCardDue(card, today) ? 'Da ripassare' : `Torna ${describeReviewDate(card.dueAt, today)}`;
}
