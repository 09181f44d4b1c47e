import { useCallback } from 'react';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const BUFFER_INTERVAL_MS = 100;
const STATIC_LEVEL = 0.6;

/** `audioLevel` is a shared value for Waveform, so `setAudioLevel` causes no render. It is constant under Reduce Motion. */
export function useMicrophoneLevel() {
	const isMotionReduced = useReducedMotion();
	const audioLevel = useSharedValue(isMotionReduced ? STATIC_LEVEL : 0);

	const setAudioLevel = useCallback(
		(nextLevel) => {
			if (!isMotionReduced) {
				audioLevel.set(withTiming(nextLevel, { duration: BUFFER_INTERVAL_MS }));
			}
		},
		[isMotionReduced, audioLevel]
	);

	return { audioLevel, setAudioLevel };
}
