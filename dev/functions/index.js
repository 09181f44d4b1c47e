import './setUpEnvironment.js';
import { readLanguageModelConfig, readTranscriberConfig } from '../../functions/src/config.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createHttpLanguageModel } from '../../functions/src/providers/httpLanguageModel.js';
import { createHttpTranscriber } from '../../functions/src/providers/httpTranscriber.js';
import { createFakeLanguageModel } from '../../test/fakes/fakeLanguageModel.js';
import { createFakeTranscriber } from '../../test/fakes/fakeTranscriber.js';
import { createSandboxVerifier } from './sandboxVerifier.js';

export const {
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
} = createFunctions({
	languageModel: process.env.LANGUAGE_MODEL_BASE_URL
		? createHttpLanguageModel(readLanguageModelConfig)
		: createFakeLanguageModel(),
	transcriber: process.env.TRANSCRIBER_BASE_URL
		? createHttpTranscriber(readTranscriberConfig)
		: createFakeTranscriber(),
	receiptVerifiers: { sandbox: createSandboxVerifier({ clock: { now: Date.now } }) },
});
