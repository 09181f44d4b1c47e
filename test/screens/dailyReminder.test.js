import { fireEvent, screen } from '@testing-library/react-native';
import { DAILY_REMINDER } from '../../src/services/dailyReminder.js';
import { startCall } from '../support/callSteps.js';
import { pressText, setAppState, setSwitch, triggerEvent } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { createSignedInServices, readStoredRecords, renderApp } from '../support/renderApp.js';

const SWITCH_LABEL = 'Avvisami ogni giorno';
const DENIED_MESSAGE = /Le notifiche di Sciolto sono disattivate/;

async function createReminderServices({ reminderTime = null, permission = 'undetermined' } = {}) {
	const services = await createSignedInServices({ records: { profiles: [buildProfile({ reminderTime })] } });
	services.reminders.setPermission(permission);
	return services;
}

async function launchApp(options) {
	const services = await createReminderServices(options);
	await renderApp(services);
	return services;
}

async function openReminderSettings(options) {
	const services = await launchApp(options);
	await pressText('Impostazioni');
	await pressText('Promemoria');
	return services;
}

function selectPickerValue(label, value) {
	return triggerEvent(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

function returnWithPermission({ appState, reminders }, permission) {
	reminders.setPermission(permission);
	return setAppState(appState, 'active');
}

describe('Reminder settings', () => {
	it('schedules 08:30 when the reminder is enabled', async () => {
		const { reminders } = await openReminderSettings();

		await setSwitch(SWITCH_LABEL, true);

		expect(reminders.listReminders()).toMatchObject([{ hour: 8, minute: 30 }]);
	});

	it('stores and schedules the time selected on the wheel', async () => {
		const services = await openReminderSettings({ reminderTime: '08:30' });

		await selectPickerValue('Ore', '19');
		await selectPickerValue('Minuti', '05');

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ reminderTime: '19:05' }]);
		expect(services.reminders.listReminders()).toMatchObject([{ hour: 19, minute: 5 }]);
	});

	it('returns to its last time when it is turned off, left and turned on', async () => {
		const { reminders } = await openReminderSettings({ reminderTime: '21:45' });
		await setSwitch(SWITCH_LABEL, false);
		await pressText('Indietro');
		await pressText('Promemoria');

		await setSwitch(SWITCH_LABEL, true);

		expect(reminders.listReminders()).toMatchObject([{ hour: 21, minute: 45 }]);
	});

	it('cancels the notification when the reminder is disabled', async () => {
		const { reminders } = await openReminderSettings({ reminderTime: '08:30' });

		await setSwitch(SWITCH_LABEL, false);

		expect(reminders.listReminders()).toEqual([]);
	});

	it('keeps the selected time when the reminder is disabled and enabled again', async () => {
		const { reminders } = await openReminderSettings({ reminderTime: '19:05' });
		await setSwitch(SWITCH_LABEL, false);

		await setSwitch(SWITCH_LABEL, true);

		expect(reminders.listReminders()).toMatchObject([{ hour: 19, minute: 5 }]);
	});

	it('explains a denied permission and schedules nothing', async () => {
		const { reminders } = await openReminderSettings({ permission: 'denied' });

		await setSwitch(SWITCH_LABEL, true);

		expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
		expect(reminders.listReminders()).toEqual([]);
	});

	it('offers the system settings when an enabled reminder has lost its permission', async () => {
		const { linking } = await openReminderSettings({ reminderTime: '08:30', permission: 'denied' });

		await pressText('Apri impostazioni');

		expect(linking.openSettings).toHaveBeenCalledTimes(1);
	});

	it('removes the explanation once the permission is granted', async () => {
		const services = await openReminderSettings({ reminderTime: '08:30', permission: 'denied' });

		await returnWithPermission(services, 'granted');

		expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
	});

	it('reports a notification that could not be scheduled', async () => {
		const { reminders } = await openReminderSettings();
		jest.spyOn(reminders, 'scheduleDailyReminder').mockRejectedValue(new Error('Scheduling failed'));

		await setSwitch(SWITCH_LABEL, true);

		expect(screen.getByText(/Il promemoria non è stato programmato/)).toBeOnTheScreen();
	});
});

describe('Daily notification', () => {
	it('is scheduled for a stored profile on a phone that was never asked for permission', async () => {
		const { reminders } = await launchApp({ reminderTime: '07:45', permission: 'undetermined' });

		expect(reminders.listReminders()).toMatchObject([{ hour: 7, minute: 45 }]);
	});

	it('is scheduled after the permission is granted in the system settings', async () => {
		const services = await launchApp({ reminderTime: '07:45', permission: 'denied' });

		await returnWithPermission(services, 'granted');

		expect(services.reminders.listReminders()).toMatchObject([{ hour: 7, minute: 45 }]);
	});

	it('does not request the permission on a return to the foreground', async () => {
		const services = await launchApp({ reminderTime: '07:45', permission: 'denied' });

		await returnWithPermission(services, 'undetermined');

		expect(await services.reminders.getPermission()).toBe('undetermined');
	});

	it('opens Repairs from another screen', async () => {
		const { reminders } = await openReminderSettings({ reminderTime: '08:30' });

		await triggerEvent(() => reminders.openReminder(DAILY_REMINDER.id));

		expect(screen.getByRole('heading', { name: 'Ripassi' })).toBeOnTheScreen();
	});

	it('opens Repairs on a cold start', async () => {
		const services = await createReminderServices({ reminderTime: '08:30' });
		services.reminders.openReminder(DAILY_REMINDER.id);

		await renderApp(services);

		expect(screen.getByRole('heading', { name: 'Ripassi' })).toBeOnTheScreen();
	});

	it('does not interrupt a running call', async () => {
		const services = await launchApp({ reminderTime: '08:30' });
		await startCall(services);

		await triggerEvent(() => services.reminders.openReminder(DAILY_REMINDER.id));

		expect(screen.getByLabelText('Tocca a te')).toBeOnTheScreen();
		expect(screen.queryByLabelText('Termina senza debrief')).toBeNull();
	});
});
