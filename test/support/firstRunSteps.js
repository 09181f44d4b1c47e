import { fillField, pressText } from './interactions.js';
import { renderApp } from './renderApp.js';
import { createTestServices } from './testServices.js';

export async function openOnboarding(services = createTestServices()) {
	services.microphone.setPermission('undetermined');
	await renderApp(services);
	await pressText('Continua');
	return services;
}

/** Goes from the first onboarding step to the consent step. */
export async function completeProfileSteps({ industry = 'SaaS' } = {}) {
	fillField('Settore', industry);
	fillField('Ruolo', 'Account executive');
	await pressText('Avanti');
	await pressText('Reggo una call');
	await pressText('Avanti');
	await pressText('Negoziazione');
	await pressText('Avanti');
	await pressText('Avanti');
}

export async function openVoiceSetup(services = createTestServices()) {
	await openOnboarding(services);
	await completeProfileSteps();
	await pressText('Accetto, attiva il microfono');
	return services;
}
