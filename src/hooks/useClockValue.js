import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { getLocalDate } from '../domain/time/localDate.js';
import { MINUTE_MS } from '../domain/time/units.js';

/**
 * Returns `selectValue(nowMs)`, re-evaluated at each multiple of `intervalMs` and when the app's state changes.
 * The value must be a primitive that is coarser than milliseconds. The component renders only when it changes.
 */
export function useClockValue(selectValue, intervalMs) {
	const { appState, clock } = useServices();

	const subscribe = useCallback(
		(listener) => {
			let timerId;
			function scheduleTick() {
				timerId = clock.setTimeout(handleTick, intervalMs - (clock.now() % intervalMs));
			}
			function handleTick() {
				scheduleTick();
				listener();
			}
			scheduleTick();
			const subscription = appState.addEventListener('change', listener);
			return () => {
				clock.clearTimeout(timerId);
				subscription.remove();
			};
		},
		[appState, clock, intervalMs]
	);

	return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}

/** Returns the current local date, and renders again at midnight. */
export function useToday() {
	return useClockValue(getLocalDate, MINUTE_MS);
}
