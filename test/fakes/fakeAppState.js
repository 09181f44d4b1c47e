import { createEmitter } from '../../src/domain/events/emitter.js';

/** The part of React Native's AppState that the app uses. */
export function createFakeAppState() {
	const emitter = createEmitter();

	return {
		addEventListener: (eventName, listener) => ({ remove: emitter.subscribe(listener) }),
		/** `state` is 'active', 'inactive' or 'background'. */
		setState: emitter.emit,
	};
}
