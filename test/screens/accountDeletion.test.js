import { screen } from '@testing-library/react-native';
import { deleteAllData, openSettingsItem, PRACTICE_RECORDS } from '../support/accountSteps.js';
import { pressText, triggerEvent } from '../support/interactions.js';
import { readStoredRecords, relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const EMPTY_HOME_TEXT = 'Ancora nessuna call: inizia la prima';

describe('Deleting all data', () => {
	it('says that the subscription continues, and links to the store', async () => {
		const { billing, linking } = await renderSignedInApp();
		await openSettingsItem('Elimina tutti i dati');

		await pressText(/resta attivo finché non lo disdici/);

		expect(linking.openURL).toHaveBeenCalledWith(billing.getManagementUrl());
	});

	it('cannot start offline', async () => {
		const { network } = await renderSignedInApp();
		await triggerEvent(() => network.setOnline(false));

		await openSettingsItem('Elimina tutti i dati');

		expect(screen.getByRole('button', { name: 'Elimina per sempre' })).toBeDisabled();
	});

	it('shows an error when deletionPending cannot be stored', async () => {
		const { storage } = await renderSignedInApp();
		storage.setFull(true);

		await deleteAllData();

		expect(screen.getByText(/Operazione non riuscita/)).toBeOnTheScreen();
	});

	it('keeps the account closed after a failure and a relaunch', async () => {
		const services = await renderSignedInApp();
		services.transport.setFault('deleteAllData', { code: 'unavailable' });
		await deleteAllData();

		await relaunchApp(services);

		expect(screen.getByText('Eliminazione non completata')).toBeOnTheScreen();
	});

	it('can be retried after a failure', async () => {
		const { transport } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		transport.setFault('deleteAllData', { code: 'unavailable' });
		await deleteAllData();
		transport.setFault('deleteAllData', null);

		await pressText('Riprova');

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});

	it('verifies the store subscription for the new account', async () => {
		const services = await renderSignedInApp();

		await deleteAllData();

		expect(await readStoredRecords(services, 'entitlements')).toMatchObject([{ active: true }]);
	});

	it('opens Home, not Onboarding, at the next launch', async () => {
		const services = await renderSignedInApp();
		await deleteAllData();

		await relaunchApp(services);

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});

	it('can be finished here after it ran on another phone', async () => {
		const services = await renderSignedInApp({ records: PRACTICE_RECORDS });
		await services.api.deleteAllData({});
		await relaunchApp(services);
		await pressText('Elimina e ricomincia');

		await pressText('Elimina per sempre');

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});
});
