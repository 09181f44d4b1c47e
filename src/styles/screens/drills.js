import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SIZES, SPACING } from '../tokens.js';

const TILE_HEIGHT = 48;

export const useDrillStyles = createStyleHook((colors) => ({
	equalColumns: { flexDirection: 'row', gap: 10 },
	nonInteractive: { pointerEvents: 'none' },
	invisible: { opacity: 0, pointerEvents: 'none' },

	countdown: { ...layouts.centered, flexGrow: 1 },
	countdownNumber: { fontSize: 64, lineHeight: 68, fontVariant: ['tabular-nums'] },

	selectedTiles: {
		...layouts.wrappingRow,
		alignContent: 'flex-start',
		minHeight: 2 * TILE_HEIGHT + SPACING.sm + 2 * SPACING.md,
		padding: SPACING.md,
	},
	emptySelection: { alignContent: 'center', justifyContent: 'center' },
	availableTiles: { ...layouts.wrappingRow, justifyContent: 'center', marginTop: SPACING.sm },
	tile: {
		...layouts.centered,
		minWidth: SIZES.touchTarget,
		minHeight: TILE_HEIGHT,
		paddingHorizontal: 14,
		paddingVertical: SPACING.xs,
		borderWidth: 1,
		borderBottomWidth: 3,
		borderColor: colors.divider,
		borderRadius: RADIUS.badge,
		backgroundColor: colors.raised,
	},
	tilePlaceholder: { borderColor: colors.card, backgroundColor: colors.card },

	player: { alignItems: 'center' },
	playerControls: { ...layouts.spreadRow, alignSelf: 'stretch', gap: SPACING.sm },
	playerButton: { ...layouts.centered, borderRadius: RADIUS.pill, backgroundColor: colors.buttonFill },
	slowPlayerButton: { backgroundColor: colors.accentTint },
	playerTags: { ...layouts.wrappingRow, justifyContent: 'center' },
	option: {
		...layouts.row,
		minHeight: SIZES.button,
		paddingHorizontal: SPACING.lg - SIZES.selectionBorder,
		paddingVertical: SPACING.sm,
		borderWidth: SIZES.selectionBorder,
		borderColor: colors.card,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	correctOption: { borderColor: colors.success, backgroundColor: colors.successTint },
	wrongOption: { borderColor: colors.dangerTint, backgroundColor: colors.dangerTint },
	pairSide: {
		...layouts.tightRow,
		flexGrow: 1,
		justifyContent: 'center',
		minWidth: '45%',
		minHeight: SIZES.button,
		padding: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.accentTint,
	},
	playingPairSide: { backgroundColor: colors.buttonFill },
}));
