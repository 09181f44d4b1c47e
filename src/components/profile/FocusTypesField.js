import { CALL_TYPES } from '../../../constants/callTypes.js';
import FieldError from '../ui/FieldError.js';
import IconBadge from '../ui/IconBadge.js';
import OptionRow from '../ui/OptionRow.js';

export default function FocusTypesField({ form, errors, onChange }) {
	const { focusTypes } = form;

	function toggleCallType(callType) {
		const otherTypes = focusTypes.filter((focusType) => focusType !== callType);
		onChange({ focusTypes: focusTypes.includes(callType) ? otherTypes : [...focusTypes, callType] });
	}

	return (
		<>
			{errors.focusTypes && <FieldError message={errors.focusTypes} />}
			{Object.entries(CALL_TYPES).map(([callType, { label, description, icon, tone }]) => (
				<OptionRow
					key={callType}
					role="checkbox"
					leading={<IconBadge icon={icon} tone={tone} isFilled={focusTypes.includes(callType)} />}
					title={label}
					description={description}
					isSelected={focusTypes.includes(callType)}
					onPress={() => toggleCallType(callType)}
				/>
			))}
		</>
	);
}
