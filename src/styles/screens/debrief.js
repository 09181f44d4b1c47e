import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SIZES, SPACING } from '../tokens.js';

export const useDebriefStyles = createStyleHook((colors) => ({
	listContent: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
	overview: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
	tabBar: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, backgroundColor: colors.background },
	heroRow: { ...layouts.wrappingRow, columnGap: SPACING.md },
	heroText: { ...layouts.textStack, flexGrow: 1, flexShrink: 1 },
	difficultyTag: {
		...layouts.tightRow,
		alignSelf: 'flex-start',
		gap: SPACING.xs,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.badge,
		backgroundColor: colors.background,
	},
	adviceBox: {
		gap: SPACING.sm,
		padding: SPACING.md,
		borderRadius: RADIUS.badge,
		backgroundColor: colors.background,
	},
	scoreButton: { alignItems: 'center', gap: SPACING.xs },
	scoreLink: { flexDirection: 'row', alignItems: 'center' },
	metrics: { flexDirection: 'row', gap: SPACING.xs },
	metricChange: { marginTop: 'auto', paddingTop: SPACING.xs / 2 },

	mistakeCard: { gap: 0, paddingTop: SPACING.xs, paddingBottom: 0 },
	mistakeTags: { ...layouts.wrappingRow, flex: 1, rowGap: 0 },
	patternLink: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, minHeight: SIZES.touchTarget },
	explanation: { marginTop: SPACING.xs },
	listRow: { gap: SPACING.xs, paddingVertical: SPACING.md },
	suggestedLine: { ...layouts.wrappingRow, justifyContent: 'flex-end', gap: SPACING.xs },
	suggestedText: { flexGrow: 1, flexShrink: 1 },
	lineButtons: { flexDirection: 'row' },
	checkLine: { marginTop: -SPACING.sm, paddingBottom: SPACING.md },
	// The width of a CheckRow's icon and its gap.
	checkLineIndent: { paddingLeft: 38 },
	statTiles: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },

	transcriptHeader: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
	counterpartTurn: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: SPACING.md },
	turnMenu: { marginRight: -SPACING.md },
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
