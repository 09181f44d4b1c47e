import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { getRehearsal } from '../../domain/records/selectors.js';
import {
	applyRehearsalForm,
	createRehearsal,
	hasSameDescription,
	validateRehearsalForm,
} from '../../domain/scenario/rehearsalForm.js';
import { addDays } from '../../domain/time/localDate.js';
import { useToday } from '../useClockValue.js';
import { useRecords } from '../useRecords.js';

function clampDate(rehearsal, minDate) {
	return { ...rehearsal, date: rehearsal.date < minDate ? minDate : rehearsal.date };
}

/**
 * Edits the rehearsal `rehearsalId`, or a new one that starts with the fields of `description`.
 * `editedRehearsal` is the record that the form describes, and `storedRehearsal` is null until a new one is saved.
 */
export function useRehearsalForm({ rehearsalId, description } = {}) {
	const { random } = useServices();
	const today = useToday();
	const [newRehearsal] = useState(() =>
		createRehearsal({
			id: random.createId(),
			date: addDays(today, 1),
			callType: 'negotiation',
			...description,
		})
	);
	const storedRehearsal = useRecords(getRehearsal, rehearsalId ?? newRehearsal.id);
	const [changedFields, setChangedFields] = useState({});
	const [validatedFieldNames, setValidatedFieldNames] = useState([]);
	// The selected day can pass while the form is open.
	const baseline = clampDate(storedRehearsal ?? newRehearsal, today);
	const form = clampDate({ ...baseline, ...changedFields }, today);
	const errors = validateRehearsalForm(form);

	/** Shows the errors of `fieldNames`, and returns whether they are all valid. */
	function validateFields(fieldNames) {
		setValidatedFieldNames(fieldNames);
		return fieldNames.every((fieldName) => errors[fieldName] === null);
	}

	return {
		storedRehearsal,
		editedRehearsal: applyRehearsalForm(baseline, form),
		hasUnsavedChanges: form.date !== baseline.date || !hasSameDescription(form, baseline),
		fieldProps: {
			form,
			errors: Object.fromEntries(validatedFieldNames.map((fieldName) => [fieldName, errors[fieldName]])),
			onChange: (fields) => setChangedFields((currentFields) => ({ ...currentFields, ...fields })),
		},
		validateFields,
	};
}
