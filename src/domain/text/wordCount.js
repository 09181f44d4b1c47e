import { getSpokenTokens } from './normalizer.js';

/** Counts spoken words: a contraction is one, a filler is none, and "15%" is two. */
export function countWords(text) {
	return getSpokenTokens(text).length;
}
