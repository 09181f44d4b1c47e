import { createEmitter } from '../../src/domain/events/emitter.js';

export function createFakeReminders() {
	const remindersById = new Map();
	const openingEmitter = createEmitter();
	let permission = 'undetermined';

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
		async cancelReminder(id) {
			remindersById.delete(id);
		},
		async cancelAllReminders() {
			remindersById.clear();
		},
		subscribeToOpening: (id, listener) =>
			openingEmitter.subscribe((openedId) => openedId === id && listener()),

		listReminders: () => [...remindersById.values()],
		openReminder: openingEmitter.emit,
		setPermission(nextPermission) {
			permission = nextPermission;
		},
	};
}
