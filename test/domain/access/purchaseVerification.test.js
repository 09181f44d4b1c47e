import { waitForActiveEntitlement } from '../../../src/domain/access/purchaseVerification.js';
import { createVirtualClock } from '../../fakes/virtualClock.js';
import { createPendingPromise } from '../../support/faults.js';

function startVerification(fetchEntitlement) {
	const clock = createVirtualClock();
	const onActive = jest.fn();
	const onTimeout = jest.fn();
	waitForActiveEntitlement({ fetchEntitlement, clock }).then(onActive, onTimeout);
	return { clock, onActive, onTimeout };
}

describe('waitForActiveEntitlement', () => {
	it.each([
		['a failed request', () => Promise.reject(new Error('Injected failure'))],
		['an inactive result', async () => ({ active: false })],
	])('retries after %s', async (description, firstAttempt) => {
		const fetchEntitlement = jest.fn(async () => ({ active: true })).mockImplementationOnce(firstAttempt);
		const { clock, onActive } = startVerification(fetchEntitlement);

		await clock.advanceTime(4000);

		expect(onActive).toHaveBeenCalled();
	});

	it.each([
		[29_999, 0],
		[30_000, 1],
	])('after %d ms of a stalled request has timed out %d times', async (elapsedMs, expectedCount) => {
		const { clock, onTimeout } = startVerification(createPendingPromise);

		await clock.advanceTime(elapsedMs);

		expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
	});

	it('sends no request after the timeout', async () => {
		const fetchEntitlement = jest.fn(async () => ({ active: false }));
		const { clock } = startVerification(fetchEntitlement);
		await clock.advanceTime(30_000);
		fetchEntitlement.mockClear();

		await clock.advanceTime(60_000);

		expect(fetchEntitlement).not.toHaveBeenCalled();
	});
});
