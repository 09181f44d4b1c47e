import { PROJECT_ID } from './emulatorConfig.js';

export const DEV_BUILD_VARIABLES = {
	SCIOLTO_FIREBASE_API_KEY: 'emulator-api-key',
	SCIOLTO_FIREBASE_PROJECT_ID: PROJECT_ID,
	SCIOLTO_AI_PROVIDER_NAMES: 'Modello di prova, Trascrittore di prova',
	SCIOLTO_TERMS_URL: 'https://sciolto.example/termini',
	SCIOLTO_PRIVACY_URL: 'https://sciolto.example/privacy',
};
