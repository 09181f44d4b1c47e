import { Text } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../styles/tokens.js';

// Body text doubles with the system text size. Larger text stops here, so that a long word fits on a line.
const MAX_SCALED_FONT_SIZE = 40;

/** `variant` is a key of TYPOGRAPHY and `color` a key of the palette. */
export default function AppText({
	variant = 'body',
	color = 'text',
	align,
	isEnglish = false,
	style,
	...textProps
}) {
	const colors = usePalette();
	const typography = TYPOGRAPHY[variant];

	return (
		<Text
			accessibilityLanguage={isEnglish ? 'en' : 'it'}
			maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES.regular, MAX_SCALED_FONT_SIZE / typography.fontSize)}
			style={[typography, { color: colors[color], textAlign: align }, style]}
			{...textProps}
		/>
	);
}
