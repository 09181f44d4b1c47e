import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createEmitter } from '../../domain/emitter.js';

const OFFLINE_POLL_INTERVAL_MS = 5000;

/**
 * Android can drop the reconnection event of a process that it froze in the background. The state is therefore
 * also read on each return to the foreground, and polled while offline.
 */
export function createNetwork({ appState, clock }) {
	const emitter = createEmitter();
	let isOnline = true;
	let pollTimerId = null;

	function handleNetworkState({ isConnected }) {
		clock.clearTimeout(pollTimerId);
		if (!isConnected) {
			pollTimerId = clock.setTimeout(readNetworkState, OFFLINE_POLL_INTERVAL_MS);
		}
		// Android repeats the event each time the signal strength changes.
		if (isOnline !== isConnected) {
			isOnline = isConnected;
			emitter.emit();
		}
	}

	async function readNetworkState() {
		handleNetworkState(await getNetworkStateAsync());
	}

	readNetworkState();
	addNetworkStateListener(handleNetworkState);
	appState.addEventListener('change', (state) => {
		if (state === 'active') {
			readNetworkState();
		}
	});

	return { isOnline: () => isOnline, subscribe: emitter.subscribe };
}
