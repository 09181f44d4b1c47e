export const WHITESPACE_RULES = [
	[/\s{2,}|[^\S ]/g, ' '],
	[/^ /g, ''],
];

/** "p.m." -> "pm" */
export const INITIALISM_RULES = [
	[/(?<![a-z'])[a-z](?:\.[a-z]\b)+/g, ([letters]) => letters.replaceAll('.', '')],
];

/** Replace punctuation with spaces, except for an apostrophe inside a word. */
export const PUNCTUATION_RULES = [[/[^\p{L}\p{N}' ]+|'(?![a-z])|(?<![a-z])'/gu, ' '], ...WHITESPACE_RULES];

export const APOSTROPHE_RULES = [[/'/g, '']];
