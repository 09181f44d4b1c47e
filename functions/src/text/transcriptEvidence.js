import { includesPhrase, includesSequence, isSamePhrase, splitWords } from './words.js';

const MAX_FREEZE_COUNT = 2;
const MIN_FREEZE_MS_BY_KIND = { latency: 3000, pause: 1500 };
// A hint shows that the user could not continue, so a shorter silence counts in that turn.
const MIN_HINTED_FREEZE_MS = 1000;
// A single word occurs in almost any transcript.
const MIN_QUOTE_WORD_COUNT = 2;

function getContextLine(turns, turnIndex) {
	return turns.slice(0, turnIndex).findLast((turn) => turn.speaker === 'ai')?.text ?? '';
}

/** The first and last word of a truncated turn may border on speech that was not captured. */
function getReliableWords({ text, isTruncated }) {
	const words = splitWords(text);
	return isTruncated ? words.slice(1, -1) : words;
}

function locateCorrection(correction, turns) {
	const saidWords = splitWords(correction.said);
	const turnIndex = turns.findIndex(
		(turn) => turn.speaker === 'user' && includesSequence(getReliableWords(turn), saidWords)
	);
	if (turnIndex === -1) {
		return null;
	}
	return { ...correction, turnId: turns[turnIndex].id, contextLine: getContextLine(turns, turnIndex) };
}

/**
 * Keeps the `corrections` whose `said` quotes a user turn and whose `native` changes its words, once per
 * `native`, and adds their `turnId` and `contextLine`.
 */
export function verifyCorrections(corrections, turns) {
	const candidates = corrections
		.map((correction) => locateCorrection(correction, turns))
		.filter((correction) => correction && !isSamePhrase(correction.said, correction.native));
	const nativePhrases = candidates.map(({ native }) => splitWords(native).join(' '));
	return candidates.filter((_, index) => nativePhrases.indexOf(nativePhrases[index]) === index);
}

export function isUserQuote(quote, turns) {
	return (
		splitWords(quote).length >= MIN_QUOTE_WORD_COUNT &&
		turns.some(({ speaker, text }) => speaker === 'user' && includesPhrase(text, quote))
	);
}

function compareByLongestDuration(first, second) {
	return second.durationMs - first.durationMs;
}

function findLongestFreeze({ latencyMs, pauses, hintCount }) {
	const silences = [
		{ kind: 'latency', durationMs: latencyMs ?? 0 },
		...pauses.map(({ durationMs }) => ({ kind: 'pause', durationMs })),
	];
	return silences
		.sort(compareByLongestDuration)
		.find(
			({ kind, durationMs }) =>
				durationMs >= (hintCount > 0 ? MIN_HINTED_FREEZE_MS : MIN_FREEZE_MS_BY_KIND[kind])
		);
}

/** Returns the user's longest silences, at most one per turn, as `{ turnId, kind, durationMs, contextLine }`. */
export function findFreezes(turns) {
	return turns
		.flatMap((turn, turnIndex) => {
			const freeze = turn.speaker === 'user' && findLongestFreeze(turn);
			return freeze ? [{ ...freeze, turnId: turn.id, contextLine: getContextLine(turns, turnIndex) }] : [];
		})
		.sort(compareByLongestDuration)
		.slice(0, MAX_FREEZE_COUNT);
}
