import { buildDebrief } from './handlers/buildDebrief.js';
import { createSignInToken } from './handlers/createSignInToken.js';
import { deleteAllData } from './handlers/deleteAllData.js';
import { generateScenario } from './handlers/generateScenario.js';
import { nextTurn } from './handlers/nextTurn.js';
import { reportContent } from './handlers/reportContent.js';
import { suggestReply } from './handlers/suggestReply.js';
import { transcribe } from './handlers/transcribe.js';
import { verifyEntitlement } from './handlers/verifyEntitlement.js';

/**
 * Each callable has `authorize(context)`, `inputSchema`, `handleRequest(input, context)`, `runtimeOptions` and,
 * when it counts against a quota, `getUsage(input)`. Its `timeoutSeconds` lies between the provider's timeout
 * and the app's.
 */
export const CALLABLES = {
	buildDebrief,
	createSignInToken,
	deleteAllData,
	generateScenario,
	nextTurn,
	reportContent,
	suggestReply,
	transcribe,
	verifyEntitlement,
};
