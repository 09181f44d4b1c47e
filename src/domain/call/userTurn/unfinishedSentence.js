import { findFillers } from '../../text/fillers.js';

/** Added to the end-of-turn timeout while the user's sentence is unfinished. */
export const UNFINISHED_SENTENCE_EXTENSION_MS = 1500;

// Function words that need a continuation. Those that often end a sentence ("it", "you", "that") are excluded.
const FUNCTION_WORDS = new Set(
	Object.values({
		determiners: 'a an the my your our their its every',
		conjunctions: 'and or but so because if when while whether although unless than as which',
		prepositions: 'of to for with from in on at by about into between without',
		subjectPronouns: "i we they he she i'm we're you're they're it's that's there's i'll we'll i'd we'd",
		auxiliaries: 'is are was were be have has will would can could should must',
	}).flatMap((words) => words.split(' '))
);

// Transcribers write an ellipsis or a dash after a truncated sentence or word.
const TRUNCATION_PATTERN = /(\.{3}|[…–—-])$/;

/** Returns true when `transcript` is truncated, or ends in a filler or a function word. */
export function isSentenceUnfinished(transcript) {
	// A complete question can end in a function word: "What are you looking for?"
	if (transcript.endsWith('?')) {
		return false;
	}
	if (TRUNCATION_PATTERN.test(transcript)) {
		return true;
	}
	const text = transcript.replace(/[\s.,;:!]+$/, '');
	const lastWord = text.split(/\s/).at(-1).toLowerCase().replace('’', "'");
	return FUNCTION_WORDS.has(lastWord) || findFillers(text).at(-1)?.endIndex === text.length;
}
