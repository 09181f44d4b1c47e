import { screen } from '@testing-library/react-native';
import { pressText, setAppState } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { renderSignedInApp } from '../support/renderApp.js';

const PICKER_TITLE = 'Che call vuoi fare?';
const RECORDS_WITHOUT_CONSENT = { profiles: [buildProfile({ aiConsentVersion: null })] };

async function startCallWithPermission(permission) {
	const services = await renderSignedInApp();
	services.microphone.setPermission(permission);
	await pressText('Inizia una call');
	return services;
}

describe('Starting a call', () => {
	it('requests a microphone permission that is undetermined', async () => {
		await startCallWithPermission('undetermined');

		expect(screen.getByText(PICKER_TITLE)).toBeOnTheScreen();
	});

	it('opens the system settings from the microphone explanation', async () => {
		const { linking } = await startCallWithPermission('denied');

		await pressText('Apri impostazioni');

		expect(linking.openSettings).toHaveBeenCalledTimes(1);
	});

	it('continues once the microphone has been granted in the system settings', async () => {
		const { appState, microphone } = await startCallWithPermission('denied');
		microphone.setPermission('granted');

		await setAppState(appState, 'active');

		expect(screen.getByText(PICKER_TITLE)).toBeOnTheScreen();
	});

	it('asks for AI consent when it is missing', async () => {
		await renderSignedInApp({ records: RECORDS_WITHOUT_CONSENT });

		await pressText('Inizia una call');

		expect(screen.getByText('Parli con un’AI')).toBeOnTheScreen();
		expect(screen.queryByText(PICKER_TITLE)).toBeNull();
	});

	it('continues once consent is given', async () => {
		await renderSignedInApp({ records: RECORDS_WITHOUT_CONSENT });
		await pressText('Inizia una call');

		await pressText('Accetto');

		expect(screen.getByText(PICKER_TITLE)).toBeOnTheScreen();
	});

	it('checks the entitlement before the consent', async () => {
		await renderSignedInApp({ subscription: null, records: RECORDS_WITHOUT_CONSENT });

		await pressText('Inizia una call');

		expect(screen.getByText('Ripristina acquisti')).toBeOnTheScreen();
	});
});
