import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { createMicrophone } from './microphone.js';
import { createRecordings } from './recordings.js';
import { createReminders } from './reminders.js';
import { createSharing } from './sharing.js';
import { createSpeech } from './speech.js';

/** The services that need a phone. */
export function createDeviceServices({ clock }) {
	return {
		linking: Linking,
		microphone: createMicrophone(),
		recordings: createRecordings(),
		reminders: createReminders(),
		secureStorage: SecureStore,
		sharing: createSharing(),
		speech: createSpeech({ clock }),
	};
}
