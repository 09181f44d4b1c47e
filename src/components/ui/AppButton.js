import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useHasLargeText } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { RADIUS, SIZES, SPACING } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import ScalePressable from './ScalePressable.js';

const VARIANTS = {
	primary: { fill: 'buttonFill', labelColor: 'onFill' },
	secondary: { fill: 'accentTint', labelColor: 'accent' },
	neutral: { fill: 'raised', labelColor: 'text' },
	inverse: { fill: 'onFill', labelColor: 'buttonFill' },
	danger: { fill: 'dangerFill', labelColor: 'onFill' },
	text: { fill: null, labelColor: 'accent' },
	dangerText: { fill: null, labelColor: 'danger' },
};

function getButtonColors(variant, isDisabled) {
	const { fill, labelColor } = VARIANTS[variant];
	return isDisabled ? { fill: fill && 'divider', labelColor: 'textMuted' } : { fill, labelColor };
}

/** With large text `icon` is omitted, so that `label` has the full width. */
export default function AppButton({
	label,
	icon,
	variant = 'primary',
	isDisabled = false,
	isLoading = false,
	style,
	...pressHandlers
}) {
	const colors = usePalette();
	const hasLargeText = useHasLargeText();
	const { fill, labelColor } = getButtonColors(variant, isDisabled);

	return (
		<ScalePressable
			aria-label={label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			{...pressHandlers}
			style={[styles.button, fill && { minHeight: SIZES.button, backgroundColor: colors[fill] }, style]}
		>
			{isLoading && <ActivityIndicator color={colors[labelColor]} />}
			{icon && !isLoading && !hasLargeText && <AppIcon name={icon} color={labelColor} />}
			<AppText
				variant={fill ? 'label' : 'bodyStrong'}
				color={labelColor}
				align="center"
				style={layouts.shrink}
			>
				{label}
			</AppText>
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	button: {
		...layouts.tightRow,
		justifyContent: 'center',
		minHeight: SIZES.touchTarget,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
	},
});
