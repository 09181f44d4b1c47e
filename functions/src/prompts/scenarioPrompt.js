import { z } from 'zod';
import { buildListSchema, nullableSentenceSchema } from '../modelOutput.js';
import {
	buildTextSchema,
	labelSchema,
	MAX_TERM_COUNT,
	scenarioSchema,
	sentenceSchema,
	termKindSchema,
	titleSchema,
	unitSchema,
} from '../schemas.js';
import { EXAMPLES_BY_PATTERN_ID } from './mistakePatterns.js';
import { INPUT_RULES, ITALIAN_STYLE, LANGUAGE_BY_CEFR_LEVEL } from './sharedInstructions.js';

export const MAX_FIGURE_COUNT = 5;
export const LIKELY_OBJECTION_COUNT = 6;

const DIFFICULTY_LEVELS_PER_OBJECTION = 3;
const KEY_PHRASE_COUNT = 3;
const REHEARSAL_KEY_PHRASE_COUNT = 5;

const DESIGN_BY_CALL_TYPE = {
	discovery:
		'A first conversation with a prospect. The learner must uncover a problem, what it costs and who decides, and earn a next meeting. Put those answers in counterpartBrief only.',
	negotiation:
		'Both sides want a deal and disagree on its terms. Give the learner a limit and two things to trade, such as duration, volume or payment terms. Give the counterpart an opening position beyond that limit, and a private limit that makes a deal just possible.',
	objection:
		'A proposal is on the table and the counterpart is about to refuse it. Give the counterpart a stated reason and a different real one, and give the learner one piece of evidence and one way to reduce the risk.',
	pitch:
		'The learner has a few minutes with a decision maker. Give the learner an offer, its price and one measured customer result, and give the counterpart a priority that the pitch has to connect to.',
};

const amountSchema = z.number().nonnegative();

// Each kind of term uses only some of these fields. `assembleScenario` checks those.
const termSchema = z.object({
	labelIt: labelSchema,
	kind: termKindSchema,
	target: amountSchema.catch(null),
	limit: amountSchema.catch(null),
	unit: unitSchema.catch(null),
	detailIt: nullableSentenceSchema,
});

const PRACTICE_SHAPE = { hiddenObjections: buildListSchema(sentenceSchema).min(1) };
const REHEARSAL_SHAPE = {
	likelyObjections: buildListSchema(
		z.object({ objection: sentenceSchema, answer: sentenceSchema, answerIt: sentenceSchema })
	).min(1),
	figures: buildListSchema(z.object({ labelIt: labelSchema, value: amountSchema, unit: unitSchema })),
};

const PRACTICE_FIELDS = `- hiddenObjections: exactly objectionCount distinct concerns, most important first. Each is one English sentence that the counterpart could say and that the learner can answer with the facts in situationIt or a good question.`;
const REHEARSAL_FIELDS = `- likelyObjections: ${LIKELY_OBJECTION_COUNT} distinct concerns that this person is likely to raise, as objects { objection, answer, answerIt }. rehearsal.fearedObjection, when given, comes first, with its figures. objection is one English sentence in the counterpart's voice. answer is what a skilled professional would reply, in at most 16 English words, with no invented fact and no limit disclosed. answerIt is its Italian.
- figures: up to ${MAX_FIGURE_COUNT} figures from rehearsal that the learner must be able to say, as objects { labelIt, value, unit }. labelIt is one or two Italian words in lower case. Invent none.`;

const REHEARSAL_RULES = `# The rehearsal
rehearsal describes a real call that is coming, and it takes precedence over everything above. Keep its figures, currency and facts exactly, and invent only what is missing.
- rehearsal.goal is the userGoal, and its figures are the limits of terms. Invent no limit.
- rehearsal.counterpart, when given, is the role and country of the counterpart.
- rehearsal.toughness is the counterpart's manner, whatever the difficulty. Their opening position and private limit follow it.
- rehearsal.concessions, when given, is what the learner can offer in return. Put it in situationIt and use it in the phrases and answers. The counterpart does not know it.
If the text describes no legitimate work call, ignore it and invent an ordinary one.`;

export function getObjectionCount({ difficulty }) {
	return 1 + Math.floor((difficulty - 1) / DIFFICULTY_LEVELS_PER_OBJECTION);
}

export function getKeyPhraseCount({ rehearsal }) {
	return rehearsal ? REHEARSAL_KEY_PHRASE_COUNT : KEY_PHRASE_COUNT;
}

