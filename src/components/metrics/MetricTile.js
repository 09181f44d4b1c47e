import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, SPACING } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';

export default function MetricTile({ value, label, children }) {
	return (
		<View accessible style={styles.tile}>
			<AppText variant="metric" maxFontSizeMultiplier={1.2}>
				{value}
			</AppText>
			<AppText
				variant="caption"
				color="textMuted"
				align="center"
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{label}
			</AppText>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { flex: 1, alignItems: 'center', gap: SPACING.xs / 2 },
});
