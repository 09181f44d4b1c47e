const HESITATION_SOUND = 'u+h+m*|u+m+|e+h+m*|e+r+m*|a+h+m*|h+m+|m{2,}';
// Expressions that contain a hesitation sound and have a meaning, such as "uh-huh" or "5 mm".
const LITERAL_SOUND = String.raw`uh[- ](?:huh|oh)|m+-h+m+|(?<=m-)h+m+|(?<=\d\s)mm|err\son`;

// "You know" is literal after a word that needs a subject ("do you know") and before an object.
const WORD_BEFORE_LITERAL = String.raw`(?:do|did|would)(?:n['’]?t)?|as|if|once|until|unless|lets?|letting|hope|sure|just\sso`;
const WORD_AFTER_LITERAL = 'what|how|why|where|who|which|whether|that|about|me|us|him|her|them|my|our|your';
const YOU_KNOW = [
	String.raw`you(?<!\b(?:${WORD_BEFORE_LITERAL})\s+you)`,
	String.raw`know(?!\s+(?:${WORD_AFTER_LITERAL})(?![\w'’]))`,
].join(String.raw`\s+`);

// \b alone also matches next to an accented letter, and would find "hm" in "Böhm".
const WORD_START = String.raw`\b(?<![À-ž])`;
const WORD_END = String.raw`\b(?![À-ž])`;

export const FILLER_PATTERN = new RegExp(
	String.raw`${WORD_START}(?!(?:${LITERAL_SOUND})\b)(?:${HESITATION_SOUND}|${YOU_KNOW})${WORD_END}`,
	'gi'
);

/** Returns the range of each filler in `text`. `endIndex` is exclusive. */
export function findFillers(text) {
	return Array.from(text.matchAll(FILLER_PATTERN), (match) => ({
		startIndex: match.index,
		endIndex: match.index + match[0].length,
	}));
}

export function countFillers(text) {
	return findFillers(text).length;
}
