import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A circular track around `children`. `animatedProgress` is a shared value from 0 to 1. */
export default function Ring({ animatedProgress, size, strokeWidth = 10, tone = 'accent', children }) {
	const colors = usePalette();
	const radius = (size - strokeWidth) / 2;
	const circumference = 2 * Math.PI * radius;
	const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
	const arcProps = useAnimatedProps(() => ({
		strokeDashoffset: circumference * (1 - animatedProgress.get()),
	}));

	return (
		<View style={[layouts.centered, { width: size, height: size }]}>
			<View aria-hidden style={styles.drawing}>
				<Svg width={size} height={size}>
					<Circle {...circleProps} stroke={colors.divider} />
					<AnimatedCircle
						{...circleProps}
						animatedProps={arcProps}
						stroke={colors[tone]}
						strokeDasharray={circumference}
						strokeLinecap="round"
					/>
				</Svg>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	// The rotation starts the arc at the top.
	drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
