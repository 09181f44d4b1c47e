// Runs index.js with its real services, over jest-expo's mocks of the native modules.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import App from '../../App.js';
import { advanceTime } from '../support/interactions.js';
import { createTestServices } from '../support/testServices.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => {
	const { buildExpoConfig } = require('../../app.config.js');
	const { DEV_BUILD_VARIABLES } = require('../../dev/buildVariables.js');
	return { expoConfig: buildExpoConfig({ variables: DEV_BUILD_VARIABLES, rootPath: '.' }) };
});
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-audio', () => require('../services/mocks/expoAudio.js').expoAudioMock);
jest.mock(
	'expo-notifications',
	() => require('../services/mocks/expoNotifications.js').expoNotificationsMock
);
jest.mock('expo-network', () => ({
	addNetworkStateListener: jest.fn(),
	getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('../../modules/store-billing/index.js', () => ({ storeBillingModule: { addListener: jest.fn() } }));

const TEST_ONLY_SERVICE_NAMES = ['backend', 'transport'];

beforeAll(() => {
	jest.useFakeTimers();
	globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
	globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
	require('../../index.js');
});

async function launchApp() {
	const [RootComponent] = registerRootComponent.mock.lastCall;
	render(<RootComponent />);
	await advanceTime(0);
}

describe('The production entry point', () => {
	it('opens Welcome on a fresh install', async () => {
		await launchApp();

		expect(screen.getByText('Le tue call in inglese, senza bloccarti.')).toBeOnTheScreen();
	});

	it('provides every service that the screen tests provide', async () => {
		const testServiceNames = Object.keys(createTestServices());

		await launchApp();

		const { services } = screen.UNSAFE_getByType(App).props;
		expect(testServiceNames.filter((name) => !services[name])).toEqual(TEST_ONLY_SERVICE_NAMES);
	});

	it('tracks unhandled rejections', () => {
		expect(globalThis.HermesInternal.enablePromiseRejectionTracker).toHaveBeenCalledTimes(1);
	});
});
