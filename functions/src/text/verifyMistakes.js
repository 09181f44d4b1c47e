import { includesSequence, isSamePhrase, splitWords } from './words.js';

/** The first and last word of a truncated turn may border on speech that was not captured. */
function getReliableWords({ text, isTruncated }) {
	const words = splitWords(text);
	return isTruncated ? words.slice(1, -1) : words;
}

function locateMistake(mistake, turns) {
	const saidWords = splitWords(mistake.said);
	const turnIndex = turns.findIndex(
		(turn) => turn.speaker === 'user' && includesSequence(getReliableWords(turn), saidWords)
	);
	if (turnIndex === -1) {
		return null;
	}
	const counterpartTurn = turns.slice(0, turnIndex).findLast((turn) => turn.speaker === 'ai');
	return { ...mistake, turnId: turns[turnIndex].id, contextLine: counterpartTurn?.text ?? '' };
}

/**
 * Keeps the model's `mistakes` that quote a user turn and change its words, once per correction, and adds
 * their `turnId` and `contextLine`.
 */
export function verifyMistakes(mistakes, turns) {
	return mistakes
		.map((mistake) => locateMistake(mistake, turns))
		.filter((mistake) => mistake && !isSamePhrase(mistake.said, mistake.native))
		.filter(
			(mistake, index, candidates) =>
				candidates.findIndex(({ native }) => isSamePhrase(native, mistake.native)) === index
		);
}
