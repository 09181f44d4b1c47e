import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext.js';
import { useAnimatedProgress } from '../../hooks/ui/useAnimation.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS } from '../../styles/tokens.js';

/** A decorative bar. `progress` is from 0 to 1; the caller shows the value as text. */
export default function ProgressBar({ progress, tone = 'accent' }) {
	const colors = usePalette();
	const styles = useProgressBarStyles();
	const animatedProgress = useAnimatedProgress(progress);
	const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

	return (
		<View aria-hidden style={styles.track}>
			<Animated.View style={[styles.bar, { backgroundColor: colors[tone] }, widthStyle]} />
		</View>
	);
}

const useProgressBarStyles = createStyleHook((colors) => ({
	track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.divider },
	bar: { height: '100%', borderRadius: RADIUS.pill },
}));
