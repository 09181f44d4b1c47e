import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/ui/usePulse.js';
import { useCallStyles } from '../../styles/screens/call.js';

const PEAK_PULSE_VALUES = [0, 0.5, 1];
const MAX_FADE = 0.75;

function Dot({ pulse, peakValue }) {
	const styles = useCallStyles();
	const opacityStyle = useAnimatedStyle(() => ({
		opacity: 1 - MAX_FADE * Math.abs(pulse.get() - peakValue),
	}));

	return <Animated.View style={[styles.dot, opacityStyle]} />;
}

export default function PulsingDots() {
	const styles = useCallStyles();
	const pulse = usePulse();

	return (
		<View aria-hidden style={styles.dots}>
			{PEAK_PULSE_VALUES.map((peakValue) => (
				<Dot key={peakValue} pulse={pulse} peakValue={peakValue} />
			))}
		</View>
	);
}
