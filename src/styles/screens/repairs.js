import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { FONTS, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../tokens.js';

export const useRepairStyles = createStyleHook((colors) => ({
	list: { paddingHorizontal: SPACING.page, paddingTop: SPACING.sm, paddingBottom: SPACING.page },
	listHeader: { ...layouts.stack, marginBottom: SPACING.md },
	nothingDueCard: { padding: SPACING.md },
	searchField: {
		...layouts.tightRow,
		paddingLeft: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	searchInput: {
		flex: 1,
		minWidth: 0,
		minHeight: SIZES.touchTarget,
		color: colors.text,
		fontFamily: FONTS.regular,
		fontSize: TYPOGRAPHY.body.fontSize,
	},
	phraseButton: { ...layouts.row, flex: 1, paddingVertical: SPACING.md },
	// A long context line would push the intent out of view.
	compactPrompt: { flexDirection: 'column-reverse' },
	intent: { alignItems: 'center', gap: SPACING.sm, borderRadius: RADIUS.hero },
	gradeSummary: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0, marginVertical: -SPACING.sm },
	gradeLink: { paddingHorizontal: 0 },
	grades: { ...layouts.wrappingRow, alignItems: 'stretch' },
	gradeTile: {
		...layouts.centered,
		flexGrow: 1,
		flexBasis: '20%',
		minHeight: SIZES.button,
		paddingHorizontal: 0,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
	},
	halfWidthTile: { flexBasis: '40%' },
}));
