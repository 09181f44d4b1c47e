export const DAILY_REMINDER = {
	id: 'daily-repairs',
	title: 'È l’ora dell’inglese',
	body: 'Ripassa le tue frasi ad alta voce: bastano pochi minuti.',
};

/**
 * Makes the daily notification match `reminderTime` ('HH:mm', or null for none).
 * With `canRequestPermission`, it shows the system prompt if the permission is undetermined.
 */
export async function syncDailyReminder({ reminders, reminderTime, canRequestPermission }) {
	if (reminderTime === null) {
		await reminders.cancelReminder(DAILY_REMINDER.id);
		return;
	}
	let permission = await reminders.getPermission();
	if (permission === 'undetermined' && canRequestPermission) {
		permission = await reminders.requestPermission();
	}
	if (permission === 'granted') {
		const [hour, minute] = reminderTime.split(':').map(Number);
		await reminders.scheduleDailyReminder({ ...DAILY_REMINDER, hour, minute });
	}
}
