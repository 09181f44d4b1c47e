import { useCallback } from 'react';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const BUFFER_INTERVAL_MS = 100;
const STATIC_LEVEL = 0.6;

/** `level` is a shared value for Waveform, so `setLevel` causes no render. It is constant under Reduce Motion. */
export function useMicrophoneLevel() {
	const isMotionReduced = useReducedMotion();
	const level = useSharedValue(isMotionReduced ? STATIC_LEVEL : 0);

	const setLevel = useCallback(
		(nextLevel) => {
			if (!isMotionReduced) {
				level.set(withTiming(nextLevel, { duration: BUFFER_INTERVAL_MS }));
			}
		},
		[isMotionReduced, level]
	);

	return { level, setLevel };
}
