const DIFFICULTY_STEPS_PER_OBJECTION = 3;

export function getObjectionCount(difficulty) {
	return 1 + Math.floor((difficulty - 1) / DIFFICULTY_STEPS_PER_OBJECTION);
}

/** Returns `[{ objection, answer, answerIt }]`. Without likely objections, the hidden ones are listed with null answers. */
export function listKnownObjections({ likelyObjections, hiddenObjections }) {
	return likelyObjections.length > 0
		? likelyObjections
		: hiddenObjections.map((objection) => ({ objection, answer: null, answerIt: null }));
}

/**
 * Returns the hidden objections of the attempt `attemptIndex` (from 0) of `rehearsal`. The feared objection, which
 * is the first known one, is in every attempt. The others fill the remaining positions in rotation.
 */
export function selectAttemptObjections({ rehearsal, difficulty, attemptIndex }) {
	const objections = listKnownObjections(rehearsal.scenario).map(({ objection }) => objection);
	const fixedObjections = rehearsal.fearedObjection === '' ? [] : objections.slice(0, 1);
	const otherObjections = objections.slice(fixedObjections.length);
	const rotatingCount = Math.min(getObjectionCount(difficulty), objections.length) - fixedObjections.length;
	const rotatingObjections = Array.from(
		{ length: rotatingCount },
		(_, index) => otherObjections[(attemptIndex * rotatingCount + index) % otherObjections.length]
	);
	return [...fixedObjections, ...rotatingObjections];
}
