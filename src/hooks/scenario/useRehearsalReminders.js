import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { listRehearsals } from '../../domain/records/selectors.js';
import { createSerialQueue } from '../../domain/serialQueue.js';
import { getRehearsalReminderId, syncRehearsalReminders } from '../../services/rehearsalReminders.js';
import { useForegroundListener } from '../useAppStateListener.js';
import { useRecords } from '../useRecords.js';

function openRehearsal(navigation, rehearsalId) {
	const isCallOpen = navigation.getRootState().routes.some((route) => route.name === 'Call');
	if (!isCallOpen) {
		navigation.navigate('Rehearsal', { rehearsalId });
	}
}

/** Keeps a notification on the day of each real call, and opens its page from it. Call it above the navigator. */
export function useRehearsalReminders() {
	const navigation = useNavigation();
	const { clock, reminders } = useServices();
	const showErrorToast = useErrorToast();
	const rehearsals = useRecords(listRehearsals);
	const [enqueueTask] = useState(createSerialQueue);
	const scheduleKey = rehearsals.map(({ id, date, scenario }) => `${id}/${date}/${scenario?.id}`).join();

	function syncReminders({ canRequestPermission }) {
		enqueueTask(() => syncRehearsalReminders({ reminders, clock, rehearsals, canRequestPermission })).catch(
			(error) => showErrorToast('Non siamo riusciti ad aggiornare il promemoria della call vera.', error)
		);
	}

	const handleScheduleChange = useEffectEvent(() => syncReminders({ canRequestPermission: true }));
	useEffect(() => handleScheduleChange(), [scheduleKey]);

	// The permission and the time zone can change in the system settings.
	useForegroundListener(() => syncReminders({ canRequestPermission: false }));

	useEffect(() => {
		const unsubscribeFunctions = rehearsals.map(({ id }) =>
			reminders.subscribeToOpening(getRehearsalReminderId(id), () => openRehearsal(navigation, id))
		);
		return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
	}, [navigation, rehearsals, reminders]);
}
