import { DEMOTION_SCORE_THRESHOLD, PROMOTION_MIN_SCORE } from '../domain/debrief/difficulty.js';

/** Returns 'success' for a score that can raise the difficulty, 'warning' for one that can lower it, or 'accent'. */
export function getScoreTone(score) {
	if (score >= PROMOTION_MIN_SCORE) {
		return 'success';
	}
	return score < DEMOTION_SCORE_THRESHOLD ? 'warning' : 'accent';
}
