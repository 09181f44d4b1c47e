import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS, SPACING } from '../tokens.js';

export const SAMPLE_AVATAR_SIZE = 34;

const BUBBLE = { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.card };
const BUBBLE_TAIL_RADIUS = 6;

export const useWelcomeStyles = createStyleHook((colors) => ({
	brand: { ...layouts.row, flexWrap: 'wrap', marginTop: SPACING.sm },
	recoveryLink: { marginLeft: 'auto', marginRight: -SPACING.md },
	conversation: { ...layouts.stack, flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
	counterpartRow: { ...layouts.tightRow, alignItems: 'flex-end' },
	counterpartBubble: {
		...BUBBLE,
		flexShrink: 1,
		borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
		backgroundColor: colors.raised,
	},
	userBubble: {
		...BUBBLE,
		alignSelf: 'flex-end',
		borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
		backgroundColor: colors.buttonFill,
	},
	suggestion: { gap: SPACING.xs, marginLeft: SAMPLE_AVATAR_SIZE + SPACING.sm },
	pitch: { ...layouts.stack, marginTop: 'auto' },
	legalRow: { ...layouts.wrappingRow, justifyContent: 'center', rowGap: 0, marginVertical: -SPACING.sm },
}));
