import { screen } from '@testing-library/react-native';
import { openSettingsItem, PRACTICE_RECORDS } from '../support/accountSteps.js';
import { advanceTime, pressText, triggerEvent } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const DUE_REPAIR_TEXT = '1 ripasso per oggi';
const UNSAVED_TEXT = /Solo su questo telefono: 1 call, 1 frase e 2 modifiche/;
const WELCOME_TEXT = 'Le tue call in inglese, senza bloccarti.';

describe('Signing out', () => {
	it('stays on Welcome after a relaunch', async () => {
		const services = await renderSignedInApp();
		await openSettingsItem('Esci');

		await pressText('Esci da Sciolto');
		await relaunchApp(services);

		expect(screen.getByText(WELCOME_TEXT)).toBeOnTheScreen();
	});

	it('lets "Continua" resume the account, also offline', async () => {
		const { network } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		await openSettingsItem('Esci');
		await pressText('Esci da Sciolto');
		await triggerEvent(() => network.setOnline(false));

		await pressText('Continua');

		expect(screen.getByText(DUE_REPAIR_TEXT)).toBeOnTheScreen();
	});

	it('first uploads a call that has just ended', async () => {
		const { backend } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		await openSettingsItem('Esci');

		await pressText('Esci da Sciolto');

		expect(backend.listDocumentPaths()).toContainEqual(expect.stringContaining('/calls/call-1'));
	});

	it('names what it could not upload', async () => {
		const { backup } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		backup.setFault('commitChanges', { code: 'unavailable' });

		await openSettingsItem('Esci');

		expect(screen.getByText(UNSAVED_TEXT)).toBeOnTheScreen();
	});

	it.each([
		['cannot remove the data during', 4000, true],
		['can remove the data after', 5000, false],
	])('%s an upload', async (description, elapsedMs, isDisabled) => {
		const { backup } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		backup.setFault('commitChanges', { delayMs: 5000 });
		await openSettingsItem('Esci');
		await pressText('Rimuovi anche i dati');

		await advanceTime(elapsedMs);

		expect(screen.getByRole('button', { name: 'Rimuovi ed esci', disabled: isDisabled })).toBeOnTheScreen();
	});

	it('cancels the daily reminder', async () => {
		const { reminders } = await renderSignedInApp({
			records: { profiles: [buildProfile({ reminderTime: '08:30' })] },
		});
		await openSettingsItem('Esci');

		await pressText('Esci da Sciolto');

		expect(reminders.listReminders()).toEqual([]);
	});

	it('shows the code and what the backup lacks before removing the data', async () => {
		const { network } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		await triggerEvent(() => network.setOnline(false));
		await openSettingsItem('Esci');

		await pressText('Rimuovi anche i dati');

		expect(screen.getByLabelText(/^Il tuo codice: /)).toBeOnTheScreen();
		expect(screen.getByText(UNSAVED_TEXT)).toBeOnTheScreen();
	});

	it('can remove the records and the key from the phone', async () => {
		const { secureStorage, storage } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		await openSettingsItem('Esci');
		await pressText('Rimuovi anche i dati');

		await pressText('Rimuovi ed esci');

		expect(await storage.getAllKeys()).toEqual(['sciolto/session']);
		expect(await secureStorage.getItemAsync('accountKey')).toBeNull();
	});
});
