import { cleanFieldText, validateMaxLength } from '../text/lengthValidation.js';

// The limits of the `generateScenario` callable.
const MAX_TEXT_LENGTHS = {
	situation: 500,
	goal: 200,
	counterpart: 100,
	fearedObjection: 200,
	concessions: 200,
};

const REQUIRED_FIELD_MESSAGES = {
	situation: 'Descrivi la call in una o due frasi.',
	goal: 'Scrivi che cosa vuoi ottenere.',
};

function mapTextFields(getValue) {
	return Object.fromEntries(
		Object.keys(MAX_TEXT_LENGTHS).map((fieldName) => [fieldName, getValue(fieldName)])
	);
}

/** Returns the fields of `rehearsal` from which its scenario is generated. */
export function getDescription(rehearsal) {
	const { callType, toughness } = rehearsal;
	return { callType, toughness, ...mapTextFields((fieldName) => cleanFieldText(rehearsal[fieldName])) };
}

export function hasSameDescription(rehearsal, otherRehearsal) {
	const otherDescription = getDescription(otherRehearsal);
	return Object.entries(getDescription(rehearsal)).every(([name, value]) => value === otherDescription[name]);
}

/** `fields` has `id`, `date`, `callType` and any field of the description. */
export function createRehearsal(fields) {
	return {
		...mapTextFields(() => ''),
		toughness: 'friendly',
		scenario: null,
		scenarioIds: [],
		followUp: null,
		...fields,
	};
}

/**
 * Returns `rehearsal` with the date and the description of `form`. A new description discards the scenario.
 * The form's date is never in the past, so the call has not taken place: of a follow-up, only its phrases stay.
 */
export function applyRehearsalForm(rehearsal, form) {
	return {
		...rehearsal,
		...getDescription(form),
		date: form.date,
		scenario: hasSameDescription(rehearsal, form) ? rehearsal.scenario : null,
		followUp: rehearsal.followUp && { ...rehearsal.followUp, outcome: null, isComplete: false },
	};
}

/** Returns the error message of each text field of `form`, or null where it is valid. */
export function validateRehearsalForm(form) {
	const description = getDescription(form);
	return mapTextFields((fieldName) =>
		description[fieldName] === ''
			? (REQUIRED_FIELD_MESSAGES[fieldName] ?? null)
			: validateMaxLength(description[fieldName], MAX_TEXT_LENGTHS[fieldName])
	);
}
