import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import ChoiceChip from '../ui/ChoiceChip.js';
import TextField from '../ui/TextField.js';

export default function SuggestedTextField({ suggestions, value, onChangeText, ...fieldProps }) {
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

const styles = StyleSheet.create({
	field: { ...layouts.stack, marginBottom: SPACING.lg },
});
