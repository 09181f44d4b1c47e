import { createStyleHook } from '../styleHook.js';
import { FONTS, SPACING } from '../tokens.js';

const CODE_LETTER_SPACING = 1.5;

export const useAccountStyles = createStyleHook(() => ({
	actionRow: { justifyContent: 'center', minHeight: 52, paddingVertical: SPACING.md },
	codeCard: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		columnGap: SPACING.xs,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.page,
	},
	// Three groups fit on a line, and two with large text.
	codeGroup: {
		flexGrow: 1,
		minWidth: '30%',
		letterSpacing: CODE_LETTER_SPACING,
		fontVariant: ['tabular-nums'],
	},
	codeInput: {
		minHeight: 80,
		lineHeight: 26,
		fontFamily: FONTS.semibold,
		letterSpacing: CODE_LETTER_SPACING,
	},
	promptButton: { flexGrow: 1 },
}));
