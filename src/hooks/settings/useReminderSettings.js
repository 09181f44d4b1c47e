import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useForegroundListener } from '../useAppStateListener.js';
import { useProfile } from '../useProfile.js';

const DEFAULT_REMINDER_TIME = '08:30';

/** Edits `profile.reminderTime`, which useDailyReminder turns into a notification. */
export function useReminderSettings() {
	const { reminders } = useServices();
	const { profile, saveProfile } = useProfile();
	const [permission, setPermission] = useState(null);
	const [wasRequestRefused, setWasRequestRefused] = useState(false);
	const selectedTime = profile.reminderTime ?? profile.lastReminderTime ?? DEFAULT_REMINDER_TIME;
	const isEnabled = profile.reminderTime !== null;
	const isPermissionMissing = permission !== null && permission !== 'granted';

	useEffect(() => {
		reminders.getPermission().then(setPermission);
	}, [reminders]);
	useForegroundListener(() => reminders.getPermission().then(setPermission));

	function disableReminder() {
		saveProfile({ reminderTime: null, lastReminderTime: selectedTime });
	}

	/** Resolves with true when the permission is granted. */
	async function enableReminder() {
		const requestResult = await reminders.requestPermission();
		setPermission(requestResult);
		if (requestResult === 'granted') {
			saveProfile({ reminderTime: selectedTime });
		} else {
			setWasRequestRefused(true);
		}
		return requestResult === 'granted';
	}

	return {
		isEnabled,
		isBlocked: isPermissionMissing && (isEnabled || wasRequestRefused),
		selectedTime,
		enableReminder,
		setEnabled: (isOn) => (isOn ? enableReminder() : disableReminder()),
		selectTime: (reminderTime) => saveProfile({ reminderTime }),
	};
}
