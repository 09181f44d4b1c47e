import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { getTint } from '../../styles/palettes.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';

/** A grey card, or one in the tint of `tone`. */
export default function Card({ tone, style, ...viewProps }) {
	const colors = usePalette();
	const backgroundColor = tone ? getTint(colors, tone) : colors.card;

	return <View style={[styles.card, { backgroundColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
	card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
