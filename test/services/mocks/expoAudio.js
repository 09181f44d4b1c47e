// expo-audio as its Swift and Kotlin sources behave. `audioDevice` is the state that a phone would have.
import { Platform } from 'react-native';
import { createEmitter } from '../../../src/domain/emitter.js';

export const audioDevice = {};

export function resetAudioDevice() {
	Object.assign(audioDevice, {
		permission: 'granted',
		canAskAfterDenial: false,
		isOutputAudible: true,
		isInPhoneCall: false,
		areOtherAppsSilenced: false,
		// A test replaces this with a pending promise to hold start().
		streamReadiness: Promise.resolve(),
		audioModes: [],
		streams: [],
		players: [],
	});
}

function createSharedObject(eventName) {
	const emitter = createEmitter();
	return {
		isReleased: false,
		emitEvent: emitter.emit,
		addListener(name, listener) {
			if (name !== eventName) {
				throw new Error(`Expected event ${eventName}, received ${name}`);
			}
			return { remove: emitter.subscribe(listener) };
		},
		release() {
			this.isReleased = true;
		},
	};
}

function AudioStream(options) {
	const stream = {
		...createSharedObject('audioStreamBuffer'),
		options,
		isStreaming: false,
		async start() {
			// iOS makes the session record-only before it can fail, and stop() does not undo that.
			audioDevice.isOutputAudible = Platform.OS !== 'ios';
			await audioDevice.streamReadiness;
			if (audioDevice.permission !== 'granted') {
				throw new Error('The stream cannot start');
			}
			stream.isStreaming = true;
		},
		// Has no effect on a start() that is pending.
		stop() {
			stream.isStreaming = false;
			if (Platform.OS === 'ios') {
				audioDevice.areOtherAppsSilenced = false;
			}
		},
	};
	audioDevice.streams.push(stream);
	return stream;
}

function createAudioPlayer(source, options) {
	const player = {
		...createSharedObject('playbackStatusUpdate'),
		source,
		options,
		isPlaying: false,
		play() {
			player.isPlaying = true;
			audioDevice.areOtherAppsSilenced = true;
		},
		pause() {
			player.isPlaying = false;
			if (Platform.OS === 'android') {
				audioDevice.areOtherAppsSilenced = audioDevice.players.some(({ isPlaying }) => isPlaying);
			}
		},
		// Unregisters the player, without stopping or releasing it.
		remove() {},
	};
	audioDevice.players.push(player);
	return player;
}

async function setAudioModeAsync(audioMode) {
	if (audioDevice.isInPhoneCall) {
		throw new Error('The audio session is held by a phone call');
	}
	audioDevice.audioModes.push(audioMode);
	audioDevice.isOutputAudible =
		audioMode.playsInSilentMode && !audioMode.allowsRecording && audioMode.interruptionMode === 'doNotMix';
}

export const expoAudioMock = {
	AudioModule: { AudioStream },
	createAudioPlayer,
	setAudioModeAsync,
	async setIsAudioActiveAsync(isActive) {
		audioDevice.areOtherAppsSilenced = isActive;
	},
	getRecordingPermissionsAsync: async () => ({
		status: audioDevice.permission,
		canAskAgain: audioDevice.permission !== 'denied' || audioDevice.canAskAfterDenial,
	}),
	requestRecordingPermissionsAsync: async () => ({
		status: audioDevice.permission === 'denied' ? 'denied' : 'granted',
	}),
};
