import { createReminders } from '../../src/services/device/reminders.js';
import {
	notificationCenter,
	openNotification,
	PERMISSIONS,
	resetNotificationCenter,
} from './mocks/expoNotifications.js';

jest.mock('expo-notifications', () => require('./mocks/expoNotifications.js').expoNotificationsMock);

const CONTENT = { title: 'Titolo', body: 'Testo' };
const DAILY_REMINDER = { id: 'daily', ...CONTENT, hour: 8, minute: 30 };
const DATED_REMINDER = { id: 'dated', ...CONTENT, date: new Date('2027-01-13T09:00:00.000Z') };

let reminders;

beforeEach(() => {
	resetNotificationCenter();
	reminders = createReminders();
});

describe('permission', () => {
	it.each([
		{ deviceState: 'undetermined', expected: 'undetermined' },
		{ deviceState: 'androidRequestable', expected: 'undetermined' },
		{ deviceState: 'granted', expected: 'granted' },
		{ deviceState: 'denied', expected: 'denied' },
	])('reports $deviceState as $expected', async ({ deviceState, expected }) => {
		notificationCenter.permission = PERMISSIONS[deviceState];

		expect(await reminders.getPermission()).toBe(expected);
	});

	it.each([
		{ promptResult: 'granted', expected: 'granted' },
		{ promptResult: 'denied', expected: 'denied' },
		{ promptResult: 'androidRequestable', expected: 'denied' },
		{ promptResult: 'androidDisabled', expected: 'denied' },
	])('resolves a request that ends $promptResult with $expected', async ({ promptResult, expected }) => {
		notificationCenter.promptResult = PERMISSIONS[promptResult];

		expect(await reminders.requestPermission()).toBe(expected);
	});
});

describe('scheduling', () => {
	it('schedules a daily trigger under the reminder id', async () => {
		await reminders.scheduleDailyReminder(DAILY_REMINDER);

		expect(notificationCenter.scheduledRequests.get('daily')).toEqual({
			content: CONTENT,
			trigger: { type: 'daily', hour: 8, minute: 30, channelId: 'reminders' },
		});
	});

	it('schedules a date trigger under the reminder id', async () => {
		await reminders.scheduleDatedReminder(DATED_REMINDER);

		expect(notificationCenter.scheduledRequests.get('dated')).toEqual({
			content: CONTENT,
			trigger: { type: 'date', date: DATED_REMINDER.date, channelId: 'reminders' },
		});
	});

	it('cancels only the given id', async () => {
		await reminders.scheduleDailyReminder(DAILY_REMINDER);
		await reminders.scheduleDatedReminder(DATED_REMINDER);

		await reminders.cancelReminder('daily');

		expect([...notificationCenter.scheduledRequests.keys()]).toEqual(['dated']);
	});

	it('removes scheduled and presented notifications on cancelAllReminders', async () => {
		await reminders.scheduleDailyReminder(DAILY_REMINDER);
		notificationCenter.presentedIds = ['dated'];

		await reminders.cancelAllReminders();

		expect(notificationCenter.scheduledRequests.size).toBe(0);
		expect(notificationCenter.presentedIds).toEqual([]);
	});

	it('presents a foreground notification without sound', async () => {
		const behavior = await notificationCenter.handler.handleNotification();

		expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
	});
});

describe('subscribeToOpening', () => {
	it('calls the listener when its notification is opened', () => {
		const listener = jest.fn();
		reminders.subscribeToOpening('daily', listener);

		openNotification('daily');

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it('ignores a notification with another id', () => {
		const listener = jest.fn();
		reminders.subscribeToOpening('daily', listener);

		openNotification('dated');

		expect(listener).not.toHaveBeenCalled();
	});

	it('reports the notification that launched the app only once', () => {
		const listener = jest.fn();
		openNotification('daily');

		reminders.subscribeToOpening('daily', listener);
		reminders.subscribeToOpening('daily', listener);

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it('does not call the listener after unsubscribing', () => {
		const listener = jest.fn();
		const unsubscribe = reminders.subscribeToOpening('daily', listener);

		unsubscribe();
		openNotification('daily');

		expect(listener).not.toHaveBeenCalled();
	});
});

describe('listReminderIds', () => {
	it('returns the id of each scheduled notification', async () => {
		await reminders.scheduleDailyReminder(DAILY_REMINDER);
		await reminders.scheduleDatedReminder(DATED_REMINDER);

		expect(await reminders.listReminderIds()).toEqual(['daily', 'dated']);
	});
});
