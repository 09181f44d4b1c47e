import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { SIZES, SPACING } from '../tokens.js';

export const useScenarioStyles = createStyleHook(() => ({
	callTypeTile: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
	callTypeDifficulty: { ...layouts.tightStack, marginTop: 'auto' },
	portraitHeader: { ...layouts.row, gap: SPACING.lg },
	portraitHeaderText: { ...layouts.textStack, flex: 1 },
	centeredMessage: { ...layouts.centered, gap: SPACING.sm },
	centeredTags: { ...layouts.wrappingRow, justifyContent: 'center', marginVertical: SPACING.sm },
	listRow: { ...layouts.row, paddingVertical: SPACING.md },
	leadingButton: { marginHorizontal: -SPACING.sm },
	choiceTile: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 0 },
	fields: { gap: SPACING.lg },
	shortMultilineField: { minHeight: 74 },
	rehearsalCard: { paddingVertical: 0 },
	translucentButton: { backgroundColor: 'rgba(255, 255, 255, 0.18)' },
	heroLink: {
		...layouts.tightRow,
		justifyContent: 'center',
		minHeight: SIZES.touchTarget,
		marginTop: SPACING.xs,
		marginBottom: -SPACING.lg,
	},
}));
