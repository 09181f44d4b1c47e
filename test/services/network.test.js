import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetwork } from '../../src/services/device/network.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

async function createNetworkInState(initialState) {
	const stateRequest = Promise.resolve(initialState);
	getNetworkStateAsync.mockReturnValue(stateRequest);
	const network = createNetwork();
	await stateRequest;
	return { network, emitState: addNetworkStateListener.mock.lastCall[0] };
}

describe('createNetwork', () => {
	it('is offline when the app launches without a connection', async () => {
		const { network } = await createNetworkInState({ isConnected: false });

		expect(network.isOnline()).toBe(false);
	});

	it('notifies once when the same state is reported twice', async () => {
		const { network, emitState } = await createNetworkInState({ isConnected: false });
		const listener = jest.fn();
		network.subscribe(listener);

		emitState({ isConnected: true });
		emitState({ isConnected: true });

		expect(listener).toHaveBeenCalledTimes(1);
	});
});
