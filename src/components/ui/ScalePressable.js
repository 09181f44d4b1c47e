import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../styles/tokens.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a button that shrinks and dims slightly while it is pressed. */
export default function ScalePressable({ style, ...pressableProps }) {
	const pressProgress = useSharedValue(0);
	const pressStyle = useAnimatedStyle(() => ({
		opacity: 1 - 0.15 * pressProgress.get(),
		transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
	}));

	function animatePress(targetProgress) {
		pressProgress.set(withTiming(targetProgress, { duration: DURATIONS_MS.press }));
	}

	return (
		<AnimatedPressable
			role="button"
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[style, pressStyle]}
			{...pressableProps}
		/>
	);
}
