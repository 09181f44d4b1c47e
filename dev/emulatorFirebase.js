import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { NativeModules, Platform } from 'react-native';
import { initializeFirebase } from '../src/config/firebase.js';
import { EMULATOR_PORTS } from './emulatorConfig.js';

function getNativeBundleUrl() {
	return NativeModules.SourceCode.getConstants().scriptURL;
}

/** The emulators run on the computer that serves the bundle. */
export function initializeEmulatorFirebase(firebaseOptions) {
	const isBrowser = Platform.OS === 'web';
	const host = new URL(isBrowser ? window.location.href : getNativeBundleUrl()).hostname;
	const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
	const firebase = initializeFirebase({ firebaseOptions, persistence });

	connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
	connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
	connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);
	return firebase;
}
