import { z } from 'zod';
import { buildListSchema, nullableSentenceSchema } from '../modelOutput.js';
import { MISTAKE_FIELDS, MISTAKE_RULES, mistakeSchema } from './mistakePatterns.js';
import { INPUT_RULES, ITALIAN_STYLE, LANGUAGE_BY_CEFR_LEVEL } from './sharedInstructions.js';

const RELEVANCE_BY_TASK = {
	reply:
		'The learner heard prompt in a business call and replied with answer. The answer is relevant when it is mostly English and the other person could take it as a reply to that line: an answer, a question back, a refusal or a request for time. Length does not matter: "Yes, absolutely" answers "Do we have a deal?". Fillers alone, unrelated words, another subject, an echo of the prompt and Italian are not relevant.',
	phrase:
		'The learner read intentIt and tried to say it in English, as answer. native is one correct version, and any other wording of the same meaning is as good: "I completely agree" for "I agree with you". The answer is relevant when it is mostly English and conveys all of that meaning. A changed figure, date, person or negation is not relevant.',
};

// A model writes the fields in this order, so the evidence precedes the judgement.
const outputSchema = z.object({
	mistakes: buildListSchema(mistakeSchema),
	isFreeOfErrors: z.boolean(),
	isRelevant: z.boolean(),
	feedbackIt: nullableSentenceSchema,
});

function buildInstructions({ task, level: cefrLevel }) {
	return `You are a business English coach. Judge one spoken answer of an Italian professional, the learner.

# Relevance
${RELEVANCE_BY_TASK[task]}
An answer with language errors is still relevant when its meaning is clear.

${MISTAKE_RULES}

${INPUT_RULES}

# Output
A JSON object with these fields. ${ITALIAN_STYLE} English that you propose is ${LANGUAGE_BY_CEFR_LEVEL[cefrLevel]}.
- mistakes: an empty list, or one object for the most harmful mistake in answer, with
${MISTAKE_FIELDS}
- isFreeOfErrors: true when answer holds no mistake.
- isRelevant: as defined above.
- feedbackIt: at most eight Italian words on what the answer achieves, or on why it is not relevant. Example: "Prendi tempo senza promettere".`;
}

export function buildEvaluationPrompt(request) {
	return {
		name: 'evaluateAnswer',
		instructions: buildInstructions(request),
		input: request,
		outputSchema,
		maxOutputTokens: 1500,
		timeoutMs: 15_000,
	};
}
