import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SIZES, SPACING } from '../tokens.js';

const CIRCLE = { ...layouts.centered, width: 52, height: 52, borderRadius: RADIUS.pill };

export const useDrillStyles = createStyleHook((colors) => ({
	nonInteractive: { pointerEvents: 'none' },
	invisible: { opacity: 0, pointerEvents: 'none' },
	hero: { flexGrow: 1, borderRadius: RADIUS.hero },
	compactHero: { padding: SPACING.md },
	heroContent: { ...layouts.textStack, alignItems: 'center' },

	question: { ...layouts.centered, flexGrow: 1, gap: SPACING.lg },
	timer: { ...CIRCLE, position: 'absolute', right: 0, bottom: 0, backgroundColor: colors.buttonFill },
	prompt: {
		...layouts.centered,
		minHeight: 76,
		padding: SPACING.md,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	reply: { ...layouts.tightRow, justifyContent: 'flex-end' },
	replyBubble: { ...layouts.outgoingBubble, backgroundColor: colors.accentTint },

	selectedTiles: {
		...layouts.wrappingRow,
		alignContent: 'flex-start',
		minHeight: 2 * SIZES.touchTarget + SPACING.sm + 2 * SPACING.md,
		padding: SPACING.md,
	},
	emptySelection: { alignContent: 'center', justifyContent: 'center' },
	availableTiles: { ...layouts.wrappingRow, justifyContent: 'center', marginVertical: SPACING.xs },
	tile: {
		...layouts.centered,
		minWidth: SIZES.touchTarget,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 14,
		paddingVertical: SPACING.xs,
		borderWidth: 1,
		borderBottomWidth: 3,
		borderColor: colors.divider,
		borderRadius: RADIUS.badge,
		backgroundColor: colors.raised,
	},
	tilePlaceholder: { borderColor: colors.card, backgroundColor: colors.card },
	hiddenPhrase: { ...layouts.wrappingRow, justifyContent: 'center', paddingVertical: SPACING.xl },
	hiddenWord: { height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.divider },

	playerControls: { ...layouts.row, marginTop: SPACING.sm },
	playerButton: { ...CIRCLE, backgroundColor: colors.buttonFill },
	slowPlayerButton: { backgroundColor: colors.background },
	option: {
		...layouts.row,
		minHeight: SIZES.button,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	pairSide: {
		...layouts.tightRow,
		flexGrow: 1,
		justifyContent: 'center',
		minWidth: '45%',
		minHeight: SIZES.touchTarget,
		padding: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.accentTint,
	},
	playingPairSide: { backgroundColor: colors.buttonFill },
}));
