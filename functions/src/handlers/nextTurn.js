import { requireEntitlement } from '../authorization.js';
import { generateOutput } from '../modelOutput.js';
import { buildCounterpartPrompt } from '../prompts/counterpartPrompt.js';
import { conversationSchema, flagSchema } from '../schemas.js';

export const nextTurn = {
	runtimeOptions: { timeoutSeconds: 11 },
	authorizeRequest: requireEntitlement,
	inputSchema: conversationSchema.extend({ isWrappingUp: flagSchema, isInterrupting: flagSchema }),
	getUsage: ({ history }) => (history.length === 0 ? { calls: 1, turnRequests: 1 } : { turnRequests: 1 }),
	handleRequest: (input, { languageModel }) => generateOutput(languageModel, buildCounterpartPrompt(input)),
};
