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
 * A session that continues on another local day starts a new record, so that each day counts its own reviews.
 */
export function addSessionActivity(session, { reviewCount, durationMs, now, createId }) {
	const isSameDay = session !== null && getLocalDate(session.startedAt) === getLocalDate(now);
	const currentSession = isSameDay
		? session
		: { id: createId(), startedAt: now.toISOString(), reviewCount: 0, durationSec: 0 };

	return {
		...currentSession,
		reviewCount: currentSession.reviewCount + reviewCount,
		durationSec: currentSession.durationSec + Math.round(durationMs / SECOND_MS),
	};
}
