import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from './tokens.js';

const BUBBLE = {
	flexShrink: 1,
	paddingHorizontal: SPACING.lg,
	paddingVertical: SPACING.md,
	borderRadius: RADIUS.card,
};
const BUBBLE_TAIL_RADIUS = 6;

/** Arrangements that do not depend on the palette. */
export const layouts = StyleSheet.create({
	fill: { flex: 1 },
	grow: { flexGrow: 1 },
	shrink: { flexShrink: 1 },
	centered: { alignItems: 'center', justifyContent: 'center' },
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
	tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
	wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACING.sm },
	stack: { gap: SPACING.md },
	tightStack: { gap: SPACING.sm },
	textStack: { gap: SPACING.xs },
	incomingBubble: { ...BUBBLE, borderBottomLeftRadius: BUBBLE_TAIL_RADIUS },
	outgoingBubble: { ...BUBBLE, borderBottomRightRadius: BUBBLE_TAIL_RADIUS },
});
