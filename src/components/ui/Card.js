import { View } from 'react-native';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';

export default function Card({ style, ...viewProps }) {
	const styles = useCardStyles();

	return <View style={[styles.card, style]} {...viewProps} />;
}

const useCardStyles = createStyleHook((colors) => ({
	card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
