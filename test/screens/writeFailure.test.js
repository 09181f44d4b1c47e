import { screen } from '@testing-library/react-native';
import { openSettingsItem } from '../support/accountSteps.js';
import { pressText, setSwitch } from '../support/interactions.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

const BANNER_TEXT = /Salvataggio non riuscito/;

async function withdrawConsentOnFullStorage() {
	const services = await renderSignedInApp();
	await openSettingsItem('Privacy e dati');
	services.storage.setFull(true);
	await setSwitch('Consenso all’uso dell’AI', false);
	return services;
}

describe('A change that cannot be written', () => {
	it('shows a banner', async () => {
		await withdrawConsentOnFullStorage();

		expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
	});

	it('is stored by a press on the banner once there is space', async () => {
		const services = await withdrawConsentOnFullStorage();
		services.storage.setFull(false);

		await pressText(BANNER_TEXT);

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ aiConsentVersion: null }]);
		expect(screen.queryByText(BANNER_TEXT)).toBeNull();
	});

	it('is in the export', async () => {
		const { sharing } = await withdrawConsentOnFullStorage();

		await pressText('Tutti i dati');

		expect(JSON.parse(sharing.sharedFiles[0].content).records.profiles).toMatchObject([
			{ aiConsentVersion: null },
		]);
	});
});
