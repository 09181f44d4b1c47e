import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetwork } from '../../src/services/device/network.js';
import { createFakeAppState } from '../fakes/fakeAppState.js';
import { createVirtualClock } from '../fakes/virtualClock.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

async function createNetworkInState(initialState) {
	const appState = createFakeAppState();
	const clock = createVirtualClock();
	getNetworkStateAsync.mockReset().mockResolvedValue(initialState);
	const network = createNetwork({ appState, clock });
	await clock.advanceTime(0);
	return { appState, clock, network, emitState: addNetworkStateListener.mock.lastCall[0] };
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

	it('is online on return to the foreground, when the reconnection event was lost', async () => {
		const { appState, clock, network, emitState } = await createNetworkInState({ isConnected: true });
		appState.setState('background');
		emitState({ isConnected: false });

		appState.setState('active');
		await clock.advanceTime(0);

		expect(network.isOnline()).toBe(true);
	});

	it('detects a reconnection that sends no event within 5 s', async () => {
		const { clock, network } = await createNetworkInState({ isConnected: false });
		await clock.advanceTime(60_000);
		getNetworkStateAsync.mockResolvedValue({ isConnected: true });

		await clock.advanceTime(5000);

		expect(network.isOnline()).toBe(true);
	});

	it('stops polling once it is online', async () => {
		const { clock, emitState } = await createNetworkInState({ isConnected: false });

		emitState({ isConnected: true });
		await clock.advanceTime(60_000);

		expect(getNetworkStateAsync).toHaveBeenCalledTimes(1);
	});
});
