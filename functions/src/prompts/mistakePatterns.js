import { z } from 'zod';
import { buildTextSchema, categorySchema, sentenceSchema } from '../schemas.js';

/** Erroneous sentences by category and pattern id. The ids are those of constants/mistakePatterns.js. */
export const PATTERN_EXAMPLES = {
	grammar: {
		verbPreposition: ['It depends of the volume', 'We can discuss about it', 'I am waiting your answer'],
		adjectivePreposition: ['Are you interested to our offer?', 'I am responsible of sales'],
		timePreposition: ['I will send it within Friday', 'We can meet in Monday'],
		forSince: ['We are here since five years', 'We make pumps since thirty years'],
		pastSimple: ['I have sent it yesterday'],
		futureWill: ['I send it tomorrow'],
		conditional: ['If you will sign today, we can start'],
		uncountableNoun: ['I need more informations', 'Thanks for the advices'],
		beOrHave: ['I am agree', 'You have reason'],
		indirectObject: ['Can you explain me the problem?'],
		verbPattern: ['I suggest you to wait', 'I look forward to hear from you'],
		modalVerb: ['We can to deliver in May'],
		article: ['See you the next week', 'I am engineer'],
		thirdPerson: ['It depend on the quantity', "He don't know"],
		plural: ['We have others customers', 'People is happy'],
		comparative: ['This one is more cheap'],
	},
	vocabulary: {
		falseFriend: [
			'Actually we work with forty companies',
			'Eventually we can add training',
			'Our price is very convenient',
			'I must control with production',
			'Our society is in Milan',
			'They pretend a discount',
		],
		makeOrDo: ['Can I make a question?', 'We can make a discount'],
		literalTranslation: ['We always respect the deadline', 'According to me it is fair'],
		sayOrTell: ['Can you say me the price?'],
		numberWord: ['It costs two millions', 'The rate is two comma five'],
		italianWord: ['We need an acconto', 'Non lo so'],
	},
	register: {
		bluntRequest: ['You must decide this week', 'I want a discount'],
		bluntDisagreement: ['You are wrong'],
		overFormal: ['I remain at your disposal'],
	},
	pronunciation: {
		thSound: ['We can start in tree weeks', 'I sink so'],
		vowelLength: ['I leave in Milan with my family', 'We can sheep it today'],
		initialH: ['The price is too eye'],
	},
	structure: {
		missingSubject: ['Is important to plan it now'],
		wordOrder: ['I like very much your idea'],
		directQuestion: ['What you think?', 'How much it costs?'],
		indirectQuestion: ['Can you tell me what is the price?'],
		doubleNegative: ["We can't do nothing"],
	},
};

export const EXAMPLES_BY_PATTERN_ID = Object.assign({}, ...Object.values(PATTERN_EXAMPLES));

export const patternIdSchema = z.enum(Object.keys(EXAMPLES_BY_PATTERN_ID));

export const mistakeSchema = z.object({
	said: sentenceSchema,
	native: sentenceSchema,
	intentIt: sentenceSchema,
	explanationIt: buildTextSchema(800),
	category: categorySchema,
	// The schema that providers receive has no null, so the model writes 'none'.
	patternId: z
		.enum([...patternIdSchema.options, 'none'])
		.overwrite((patternId) => (patternId === 'none' ? null : patternId))
		.catch(null),
});

function formatCategory([category, examplesByPatternId]) {
	const patterns = Object.entries(examplesByPatternId).map(
		([patternId, examples]) => `  - ${patternId}: "${examples.join('", "')}"`
	);
	return [`- ${category}`, ...patterns].join('\n');
}

export const MISTAKE_RULES = `# What counts as a mistake
Report only what the learner said and a native colleague would find wrong, confusing or impolite. Correct English that could be more elegant is not a mistake, and British and American usage are both correct. A mistake becomes a card that the learner repeats aloud for weeks, so a false correction does more harm than a missed one.
The learner's words come from speech recognition. Never report spelling, punctuation, capitals, how a number is written, names, fillers (Italian ones included: "allora", "cioè", "come si dice"), repetitions, fragments that are normal in speech, or an error that the learner corrected at once.
Any other Italian word or sentence is a vocabulary mistake with the pattern italianWord, and its correction is its English. A false friend is a mistake only where the Italian meaning was intended. You hear no audio, so report pronunciation only where the text shows a confused sound.

The categories, each with the patterns typical of Italian speakers and examples of the error:
${Object.entries(PATTERN_EXAMPLES).map(formatCategory).join('\n')}`;

export const MISTAKE_FIELDS = `  - said: the shortest clause that holds the error and makes sense alone, usually 3 to 12 words, copied word for word from the learner, including any filler inside it. A quotation that is not exact is discarded.
  - native: the same clause as a native speaker would say it: fully correct, without fillers, with as few words changed as possible. One version only.
  - intentIt: the natural Italian for native. The learner will see it alone and must produce native from it, so it holds no English and no hint about the rule.
  - explanationIt: one short Italian sentence with the rule or the Italian habit behind the error. Example: "«Dipendere da» vuole sempre «on»."
  - category: grammar, vocabulary, register, pronunciation or structure.
  - patternId: the pattern of that category of which the error is an instance, or "none".`;
