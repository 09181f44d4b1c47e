import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { getRehearsal } from '../../domain/records/selectors.js';
import { parseRehearsalForm, validateRehearsalFields } from '../../domain/scenario/rehearsal.js';
import { addDays } from '../../domain/time/localDate.js';
import { deleteRehearsal, saveRehearsal } from '../../services/rehearsals.js';
import { useRecordStore } from '../useRecords.js';

/** Edits the rehearsal `rehearsalId`, or a new one of `callType`. */
export function useRehearsalForm({ rehearsalId, callType, today }) {
	const { random } = useServices();
	const recordStore = useRecordStore();
	const [form, setForm] = useState(
		() =>
			getRehearsal(recordStore, rehearsalId) ?? {
				id: random.createId(),
				date: addDays(today, 1),
				callType,
				situation: '',
				goal: '',
				fearedObjection: '',
				scenario: null,
			}
	);
	const [savedForm, setSavedForm] = useState(form);
	const [areErrorsVisible, setAreErrorsVisible] = useState(false);
	const errors = validateRehearsalFields(parseRehearsalForm(form));

	/** Resolves with true when the form was valid and has been stored. */
	async function submitForm() {
		setAreErrorsVisible(true);
		if (Object.values(errors).some(Boolean)) {
			return false;
		}
		setSavedForm(form);
		await saveRehearsal({ recordStore, rehearsal: { ...form, ...parseRehearsalForm(form) } });
		return true;
	}

	function confirmDeletion() {
		setSavedForm(form);
		return deleteRehearsal({ recordStore, rehearsalId: form.id });
	}

	return {
		form,
		errors: areErrorsVisible ? errors : {},
		hasUnsavedChanges: form !== savedForm,
		setDate: (date) => setForm({ ...form, date }),
		// The scenario depends on every field except the date, so a change to one discards it.
		setFields: (changedFields) => setForm({ ...form, ...changedFields, scenario: null }),
		saveRehearsal: submitForm,
		deleteRehearsal: confirmDeletion,
	};
}
