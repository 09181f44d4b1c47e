import { createEmitter } from '../../src/domain/emitter.js';

export function createFakeNetwork() {
	const emitter = createEmitter();
	let isOnline = true;

	return {
		isOnline: () => isOnline,
		subscribe: emitter.subscribe,
		setOnline(nextIsOnline) {
			isOnline = nextIsOnline;
			emitter.emit();
		},
	};
}
