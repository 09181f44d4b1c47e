import { waitForDelay } from '../../src/domain/time/timeout.js';

function buildError(name, { code, details }) {
	return Object.assign(new Error(`Injected fault in ${name} (code: ${code})`), { code, details });
}

/** Wraps `callFunction` so that requests fail while `network` is offline, or as `setFault` says. */
export function createFaultyTransport({ callFunction, clock, network }) {
	const faultsByName = new Map();

	return {
		async callFunction(name, ...args) {
			const fault = network.isOnline() ? faultsByName.get(name) : { code: 'internal' };
			if (fault?.delayMs) {
				await waitForDelay(clock, fault.delayMs);
			}
			if (fault?.code) {
				throw buildError(name, fault);
			}
			return callFunction(name, ...args);
		},
		/** `fault` is `{ delayMs?, code?, details? }`, or null for none. It applies until it is set again. */
		setFault(name, fault) {
			faultsByName.set(name, fault);
		},
	};
}
