import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS, SIZES, SPACING } from '../../styles/tokens.js';
import ScalePressable from './ScalePressable.js';

export default function SelectableCard({ role = 'radio', isSelected, onPress, style, ...pressableProps }) {
	const styles = useSelectableCardStyles();

	return (
		<ScalePressable
			role={role}
			aria-checked={isSelected}
			onPress={onPress}
			style={[styles.card, isSelected && styles.selectedCard, style]}
			{...pressableProps}
		/>
	);
}

const useSelectableCardStyles = createStyleHook((colors) => ({
	card: {
		paddingHorizontal: SPACING.lg - SIZES.selectionBorder,
		paddingVertical: SPACING.md,
		borderWidth: SIZES.selectionBorder,
		borderColor: colors.card,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
