import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../styles/tokens.js';
import { isAtLastTapPosition, isSecondTap, LONG_PRESS_DURATION_MS, recordTap } from './doubleTap.js';

const CHOICE_ROLES = ['checkbox', 'radio', 'switch'];

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control. It shrinks and dims slightly while it is pressed. The tap that immediately follows
 * a press is ignored, on any control, unless the pressed one `allowsRapidTaps`, as choices and switches do.
 * `onRepeatedTap` replaces `onPress` for a tap at the position of the previous one, after any interval.
 */
export default function ScalePressable({
	role = 'button',
	allowsRapidTaps = CHOICE_ROLES.includes(role),
	onPress,
	onRepeatedTap = onPress,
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
		const handleTap = isAtLastTapPosition(event) ? onRepeatedTap : onPress;
		recordTap(event, { allowsRapidTaps });
		handleTap();
	}

	return (
		<AnimatedPressable
			role={role}
			delayLongPress={LONG_PRESS_DURATION_MS}
			onPress={handlePress}
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[style, pressStyle]}
			{...pressableProps}
		/>
	);
}
