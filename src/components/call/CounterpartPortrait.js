import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/ui/useAnimation.js';
import CountdownRing from '../ui/CountdownRing.js';
import Portrait from '../ui/Portrait.js';

const STROKE_RATIO = 0.045;
const PORTRAIT_RATIO = 0.83;
const SYLLABLE_DURATION_MS = 190;
const OPEN_LIPS_FRACTION = 0.7;
const EMPTY_RING = { deadlineMs: null, staticProgress: 0, tone: 'divider' };

/** Covers the portrait intermittently, so that the lips move without a render. */
function SpeakingOverlay(portraitProps) {
	const pulse = usePulse(SYLLABLE_DURATION_MS);
	const opacityStyle = useAnimatedStyle(() => ({ opacity: pulse.get() < OPEN_LIPS_FRACTION ? 1 : 0 }));

	return (
		<Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
			<Portrait {...portraitProps} isSpeaking />
		</Animated.View>
	);
}

/** The portrait inside a ring of diameter `size`. `ring` has the props of CountdownRing; without it the ring is empty. */
export default function CounterpartPortrait({ name, size, mood, isSpeaking = false, ring }) {
	const portraitProps = { name, mood, size: Math.round(size * PORTRAIT_RATIO) };

	return (
		<CountdownRing {...EMPTY_RING} {...ring} size={size} strokeWidth={size * STROKE_RATIO}>
			<View>
				<Portrait {...portraitProps} />
				{isSpeaking && <SpeakingOverlay {...portraitProps} />}
			</View>
		</CountdownRing>
	);
}
