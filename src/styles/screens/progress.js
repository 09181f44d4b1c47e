import { StyleSheet } from 'react-native';
import { layouts } from '../layouts.js';
import { SPACING } from '../tokens.js';

export const CHART_HEIGHT = 128;

/** The space around a chart's plot area, for the axis labels and the point markers. */
export const CHART_INSETS = { top: 10, right: 10, bottom: 24, left: 32 };

export const progressStyles = StyleSheet.create({
	header: { ...layouts.spreadRow, alignItems: 'flex-start', flexWrap: 'wrap', rowGap: 0 },
	historyLink: { marginVertical: -5, paddingHorizontal: 0 },
	chartCard: { gap: SPACING.xs, paddingBottom: SPACING.md },
	chartValueRow: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0, gap: SPACING.sm },
	chart: { height: CHART_HEIGHT },
	chartReveal: { position: 'absolute', height: CHART_HEIGHT, overflow: 'hidden' },
	categoryCard: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
	historyList: { paddingHorizontal: SPACING.page },
	historyDate: { marginVertical: SPACING.md },
});
