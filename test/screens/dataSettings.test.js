import { screen } from '@testing-library/react-native';
import {
	deleteAllData,
	openSettingsItem,
	PRACTICE_RECORDS,
	readRecoveryCode,
} from '../support/accountSteps.js';
import { advanceTime, pressText, setAppState, setSwitch, triggerEvent } from '../support/interactions.js';
import { buildCall, buildProfile } from '../support/recordBuilders.js';
import { readStoredRecords, relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const PROMPT_TITLE = 'Salva il codice di recupero';

async function openDataSettings(options = { records: PRACTICE_RECORDS }) {
	const services = await renderSignedInApp(options);
	await openSettingsItem('Privacy e dati');
	return services;
}

describe('AI consent', () => {
	it('names the providers', async () => {
		await openDataSettings();

		expect(screen.getByText(/Alfa AI e Beta Speech/)).toBeOnTheScreen();
	});

	it.each([
		[1, false, null],
		[null, true, 1],
	])(
		'goes from version %s, with the switch set to %s, to %s',
		async (aiConsentVersion, isOn, expectedVersion) => {
			const services = await openDataSettings({
				records: { profiles: [buildProfile({ aiConsentVersion })] },
			});

			await setSwitch('Consenso all’uso dell’AI', isOn);

			expect(await readStoredRecords(services, 'profiles')).toMatchObject([
				{ aiConsentVersion: expectedVersion },
			]);
		}
	);

	it('has no switch without a profile', async () => {
		await renderSignedInApp();
		await deleteAllData();

		await openSettingsItem('Privacy e dati');

		expect(screen.getByText(/Te lo chiediamo prima della prossima call/)).toBeOnTheScreen();
		expect(screen.queryByRole('switch')).toBeNull();
	});
});

describe('Backup', () => {
	it('is shown as inactive before the first subscription', async () => {
		await openDataSettings({ subscription: null });

		expect(screen.getByText('Backup non ancora attivo')).toBeOnTheScreen();
	});

	it('counts the changes that wait for the network', async () => {
		const { network } = await renderSignedInApp({ records: PRACTICE_RECORDS });
		await triggerEvent(() => network.setOnline(false));

		await openSettingsItem('Privacy e dati');

		expect(
			screen.getByText(/1 call, 1 frase e 2 modifiche. Riprende appena torna la rete/)
		).toBeOnTheScreen();
	});

	it('can be retried after a failure', async () => {
		const { backup } = await renderSignedInApp();
		backup.setFault('commitChanges', { code: 'unavailable' });
		await openSettingsItem('Privacy e dati');
		backup.setFault('commitChanges', null);

		await pressText('Aggiorna il backup');

		expect(screen.getByText('Backup aggiornato')).toBeOnTheScreen();
	});

	it('is shown as stopped once the subscription has moved to another account', async () => {
		const services = await openDataSettings();
		const receipt = await services.billing.currentReceipt();
		await services.backend.callFunction('verifyEntitlement', { receipt, allowTransfer: true }, 'other-uid');

		await setAppState(services.appState, 'active');

		expect(screen.getByText('Backup fermo')).toBeOnTheScreen();
	});

	it('uploads nothing after the app unmounts', async () => {
		const { backup } = await renderSignedInApp();

		screen.unmount();
		await advanceTime(61_000);

		expect(backup.requestedChanges).toEqual([]);
	});
});

describe('An unreadable record', () => {
	it('is reported, and the app still opens', async () => {
		const services = await renderSignedInApp({ records: PRACTICE_RECORDS });
		const mistakeKey = (await services.storage.getAllKeys()).findLast((key) => key.endsWith('/mistake-1'));
		await services.storage.setItem(mistakeKey, '{"ver');

		await relaunchApp(services);
		await openSettingsItem('Privacy e dati');

		expect(screen.getByText(/Non riusciamo a leggere 1 elemento salvato/)).toBeOnTheScreen();
	});
});

describe('Export', () => {
	it('shares every record as JSON, transcripts included', async () => {
		const { sharing } = await openDataSettings();

		await pressText('Tutti i dati');

		const { records } = JSON.parse(sharing.sharedFiles[0].content);
		expect(records).toMatchObject({ profiles: [buildProfile()], ...PRACTICE_RECORDS });
	});

	it('shares the phrases as CSV', async () => {
		const { sharing } = await openDataSettings();

		await pressText('Le tue frasi');

		expect(sharing.sharedFiles).toMatchObject([
			{ mimeType: 'text/csv', content: expect.stringContaining('It depends on the volume.') },
		]);
	});

	it('shows a failure', async () => {
		const { sharing } = await openDataSettings();
		jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('The disk is full'));

		await pressText('Tutti i dati');

		expect(screen.getByText(/Esportazione non riuscita/)).toBeOnTheScreen();
	});
});

describe('The recovery code', () => {
	it('is saved through the share sheet', async () => {
		const services = await openDataSettings();
		await pressText('Codice di recupero');

		await pressText('Salva il codice');

		expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(await readRecoveryCode(services))]);
	});

	it('comes with a warning before the first subscription', async () => {
		await openDataSettings({ subscription: null });

		await pressText('Codice di recupero');

		expect(screen.getByText(/i tuoi dati sono solo su questo telefono/)).toBeOnTheScreen();
	});

	it('comes with a warning while the backup is failing', async () => {
		const { backup } = await renderSignedInApp();
		backup.setFault('commitChanges', { code: 'unavailable' });
		await openSettingsItem('Privacy e dati');

		await pressText('Codice di recupero');

		expect(screen.getByText('Backup non riuscito')).toBeOnTheScreen();
	});

	it('can be read again after a failure', async () => {
		const { secureStorage } = await openDataSettings();
		jest.spyOn(secureStorage, 'getItemAsync').mockRejectedValueOnce(new Error('Keychain locked'));
		await pressText('Codice di recupero');

		await pressText(/Non riusciamo a leggere il codice/);

		expect(screen.getByLabelText(/^Il tuo codice: /)).toBeOnTheScreen();
	});
});

describe('The recovery prompt on Home', () => {
	function openHome(callStatus) {
		const profiles = [buildProfile({ hasSeenRecoveryPrompt: false })];
		return renderSignedInApp({ records: { profiles, calls: [buildCall({ status: callStatus })] } });
	}

	it('is hidden before the first debrief', async () => {
		await openHome('abandoned');

		expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
	});

	it('opens the code after the first debrief', async () => {
		await openHome('done');

		await pressText('Vedi il codice');

		expect(screen.getByText('Il tuo codice di recupero')).toBeOnTheScreen();
	});

	it.each(['Vedi il codice', 'No, grazie'])('does not return after "%s"', async (label) => {
		const services = await openHome('done');

		await pressText(label);
		await relaunchApp(services);

		expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
	});
});
