import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';
import { layouts } from '../../styles/layouts.js';
import AppIcon from './AppIcon.js';
import Ring from './Ring.js';

const ROTATION_DURATION_MS = 1400;
const STROKE_RATIO = 0.09;
const ARC_FRACTION = 0.28;

/** A turning ring around `icon`, or around `children` when given. */
export default function LoadingRing({ icon = 'sparkles', size = 112, children }) {
	const arcFraction = useSharedValue(ARC_FRACTION);
	const angleDeg = useSharedValue(0);
	const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

	useEffect(() => {
		angleDeg.set(withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1));
	}, [angleDeg]);

	return (
		<View
			accessible
			role="progressbar"
			aria-label="In corso"
			style={[layouts.centered, { width: size, height: size }]}
		>
			<Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
				<Ring animatedProgress={arcFraction} size={size} strokeWidth={size * STROKE_RATIO} />
			</Animated.View>
			{children ?? <AppIcon name={icon} size={size / 3} color="accent" />}
		</View>
	);
}
