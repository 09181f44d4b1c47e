import { cleanFieldText, validateMaxLength } from '../text/lengthValidation.js';
import { compareStrings } from '../text/stringOrder.js';

const MAX_TEXT_LENGTHS = { situation: 500, goal: 200, fearedObjection: 200 };

function validateLength(fields, fieldName) {
	return validateMaxLength(fields[fieldName], MAX_TEXT_LENGTHS[fieldName]);
}

/** Returns the rehearsal fields that the form sets. */
export function parseRehearsalForm({ date, callType, situation, goal, fearedObjection }) {
	return {
		date,
		callType,
		situation: cleanFieldText(situation),
		goal: cleanFieldText(goal),
		fearedObjection: cleanFieldText(fearedObjection),
	};
}

/** Returns the error message of each text field of the parsed form, or null where it is valid. */
export function validateRehearsalFields(fields) {
	return {
		situation:
			fields.situation === '' ? 'Descrivi la call in una o due frasi.' : validateLength(fields, 'situation'),
		goal: fields.goal === '' ? 'Scrivi che cosa vuoi ottenere.' : validateLength(fields, 'goal'),
		fearedObjection: validateLength(fields, 'fearedObjection'),
	};
}

/** Returns the rehearsals whose day has not passed, soonest first. */
export function getUpcomingRehearsals(rehearsals, today) {
	return rehearsals
		.filter((rehearsal) => rehearsal.date >= today)
		.sort((first, second) => compareStrings(first.date, second.date));
}
