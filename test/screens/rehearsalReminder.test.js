import { screen } from '@testing-library/react-native';
import { openSettingsItem } from '../support/accountSteps.js';
import { pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { buildRehearsal } from '../support/rehearsalBuilder.js';
import { openRehearsalPage, renderHomeWithRehearsal } from '../support/rehearsalSteps.js';
import { createSignedInServices, renderApp } from '../support/renderApp.js';

async function openPageWithoutPermission() {
	const services = await createSignedInServices({ records: { rehearsals: [buildRehearsal()] } });
	services.reminders.setPermission('denied');
	await renderApp(services);
	await pressText(/^La call vera è/);
	return services;
}

describe('The notification of a real call', () => {
	it('moves with the day of the call', async () => {
		const { reminders } = await openRehearsalPage();
		await pressText('Modifica la call');
		await pressText('mar 12');
		await pressText('Avanti');

		await pressText('Salva le modifiche');

		expect(reminders.listReminders()).toMatchObject([{ date: new Date('2027-01-12T08:00') }]);
	});

	it('promises no notes and no warm-up while the call has no scenario', async () => {
		const { reminders } = await renderHomeWithRehearsal({ scenario: null, scenarioIds: [] });

		expect(reminders.listReminders()).toMatchObject([{ body: 'Preparati con una simulazione.' }]);
	});

	it('names the notes once the scenario is generated', async () => {
		const { reminders } = await openRehearsalPage({ scenario: null, scenarioIds: [] });

		await pressText('Crea la simulazione');

		expect(reminders.listReminders()).toMatchObject([{ body: expect.stringContaining('la tua scheda') }]);
	});

	it('asks for no permission once its time has passed', async () => {
		const { reminders } = await renderHomeWithRehearsal({ date: '2027-01-08' });

		expect(await reminders.getPermission()).toBe('undetermined');
	});

	it('is cancelled with the call, unlike other notifications', async () => {
		const { reminders } = await openRehearsalPage();
		await reminders.scheduleDatedReminder({ id: 'other' });
		await pressText('Elimina questa call');

		await pressText('Elimina');

		expect(reminders.listReminders()).toEqual([{ id: 'other' }]);
	});

	it('is cancelled on sign-out', async () => {
		const { reminders } = await renderHomeWithRehearsal();
		await openSettingsItem('Esci');

		await pressText('Esci da Sciolto');

		expect(reminders.listReminders()).toEqual([]);
	});

	it('is reported as unavailable when the permission is denied', async () => {
		const { reminders } = await openPageWithoutPermission();

		expect(reminders.listReminders()).toEqual([]);
		expect(screen.getByText(/Attiva le notifiche/)).toBeOnTheScreen();
	});

	it('is scheduled once the permission is granted in the system settings', async () => {
		const { appState, reminders } = await openPageWithoutPermission();
		reminders.setPermission('granted');

		await setAppState(appState, 'active');

		expect(reminders.listReminders()).toMatchObject([{ date: new Date('2027-01-11T08:00') }]);
	});

	it('does not leave a running call when it is opened', async () => {
		const { reminders } = await openRehearsalPage();
		await pressText('Fai una simulazione');
		await pressText('Chiama Sam');

		await triggerEvent(() => reminders.openReminder(reminders.listReminders()[0].id));

		expect(screen.getByText('Termina')).toBeOnTheScreen();
	});
});
