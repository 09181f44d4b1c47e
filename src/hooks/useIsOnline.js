import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';

export function useIsOnline() {
	const { network } = useServices();

	return useSyncExternalStore(network.subscribe, network.isOnline);
}
