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
	const [draft, setDraft] = useState(
		() =>
			getRehearsal(recordStore, rehearsalId) ?? {
				id: random.createId(),
				date: addDays(today, 1),
				callType,
				situation: '',
				goal: '',
				fearedObjection: '',
				counterpart: '',
				toughness: 'friendly',
				concessions: '',
				scenario: null,
				scenarioIds: [],
				followUp: null,
			}
	);
	const [savedDraft, setSavedDraft] = useState(draft);
	const [areErrorsVisible, setAreErrorsVisible] = useState(false);
	// The selected day can pass while the form is open.
	const form = { ...draft, date: draft.date < today ? today : draft.date };
	const errors = validateRehearsalFields(parseRehearsalForm(form));

	/** Resolves with true when the form was valid and has been stored. */
	async function submitForm() {
		setAreErrorsVisible(true);
		if (Object.values(errors).some(Boolean)) {
			return false;
		}
		setSavedDraft(draft);
		await saveRehearsal({ recordStore, rehearsal: { ...form, ...parseRehearsalForm(form) } });
		return true;
	}

	function confirmDeletion() {
		setSavedDraft(draft);
		return deleteRehearsal({ recordStore, rehearsalId: form.id });
	}

	return {
		form,
		errors: areErrorsVisible ? errors : {},
		hasUnsavedChanges: draft !== savedDraft,
		setDate: (date) => setDraft({ ...form, date }),
		// The scenario depends on every field except the date, so a change to one discards it.
		setFields: (changedFields) => setDraft({ ...form, ...changedFields, scenario: null }),
		saveRehearsal: submitForm,
		deleteRehearsal: confirmDeletion,
	};
}
