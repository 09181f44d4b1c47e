import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useAppStateListener } from '../useAppStateListener.js';

// iOS reports 'inactive' for an incoming phone call, but also briefly for an accidental system gesture.
const INACTIVE_TIMEOUT_MS = 1000;

/** Calls `listener` when the app enters the background, or has been inactive for INACTIVE_TIMEOUT_MS. */
export function useInterruptionListener(listener) {
	const { clock } = useServices();
	const timerIdRef = useRef(null);

	useAppStateListener((state) => {
		clock.clearTimeout(timerIdRef.current);
		if (state === 'background') {
			listener();
		} else if (state === 'inactive') {
			timerIdRef.current = clock.setTimeout(listener, INACTIVE_TIMEOUT_MS);
		}
	});
	useEffect(() => () => clock.clearTimeout(timerIdRef.current), [clock]);
}
