import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { FONTS, MAX_FONT_SCALES, RADIUS, SIZES, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import FieldError from './FieldError.js';

/** `trailing` is a button inside the field's right edge. A hidden label is still read by screen readers. */
export default function TextField({
	label,
	isLabelHidden = false,
	errorMessage,
	trailing,
	style,
	...inputProps
}) {
	const colors = usePalette();
	const styles = useTextFieldStyles();
	const [isFocused, setIsFocused] = useState(false);

	return (
		<View style={layouts.tightStack}>
			{!isLabelHidden && <AppText variant="secondaryStrong">{label}</AppText>}
			<View>
				<TextInput
					aria-label={label}
					keyboardAppearance={colors.colorScheme}
					maxFontSizeMultiplier={MAX_FONT_SCALES.regular}
					placeholderTextColor={colors.textMuted}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={[
						styles.input,
						inputProps.multiline && styles.multilineInput,
						trailing && styles.inputWithTrailing,
						isFocused && styles.focusedInput,
						errorMessage && styles.invalidInput,
						style,
					]}
					{...inputProps}
				/>
				{trailing && <View style={styles.trailing}>{trailing}</View>}
			</View>
			{errorMessage && <FieldError message={errorMessage} />}
		</View>
	);
}

const useTextFieldStyles = createStyleHook((colors) => ({
	input: {
		minHeight: SIZES.button,
		paddingHorizontal: SPACING.lg - SIZES.selectionBorder,
		paddingVertical: SPACING.md,
		borderWidth: SIZES.selectionBorder,
		borderColor: colors.card,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
		color: colors.text,
		fontFamily: FONTS.regular,
		fontSize: 17,
	},
	multilineInput: { minHeight: 104, textAlignVertical: 'top' },
	inputWithTrailing: { paddingRight: SIZES.button },
	trailing: { ...layouts.centered, position: 'absolute', top: 0, right: 0, bottom: 0, width: SIZES.button },
	focusedInput: { borderColor: colors.accent, backgroundColor: colors.background },
	invalidInput: { borderColor: colors.danger },
}));
