import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/ui/useAnimation.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS } from '../../styles/tokens.js';
import Card from './Card.js';

const LINE_WIDTHS = ['28%', '76%', '92%', '54%'];

export default function SkeletonCard({ opacity = 1 }) {
	const styles = useSkeletonStyles();
	const pulse = usePulse();
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity * (1 - 0.35 * pulse.get()) }));

	return (
		<Animated.View aria-hidden style={pulseStyle}>
			<Card>
				{LINE_WIDTHS.map((width) => (
					<View key={width} style={[styles.line, { width }]} />
				))}
			</Card>
		</Animated.View>
	);
}

const useSkeletonStyles = createStyleHook((colors) => ({
	line: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
}));
