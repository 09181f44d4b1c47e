import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { generateOutput } from '../modelOutput.js';
import { buildTranslationPrompt } from '../prompts/translationPrompt.js';
import { buildOptionalTextSchema, buildTextSchema } from '../schemas.js';

const contextSchema = buildOptionalTextSchema(1500);

export const translateText = {
	runtimeOptions: { timeoutSeconds: 18 },
	authorizeRequest: requireEntitlement,
	inputSchema: z.discriminatedUnion('targetLanguage', [
		z.object({ targetLanguage: z.literal('en'), text: buildTextSchema(200), context: contextSchema }),
		z.object({ targetLanguage: z.literal('it'), text: buildTextSchema(1000), context: contextSchema }),
	]),
	getUsage: () => ({ translations: 1 }),

	async handleRequest(request, { languageModel }) {
		const { translation, example } = await generateOutput(languageModel, buildTranslationPrompt(request));
		return { translation, example: request.targetLanguage === 'en' ? example : null };
	},
};
