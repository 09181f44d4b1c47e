import { getLocalDate } from '../time/localDate.js';
import { SECOND_MS } from '../time/units.js';
import { scheduleReview } from './spacedRepetition.js';

export function isCorrectGrade(grade) {
	return grade === 'good' || grade === 'easy';
}

/** Schedules from `cardBeforeReview`, so that a changed grade replaces the previous one. */
export function applyReview({ cardBeforeReview, storedCard, grade, now }) {
	// A debrief that arrives during the session can merge another mistake into the card.
	const { mistakeId, mistakeIds } = storedCard;
	return { ...scheduleReview(cardBeforeReview, grade, now), mistakeId, mistakeIds };
}

/**
 * Adds `reviewCount` and `durationMs` to `session`, which is null before the first review.
 * A review on a later local day starts a new record, so that the streak counts that day.
 */
export function addSessionActivity(session, { reviewCount, durationMs, now, createId }) {
	const durationSec = Math.round(durationMs / SECOND_MS);
	if (session === null || (reviewCount > 0 && getLocalDate(session.startedAt) !== getLocalDate(now))) {
		return {
			id: createId(),
			startedAt: now.toISOString(),
			localDate: getLocalDate(now),
			reviewCount,
			durationSec,
		};
	}
	return {
		...session,
		reviewCount: session.reviewCount + reviewCount,
		durationSec: session.durationSec + durationSec,
	};
}
