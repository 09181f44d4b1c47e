import { buildWordPattern } from './wordPattern.js';

const IRREGULAR_EXPANSIONS = {
	"can't": 'can not',
	cant: 'can not',
	cannot: 'can not',
	"won't": 'will not',
	wont: 'will not',
	"shan't": 'shall not',
	"let's": 'let us',
	im: 'i am',
	ive: 'i have',
	em: 'them',
	gonna: 'going to',
	wanna: 'want to',
	gotta: 'got to',
	kinda: 'kind of',
	sorta: 'sort of',
	lemme: 'let me',
	gimme: 'give me',
	dunno: 'do not know',
};
const SUFFIX_EXPANSIONS = { m: 'am', re: 'are', ve: 'have', ll: 'will', d: 'would' };

const AUXILIARY = 'do|does|did|is|are|was|were|has|have|had|would|could|should|must|might|need';
// After any other word, "'s" may be a possessive.
const PRONOUN = 'it|he|she|that|there|here|what|who|where|when|why|how';
const OPTIONAL_ADVERB = '(?: (?:not|never|already|just|always|also|really|only))?';

/** Expand contractions. "'s" and "'d" become "is" and "would" unless the next word requires "has" or "had". */
export const CONTRACTION_RULES = [
	[buildWordPattern`${Object.keys(IRREGULAR_EXPANSIONS).join('|')}`, ([word]) => IRREGULAR_EXPANSIONS[word]],
	[/\b(?:cuz|(?<=^| just )cause|cause(?= (?:i|we|he|she|they|it's|you're)\b))\b/g, 'because'],
	[buildWordPattern`(${AUXILIARY})n'?t`, ([, auxiliary]) => `${auxiliary} not`],
	[
		buildWordPattern`(${PRONOUN})'s(?=${OPTIONAL_ADVERB} (?:been|got|had|become|happened)\b)`,
		([, subject]) => `${subject} has`,
	],
	[
		buildWordPattern`([a-z]+)'d(?=${OPTIONAL_ADVERB} (?:been|got|had|better|agreed|[a-z]+[^e ]ed)\b)`,
		([, subject]) => `${subject} had`,
	],
	[buildWordPattern`(${PRONOUN})'s`, ([, subject]) => `${subject} is`],
	[/\b([a-z]+)'(m|re|ve|ll|d)\b/g, ([, word, suffix]) => `${word} ${SUFFIX_EXPANSIONS[suffix]}`],
	// "do not you" -> "do you not"
	[
		buildWordPattern`(${AUXILIARY}|can|will) not (i|you|he|she|it|we|they)`,
		([, auxiliary, subject]) => `${auxiliary} ${subject} not`,
	],
];
