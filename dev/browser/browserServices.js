import { Linking } from 'react-native';
import {
	createFakeAudioSession,
	createFakeHaptics,
	createFakeWakeLock,
} from '../../test/fakes/fakeDeviceFeatures.js';
import { createFakeReminders } from '../../test/fakes/fakeReminders.js';
import { createFakeSecureStorage } from '../../test/fakes/fakeSecureStorage.js';
import { createBrowserMicrophone } from './browserMicrophone.js';
import { createBrowserRecordings } from './browserRecordings.js';
import { browserSharing } from './browserSharing.js';
import { createBrowserSpeech } from './browserSpeech.js';

/** Browser stand-ins for the services of src/services/device/deviceServices.js. */
export function createBrowserServices({ clock, storage }) {
	return {
		audioSession: createFakeAudioSession(),
		haptics: createFakeHaptics(),
		linking: {
			openURL: (url) => Linking.openURL(url),
			openSettings: async () => window.alert('On a phone this opens the system settings of the app.'),
		},
		microphone: createBrowserMicrophone({ clock }),
		recordings: createBrowserRecordings(),
		reminders: createFakeReminders(),
		secureStorage: createFakeSecureStorage(storage),
		sharing: browserSharing,
		speech: createBrowserSpeech({ clock }),
		wakeLock: createFakeWakeLock(),
	};
}
