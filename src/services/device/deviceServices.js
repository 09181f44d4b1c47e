import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { createAudioSession } from './audioSession.js';
import { createMicrophone } from './microphone.js';
import { createRecordings } from './recordings.js';
import { createReminders } from './reminders.js';
import { createSharing } from './sharing.js';
import { createSpeech } from './speech.js';

const WAKE_LOCK_TAG = 'call';

/** Keeps the screen on, and returns the function that releases it. */
function acquireWakeLock() {
	activateKeepAwakeAsync(WAKE_LOCK_TAG);
	return () => {
		// On Android, deactivation rejects when the activity has already been destroyed.
		Promise.allSettled([deactivateKeepAwake(WAKE_LOCK_TAG)]);
	};
}

/** The services that need a phone. */
export function createDeviceServices({ clock, errorReporter }) {
	return {
		audioSession: createAudioSession({ clock }),
		haptics: {
			playLightImpact: () => {
				impactAsync(ImpactFeedbackStyle.Light);
			},
		},
		linking: Linking,
		microphone: createMicrophone({ clock, onError: errorReporter.reportError }),
		recordings: createRecordings(),
		reminders: createReminders(),
		secureStorage: SecureStore,
		sharing: createSharing(),
		speech: createSpeech({ clock, onError: errorReporter.reportError }),
		wakeLock: { acquireLock: acquireWakeLock },
	};
}
