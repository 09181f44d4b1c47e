import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createEmitter } from '../../domain/events/emitter.js';

export function createNetwork() {
	const emitter = createEmitter();
	let isOnline = true;

	function handleNetworkState({ isConnected }) {
		// Android repeats the event each time the signal strength changes.
		if (isOnline !== isConnected) {
			isOnline = isConnected;
			emitter.emit();
		}
	}

	getNetworkStateAsync().then(handleNetworkState);
	addNetworkStateListener(handleNetworkState);

	return { isOnline: () => isOnline, subscribe: emitter.subscribe };
}
