import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { SIZES } from '../../styles/tokens.js';
import AppText from './AppText.js';
import Card from './Card.js';

/** `range` is `{ min, max, step }`. `formatValue` writes the current value and both ends. */
export default function SliderCard({ label, range, value, formatValue, onChange, onChangeEnd }) {
	const colors = usePalette();

	return (
		<Card style={styles.card}>
			<AppText variant="secondary" color="textMuted">
				{label}
			</AppText>
			<AppText variant="metric">{formatValue(value)}</AppText>
			<Slider
				accessibilityLabel={label}
				accessibilityValue={{ text: formatValue(value) }}
				minimumValue={range.min}
				maximumValue={range.max}
				step={range.step}
				value={value}
				onValueChange={onChange}
				onSlidingComplete={onChangeEnd}
				minimumTrackTintColor={colors.accent}
				maximumTrackTintColor={colors.divider}
				thumbTintColor={colors.accent}
				style={styles.slider}
			/>
			<View aria-hidden style={layouts.spreadRow}>
				<AppText variant="caption" color="textMuted">
					{formatValue(range.min)}
				</AppText>
				<AppText variant="caption" color="textMuted">
					{formatValue(range.max)}
				</AppText>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0 },
	slider: { height: SIZES.touchTarget },
});
