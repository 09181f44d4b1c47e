import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { parseRehearsalForm, validateRehearsalFields } from '../../domain/scenario/rehearsal.js';
import { addDays } from '../../domain/time/localDate.js';
import { useRecordStore } from '../useRecords.js';

/** Edits the rehearsal `rehearsalId`, or a new one of `callType`. */
export function useRehearsalForm({ rehearsalId, callType, today }) {
	const { random } = useServices();
	const store = useRecordStore();
	const [form, setForm] = useState(
		() =>
			store.getRecord('rehearsals', rehearsalId) ?? {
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
	async function saveRehearsal() {
		setAreErrorsVisible(true);
		if (Object.values(errors).some(Boolean)) {
			return false;
		}
		setSavedForm(form);
		await store.saveRecord('rehearsals', { ...form, ...parseRehearsalForm(form) });
		return true;
	}

	function deleteRehearsal() {
		setSavedForm(form);
		return store.deleteRecord('rehearsals', form.id);
	}

	return {
		form,
		errors: areErrorsVisible ? errors : {},
		hasUnsavedChanges: form !== savedForm,
		setDate: (date) => setForm({ ...form, date }),
		// The scenario depends on every field except the date, so a change to one discards it.
		setFields: (changedFields) => setForm({ ...form, ...changedFields, scenario: null }),
		saveRehearsal,
		deleteRehearsal,
	};
}
