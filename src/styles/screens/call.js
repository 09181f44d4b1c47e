import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { FONTS, RADIUS, SPACING } from '../tokens.js';

export const STATUS_HEIGHT = 48;

export const useCallStyles = createStyleHook((colors) => ({
	header: {
		...layouts.spreadRow,
		gap: SPACING.sm,
		paddingHorizontal: SPACING.page,
		paddingVertical: SPACING.xs,
	},
	headerTag: { flex: 1, flexDirection: 'row' },
	tabularFigures: { fontVariant: ['tabular-nums'] },
	timerLimit: { fontFamily: FONTS.regular, color: colors.textMuted },
	counterpartPanel: { alignItems: 'center', gap: SPACING.sm },
	regularCounterpartPanel: { marginTop: SPACING.page },
	halo: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: colors.violet },
	identity: { alignSelf: 'stretch', gap: SPACING.xs },
	roleLine: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
	aiLabel: { flexShrink: 0 },
	// Every status has this height, so that a hint does not move while the user reads it aloud.
	status: { ...layouts.centered, gap: 2, minHeight: STATUS_HEIGHT },
	dots: { flexDirection: 'row', gap: SPACING.xs },
	dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
	lineCard: { gap: SPACING.xs, paddingVertical: SPACING.md },
	regularLine: { fontSize: 17, lineHeight: 24 },
	userCaption: {
		alignSelf: 'flex-end',
		maxWidth: '85%',
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.accentTint,
	},
	turnAction: { justifyContent: 'center', minHeight: SPACING.xl, marginBottom: SPACING.xs },
	controls: { flexDirection: 'row' },
	control: { flex: 1, alignItems: 'center', gap: 6 },
	controlCircle: { ...layouts.centered, borderRadius: RADIUS.pill },
	disabledControl: { opacity: 0.45 },
	endIcon: { transform: [{ rotate: '135deg' }] },
	message: { ...layouts.centered, flexGrow: 1, gap: SPACING.sm },
	messageTitle: { marginTop: SPACING.md },
}));
