import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { FONTS, RADIUS, SIZES, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import ScalePressable from './ScalePressable.js';

export default function ChoiceChip({ label, isSelected, onPress, onLayout, ...textProps }) {
	const styles = useChipStyles();

	return (
		<ScalePressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			onLayout={onLayout}
			style={[styles.chip, isSelected && styles.selectedChip]}
		>
			<AppText color={isSelected ? 'onFill' : 'text'} style={styles.label} {...textProps}>
				{label}
			</AppText>
		</ScalePressable>
	);
}

const useChipStyles = createStyleHook((colors) => ({
	chip: {
		...layouts.centered,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.card,
	},
	selectedChip: { backgroundColor: colors.buttonFill },
	label: { fontFamily: FONTS.medium, fontSize: 15 },
}));
