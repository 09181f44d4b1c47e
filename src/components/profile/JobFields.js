import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import ChoiceChip from '../ui/ChoiceChip.js';
import TextField from '../ui/TextField.js';

const INDUSTRY_SUGGESTIONS = ['SaaS', 'Manifattura', 'Moda', 'Alimentare', 'Consulenza', 'Logistica'];
const ROLE_SUGGESTIONS = ['Commerciale', 'Export manager', 'Founder', 'Buyer'];

function SuggestedTextField({ suggestions, value, onChangeText, ...fieldProps }) {
	return (
		<View style={styles.field}>
			<TextField value={value} onChangeText={onChangeText} returnKeyType="done" {...fieldProps} />
			<View style={layouts.wrappingRow}>
				{suggestions.map((suggestion) => (
					<ChoiceChip
						key={suggestion}
						label={suggestion}
						isSelected={suggestion.toLowerCase() === value.trim().toLowerCase()}
						onPress={() => onChangeText(suggestion)}
					/>
				))}
			</View>
		</View>
	);
}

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
			<TextField
				label="Che cosa vendi, e a chi? (facoltativo)"
				placeholder="Es. Macchine per il packaging a industrie alimentari tedesche"
				multiline
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				value={form.offering}
				errorMessage={errors.offering}
				onChangeText={(offering) => onChange({ offering })}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	field: { ...layouts.stack, marginBottom: SPACING.xs },
});
