import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/ui/usePulse.js';
import { useCallStyles } from '../../styles/screens/call.js';

const MIN_SCALE = 0.92;
const CIRCLES = [
	{ sizeRatio: 1, opacity: 0.1 },
	{ sizeRatio: 0.85, opacity: 0.18 },
];

export default function PulsingHalo({ size }) {
	const styles = useCallStyles();
	const pulse = usePulse();
	const pulseStyle = useAnimatedStyle(() => ({
		transform: [{ scale: interpolate(pulse.get(), [0, 1], [MIN_SCALE, 1]) }],
	}));

	return CIRCLES.map(({ sizeRatio, opacity }) => (
		<Animated.View
			key={sizeRatio}
			style={[styles.halo, { width: size * sizeRatio, height: size * sizeRatio, opacity }, pulseStyle]}
		/>
	));
}
