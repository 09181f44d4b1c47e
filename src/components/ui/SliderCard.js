import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { clampValue } from '../../domain/math.js';
import { layouts } from '../../styles/layouts.js';
import { SIZES } from '../../styles/tokens.js';
import AppText from './AppText.js';
import Card from './Card.js';

const SCREEN_READER_ACTIONS = [
	{ name: 'increment', label: 'Aumenta' },
	{ name: 'decrement', label: 'Diminuisci' },
];

/** `range` is `{ min, max, step }`. `formatValue` writes the current value and both ends. */
export default function SliderCard({ label, range, value, formatValue, onChange, onChangeEnd }) {
	const colors = usePalette();

	function adjustValue({ nativeEvent }) {
		const difference = nativeEvent.actionName === 'increment' ? range.step : -range.step;
		const nextValue = clampValue(value + difference, range);
		onChange(nextValue);
		onChangeEnd?.(nextValue);
	}

	return (
		// Screen readers adjust the card. With them the native slider fires no onSlidingComplete, and has no label on iOS.
		<Card
			accessible
			accessibilityRole="adjustable"
			aria-label={label}
			aria-valuetext={formatValue(value)}
			accessibilityActions={SCREEN_READER_ACTIONS}
			onAccessibilityAction={adjustValue}
			style={styles.card}
		>
			<AppText variant="secondary" color="textMuted">
				{label}
			</AppText>
			<AppText variant="metric">{formatValue(value)}</AppText>
			<Slider
				testID="slider"
				importantForAccessibility="no"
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
