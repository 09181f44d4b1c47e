import SuggestedTextField from './SuggestedTextField.js';

const INDUSTRY_SUGGESTIONS = ['SaaS', 'Manifattura', 'Moda', 'Alimentare', 'Consulenza', 'Logistica'];
const ROLE_SUGGESTIONS = ['Commerciale', 'Export manager', 'Founder', 'Buyer'];

export default function JobFields({ form, errors, onChange }) {
	return (
		<>
			<SuggestedTextField
				label="Settore"
				placeholder="Es. Arredamento"
				suggestions={INDUSTRY_SUGGESTIONS}
				value={form.industry}
				errorMessage={errors.industry}
				onChangeText={(industry) => onChange({ industry })}
			/>
			<SuggestedTextField
				label="Ruolo"
				placeholder="Es. Account executive"
				suggestions={ROLE_SUGGESTIONS}
				value={form.role}
				errorMessage={errors.role}
				onChangeText={(role) => onChange({ role })}
			/>
		</>
	);
}
