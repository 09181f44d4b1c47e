import { calculateSum } from '../math.js';
import { countWords } from '../text/normalizer.js';
import { getUserTurns, sumSpeakingMs } from './metrics.js';

// A question can end in an abbreviation or an ellipsis: "At 3 p.m.?"
const QUESTION_PATTERN = /[^.!?]+\.*\?/g;

// A filler with a question mark ("Eh?") has no words, and is not a question.
function countQuestions(text) {
	return (text.match(QUESTION_PATTERN) ?? []).filter((sentence) => countWords(sentence) > 0).length;
}

/** `userTalkPercent` is an integer: the user's share of both speakers' speaking time. */
export function calculateConversationStats(turns) {
	const userTurns = getUserTurns(turns);
	const totalSpeakingMs = sumSpeakingMs(turns);

	return {
		userTalkPercent:
			totalSpeakingMs === 0 ? 0 : Math.round((100 * sumSpeakingMs(userTurns)) / totalSpeakingMs),
		questionCount: calculateSum(userTurns.map((turn) => countQuestions(turn.text))),
		longestTurnMs: Math.max(0, ...userTurns.map((turn) => turn.speakingMs)),
	};
}

/** Returns each term of `scenario` merged with its result in `debrief`. */
export function listJudgedTerms({ scenario, debrief }) {
	return debrief.termResults.map((termResult, index) => ({ ...scenario.terms[index], ...termResult }));
}
