import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SIZES, SPACING } from '../tokens.js';

export const useDebriefStyles = createStyleHook((colors) => ({
	listContent: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
	overview: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
	tabBar: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, backgroundColor: colors.background },
	hero: { ...layouts.wrappingRow, justifyContent: 'center', gap: SPACING.lg },
	heroText: { ...layouts.textStack, flexGrow: 1, flexShrink: 1 },
	scorePart: { ...layouts.tightRow, minHeight: 20 },

	mistakeCard: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 0 },
	mistakeHeader: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0, marginBottom: -SPACING.sm },
	mistakeFooter: { marginTop: SPACING.xs },
	statTiles: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },

	transcriptHeader: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
	counterpartTurn: {
		flexDirection: 'row',
		alignItems: 'flex-end',
		maxWidth: '94%',
		marginBottom: SPACING.md,
	},
	counterpartBubble: { ...layouts.incomingBubble, backgroundColor: colors.card },
	userTurn: { alignItems: 'flex-end' },
	userBubble: { ...layouts.outgoingBubble, maxWidth: '84%', backgroundColor: colors.accentTint },
	turnFooter: { ...layouts.wrappingRow, justifyContent: 'flex-end', columnGap: SPACING.md, rowGap: 0 },
	turnTiming: { paddingVertical: SPACING.xs },
	turnAction: { ...layouts.tightRow, gap: SPACING.xs, minHeight: SIZES.touchTarget },
	retryBubble: {
		...layouts.outgoingBubble,
		maxWidth: '84%',
		gap: SPACING.xs,
		marginBottom: SPACING.md,
		borderWidth: 1,
		borderColor: colors.accent,
	},

	retryPrompt: {
		...layouts.centered,
		flexGrow: 1,
		gap: SPACING.sm,
		borderRadius: RADIUS.hero,
		backgroundColor: colors.accentTint,
	},
	retryAnswer: { ...layouts.tightRow, justifyContent: 'flex-end' },
}));
