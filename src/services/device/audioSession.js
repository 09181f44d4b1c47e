import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

// Only these values also reset the session's mode, which the PCM stream sets to measurement.
const PLAYBACK_AUDIO_MODE = { playsInSilentMode: true, allowsRecording: false, interruptionMode: 'doNotMix' };

/**
 * Makes output audible on iOS, where the PCM stream leaves the audio session record-only.
 * Android needs nothing, and there the call would overwrite the system audio mode and speakerphone flag.
 */
export async function preparePlaybackSession() {
	if (Platform.OS === 'ios') {
		await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
	}
}
