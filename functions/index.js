import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import {
	readAppStoreConfig,
	readGooglePlayConfig,
	readLanguageModelConfig,
	readTranscriberConfig,
} from './src/config.js';
import { createFunctions } from './src/createFunctions.js';
import { createHttpLanguageModel } from './src/providers/httpLanguageModel.js';
import { createHttpTranscriber } from './src/providers/httpTranscriber.js';
import { createAppStoreVerifier } from './src/receiptVerifiers/appStoreVerifier.js';
import { createGooglePlayVerifier } from './src/receiptVerifiers/googlePlayVerifier.js';

// `firebase deploy` asks for each declared parameter that has no value. src/config.js reads and validates them.
defineString('LANGUAGE_MODEL_BASE_URL');
defineString('LANGUAGE_MODEL_NAME');
defineString('TRANSCRIBER_BASE_URL');
defineString('TRANSCRIBER_MODEL_NAME');
defineString('APP_STORE_BUNDLE_ID');
defineString('APP_STORE_ISSUER_ID');
defineString('APP_STORE_KEY_ID');
defineString('GOOGLE_PLAY_PACKAGE_NAME');
defineString('MONTHLY_PRODUCT_ID');
defineString('ANNUAL_PRODUCT_ID');

const languageModelApiKey = defineSecret('LANGUAGE_MODEL_API_KEY');
const transcriberApiKey = defineSecret('TRANSCRIBER_API_KEY');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const minInstances = defineInt('CALL_MIN_INSTANCES', { default: 0 });
// A new project's quota can refuse the deployment of a function with more than 10 instances.
const maxInstances = defineInt('MAX_INSTANCES', { default: 10 });

let appStoreVerifier;
let googlePlayVerifier;

// Each verifier is created on first use, because this module also loads at deployment, without configuration.
const receiptVerifiers = {
	get appStore() {
		appStoreVerifier ??= createAppStoreVerifier(readAppStoreConfig());
		return appStoreVerifier;
	},
	get googlePlay() {
		googlePlayVerifier ??= createGooglePlayVerifier(readGooglePlayConfig());
		return googlePlayVerifier;
	},
};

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
	languageModel: createHttpLanguageModel(readLanguageModelConfig),
	transcriber: createHttpTranscriber(readTranscriberConfig),
	receiptVerifiers,
	maxInstances,
	optionsByName: {
		buildDebrief: { secrets: [languageModelApiKey] },
		evaluateAnswer: { secrets: [languageModelApiKey] },
		generateScenario: { secrets: [languageModelApiKey] },
		nextTurn: { secrets: [languageModelApiKey], minInstances },
		suggestReply: { secrets: [languageModelApiKey], minInstances },
		transcribe: { secrets: [transcriberApiKey], minInstances },
		translateText: { secrets: [languageModelApiKey] },
		verifyEntitlement: { secrets: [appStorePrivateKey] },
	},
});
