import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { FONTS, RADIUS, SIZES, SPACING } from '../tokens.js';

export const useSettingsStyles = createStyleHook((colors) => ({
	row: { ...layouts.row, minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
	// The value moves below the title when both do not fit on one line.
	rowText: { ...layouts.wrappingRow, flex: 1, justifyContent: 'space-between', rowGap: 0 },
	themeOption: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: 10, paddingVertical: 10 },
	themeOptionLabel: { ...layouts.spreadRow, gap: 0 },
	themePreviewFrame: {
		flexDirection: 'row',
		overflow: 'hidden',
		borderWidth: 1,
		borderColor: colors.divider,
		borderRadius: RADIUS.badge,
	},
	timeWheel: { ...layouts.row, justifyContent: 'center', paddingVertical: SPACING.sm },
	timeWheelColumn: { flex: 1, maxWidth: 120 },
	timePicker: { minHeight: SIZES.button, borderWidth: 0, textAlign: 'center' },
	timePickerText: {
		backgroundColor: colors.card,
		color: colors.text,
		fontFamily: FONTS.semibold,
		fontSize: 22,
	},
	lockScreen: {
		flexGrow: 1,
		justifyContent: 'center',
		gap: SPACING.lg,
		padding: SPACING.lg,
		borderRadius: RADIUS.hero,
	},
	lockScreenTime: { fontSize: 64, lineHeight: 72 },
	appIdentity: { ...layouts.centered, gap: SPACING.sm, paddingVertical: SPACING.page },
}));

export const useThemePreviewStyles = createStyleHook((colors) => ({
	page: { flex: 1, gap: 6, padding: SPACING.sm, backgroundColor: colors.background },
	title: { width: '45%', height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.text },
	card: { ...layouts.tightRow, gap: 6, padding: 6, borderRadius: SPACING.sm, backgroundColor: colors.card },
	badge: { width: 14, height: 14, borderRadius: 5, backgroundColor: colors.accent },
	textLine: { flex: 0.7, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
	button: { height: 16, borderRadius: 6, backgroundColor: colors.buttonFill },
}));
