import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SIZES, SPACING } from '../tokens.js';

export const usePaywallStyles = createStyleHook((colors) => ({
	plans: { gap: SPACING.sm },
	planPrice: { alignItems: 'flex-end' },
	stackedPlanPrice: { ...layouts.wrappingRow, alignItems: 'baseline', rowGap: 0 },
	timeline: { flexDirection: 'row', alignItems: 'center' },
	// The touch targets of the links below it already include vertical spacing.
	renewalTerms: { marginBottom: -SPACING.sm },
	links: { ...layouts.wrappingRow, justifyContent: 'center', columnGap: SPACING.lg, rowGap: 0 },
	restoreButton: { ...layouts.tightRow, minHeight: SIZES.touchTarget },
	confirmation: {
		...layouts.row,
		alignItems: 'flex-start',
		padding: SPACING.lg,
		borderRadius: RADIUS.card,
		backgroundColor: colors.successTint,
	},
	confirmationCloseButton: { margin: -SPACING.md },
}));
