import { applyTimeout, waitForDelay } from '../time/timeout.js';

const VERIFICATION_TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 4000;

/**
 * Repeats `fetchEntitlement` until it resolves with an active entitlement, and rejects after 30 s.
 * An inactive result is retried like a failure, because a store's API can lag behind a new purchase.
 */
export function waitForActiveEntitlement({ fetchEntitlement, clock }) {
	const deadlineMs = clock.now() + VERIFICATION_TIMEOUT_MS;

	async function pollEntitlement() {
		while (clock.now() < deadlineMs) {
			const [attempt] = await Promise.allSettled([fetchEntitlement()]);
			if (attempt.status === 'fulfilled' && attempt.value.active) {
				return;
			}
			await waitForDelay(clock, RETRY_DELAY_MS);
		}
		throw new Error(`The entitlement was not active within ${VERIFICATION_TIMEOUT_MS} ms`);
	}

	return applyTimeout(pollEntitlement(), {
		clock,
		timeoutMs: VERIFICATION_TIMEOUT_MS,
		operationName: 'Purchase verification',
	});
}
