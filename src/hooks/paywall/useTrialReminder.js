import { useEffect, useRef } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { getTrialReminderTimeMs, isInTrial } from '../../domain/access/trial.js';
import { getLocalDate } from '../../domain/time/localDate.js';
import { describeTrialEnd, STORE_NAME } from '../../utils/subscriptionMessages.js';

const TRIAL_REMINDER_ID = 'trialEnding';

async function syncTrialReminder({ reminders, entitlement, isNewTrial, nowMs }) {
	if (!isInTrial(entitlement) || entitlement.willRenew === false) {
		await reminders.cancelReminder(TRIAL_REMINDER_ID);
		return;
	}
	const reminderTimeMs = getTrialReminderTimeMs(entitlement);
	if (reminderTimeMs <= nowMs) {
		return;
	}
	const permission = await (isNewTrial ? reminders.requestPermission() : reminders.getPermission());
	if (permission === 'granted') {
		await reminders.scheduleDatedReminder({
			id: TRIAL_REMINDER_ID,
			date: new Date(reminderTimeMs),
			title: describeTrialEnd(entitlement, getLocalDate(reminderTimeMs)),
			body: `Se non vuoi che parta l’abbonamento, disdici su ${STORE_NAME} almeno 24 ore prima.`,
		});
	}
}

/**
 * Asks for the notification permission when a trial starts. It schedules again after each verification,
 * which picks up a permission that was granted later.
 */
export function useTrialReminder() {
	const { clock, reminders } = useServices();
	const { entitlement } = useEntitlement().subscription;
	const showErrorToast = useErrorToast();
	const wasInTrialRef = useRef(isInTrial(entitlement));

	useEffect(() => {
		const isNewTrial = isInTrial(entitlement) && !wasInTrialRef.current;
		wasInTrialRef.current = isInTrial(entitlement);
		syncTrialReminder({ reminders, entitlement, isNewTrial, nowMs: clock.now() }).catch((error) =>
			showErrorToast('Non siamo riusciti ad aggiornare il promemoria di fine prova.', error)
		);
	}, [clock, entitlement, reminders, showErrorToast]);
}
