export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 32 };

export const RADIUS = { badge: 14, control: 16, card: 20, hero: 24, pill: 999 };

export const SIZES = { button: 54, touchTarget: 44, selectionBorder: 2 };

export const FONTS = {
	regular: 'Inter_400Regular',
	medium: 'Inter_500Medium',
	semibold: 'Inter_600SemiBold',
	bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
	display: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 42, letterSpacing: -1.14 },
	title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 35, letterSpacing: -0.9 },
	metric: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.78 },
	heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.42 },
	label: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.17 },
	body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
	bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.16 },
	secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
	secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
	caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
	captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
};

/** The limits of the system text size. `constrained` is for text in a pinned bar or a narrow column. */
export const MAX_FONT_SCALES = { regular: 2, constrained: 1.4 };

export const DURATIONS_MS = { press: 90, reveal: 600, pulse: 900 };
