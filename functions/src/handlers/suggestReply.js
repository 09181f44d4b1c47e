import { requireEntitlement } from '../authorization.js';
import { generateOutput } from '../modelOutput.js';
import { buildHintPrompt } from '../prompts/hintPrompt.js';
import { conversationSchema } from '../schemas.js';

export const suggestReply = {
	runtimeOptions: { timeoutSeconds: 11 },
	authorizeRequest: requireEntitlement,
	inputSchema: conversationSchema,
	getUsage: () => ({ hints: 1 }),

	async handleRequest(request, { languageModel }) {
		const { text, sentence } = await generateOutput(languageModel, buildHintPrompt(request));
		return { text: text ?? sentence, sentence };
	},
};
