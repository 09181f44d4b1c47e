import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext.js';

const BAR_HEIGHT_RATIOS = [0.12, 0.26, 0.5, 0.34, 0.74, 1, 0.6, 0.84, 0.42, 0.66, 0.3, 0.48, 0.22, 0.12];
// A waveform with fewer bars takes them from both sides of this index.
const CENTER_BAR_INDEX = 6;
// The scale at level 0, so that an open microphone in a silent room still shows a waveform.
const MIN_SCALE = 0.35;

function WaveformBar({ audioLevel, width, maxHeight, color }) {
	const heightStyle = useAnimatedStyle(() => ({
		height: Math.max(
			width,
			maxHeight * (audioLevel ? interpolate(audioLevel.get(), [0, 1], [MIN_SCALE, 1]) : 1)
		),
	}));

	return <Animated.View style={[{ width, borderRadius: width / 2, backgroundColor: color }, heightStyle]} />;
}

/** Decorative bars. They follow `audioLevel`, a shared value from 0 to 1, and have their full height without it. */
export default function Waveform({
	audioLevel,
	height = 48,
	barWidth = 5,
	barCount = BAR_HEIGHT_RATIOS.length,
	color = 'accent',
	style,
}) {
	const colors = usePalette();
	const startIndex = Math.max(0, CENTER_BAR_INDEX - Math.floor(barCount / 2));

	return (
		<View aria-hidden style={[styles.waveform, { height, gap: barWidth * 0.8 }, style]}>
			{BAR_HEIGHT_RATIOS.slice(startIndex, startIndex + barCount).map((heightRatio, index) => (
				<WaveformBar
					key={index}
					audioLevel={audioLevel}
					width={barWidth}
					maxHeight={height * heightRatio}
					color={colors[color]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
