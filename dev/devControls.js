import { createEmitter } from '../src/domain/emitter.js';
import { simulateFontScale } from './browser/fontScale.js';
import { eraseDevice, installTestLogin } from './testLogins.js';

/** What the developer menu, the screenshot flows and the end-to-end test can do to the running app. */
export function createDevControls(services) {
	const emitter = createEmitter();
	let snapshot = { isAppMounted: true, areToolsVisible: true };

	function updateSnapshot(changes) {
		snapshot = { ...snapshot, ...changes };
		emitter.emit();
	}

	/** Unmounts the app, runs `prepareLaunch` and mounts the app again. */
	async function relaunchApp(prepareLaunch) {
		updateSnapshot({ isAppMounted: false });
		try {
			await prepareLaunch?.();
		} finally {
			updateSnapshot({ isAppMounted: true });
		}
	}

	return {
		services,
		subscribe: emitter.subscribe,
		getSnapshot: () => snapshot,
		/** Removes the simulation panel and the developer menu, so that the app looks as it does in a release. */
		hideTools: () => updateSnapshot({ areToolsVisible: false }),
		simulateFontScale,
		relaunchApp,
		reinstallApp: () => relaunchApp(() => eraseDevice(services)),
		/** `loginName` is a key of TEST_LOGINS. `changes` is a change list, applied after the login's own records. */
		logIn: (loginName, changes = []) => relaunchApp(() => installTestLogin(services, loginName, changes)),
		advanceClock(durationMs) {
			services.clock.addOffset(durationMs);
			// The app reads the clock again when it returns to the foreground.
			services.appState.setState('active');
		},
	};
}
