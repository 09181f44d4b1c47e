import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '../../../constants/difficulty.js';
import { getScoredCalls } from './callRecords.js';

export const PROMOTION_MIN_SCORE = 75;
export const PROMOTION_MAX_MISTAKE_COUNT = 3;
export const DEMOTION_SCORE_THRESHOLD = 45;

const STARTING_DIFFICULTIES = { A2: 1, B1: 2, B2: 3, C1: 5 };
const DEMOTION_CALL_COUNT = 2;

/** Returns the stored Difficulty of `callType`, or the starting one for the profile's English level. */
export function getDifficulty({ difficulties, callType, profile }) {
	const storedDifficulty = difficulties.find((difficulty) => difficulty.callType === callType);
	return (
		storedDifficulty ?? {
			id: callType,
			callType,
			level: STARTING_DIFFICULTIES[profile.level],
			lastChangedAt: profile.createdAt,
		}
	);
}

/** Returns the `currentDifficulty` of `difficulty` after `callRecord`. `callRecords` must include `callRecord`, with its score. */
export function getNextDifficulty({ difficulty, callRecord, callRecords }) {
	const { callType, level: currentDifficulty, lastChangedAt } = difficulty;
	const countedCalls = getScoredCalls(callRecords).filter(
		(other) =>
			other.callType === callType &&
			other.difficulty === currentDifficulty &&
			other.startedAt >= lastChangedAt
	);
	if (!countedCalls.includes(callRecord)) {
		return currentDifficulty;
	}
	if (callRecord.score >= PROMOTION_MIN_SCORE && callRecord.mistakeCount <= PROMOTION_MAX_MISTAKE_COUNT) {
		return Math.min(MAX_DIFFICULTY, currentDifficulty + 1);
	}
	const lowScoringCalls = countedCalls
		.slice(-DEMOTION_CALL_COUNT)
		.filter((other) => other.score < DEMOTION_SCORE_THRESHOLD);
	return lowScoringCalls.length === DEMOTION_CALL_COUNT
		? Math.max(MIN_DIFFICULTY, currentDifficulty - 1)
		: currentDifficulty;
}
