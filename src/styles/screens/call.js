import { layouts } from '../layouts.js';
import { GRADIENTS, NAVY_SHEET_PALETTE } from '../palettes.js';
import { createStyleHook } from '../styleHook.js';
import { FONTS, RADIUS, SIZES, SPACING } from '../tokens.js';

export const CAPTION_GAP = 10;
export const USER_CAPTION_PADDING = 10;

export const useCallStyles = createStyleHook((colors) => ({
	tabularFigures: { fontVariant: ['tabular-nums'] },
	header: { ...layouts.tightRow, paddingHorizontal: SPACING.page, paddingVertical: SPACING.xs },
	liveContent: { flex: 1, gap: CAPTION_GAP, paddingHorizontal: SPACING.page },

	counterpartRow: { ...layouts.row, gap: SPACING.lg },
	counterpartColumn: { alignItems: 'center', gap: SPACING.md },
	rowIdentity: { flex: 1, gap: 2 },
	columnIdentity: { alignItems: 'center', gap: 2, maxWidth: '100%' },
	companyLine: { flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
	aiLabel: { flexShrink: 0 },
	status: { ...layouts.tightRow, minHeight: 24, marginTop: 2 },
	dots: { flexDirection: 'row', gap: SPACING.xs },
	dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
	portraitBadge: {
		...layouts.centered,
		position: 'absolute',
		right: 0,
		bottom: 0,
		borderWidth: 3,
		borderColor: GRADIENTS.navy.colors[1],
		borderRadius: RADIUS.pill,
		backgroundColor: NAVY_SHEET_PALETTE.background,
	},

	terms: { flexDirection: 'row', gap: 6 },
	term: {
		flexGrow: 1,
		flexShrink: 1,
		justifyContent: 'center',
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 10,
		paddingVertical: 6,
		borderWidth: 1,
		borderColor: colors.divider,
		borderRadius: RADIUS.badge,
	},
	narrowTerm: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },

	captions: { gap: CAPTION_GAP },
	// The actions are as high as a touch target, which also pads the bottom of the card.
	cardWithActions: { gap: 0, paddingTop: SPACING.md, paddingBottom: 0 },
	actionsOnlyCard: { alignItems: 'center', paddingTop: 0 },
	lineContent: { gap: SPACING.sm },
	regularLine: { fontFamily: FONTS.medium },
	largeLine: { fontFamily: FONTS.medium, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
	cardActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.page },
	cardAction: { ...layouts.tightRow, gap: 6, minHeight: SIZES.touchTarget },
	userCaption: {
		...layouts.outgoingBubble,
		flexDirection: 'row',
		gap: SPACING.xs,
		alignSelf: 'flex-end',
		maxWidth: '85%',
		paddingVertical: USER_CAPTION_PADDING,
		backgroundColor: `${colors.buttonFill}66`,
	},
	userCaptionText: { flexGrow: 0 },

	notices: { flexGrow: 0, flexShrink: 1, maxHeight: '40%' },
	hintCard: { gap: 2, paddingVertical: 10, backgroundColor: colors.warningTint },
	hintHeading: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0 },

	// The height is constant, so that a hint does not move when the user starts to read it aloud.
	turnAction: { justifyContent: 'center', minHeight: SIZES.button },
	controls: { flexDirection: 'row' },
	control: { flex: 1, alignItems: 'center', gap: 6 },
	// "Come si dice?" is wider than its column on a narrow phone, and the labels beside it are short.
	controlLabel: { alignSelf: 'stretch', marginHorizontal: -SPACING.sm },
	controlCircle: { ...layouts.centered, borderRadius: RADIUS.pill },
	disabledControl: { opacity: 0.45 },
	endIcon: { transform: [{ rotate: '135deg' }] },

	sheetCloseButton: { margin: -SPACING.sm },
	emphasis: { fontFamily: FONTS.semibold, color: colors.text },

	message: { ...layouts.centered, flexGrow: 1, gap: SPACING.sm },
	messageTitle: { marginTop: SPACING.md },
}));
