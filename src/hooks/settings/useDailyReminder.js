import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { DAILY_REMINDER, syncDailyReminder } from '../../services/dailyReminder.js';
import { useForegroundListener } from '../useAppStateListener.js';
import { useProfile } from '../useProfile.js';

function openRepairs(navigation) {
	const isCallOpen = navigation.getRootState().routes.some((route) => route.name === 'Call');
	if (!isCallOpen) {
		navigation.navigate('Tabs', { screen: 'Repairs' }, { pop: true });
	}
}

/** Keeps the daily notification at `profile.reminderTime`, and opens Repairs from it. Call it above the navigator. */
export function useDailyReminder() {
	const navigation = useNavigation();
	const { reminders } = useServices();
	const showErrorToast = useErrorToast();
	const reminderTime = useProfile().profile?.reminderTime ?? null;

	function syncReminder({ canRequestPermission }) {
		syncDailyReminder({ reminders, reminderTime, canRequestPermission }).catch((error) =>
			showErrorToast('Il promemoria non è stato programmato. Riprova dalle Impostazioni.', error)
		);
	}

	// A restored profile brings its time to a phone that has never been asked for the permission.
	const handleTimeChange = useEffectEvent(() => syncReminder({ canRequestPermission: true }));
	useEffect(() => handleTimeChange(), [reminderTime]);

	// The permission can change in the system settings. Closing the prompt is a return to the foreground too,
	// so a request here would repeat after each refusal on Android.
	useForegroundListener(() => syncReminder({ canRequestPermission: false }));

	useEffect(
		() => reminders.subscribeToOpening(DAILY_REMINDER.id, () => openRepairs(navigation)),
		[navigation, reminders]
	);
}
