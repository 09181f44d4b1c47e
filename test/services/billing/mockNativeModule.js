import { EventEmitter } from 'node:events';

export const STORE_CONFIG = {
	productIds: { monthly: 'sciolto_monthly', annual: 'sciolto_annual' },
	packageName: 'it.sciolto.app',
};

/** A mock Expo module with one async function for each entry of `resultsByFunctionName`. */
export function createMockNativeModule(resultsByFunctionName) {
	const emitter = new EventEmitter();
	const functionEntries = Object.entries(resultsByFunctionName).map(([functionName, result]) => [
		functionName,
		jest.fn().mockResolvedValue(result),
	]);

	return {
		...Object.fromEntries(functionEntries),
		addListener(eventName, listener) {
			emitter.on(eventName, listener);
			return { remove: () => emitter.off(eventName, listener) };
		},
		emitEvent: (eventName, payload) => emitter.emit(eventName, payload),
	};
}
