import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { readAppConfig } from '../src/config/appConfig.js';
import { createApi } from '../src/services/api.js';
import { createAuth } from '../src/services/auth.js';
import { createFirestoreBackup } from '../src/services/backup/firestoreBackup.js';
import { createCallableTransport } from '../src/services/callableTransport.js';
import { createDeviceServices } from '../src/services/deviceServices.js';
import { createNetwork } from '../src/services/network.js';
import { systemRandom } from '../src/services/random.js';
import { createFakeAppState } from '../test/fakes/fakeAppState.js';
import { createFakeNetwork } from '../test/fakes/fakeNetwork.js';
import { createFaultyBackup } from '../test/fakes/faultyBackup.js';
import { createFaultyTransport } from '../test/fakes/faultyTransport.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createBrowserServices } from './browser/browserServices.js';
import { initializeEmulatorFirebase } from './emulatorFirebase.js';
import { createFakeBilling } from './fakeBilling.js';
import { createScriptedMicrophone } from './scriptedMicrophone.js';

// These two follow the real device, and the developer menu can override them.

function createAdjustableNetwork() {
	const deviceNetwork = createNetwork();
	const network = createFakeNetwork();
	deviceNetwork.subscribe(() => network.setOnline(deviceNetwork.isOnline()));
	return network;
}

function createAdjustableAppState() {
	const appState = createFakeAppState();
	AppState.addEventListener('change', appState.setState);
	return appState;
}

export function createDevServices() {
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
	const deviceServices =
		Platform.OS === 'web' ? createBrowserServices({ clock, storage }) : createDeviceServices({ clock });

	return {
		...deviceServices,
		api: createApi({ callFunction: transport.callFunction, clock }),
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
		microphone: createScriptedMicrophone({ deviceMicrophone: deviceServices.microphone, clock }),
		network,
		random: systemRandom,
		storage,
		transport,
	};
}
