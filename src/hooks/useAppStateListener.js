import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Calls `listener` with 'active', 'inactive' or 'background' each time the app's state changes. */
export function useAppStateListener(listener) {
	const { appState } = useServices();
	const notifyListener = useEffectEvent(listener);

	useEffect(() => {
		const subscription = appState.addEventListener('change', (state) => notifyListener(state));
		return () => subscription.remove();
	}, [appState]);
}

export function useForegroundListener(listener) {
	useAppStateListener((state) => {
		if (state === 'active') {
			listener();
		}
	});
}
