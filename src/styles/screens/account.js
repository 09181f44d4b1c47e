import { createStyleHook } from '../styleHook.js';
import { FONTS, SPACING } from '../tokens.js';

const CODE_LETTER_SPACING = 1.5;

export const useAccountStyles = createStyleHook(() => ({
	actionRow: { justifyContent: 'center', minHeight: 52, paddingVertical: SPACING.md },
	codeCard: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		columnGap: 0,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.page,
	},
	codeGroup: { letterSpacing: CODE_LETTER_SPACING, fontVariant: ['tabular-nums'] },
	codeInput: {
		minHeight: 80,
		lineHeight: 26,
		fontFamily: FONTS.semibold,
		letterSpacing: CODE_LETTER_SPACING,
	},
	consentDescription: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
	headerButton: { maxWidth: 200 },
	promptButton: { flexGrow: 1 },
}));
