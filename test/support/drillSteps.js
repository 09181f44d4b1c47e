import { pressText } from './interactions.js';
import { buildProfile } from './recordBuilders.js';
import { createSignedInServices, renderApp } from './renderApp.js';

/** The options of openDrill under which no answer may be transcribed, as rows for `it.each`. */
export const SELF_CHECK_CASES = [
	['offline', { isOnline: false }],
	['without entitlement', { subscription: null }],
	['without consent', { records: { profiles: [buildProfile({ aiConsentVersion: null })] } }],
];

/** Opens the drill `label` from Home, and resolves with the services. `api.transcribe` is a spy. */
export async function openDrill(label, { isOnline = true, voices, ...accountOptions } = {}) {
	const services = await createSignedInServices(accountOptions);
	jest.spyOn(services.api, 'transcribe');
	services.network.setOnline(isOnline);
	if (voices) {
		services.speech.setVoices(voices);
	}
	await renderApp(services);
	await pressText(label);
	return services;
}

export async function repeatStep(stepCount, runStep) {
	for (let index = 0; index < stepCount; index += 1) {
		await runStep();
	}
}
