import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SPACING } from '../tokens.js';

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
	drillTile: {
		flexGrow: 1,
		gap: SPACING.sm,
		padding: SPACING.md,
		paddingRight: SPACING.xs,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	sectionLink: { marginVertical: -SPACING.md, paddingHorizontal: 0 },
	rehearsalCard: { gap: 0, paddingTop: SPACING.xs },
}));
