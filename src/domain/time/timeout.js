import { CodedError } from '../errors.js';

/** Settles as `promise` does, or rejects with code 'deadline-exceeded' after `timeoutMs`. */
export function applyTimeout(promise, { clock, timeoutMs, operationName }) {
	return new Promise((resolve, reject) => {
		const timerId = clock.setTimeout(
			() =>
				reject(new CodedError('deadline-exceeded', `${operationName} did not finish within ${timeoutMs} ms`)),
			timeoutMs
		);
		promise.finally(() => clock.clearTimeout(timerId)).then(resolve, reject);
	});
}

export function waitForDelay(clock, delayMs) {
	return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}
