import { screen } from '@testing-library/react-native';
import { formatRecoveryCode } from '../../src/domain/account/recoveryCode.js';
import { buildSave } from '../../src/domain/records/changes.js';
import { installAccount } from '../support/accountSetup.js';
import {
	openSettingsItem,
	PRACTICE_RECORDS,
	readRecoveryCode,
	submitRecoveryCode,
} from '../support/accountSteps.js';
import { advanceTime, pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { renderApp, renderSignedInApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

const DUE_REPAIR_TEXT = '1 ripasso per oggi';
const WELCOME_TEXT = 'Le tue call in inglese, senza bloccarti.';

/** Backs up an account, then opens Welcome on a second phone. Resolves with its services and the account's code. */
async function openSecondPhone() {
	const firstServices = await renderSignedInApp({ records: PRACTICE_RECORDS });
	await setAppState(firstServices.appState, 'background');
	screen.unmount();
	const services = createTestServices({ backend: firstServices.backend });
	await renderApp(services);
	return { services, code: await readRecoveryCode(firstServices) };
}

describe('Signing in with a recovery code', () => {
	/** The first page is requested after 1 s. */
	async function startSlowDownload() {
		const { services, code } = await openSecondPhone();
		services.backup.setFault('readRevision', { delayMs: 1000 });
		await pressText('Ho già un account');
		await submitRecoveryCode(code);
		return services;
	}

	it('restores the account on another phone', async () => {
		const { code } = await openSecondPhone();
		await pressText('Ho già un account');

		await submitRecoveryCode(code.toLowerCase().replaceAll('-', ' '));

		expect(screen.getByText(DUE_REPAIR_TEXT)).toBeOnTheScreen();
		expect(screen.getByText('Ultima call')).toBeOnTheScreen();
	});

	it.each([
		['a short code', 'ACDEF', /Il codice ha 30 caratteri/],
		['a mistyped code', `${'0'.repeat(29)}1`, /Il codice non è corretto/],
		['an unknown code', formatRecoveryCode('1'.repeat(32)), /Nessun account ha questo codice/],
	])('explains %s and creates no account', async (description, code, expectedMessage) => {
		const services = createTestServices();
		await renderApp(services);
		await pressText('Ho già un account');

		await submitRecoveryCode(code);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(services.backend.listUserIds()).toEqual([]);
	});

	it('is still possible after "Continua", with no warning about the empty account', async () => {
		const { code } = await openSecondPhone();
		await pressText('Continua');
		await pressText('Ho già un account');

		await submitRecoveryCode(code);

		expect(screen.getByText(DUE_REPAIR_TEXT)).toBeOnTheScreen();
	});

	it('says so when the account has no backup', async () => {
		const firstServices = await renderSignedInApp({ subscription: null });
		screen.unmount();
		await renderApp(createTestServices({ backend: firstServices.backend }));
		await pressText('Ho già un account');

		await submitRecoveryCode(await readRecoveryCode(firstServices));

		expect(screen.getByText(/non ha un backup/)).toBeOnTheScreen();
	});

	it('shows the progress of the download', async () => {
		const { services, code } = await openSecondPhone();
		services.backup.setFault('listDocuments', { delayMs: 1000 });
		await pressText('Ho già un account');

		await submitRecoveryCode(code);
		await advanceTime(1000);

		expect(screen.getByText('1 elemento recuperato')).toBeOnTheScreen();
	});

	it.each([
		[
			'our server',
			({ backup }) => backup.setFault('listDocuments', { code: 'permission-denied' }),
			/Il backup non risponde/,
		],
		['the network', ({ network }) => network.setOnline(false), /Sei offline/],
		['the storage', ({ storage }) => storage.setFull(true), /Libera spazio/],
	])('names %s when it makes the download fail', async (description, injectFault, expectedMessage) => {
		const services = await startSlowDownload();

		await triggerEvent(() => injectFault(services));
		await advanceTime(1000);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	it('reports a failed download', async () => {
		const { backend, backup } = await startSlowDownload();

		backup.setFault('listDocuments', { code: 'permission-denied' });
		await advanceTime(1000);

		expect(JSON.stringify(backend.logEntries)).toContain('permission-denied');
	});

	it('sets the status bar for the theme during the download', async () => {
		await startSlowDownload();

		expect(screen.UNSAFE_queryAllByProps({ statusBarStyle: 'dark' })).not.toEqual([]);
	});

	it.each([
		['Riprova', DUE_REPAIR_TEXT],
		['Esci', WELCOME_TEXT],
	])('offers "%s" after a failed download', async (label, expectedText) => {
		const { services, code } = await openSecondPhone();
		services.backup.setFault('listDocuments', { code: 'unavailable' });
		await pressText('Ho già un account');
		await submitRecoveryCode(code);
		services.backup.setFault('listDocuments', null);

		await pressText(label);

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});

describe('Entering a code while signed in', () => {
	/** Resolves with the services of the signed-in phone and the code of another account. */
	async function openRecoveryForm() {
		const { services, code } = await openSecondPhone();
		screen.unmount();
		await installAccount(services, { subscription: null, changes: [buildSave('profiles', buildProfile())] });
		await renderApp(services);
		await openSettingsItem('Privacy e dati');
		await pressText('Usa un altro codice');
		return { services, code };
	}

	it('warns of what would be lost, and changes nothing yet', async () => {
		const { services, code } = await openRecoveryForm();

		await submitRecoveryCode(code);

		expect(screen.getByText(/Non c’è un backup: tutti i dati andranno persi/)).toBeOnTheScreen();
		expect(await readRecoveryCode(services)).not.toBe(code);
	});

	it('replaces the account after the confirmation', async () => {
		const { code } = await openRecoveryForm();
		await submitRecoveryCode(code);

		await pressText('Sostituisci');

		expect(screen.getByText(DUE_REPAIR_TEXT)).toBeOnTheScreen();
	});

	it('recognizes the code of the open account', async () => {
		const { services } = await openRecoveryForm();

		await submitRecoveryCode(await readRecoveryCode(services));

		expect(screen.getByText('È il codice dell’account che stai già usando.')).toBeOnTheScreen();
	});
});
