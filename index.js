import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState, Platform } from 'react-native';
import App from './App.js';
import { storeBillingModule } from './modules/store-billing/index.js';
import { readAppConfig } from './src/config/appConfig.js';
import { initializeFirebase } from './src/config/firebase.js';
import { createAuth } from './src/services/account/auth.js';
import { createApi } from './src/services/api.js';
import { createFirestoreBackup } from './src/services/backup/firestoreBackup.js';
import { createBilling } from './src/services/billing/billing.js';
import { createCallableTransport } from './src/services/callableTransport.js';
import { systemClock as clock } from './src/services/device/clock.js';
import { createDeviceServices } from './src/services/device/deviceServices.js';
import { createNetwork } from './src/services/device/network.js';
import { systemRandom } from './src/services/device/random.js';
import { reportUncaughtErrors } from './src/services/device/uncaughtErrors.js';
import { createErrorReporter } from './src/services/errorReporter.js';

const config = readAppConfig();
const firebase = initializeFirebase({
	firebaseOptions: config.firebaseOptions,
	persistence: getReactNativePersistence(AsyncStorage),
});
const api = createApi({ callFunction: createCallableTransport(firebase.functions), clock });
const errorReporter = createErrorReporter({ api, appVersion: config.version, platform: Platform.OS });

const services = {
	...createDeviceServices({ clock, errorReporter }),
	api,
	appState: AppState,
	auth: createAuth({ firebaseAuth: firebase.auth, clock }),
	backup: createFirestoreBackup({ firestore: firebase.firestore, clock }),
	billing: createBilling({
		nativeModule: storeBillingModule,
		platform: Platform.OS,
		productIds: config.productIds,
		packageName: config.packageName,
	}),
	clock,
	config,
	errorReporter,
	network: createNetwork({ appState: AppState, clock }),
	random: systemRandom,
	storage: AsyncStorage,
};

reportUncaughtErrors(services);
preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
