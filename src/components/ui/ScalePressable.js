import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../styles/tokens.js';
import { isSecondTap, recordActionTap } from './doubleTap.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control. It shrinks and dims slightly while it is pressed. The tap that immediately follows
 * a press is ignored, on any control, unless the pressed one `allowsRapidTaps`, as choices and switches do.
 */
export default function ScalePressable({
	role = 'button',
	allowsRapidTaps = role !== 'button',
	onPress,
	style,
	...pressableProps
}) {
	const pressProgress = useSharedValue(0);
	const pressStyle = useAnimatedStyle(() => ({
		opacity: 1 - 0.15 * pressProgress.get(),
		transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
	}));

	function animatePress(targetProgress) {
		pressProgress.set(withTiming(targetProgress, { duration: DURATIONS_MS.press }));
	}

	function handlePress(event) {
		if (isSecondTap(event)) {
			return;
		}
		if (!allowsRapidTaps) {
			recordActionTap(event);
		}
		onPress();
	}

	return (
		<AnimatedPressable
			role={role}
			onPress={handlePress}
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[style, pressStyle]}
			{...pressableProps}
		/>
	);
}
