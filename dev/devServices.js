import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { readAppConfig } from '../src/config/appConfig.js';
import { createAuth } from '../src/services/account/auth.js';
import { createApi } from '../src/services/api.js';
import { createFirestoreBackup } from '../src/services/backup/firestoreBackup.js';
import { createCallableTransport } from '../src/services/callableTransport.js';
import { systemRandom } from '../src/services/device/random.js';
import { createErrorReporter } from '../src/services/errorReporter.js';
import { createFakeAppState } from '../test/fakes/fakeAppState.js';
import { createFakeNetwork } from '../test/fakes/fakeNetwork.js';
import { createFaultyBackup } from '../test/fakes/faultyBackup.js';
import { createFaultyTransport } from '../test/fakes/faultyTransport.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createBrowserServices } from './browser/browserServices.js';
import { applyPreviewStyles } from './browser/previewStyles.js';
import { initializeEmulatorFirebase } from './emulatorFirebase.js';
import { createFakeBilling } from './fakeBilling.js';
import { createScriptedMicrophone } from './scriptedMicrophone.js';

function createPlatformServices({ clock, errorReporter, storage }) {
	if (Platform.OS === 'web') {
		applyPreviewStyles();
		return createBrowserServices({ clock, storage });
	}
	// Loaded only on a phone, because expo-notifications warns when a browser imports it.
	const { createDeviceServices } = require('../src/services/device/deviceServices.js');
	return createDeviceServices({ clock, errorReporter });
}

// These two follow the real device, and the developer menu can override them.

/** A device that loaded the bundle with no network reaches the emulators without one, so it stays online. */
function createAdjustableNetwork() {
	const network = createFakeNetwork();
	getNetworkStateAsync().then((initialState) => {
		if (initialState.isConnected) {
			addNetworkStateListener(({ isConnected }) => network.setOnline(isConnected));
		}
	});
	return network;
}

function createAdjustableAppState() {
	const appState = createFakeAppState();
	AppState.addEventListener('change', appState.setState);
	return appState;
}

export function createDevServices({ microphoneSource }) {
	const config = readAppConfig();
	const firebase = initializeEmulatorFirebase(config.firebaseOptions);
	const clock = createAdjustableClock();
	const network = createAdjustableNetwork();
	const storage = AsyncStorage;
	const transport = createFaultyTransport({
		callFunction: createCallableTransport(firebase.functions),
		clock,
		network,
	});
	const api = createApi({ callFunction: transport.callFunction, clock });
	const errorReporter = createErrorReporter({ api, appVersion: config.version, platform: Platform.OS });
	const deviceServices = createPlatformServices({ clock, errorReporter, storage });

	return {
		...deviceServices,
		api,
		appState: createAdjustableAppState(),
		auth: createAuth({ firebaseAuth: firebase.auth, clock }),
		backup: createFaultyBackup({
			backup: createFirestoreBackup({ firestore: firebase.firestore, clock }),
			clock,
			network,
		}),
		billing: createFakeBilling({ clock, storage, createId: systemRandom.createId }),
		clock,
		config,
		errorReporter,
		microphone: createScriptedMicrophone({
			deviceMicrophone: deviceServices.microphone,
			clock,
			initialSource: microphoneSource,
		}),
		network,
		random: systemRandom,
		storage,
		transport,
	};
}
