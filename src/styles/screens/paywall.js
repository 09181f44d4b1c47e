import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { SIZES, SPACING } from '../tokens.js';

const CONNECTOR_WIDTH = 2;

export const usePaywallStyles = createStyleHook((colors) => ({
	featureRow: { flexDirection: 'row', gap: SPACING.md },
	featureIconColumn: { alignItems: 'center' },
	timelineConnector: { flexGrow: 1, width: CONNECTOR_WIDTH, backgroundColor: colors.divider },
	featureText: { ...layouts.row, flex: 1, alignSelf: 'flex-start', minHeight: SIZES.touchTarget },
	featureGap: { marginBottom: SPACING.lg },
	plans: { gap: 10, marginVertical: SPACING.sm },
	planPrice: { alignItems: 'flex-end' },
	stackedPlanPrice: { ...layouts.wrappingRow, alignItems: 'baseline', rowGap: 0 },
	links: { ...layouts.wrappingRow, justifyContent: 'center', rowGap: 0 },
}));
