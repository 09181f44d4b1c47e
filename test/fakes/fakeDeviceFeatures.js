// Fakes of the device services that hold no data: each only records what the app asked of it.

export function createFakeHaptics() {
	let impactCount = 0;

	return {
		playLightImpact() {
			impactCount += 1;
		},
		countImpacts: () => impactCount,
	};
}

export function createFakeWakeLock() {
	let isHeld = false;

	return {
		acquireLock() {
			isHeld = true;
			return () => {
				isHeld = false;
			};
		},
		isHeld: () => isHeld,
	};
}

export function createFakeAudioSession() {
	let handleInterruption = null;

	return {
		acquireSession(onInterruption) {
			handleInterruption = onInterruption;
			return () => {
				handleInterruption = null;
			};
		},
		isHeld: () => handleInterruption !== null,
		/** Simulates an incoming phone call. */
		interruptSession: () => handleInterruption?.(),
	};
}
