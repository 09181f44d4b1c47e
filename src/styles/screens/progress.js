import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SPACING } from '../tokens.js';

export const CHART_HEIGHT = 120;

/** The space around a chart's plot area, for the axis labels and the point markers. */
export const CHART_INSETS = { top: 10, right: 10, bottom: 24, left: 32 };

export const useProgressStyles = createStyleHook((colors) => ({
	header: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0 },
	historyLink: { marginVertical: -SPACING.md, paddingHorizontal: 0 },
	chartCard: { gap: SPACING.xs, paddingBottom: SPACING.md },
	chartValueRow: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0, gap: SPACING.sm },
	chart: { height: CHART_HEIGHT },
	chartReveal: { position: 'absolute', height: CHART_HEIGHT, overflow: 'hidden' },
	totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
	occurrences: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, height: 28 },
	occurrence: { width: 8, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.danger },
	absence: {
		width: 8,
		height: 8,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.textMuted,
		opacity: 0.25,
	},
	patternPhrase: { ...layouts.row, paddingVertical: SPACING.md },
	meterCard: { gap: 0, paddingVertical: SPACING.sm },
	meterRow: { ...layouts.row, paddingVertical: SPACING.sm },
	meterLabel: { ...layouts.row, width: '46%', minWidth: 138 },
	meterValue: { minWidth: 38 },
	historyList: { paddingHorizontal: SPACING.page },
	historyDate: { marginVertical: SPACING.md },
}));
