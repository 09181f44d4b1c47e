import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext.js';
import Ring from './Ring.js';

/**
 * A ring that is empty at `deadlineMs` (epoch) and full `durationMs` before.
 * While `deadlineMs` is null it stays at `staticProgress`, from 0 to 1.
 */
export default function CountdownRing({ deadlineMs, durationMs, staticProgress = 1, ...ringProps }) {
	const { clock } = useServices();
	const animatedProgress = useSharedValue(1);

	useEffect(() => {
		if (deadlineMs === null) {
			animatedProgress.set(staticProgress);
			return;
		}
		const remainingMs = Math.max(0, deadlineMs - clock.now());
		animatedProgress.set(remainingMs / durationMs);
		// The ring reports the remaining time. Under Reduce Motion the default would empty it at once.
		animatedProgress.set(
			withTiming(0, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
		);
	}, [animatedProgress, clock, deadlineMs, durationMs, staticProgress]);

	return <Ring animatedProgress={animatedProgress} {...ringProps} />;
}
