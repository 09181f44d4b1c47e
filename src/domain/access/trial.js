import { addDays } from '../time/localDate.js';
import { DAY_MS } from '../time/units.js';

const REMINDER_LEAD_DAYS = 2;

/** Returns the local dates of a trial of `trialDays` that starts on `startDate`. */
export function getTrialDates(startDate, trialDays) {
	const firstChargeDate = addDays(startDate, trialDays);
	return { reminderDate: addDays(firstChargeDate, -REMINDER_LEAD_DAYS), firstChargeDate };
}

/** `entitlement` may be null. An inactive one has plan 'none'. */
export function isInTrial(entitlement) {
	return entitlement?.plan === 'trial';
}

export function getTrialReminderTimeMs({ expiresAt }) {
	return Date.parse(expiresAt) - REMINDER_LEAD_DAYS * DAY_MS;
}

export function isTrialEnding(entitlement, nowMs) {
	return (
		isInTrial(entitlement) &&
		nowMs >= getTrialReminderTimeMs(entitlement) &&
		nowMs < Date.parse(entitlement.expiresAt)
	);
}
