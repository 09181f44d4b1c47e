import { StyleSheet } from 'react-native';
import { SPACING } from './tokens.js';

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
});
