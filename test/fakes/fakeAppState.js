import { createEmitter } from '../../src/domain/emitter.js';

/** The part of React Native's AppState that the app uses. */
export function createFakeAppState() {
	const emitter = createEmitter();
	const appState = {
		currentState: 'active',
		addEventListener: (eventName, listener) => ({ remove: emitter.subscribe(listener) }),
		/** `state` is 'active', 'inactive' or 'background'. */
		setState(state) {
			appState.currentState = state;
			emitter.emit(state);
		},
	};
	return appState;
}
