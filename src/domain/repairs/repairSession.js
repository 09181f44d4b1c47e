import { getLocalDate } from '../time/localDate.js';
import { SECOND_MS } from '../time/units.js';
import { scheduleReview } from './spacedRepetition.js';

export function isCorrectGrade(grade) {
	return grade === 'good' || grade === 'easy';
}

/** Schedules from `cardBeforeReview`, so that a changed grade replaces the previous one. */
export function applyReview({ cardBeforeReview, storedCard, grade, now }) {
	// A debrief can merge another mistake into the card before the grade is changed.
	const { mistakeId, mistakeIds } = storedCard;
	return { ...scheduleReview(cardBeforeReview, grade, now), mistakeId, mistakeIds };
}

/**
 * Adds `reviewCount`, `reviewedCardIds` and `durationMs` to `repairSession`, which is null before the first review.
 * A review on another local day starts a new record, so that the streak and the daily limit count it on that day.
 */
export function addRepairActivity(
	repairSession,
	{ reviewCount, reviewedCardIds = [], durationMs, now, createId }
) {
	const durationSec = Math.round(durationMs / SECOND_MS);
	const localDate = getLocalDate(now);
	if (repairSession === null || (reviewCount > 0 && repairSession.localDate !== localDate)) {
		return {
			id: createId(),
			startedAt: now.toISOString(),
			localDate,
			reviewCount,
			reviewedCardIds,
			durationSec,
		};
	}
	return {
		...repairSession,
		reviewCount: repairSession.reviewCount + reviewCount,
		reviewedCardIds: [...repairSession.reviewedCardIds, ...reviewedCardIds],
		durationSec: repairSession.durationSec + durationSec,
	};
}
