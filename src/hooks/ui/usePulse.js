import { useEffect } from 'react';
import { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../styles/tokens.js';

/** Returns a shared value that oscillates between 0 and 1. Under Reduce Motion it is constant. */
export function usePulse(durationMs = DURATIONS_MS.pulse) {
	const pulse = useSharedValue(0);

	useEffect(() => {
		pulse.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
	}, [pulse, durationMs]);

	return pulse;
}
