import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getPermissionStatus } from './permissionStatus.js';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR = {
	shouldShowBanner: true,
	shouldShowList: true,
	shouldPlaySound: false,
	shouldSetBadge: false,
};

// Android 13 shows the permission prompt only once a channel exists.
async function createChannel() {
	if (Platform.OS === 'android') {
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: 'Promemoria',
			importance: Notifications.AndroidImportance.DEFAULT,
		});
	}
}

async function scheduleWithTrigger({ id, title, body }, trigger) {
	await createChannel();
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body },
		trigger: { ...trigger, channelId: CHANNEL_ID },
	});
}

/** Local notifications. Scheduling an `id` again replaces its earlier notification. */
export function createReminders() {
	Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

	return {
		getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
		async requestPermission() {
			await createChannel();
			const { status } = await Notifications.requestPermissionsAsync();
			return status === 'granted' ? 'granted' : 'denied';
		},
		scheduleDailyReminder: ({ hour, minute, ...reminder }) =>
			scheduleWithTrigger(reminder, { type: 'daily', hour, minute }),
		scheduleDatedReminder: ({ date, ...reminder }) => scheduleWithTrigger(reminder, { type: 'date', date }),
		async listReminderIds() {
			const requests = await Notifications.getAllScheduledNotificationsAsync();
			return requests.map((request) => request.identifier);
		},
		cancelReminder: Notifications.cancelScheduledNotificationAsync,
		async cancelAllReminders() {
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Notifications.dismissAllNotificationsAsync();
		},
		/** Calls `listener` when the user opens the notification `id`, also when that launched the app. */
		subscribeToOpening(id, listener) {
			function handleResponse(response) {
				if (response?.notification.request.identifier === id) {
					Notifications.clearLastNotificationResponse();
					listener();
				}
			}
			handleResponse(Notifications.getLastNotificationResponse());
			const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
			return () => subscription.remove();
		},
	};
}
