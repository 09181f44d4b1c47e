import { Keyboard, TextInput, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import IconButton from '../ui/IconButton.js';

/** `query` is null until the field is focused, and again after the search is closed. */
export default function SearchField({ query, onChange }) {
	const colors = usePalette();
	const styles = useRepairStyles();
	const text = query ?? '';

	function closeSearch() {
		Keyboard.dismiss();
		onChange(null);
	}

	return (
		<View style={styles.searchField}>
			<AppIcon name="search" color="textMuted" />
			<TextInput
				aria-label="Cerca tra le tue frasi"
				placeholder="Cerca"
				placeholderTextColor={colors.textMuted}
				keyboardAppearance={colors.colorScheme}
				maxFontSizeMultiplier={MAX_FONT_SCALES.regular}
				enterKeyHint="search"
				autoCapitalize="none"
				autoCorrect={false}
				value={text}
				onFocus={() => onChange(text)}
				onChangeText={onChange}
				style={styles.searchInput}
			/>
			{query !== null && (
				<IconButton
					icon="close-circle"
					size={20}
					color="textMuted"
					label="Chiudi la ricerca"
					onPress={closeSearch}
				/>
			)}
		</View>
	);
}
