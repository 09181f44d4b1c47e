import { useEffect } from 'react';
import { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../styles/tokens.js';

/** Returns a shared value that animates from 0 to `progress`. Under Reduce Motion it changes at once. */
export function useAnimatedProgress(progress) {
	const animatedProgress = useSharedValue(0);

	useEffect(() => {
		animatedProgress.set(withTiming(progress, { duration: DURATIONS_MS.reveal }));
	}, [animatedProgress, progress]);

	return animatedProgress;
}

/** Returns a shared value that oscillates between 0 and 1. Under Reduce Motion it is constant. */
export function usePulse(durationMs = DURATIONS_MS.pulse) {
	const pulse = useSharedValue(0);

	useEffect(() => {
		pulse.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
	}, [pulse, durationMs]);

	return pulse;
}
