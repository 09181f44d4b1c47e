const HESITATION_SOUND = 'u+h+m*|u+m+|e+h+m*|e+r+m*|e{3,}m*|a+h+m*|h+m+|m{2,}h*';
// The normalizer removes accents before it applies FILLER_PATTERN, and findFillers does not.
const ITALIAN_FILLER = String.raw`allora|cio(?:[èé]|e\u0300?)|bo+h|come\s+si\s+dice`;
// Expressions that contain a hesitation sound and have a meaning, such as "uh-huh" or "5 mm".
const LITERAL_SOUND = String.raw`uh[- ](?:huh|oh)|m+-h+m+|(?<=m-)h+m+|(?<=\d\s)mm|err\son`;

// After these words "you" is a subject, whatever follows: "as you know", "what you know".
const WORD_BEFORE_SUBJECT = String.raw`(?:do|did|would)(?:n['’]?t)?|as|if|once|until|unless|lets?|letting|hope|think|sure|just\sso|what|than|people|(?:any|every|some)(?:one|thing)|(?:all|any|both|many|most|some)\sof`;
// No clause starts after these words: "it is you know a bit expensive".
const WORD_BEFORE_ASIDE = 'is|are|was|were|be|an?|the|our|your|of|to|for|with|very|quite';
// No object starts with these words: "you know maybe we can".
const WORD_AFTER_ASIDE = `${HESITATION_SOUND}|maybe|like|and|but`;
// These continue a sentence ("we can ship you know next week"), but at its start they belong to "know".
const WORD_AFTER_INNER_ASIDE = 'just|next|at|in|on|for|with';
const ASIDE_END = [
	String.raw`\s*(?:[,.;:!?…—–]|-(?!how)|$)`,
	String.raw`\s+(?:${WORD_AFTER_ASIDE})\b`,
	String.raw`(?<=[^.!?\s]\s+you\s+know)\s+(?:${WORD_AFTER_INNER_ASIDE})\b`,
].join('|');
const YOU_KNOW_ASIDE = [
	String.raw`you(?<!\b(?:${WORD_BEFORE_SUBJECT})\s+you)`,
	String.raw`(?:(?<=\b(?:${WORD_BEFORE_ASIDE})\s+you)\s+know|\s+know(?=${ASIDE_END}))`,
].join('');

// \b alone also matches next to an accented letter, and would find "hm" in "Böhm".
const WORD_START = String.raw`\b(?<![À-ž])`;
const WORD_END = String.raw`(?![\wÀ-ž])`;

export const FILLER_PATTERN = new RegExp(
	String.raw`${WORD_START}(?!(?:${LITERAL_SOUND})\b)(?:${HESITATION_SOUND}|${ITALIAN_FILLER}|${YOU_KNOW_ASIDE})${WORD_END}`,
	'gi'
);

const ACKNOWLEDGMENT_PATTERN = /^(?:yes|yeah|okay|well|so|sure|right|oh|absolutely)$/;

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

/** Removes the opening "yes" of "Yes, I agree" from the canonical `tokens`, unless one of `phraseTokenLists` starts with it. */
export function removeAcknowledgment(tokens, phraseTokenLists) {
	const firstWords = phraseTokenLists.map(([firstToken]) => firstToken?.word);
	const startIndex = tokens.findIndex(
		({ word }) => !ACKNOWLEDGMENT_PATTERN.test(word) || firstWords.includes(word)
	);
	return tokens.slice(Math.max(0, startIndex));
}
