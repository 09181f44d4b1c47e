const REMINDER_ID_PREFIX = 'rehearsal-';
const REMINDER_TIME = '08:00';

export function getRehearsalReminderId(rehearsalId) {
	return REMINDER_ID_PREFIX + rehearsalId;
}

// The text appears on the lock screen, so it names nothing of the deal.
function buildReminder({ id, date, scenario }) {
	return {
		id: getRehearsalReminderId(id),
		date: new Date(`${date}T${REMINDER_TIME}`),
		title: 'La call vera è oggi',
		body: scenario ? 'Riscaldati per 2 minuti e rileggi la tua scheda.' : 'Preparati con una simulazione.',
	};
}

export async function cancelRehearsalReminders(reminders, { keptIds = [] } = {}) {
	const ids = await reminders.listReminderIds();
	const cancelledIds = ids.filter((id) => id.startsWith(REMINDER_ID_PREFIX) && !keptIds.includes(id));
	await Promise.all(cancelledIds.map((id) => reminders.cancelReminder(id)));
}

/**
 * Makes the scheduled notifications match `rehearsals`: one at REMINDER_TIME, local time, on the day of each.
 * With `canRequestPermission`, it shows the system prompt if there is one to schedule and the permission is undetermined.
 */
export async function syncRehearsalReminders({ reminders, clock, rehearsals, canRequestPermission }) {
	const futureReminders = rehearsals.map(buildReminder).filter(({ date }) => date.getTime() > clock.now());
	await cancelRehearsalReminders(reminders, { keptIds: futureReminders.map(({ id }) => id) });
	if (futureReminders.length === 0) {
		return;
	}
	if (canRequestPermission && (await reminders.getPermission()) === 'undetermined') {
		await reminders.requestPermission();
	}
	if ((await reminders.getPermission()) === 'granted') {
		await Promise.all(futureReminders.map((reminder) => reminders.scheduleDatedReminder(reminder)));
	}
}
