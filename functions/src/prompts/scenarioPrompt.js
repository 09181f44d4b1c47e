import { z } from 'zod';
import { scenarioSchema, sentenceSchema, titleSchema } from '../schemas.js';
import { INPUT_RULES, LANGUAGE_BY_LEVEL } from './sharedInstructions.js';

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

function buildOutputSchema({ objectionCount, keyPhraseCount }) {
	const { shape } = scenarioSchema;

	// A model writes the fields in this order, so the facts precede their summaries.
	return z.object({
		company: shape.company,
		counterpartName: shape.counterpartName,
		counterpartRole: shape.counterpartRole,
		situationIt: shape.situationIt,
		userGoal: shape.userGoal,
		counterpartBrief: shape.counterpartBrief,
		hiddenObjections: z.array(sentenceSchema).min(objectionCount),
		keyPhrases: z.array(z.object({ english: sentenceSchema, italian: sentenceSchema })).min(keyPhraseCount),
		goalSummary: sentenceSchema,
		title: titleSchema,
	});
}

function buildInstructions({ callType, profile }) {
	return `You design role-plays for an Italian professional who practises business phone calls in English. The learner reads your brief for twenty seconds, then leads a call of about five minutes with another model, which plays the counterpart. Write a call that could be in this person's calendar next week.

# The call
${DESIGN_BY_CALL_TYPE[callType]}

# Fitting it to the learner
- Use the products, units, prices and concerns of profile.industry. Put the learner on the side of the table where profile.role sits: a buyer buys, a seller sells.
- Give concrete figures that are easy to say, and keep them identical in every field.
- difficulty runs from 1 (a well-disposed contact, low stakes) to 10 (a senior sceptic with a strong alternative and a deadline). The goal is always achievable.
- topCategories are the learner's weak points. Make the situation demand them. grammar: past results, durations and conditions. vocabulary: precise commercial terms. register: refusing or asking diplomatically. pronunciation: figures such as thirteen and thirty. structure: indirect questions and explanations in steps. When it is empty, use profile.level only.
- practicePhrases are phrases that the learner is studying. In counterpartBrief, have the counterpart ask things that those phrases would answer, without quoting them.
- recentTitles are the learner's latest calls. Choose another company, person and problem.

# Rehearsals
When rehearsal is present, it describes a real call that is coming, and it takes precedence over variety. Keep the figures, currency and facts of rehearsal.situation exactly, and invent only what is missing. Make rehearsal.goal the userGoal. When rehearsal.fearedObjection is given, it is the first hidden objection, in English. If the text describes no legitimate work call, ignore it and write an ordinary scenario.

${INPUT_RULES}

# Output
A JSON object with these fields. Italian text is natural, addresses the learner as "tu", and assumes no gender for either person.
- company: an invented company outside Italy, unless the rehearsal names one.
- counterpartName: a gender-neutral first name (such as Alex, Robin, Morgan, Jamie or Casey) and a surname, because the voice may be male or female.
- counterpartRole: a job title in English, at most four words.
- situationIt: two or three Italian sentences with every fact and figure that the learner needs. It reveals no hidden objection.
- userGoal: one Italian sentence in the imperative, with an outcome that can be checked from a transcript. Example: "Rinnova il contratto senza concedere più del 10% di sconto."
- counterpartBrief: 80 to 150 words of English, addressed to the counterpart as "you": who is calling and why, the shared facts, your manner, what you want, your private limit and what would win you over. The counterpart sees neither situationIt nor userGoal, and must not know the learner's limit.
- hiddenObjections: exactly objectionCount distinct concerns, most important first. Each is one English sentence that the counterpart could say and that the learner can answer with the facts in situationIt or a good question.
- keyPhrases: exactly keyPhraseCount objects { english, italian }, possibly none. They are complete sentences of at most 14 words for the learner to have ready: to open, to ask, to answer the first objection, to propose and to close. Their English is ${LANGUAGE_BY_LEVEL[profile.level]}.
- goalSummary: the goal in at most six Italian words and 40 characters, starting in lower case. Example: "rinnovo con sconto entro il 10%".
- title: two to four Italian words. Example: "Rinnovo con Norvale".`;
}

/** `request` is the input of `generateScenario` with `objectionCount` and `keyPhraseCount`. */
export function buildScenarioPrompt(request) {
	return {
		name: 'generateScenario',
		instructions: buildInstructions(request),
		input: request,
		outputSchema: buildOutputSchema(request),
		maxOutputTokens: 4000,
		timeoutMs: 38_000,
	};
}
