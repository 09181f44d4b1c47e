import { buildDebrief } from './handlers/buildDebrief.js';
import { createSignInToken } from './handlers/createSignInToken.js';
import { deleteAllData } from './handlers/deleteAllData.js';
import { evaluateAnswer } from './handlers/evaluateAnswer.js';
import { generateScenario } from './handlers/generateScenario.js';
import { nextTurn } from './handlers/nextTurn.js';
import { reportContent } from './handlers/reportContent.js';
import { reportError } from './handlers/reportError.js';
import { suggestReply } from './handlers/suggestReply.js';
import { transcribe } from './handlers/transcribe.js';
import { translateText } from './handlers/translateText.js';
import { verifyEntitlement } from './handlers/verifyEntitlement.js';

/**
 * Each callable has `authorizeRequest(context)`, `inputSchema`, `handleRequest(input, context)`,
 * `runtimeOptions` and, when it counts against a quota, `getUsage(input)`. Its `timeoutSeconds` lies between the
 * provider's timeout and the app's.
 */
export const CALLABLES = {
	buildDebrief,
	createSignInToken,
	deleteAllData,
	evaluateAnswer,
	generateScenario,
	nextTurn,
	reportContent,
	reportError,
	suggestReply,
	transcribe,
	translateText,
	verifyEntitlement,
};
