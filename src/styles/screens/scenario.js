import { StyleSheet } from 'react-native';
import { layouts } from '../layouts.js';
import { SPACING } from '../tokens.js';

export const scenarioStyles = StyleSheet.create({
	callTypeTile: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
	callTypeLevel: { ...layouts.tightStack, marginTop: 'auto' },
	counterpart: { ...layouts.tightStack, alignItems: 'center' },
	tags: { ...layouts.wrappingRow, justifyContent: 'center', marginBottom: SPACING.xs },
});
