import { useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { createActivityTimer } from '../domain/time/activityTimer.js';
import { useAppStateListener } from './useAppStateListener.js';

/** Returns an activity timer that starts on mount and is paused while the app is not in the foreground. */
export function useActivityTimer() {
	const { clock } = useServices();
	const [timer] = useState(() => createActivityTimer(clock));
	useAppStateListener((state) => timer.setPaused(state !== 'active'));

	return timer;
}
