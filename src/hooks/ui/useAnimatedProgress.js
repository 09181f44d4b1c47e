import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../styles/tokens.js';

/** Returns a shared value that animates from 0 to `progress`. Under Reduce Motion it changes at once. */
export function useAnimatedProgress(progress) {
	const animatedProgress = useSharedValue(0);

	useEffect(() => {
		animatedProgress.set(withTiming(progress, { duration: DURATIONS_MS.reveal }));
	}, [animatedProgress, progress]);

	return animatedProgress;
}
