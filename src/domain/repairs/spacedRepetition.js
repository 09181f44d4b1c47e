import { removeFloatingPointError } from '../math.js';
import { addDays, getLocalDate } from '../time/localDate.js';

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const AGAIN_EASE_PENALTY = 0.2;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const MIN_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 365;
// The intervals after a good grade, indexed by `repetitions`.
const LEARNING_INTERVALS_DAYS = [1, 3];

function multiplyInterval(card, multiplier) {
	return Math.ceil(removeFloatingPointError(Math.max(MIN_INTERVAL_DAYS, card.intervalDays) * multiplier));
}

function applyGrade(card, grade) {
	const { ease, repetitions } = card;
	const goodIntervalDays = LEARNING_INTERVALS_DAYS[repetitions] ?? multiplyInterval(card, ease);
	switch (grade) {
		case 'again':
			return {
				ease: Math.max(MIN_EASE, removeFloatingPointError(ease - AGAIN_EASE_PENALTY)),
				repetitions: 0,
				intervalDays: MIN_INTERVAL_DAYS,
			};
		case 'hard':
			return {
				ease,
				repetitions,
				intervalDays: Math.min(goodIntervalDays, multiplyInterval(card, HARD_MULTIPLIER)),
			};
		case 'good':
			return { ease, repetitions: repetitions + 1, intervalDays: goodIntervalDays };
		case 'easy':
			return {
				ease,
				// Skips the learning intervals, so that the next good grade does not shorten the interval.
				repetitions: Math.max(LEARNING_INTERVALS_DAYS.length, repetitions + 1),
				intervalDays: Math.max(goodIntervalDays + 1, multiplyInterval(card, ease * EASY_MULTIPLIER)),
			};
		default:
			throw new RangeError(`grade must be again, hard, good or easy (received: ${grade})`);
	}
}

export function getNextIntervalDays(card, grade) {
	return Math.min(MAX_INTERVAL_DAYS, applyGrade(card, grade).intervalDays);
}

/** Returns `card` after a review with `grade` at the Date `now`. */
export function scheduleReview(card, grade, now) {
	const today = getLocalDate(now);
	const intervalDays = getNextIntervalDays(card, grade);
	return {
		...card,
		...applyGrade(card, grade),
		intervalDays,
		dueAt: addDays(today, intervalDays),
		lastGrade: grade,
		lastReviewedOn: today,
	};
}

/** Returns the scheduling fields of a card that is created at `now`. */
export function createSchedule(now) {
	return {
		ease: INITIAL_EASE,
		intervalDays: 0,
		repetitions: 0,
		dueAt: addDays(getLocalDate(now), 1),
		lastGrade: null,
		lastReviewedOn: null,
		suspended: false,
	};
}

/** Returns `card` after its mistake is made again at `now`. The ease and the last review are kept. */
export function restartSchedule(card, now) {
	const { intervalDays, repetitions, dueAt, suspended } = createSchedule(now);
	return { ...card, intervalDays, repetitions, suspended, dueAt: card.dueAt < dueAt ? card.dueAt : dueAt };
}

/** Returns the scheduling fields of `card`, or null without a card. */
export function getSchedule(card) {
	if (!card) {
		return null;
	}
	const { ease, intervalDays, repetitions, dueAt, lastGrade, lastReviewedOn, suspended } = card;
	return { ease, intervalDays, repetitions, dueAt, lastGrade, lastReviewedOn, suspended };
}

/** Returns `card` with `schedule`, unless that is null or the card has been reviewed since. */
export function restoreSchedule(card, schedule) {
	const wasReviewedSince = (card.lastReviewedOn ?? '') > (schedule?.lastReviewedOn ?? '');
	return wasReviewedSince ? card : { ...card, ...schedule };
}
