// iOS reports 'inactive' for an incoming phone call, but also briefly for an accidental system gesture.
const INACTIVE_TIMEOUT_MS = 1000;

/**
 * Until the call ends, pauses `engine` when the app is not in the foreground or loses the audio session, and
 * tells it when the network changes. The audio session is held whenever the call runs.
 */
export function watchInterruptions(engine, { appState, audioSession, clock, network }) {
	let inactiveTimerId = null;
	let releaseAudioSession = null;

	function handleAppState(appStateName) {
		clock.clearTimeout(inactiveTimerId);
		if (appStateName === 'background') {
			engine.pauseCall();
		} else if (appStateName === 'inactive') {
			inactiveTimerId = clock.setTimeout(engine.pauseCall, INACTIVE_TIMEOUT_MS);
		} else {
			engine.checkPauseExpiry();
		}
	}

	function handleSnapshot({ state }) {
		if (state === 'paused' || state === 'ended') {
			releaseAudioSession?.();
			releaseAudioSession = null;
		} else {
			releaseAudioSession ??= audioSession.acquireSession(engine.pauseCall);
		}
		if (state === 'ended') {
			clock.clearTimeout(inactiveTimerId);
			appStateSubscription.remove();
			unsubscribeFromNetwork();
			unsubscribeFromEngine();
		}
	}

	const appStateSubscription = appState.addEventListener('change', handleAppState);
	const unsubscribeFromNetwork = network.subscribe(engine.checkNetwork);
	const unsubscribeFromEngine = engine.subscribe(handleSnapshot);
	// A gate can open the Call screen in the background, when the network returns.
	handleAppState(appState.currentState);
	handleSnapshot(engine.getSnapshot());
}
