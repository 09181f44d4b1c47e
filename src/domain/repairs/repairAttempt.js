// An attempt is one answer to a repair item. Its `outcome` is one of gradeRepair, 'skipped', 'selfCheck' or
// 'chosen' (the user chose the grade). Its `grade` is null while it waits for the model or for the user.
// `isMatch` is true for the native phrase, and `isReworded` for another wording that has not been found incorrect.
import { gradeRepair } from './grading.js';

function gradeAnswer({ transcript, selfCheckReason }, mistakes) {
	if (selfCheckReason) {
		return { outcome: 'selfCheck', grade: null };
	}
	if (transcript === null) {
		return { outcome: 'skipped', grade: 'again' };
	}
	const { grade, outcome, target } = gradeRepair(transcript, mistakes);
	if (outcome === 'reworded') {
		return { outcome, grade: null, gradeIfIncorrect: grade, isReworded: true };
	}
	return { outcome, grade, target, isMatch: outcome === 'match', isReworded: outcome === 'alternative' };
}

/** `transcript`, `selfCheckReason` and `samples` are all null when the user gave no answer. */
export function createAttempt({ transcript, selfCheckReason, samples }, mistakes) {
	return {
		transcript,
		selfCheckReason,
		samples,
		target: mistakes.at(-1).native,
		isMatch: false,
		isReworded: false,
		feedbackIt: null,
		...gradeAnswer({ transcript, selfCheckReason }, mistakes),
	};
}

/** Grades a 'reworded' attempt with `evaluation`, the response of `evaluateAnswer`. */
export function applyEvaluation(attempt, { isCorrect, correction, feedbackIt }) {
	if (isCorrect) {
		return { ...attempt, outcome: 'alternative', grade: 'good' };
	}
	return {
		...attempt,
		outcome: 'incorrect',
		grade: attempt.gradeIfIncorrect,
		isReworded: false,
		feedbackIt: correction?.explanationIt ?? feedbackIt,
	};
}

export function applyChosenGrade(attempt, grade) {
	return { ...attempt, outcome: 'chosen', grade };
}
