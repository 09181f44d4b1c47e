import { requireEntitlement } from '../authorization.js';
import { generateOutput } from '../modelOutput.js';
import { buildHintPrompt } from '../prompts/hintPrompt.js';
import { conversationSchema } from '../schemas.js';

export const suggestReply = {
	runtimeOptions: { timeoutSeconds: 11 },
	authorize: requireEntitlement,
	inputSchema: conversationSchema,
	getUsage: () => ({ hints: 1 }),
	handleRequest: (input, { languageModel }) => generateOutput(languageModel, buildHintPrompt(input)),
};
