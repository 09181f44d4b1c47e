import TextField from '../ui/TextField.js';

/** The TextField of `fieldName` in the `fieldProps` of useRehearsalForm. */
export default function RehearsalTextField({ fieldName, fieldProps, ...textFieldProps }) {
	const { form, errors, onChange } = fieldProps;

	return (
		<TextField
			value={form[fieldName]}
			errorMessage={errors[fieldName]}
			onChangeText={(text) => onChange({ [fieldName]: text })}
			{...textFieldProps}
		/>
	);
}