function buildOutputSchema({ rehearsal }) {
	const { shape } = scenarioSchema;

	// A model writes the fields in this order, so the facts precede their summaries.
	return z.object({
		company: shape.company,
		counterpartName: shape.counterpartName,
		counterpartRole: shape.counterpartRole,
		situationIt: shape.situationIt,
		userGoal: shape.userGoal,
		terms: buildListSchema(termSchema),
		// Shorter than a scenario allows, because `assembleScenario` appends the manner of a rehearsal.
		counterpartBrief: buildTextSchema(2200),
		...(rehearsal ? REHEARSAL_SHAPE : PRACTICE_SHAPE),
		keyPhrases: buildListSchema(z.object({ english: sentenceSchema, italian: sentenceSchema })),
		goalSummary: nullableSentenceSchema,
		title: titleSchema.catch(null),
	});
}

function buildInstructions({ callType, profile, rehearsal }) {
	return `You design role-plays for an Italian professional who practises business phone calls in English. The learner reads your brief for twenty seconds, then leads a call of about five minutes with another model, which plays the counterpart. Write a call that could be in this person's calendar next week.

# The call
${DESIGN_BY_CALL_TYPE[callType]}

# Fitting it to the learner
- Use the products, units, prices and concerns of profile.industry. profile.offering, when given, is what the learner sells and to whom: make the call about that. Put the learner on the side of the table where profile.role sits: a buyer buys, a seller sells.
- Give concrete figures that are easy to say, and keep them identical in every field.
- difficulty runs from 1 (a well-disposed contact, low stakes) to 10 (a senior sceptic with a strong alternative and a deadline). The goal is always achievable.
- topCategories are the learner's weak points. Make the situation demand them. grammar: past results, durations and conditions. vocabulary: precise commercial terms. register: refusing or asking diplomatically. pronunciation: figures such as thirteen and thirty. structure: indirect questions and explanations in steps. When it is empty, use profile.level only.
- recurringErrors are examples of the errors that the learner makes most, and practicePhrases are phrases that they are studying. In counterpartBrief, have the counterpart ask things whose answers need those constructions and phrases, without quoting them: "how long have you been doing this?" for an error with "since".
- recentTitles are the learner's latest calls. Choose another company, person and problem.

${rehearsal ? REHEARSAL_RULES : ''}

${INPUT_RULES}

# Output
A JSON object with these fields. ${ITALIAN_STYLE} English for the learner to say is ${LANGUAGE_BY_CEFR_LEVEL[profile.level]}.
- company: an invented company outside Italy, unless the input names one.
- counterpartName: a gender-neutral first name (such as Alex, Robin, Morgan, Jamie or Casey) and a surname, because the voice may be male or female.
- counterpartRole: a job title in English, at most four words.
- situationIt: two or three Italian sentences with every fact and figure that the learner needs. It reveals no objection.
- userGoal: one Italian sentence in the imperative, with an outcome that can be checked from a transcript. Example: "Rinnova il contratto senza concedere più del 10% di sconto."
- terms: up to ${MAX_TERM_COUNT} parts of the goal, most important first, each with a labelIt of one or two Italian words ("Sconto", "Chi decide") and a kind.
  - In a negotiation, kind is "max" when limit is the most that the learner may accept (a discount given, days to be paid) and "min" when it is the least (a duration, a down payment). target is the better figure to aim for, in the same unit, and detailIt is empty.
  - In any other call, kind is "findOut" or "getAcross", and detailIt says what, in at most eight Italian words, without giving away an answer. target and limit are 0, and unit is "units".
- counterpartBrief: 80 to 150 words of English, addressed to the counterpart as "you": who is calling and why, the shared facts, your manner, what you want, your private limit and what would win you over. The counterpart sees none of situationIt, userGoal and terms, and must not know the learner's limits.
${rehearsal ? REHEARSAL_FIELDS : PRACTICE_FIELDS}
- keyPhrases: exactly keyPhraseCount objects { english, italian }: complete sentences of at most 14 words for the learner to have ready, in the order of the call, from a first question to the close. They disclose no limit.
- goalSummary: the goal in at most six Italian words and 40 characters, starting in lower case. Example: "rinnovo con sconto entro il 10%".
- title: two to five Italian words. Example: "Rinnovo con Norvale".`;
}

/** `request` is the parsed input of `generateScenario`. */
export function buildScenarioPrompt(request) {
	return {
		name: 'generateScenario',
		instructions: buildInstructions(request),
		input: {
			...request,
			recurringErrors: request.topPatternIds.flatMap((patternId) => EXAMPLES_BY_PATTERN_ID[patternId]),
			objectionCount: getObjectionCount(request),
			keyPhraseCount: getKeyPhraseCount(request),
		},
		outputSchema: buildOutputSchema(request),
		maxOutputTokens: 5000,
		timeoutMs: 38_000,
	};
}
