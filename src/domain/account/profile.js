import { cleanFieldText, validateMaxLength } from '../text/lengthValidation.js';

const MIN_TEXT_LENGTH = 2;
const MAX_TEXT_LENGTH = 60;
const MAX_OFFERING_LENGTH = 200;

export const DAILY_GOAL_RANGE = { min: 5, max: 30, step: 5 };
export const SPEECH_RATE_RANGE = { min: 0.8, max: 1.2, step: 0.1 };

// Increment it when the data that is sent or its recipients change. Every user is then asked again.
export const AI_CONSENT_VERSION = 1;

export const DEFAULT_PROFILE_FORM = {
	industry: '',
	role: '',
	offering: '',
	level: 'B1',
	focusTypes: [],
	dailyGoalMin: 10,
};

export function hasAiConsent(profile) {
	return profile?.aiConsentVersion === AI_CONSENT_VERSION;
}

function collapseWhitespace(text) {
	return cleanFieldText(text).replace(/\s+/g, ' ');
}

function validateText(text) {
	const collapsedText = collapseWhitespace(text);
	// The server counts code points, and would reject a single emoji in every scenario request.
	if ([...collapsedText].length < MIN_TEXT_LENGTH) {
		return `Scrivi almeno ${MIN_TEXT_LENGTH} caratteri.`;
	}
	return validateMaxLength(collapsedText, MAX_TEXT_LENGTH);
}

/** Returns the error message of each field that can be invalid, or null where it is valid. */
export function validateProfileForm(form) {
	return {
		industry: validateText(form.industry),
		role: validateText(form.role),
		offering: validateMaxLength(collapseWhitespace(form.offering), MAX_OFFERING_LENGTH),
		focusTypes: form.focusTypes.length === 0 ? 'Scegli almeno un tipo di call.' : null,
	};
}

/** Returns the profile fields that a valid form sets. */
export function parseProfileForm({ industry, role, offering, level, focusTypes, dailyGoalMin }) {
	return {
		industry: collapseWhitespace(industry),
		role: collapseWhitespace(role),
		offering: collapseWhitespace(offering),
		level,
		focusTypes,
		dailyGoalMin,
	};
}

export function createProfile({ id, now }) {
	return {
		id,
		...DEFAULT_PROFILE_FORM,
		voiceId: null,
		speechRate: 1,
		reminderTime: null,
		lastReminderTime: null,
		aiConsentVersion: null,
		areCaptionsEnabled: true,
		turnMode: 'automatic',
		endOfTurnExtensionMs: 0,
		hasSeenHeadsetNotice: false,
		hasSeenManualTurnsOffer: false,
		hasSeenRecoveryPrompt: false,
		hasSeenReminderOffer: false,
		weeklySummaryDismissedOn: null,
		createdAt: now.toISOString(),
	};
}
