import { useState } from 'react';
import { DEFAULT_PROFILE_FORM, validateProfileForm } from '../../domain/account/profile.js';
import { useProfile } from '../useProfile.js';

/** `fieldProps` goes to the components in components/profile/. A field shows its error once it has been validated. */
export function useProfileForm() {
	const { profile } = useProfile();
	const [form, setForm] = useState(profile ?? DEFAULT_PROFILE_FORM);
	const [validatedFieldNames, setValidatedFieldNames] = useState([]);
	const allErrors = validateProfileForm(form);

	/** Returns true when each of `fieldNames` is valid. */
	function validateFields(fieldNames = Object.keys(allErrors)) {
		setValidatedFieldNames(fieldNames);
		return fieldNames.every((fieldName) => allErrors[fieldName] === null);
	}

	const fieldProps = {
		form,
		errors: Object.fromEntries(validatedFieldNames.map((fieldName) => [fieldName, allErrors[fieldName]])),
		onChange: (changedFields) => setForm((currentForm) => ({ ...currentForm, ...changedFields })),
	};
	return { form, fieldProps, validateFields };
}
