import { createEmitter } from '../../src/domain/emitter.js';

export function createFakeReminders() {
	const remindersById = new Map();
	const openingEmitter = createEmitter();
	let permission = 'undetermined';
	let unhandledOpeningId = null;

	async function storeReminder(reminder) {
		remindersById.set(reminder.id, reminder);
	}

	return {
		getPermission: async () => permission,
		async requestPermission() {
			permission = permission === 'denied' ? 'denied' : 'granted';
			return permission;
		},
		scheduleDailyReminder: storeReminder,
		scheduleDatedReminder: storeReminder,
		listReminderIds: async () => [...remindersById.keys()],
		async cancelReminder(id) {
			remindersById.delete(id);
		},
		async cancelAllReminders() {
			remindersById.clear();
		},
		subscribeToOpening(id, listener) {
			function handleOpening() {
				if (unhandledOpeningId === id) {
					unhandledOpeningId = null;
					listener();
				}
			}
			handleOpening();
			return openingEmitter.subscribe(handleOpening);
		},

		listReminders: () => [...remindersById.values()],
		/** Called before the app is rendered, it simulates a launch from the notification. */
		openReminder(id) {
			unhandledOpeningId = id;
			openingEmitter.emit();
		},
		setPermission(nextPermission) {
			permission = nextPermission;
		},
	};
}
