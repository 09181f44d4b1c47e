import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { generateOutput } from '../modelOutput.js';
import { buildEvaluationPrompt } from '../prompts/evaluationPrompt.js';
import { buildTextSchema, cefrLevelSchema } from '../schemas.js';
import { includesPhrase, isSamePhrase } from '../text/words.js';

const textSchema = buildTextSchema(2000);
const answerSchema = z.object({ answer: textSchema, level: cefrLevelSchema });

export const evaluateAnswer = {
	runtimeOptions: { timeoutSeconds: 18 },
	authorizeRequest: requireEntitlement,
	inputSchema: z.discriminatedUnion('task', [
		answerSchema.extend({ task: z.literal('reply'), prompt: textSchema }),
		answerSchema.extend({ task: z.literal('phrase'), intentIt: textSchema, native: textSchema }),
	]),
	getUsage: () => ({ evaluations: 1 }),

	async handleRequest(request, { languageModel }) {
		const { mistakes, isFreeOfErrors, isRelevant, feedbackIt } = await generateOutput(
			languageModel,
			buildEvaluationPrompt(request)
		);
		const correction =
			mistakes.find(
				({ said, native }) => includesPhrase(request.answer, said) && !isSamePhrase(said, native)
			) ?? null;
		return {
			isRelevant,
			isCorrect: isRelevant && isFreeOfErrors && correction === null,
			feedbackIt,
			correction,
		};
	},
};
