import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SPACING } from '../tokens.js';

export const WEEK_DAY_SIZE = 32;

export const useHomeStyles = createStyleHook((colors) => ({
	header: { ...layouts.spreadRow, flexWrap: 'wrap', gap: SPACING.xs },
	streak: {
		...layouts.tightRow,
		gap: SPACING.xs,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.warningTint,
	},
	week: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
	weekDay: { alignItems: 'center', gap: SPACING.xs },
	reachedDay: {
		...layouts.centered,
		width: WEEK_DAY_SIZE,
		height: WEEK_DAY_SIZE,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.buttonFill,
	},
	todayMark: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
	summaryCloseButton: { alignSelf: 'flex-start', margin: -SPACING.sm },
	summaryHighlight: {
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.badge,
		backgroundColor: colors.background,
	},
	drillTile: {
		flexGrow: 1,
		gap: SPACING.xs,
		padding: SPACING.md,
		paddingRight: SPACING.xs,
		borderRadius: RADIUS.card,
	},
	drillStatus: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs / 2 },
	callCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
	callMetrics: { ...layouts.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
	callMetric: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
}));
