// expo-notifications as its Swift and Kotlin sources behave, with Android 13's permission rules.
import { Platform } from 'react-native';

export const PERMISSIONS = {
	undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
	granted: { status: 'granted', granted: true, canAskAgain: true },
	denied: { status: 'denied', granted: false, canAskAgain: false },
	androidRequestable: { status: 'denied', granted: false, canAskAgain: true },
	androidDisabled: { status: 'denied', granted: true, canAskAgain: true },
};

export const notificationCenter = {};

export function resetNotificationCenter() {
	Object.assign(notificationCenter, {
		permission: PERMISSIONS.undetermined,
		promptResult: PERMISSIONS.granted,
		channelIds: new Set(),
		scheduledRequests: new Map(),
		presentedIds: [],
		handler: null,
		lastResponse: null,
		responseListeners: new Set(),
	});
}

/** The response is emitted, and also stays as the last response until it is cleared. */
export function openNotification(identifier) {
	const response = { notification: { request: { identifier } } };
	notificationCenter.lastResponse = response;
	notificationCenter.responseListeners.forEach((listener) => listener(response));
}

export const expoNotificationsMock = {
	AndroidImportance: { DEFAULT: 5 },
	setNotificationHandler(handler) {
		notificationCenter.handler = handler;
	},
	async setNotificationChannelAsync(channelId) {
		notificationCenter.channelIds.add(channelId);
	},
	getPermissionsAsync: async () => notificationCenter.permission,
	async requestPermissionsAsync() {
		const isChannelMissing = Platform.OS === 'android' && notificationCenter.channelIds.size === 0;
		if (notificationCenter.permission.canAskAgain && !isChannelMissing) {
			notificationCenter.permission = notificationCenter.promptResult;
		}
		return notificationCenter.permission;
	},
	async scheduleNotificationAsync({ identifier, ...request }) {
		notificationCenter.scheduledRequests.set(identifier, request);
		return identifier;
	},
	getAllScheduledNotificationsAsync: async () =>
		[...notificationCenter.scheduledRequests].map(([identifier, request]) => ({ identifier, ...request })),
	async cancelScheduledNotificationAsync(identifier) {
		notificationCenter.scheduledRequests.delete(identifier);
	},
	async cancelAllScheduledNotificationsAsync() {
		notificationCenter.scheduledRequests.clear();
	},
	async dismissAllNotificationsAsync() {
		notificationCenter.presentedIds = [];
	},
	getLastNotificationResponse: () => notificationCenter.lastResponse,
	clearLastNotificationResponse() {
		notificationCenter.lastResponse = null;
	},
	addNotificationResponseReceivedListener(listener) {
		notificationCenter.responseListeners.add(listener);
		return { remove: () => notificationCenter.responseListeners.delete(listener) };
	},
};
