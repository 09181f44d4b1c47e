import { CALL_TYPE_IDS } from '../../constants/callTypes.js';
import { pressText } from './interactions.js';
import { buildProfile } from './recordBuilders.js';
import { createSignedInServices, renderApp } from './renderApp.js';

/** The options of openDrill under which no answer may be transcribed, as rows for `it.each`. */
export const SELF_CHECK_CASES = [
	['offline', { isOnline: false }],
	['without entitlement', { subscription: null }],
	['without consent', { records: { profiles: [buildProfile({ aiConsentVersion: null })] } }],
];

/** Opens the drill `label` from Home, and resolves with the services. `api.transcribe` and `api.evaluateAnswer` are spies. */
export async function openDrill(label, { isOnline = true, voices, ...accountOptions } = {}) {
	const services = await createSignedInServices(accountOptions);
	jest.spyOn(services.api, 'transcribe');
	jest.spyOn(services.api, 'evaluateAnswer');
	services.network.setOnline(isOnline);
	if (voices) {
		services.speech.setVoices(voices);
	}
	await renderApp(services);
	await pressText(label);
	return services;
}

/** Returns the options of openDrill that make `itemId` the first item of the drill `mode`. */
export function buildFirstItemOptions(mode, itemId) {
	return {
		records: {
			profiles: [buildProfile({ focusTypes: CALL_TYPE_IDS })],
			drillPools: [{ id: mode, usedItemIds: [], missedItemIds: [itemId] }],
		},
	};
}

export async function repeatStep(stepCount, runStep) {
	for (let index = 0; index < stepCount; index += 1) {
		await runStep();
	}
}
