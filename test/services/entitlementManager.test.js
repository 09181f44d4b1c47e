import { getEntitlement } from '../../src/domain/records/selectors.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { createEntitlementManager } from '../../src/services/entitlementManager.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createApiError, createPendingPromise } from '../support/faults.js';
import { buildProfile } from '../support/recordBuilders.js';
import {
	bindSubscriptionElsewhere,
	EXPIRED_SUBSCRIPTION,
	MONTHLY_SUBSCRIPTION,
} from '../support/subscriptionSteps.js';
import { createTestServices } from '../support/testServices.js';

const INACTIVE_RESPONSE = { active: false, plan: 'none', expiresAt: null };

async function createFixture({ profile = buildProfile() } = {}) {
	const services = createTestServices();
	const { token, uid } = await services.api.createSignInToken({ accountKey: 'a'.repeat(32) });
	await services.auth.signInWithToken(token);
	const recordStore = createRecordStore({ storage: services.storage, uid });
	await recordStore.saveRecord('profiles', profile);
	jest.spyOn(services.api, 'verifyEntitlement');
	jest.spyOn(services.api, 'nextTurn');
	const manager = createEntitlementManager({ ...services, recordStore });

	return {
		...services,
		recordStore,
		manager,
		stopMonitoring: manager.startMonitoring(),
		getCachedEntitlement: () => getEntitlement(recordStore),
	};
}

async function createFixtureWithPendingPayment() {
	const fixture = await createFixture();
	await fixture.manager.refreshEntitlement();
	fixture.billing.setPurchaseOutcome('pending');
	await fixture.manager.purchasePlan('annual');
	return fixture;
}

describe('refreshEntitlement', () => {
	it('verifies the bound subscription when the store is unavailable', async () => {
		const { billing, manager } = await createFixture();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);
		await manager.refreshEntitlement();
		billing.setStoreAvailable(false);

		await expect(manager.refreshEntitlement()).resolves.toMatchObject({ active: true, plan: 'monthly' });
	});

	it('verifies without a receipt when the store does not respond within 5 s', async () => {
		const { api, billing, manager } = await createFixture();
		jest.spyOn(billing, 'currentReceipt').mockReturnValue(createPendingPromise());

		manager.refreshEntitlement();
		await jest.advanceTimersByTimeAsync(5000);

		expect(api.verifyEntitlement).toHaveBeenCalledWith({ receipt: null, allowTransfer: false });
	});

	it('keeps the cache when the check fails', async () => {
		const { billing, getCachedEntitlement, manager, transport } = await createFixture();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);
		const entitlement = await manager.refreshEntitlement();
		transport.setFault('verifyEntitlement', { code: 'unavailable' });

		await expect(manager.refreshEntitlement()).rejects.toMatchObject({ code: 'unavailable' });

		expect(getCachedEntitlement()).toEqual(entitlement);
	});

	it('caches an inactive entitlement for a subscription that is bound to another uid', async () => {
		const fixture = await createFixture();
		await bindSubscriptionElsewhere(fixture);

		await fixture.manager.refreshEntitlement();

		expect(fixture.getCachedEntitlement()).toMatchObject({ active: false, isBoundElsewhere: true });
	});

	it('moves a subscription at the next launch to complete a purchase that was never verified', async () => {
		const fixture = await createFixture();
		await bindSubscriptionElsewhere(fixture, EXPIRED_SUBSCRIPTION);
		fixture.api.verifyEntitlement.mockRejectedValueOnce(createApiError('unavailable'));
		await fixture.manager.purchasePlan('annual');

		const entitlement = await createEntitlementManager(fixture).refreshEntitlement();

		expect(entitlement).toMatchObject({ active: true, plan: 'annual' });
	});

	it.each(['cancelled', 'failed'])('moves no subscription after a %s purchase', async (outcome) => {
		const fixture = await createFixture();
		await bindSubscriptionElsewhere(fixture);
		fixture.billing.setPurchaseOutcome(outcome);
		await Promise.allSettled([fixture.manager.purchasePlan('annual')]);

		await expect(fixture.manager.refreshEntitlement()).resolves.toMatchObject({ isBoundElsewhere: true });
	});

	it('stops allowing a transfer once the purchase is verified', async () => {
		const { api, manager } = await createFixture();
		await manager.purchasePlan('annual');

		await manager.refreshEntitlement();

		expect(api.verifyEntitlement).toHaveBeenLastCalledWith(expect.objectContaining({ allowTransfer: false }));
	});
});

describe('restartVerification', () => {
	it('does not wait for a request that is stalled', async () => {
		const { api, billing, manager } = await createFixture();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);
		api.verifyEntitlement.mockReturnValueOnce(createPendingPromise());
		manager.requestRefresh();
		await jest.advanceTimersByTimeAsync(1000);

		await manager.restartVerification();

		expect(manager.getStatus()).toBe('active');
	});
});

describe('purchasePlan', () => {
	it('finishes the transaction after the server has verified it', async () => {
		const { billing, manager } = await createFixture();

		await manager.purchasePlan('annual');

		expect(billing.finishedReceipts).toEqual([await billing.currentReceipt()]);
	});

	it('leaves the transaction unfinished when verification fails', async () => {
		const { billing, manager, transport } = await createFixture();
		transport.setFault('verifyEntitlement', { code: 'unavailable' });

		await manager.purchasePlan('annual');

		expect(billing.finishedReceipts).toEqual([]);
	});

	it('succeeds when the store cannot finish the transaction', async () => {
		const { billing, manager } = await createFixture();
		jest.spyOn(billing, 'finishPurchase').mockRejectedValue(createApiError('store-unavailable'));

		await manager.purchasePlan('annual');

		expect(manager.getSnapshot()).toMatchObject({ confirmation: 'purchase', verificationError: null });
	});

	it('verifies again when the store first reports the purchase as inactive', async () => {
		const { api, manager } = await createFixture();
		api.verifyEntitlement.mockResolvedValueOnce(INACTIVE_RESPONSE);
		await manager.purchasePlan('annual');

		await jest.advanceTimersByTimeAsync(2000);

		expect(manager.getStatus()).toBe('trial');
	});

	it.each([
		[10, 'activating'],
		[11, 'none'],
	])('after %i minutes of inactive answers has status %s', async (minuteCount, expectedStatus) => {
		const { api, manager } = await createFixture();
		api.verifyEntitlement.mockResolvedValue(INACTIVE_RESPONSE);
		await manager.purchasePlan('annual');

		await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

		expect(manager.getStatus()).toBe(expectedStatus);
	});

	it('activates within a minute of the end of a long outage', async () => {
		const { manager, transport } = await createFixture();
		transport.setFault('verifyEntitlement', { code: 'unavailable' });
		await manager.purchasePlan('annual');
		await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

		transport.setFault('verifyEntitlement', null);
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(manager.getStatus()).toBe('trial');
	});

	it('sends no further request once the purchase is verified', async () => {
		const { api, manager } = await createFixture();
		await manager.purchasePlan('annual');

		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(api.verifyEntitlement).toHaveBeenCalledTimes(1);
	});

	it('sends no retry after monitoring has stopped', async () => {
		const { api, manager, stopMonitoring } = await createFixture();
		api.verifyEntitlement.mockRejectedValue(createApiError('unavailable'));
		await manager.purchasePlan('annual');

		stopMonitoring();
		await jest.advanceTimersByTimeAsync(MINUTE_MS);

		expect(api.verifyEntitlement).toHaveBeenCalledTimes(1);
	});
});

describe('a pending payment', () => {
	it('stays pending when a second purchase is cancelled', async () => {
		const { billing, manager } = await createFixtureWithPendingPayment();
		billing.setPurchaseOutcome('cancelled');

		await manager.purchasePlan('monthly');

		expect(manager.getStatus()).toBe('paymentPending');
	});

	it('is verified again when it completes during a failed verification', async () => {
		const { api, billing, manager } = await createFixtureWithPendingPayment();
		api.verifyEntitlement.mockRejectedValueOnce(createApiError('unavailable'));

		await billing.completePendingPurchase();
		await jest.advanceTimersByTimeAsync(2000);

		expect(manager.getStatus()).toBe('trial');
	});

	it('is verified again when it completed with no event and the next check fails', async () => {
		const { api, billing, manager } = await createFixtureWithPendingPayment();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);
		api.verifyEntitlement.mockRejectedValueOnce(createApiError('unavailable'));

		await manager.requestRefresh();
		await jest.advanceTimersByTimeAsync(2000);

		expect(manager.getStatus()).toBe('active');
	});
});

describe('a transaction that the store reports', () => {
	it('is verified after the slow verification of an earlier one', async () => {
		const { billing, manager, transport } = await createFixture();
		billing.setStoreAvailable(false);
		transport.setFault('verifyEntitlement', { delayMs: 10_000 });
		await billing.emitTransaction(EXPIRED_SUBSCRIPTION);
		await jest.advanceTimersByTimeAsync(1000);
		transport.setFault('verifyEntitlement', null);

		await billing.emitTransaction(MONTHLY_SUBSCRIPTION);
		await jest.advanceTimersByTimeAsync(9000);

		expect(manager.getStatus()).toBe('active');
	});

	it('is verified although the verification of an earlier one keeps failing', async () => {
		const { api, billing, manager, transport } = await createFixture();
		api.verifyEntitlement.mockImplementation((request) =>
			request.receipt.token.includes(EXPIRED_SUBSCRIPTION.expiresAt)
				? Promise.reject(createApiError('unavailable'))
				: transport.callFunction('verifyEntitlement', request)
		);
		await billing.emitTransaction(EXPIRED_SUBSCRIPTION);

		await billing.emitTransaction(MONTHLY_SUBSCRIPTION);
		await jest.advanceTimersByTimeAsync(0);

		expect(manager.getStatus()).toBe('active');
	});

	it('is verified again after a failure, also while the store is unavailable', async () => {
		const { api, billing, manager } = await createFixture();
		api.verifyEntitlement.mockRejectedValueOnce(createApiError('unavailable'));
		billing.setStoreAvailable(false);

		await billing.emitTransaction(MONTHLY_SUBSCRIPTION);
		await jest.advanceTimersByTimeAsync(2000);

		expect(manager.getStatus()).toBe('active');
	});

	it('does not move a subscription from another uid', async () => {
		const fixture = await createFixture();
		await bindSubscriptionElsewhere(fixture);

		await fixture.billing.emitTransaction(MONTHLY_SUBSCRIPTION);
		await jest.advanceTimersByTimeAsync(0);

		expect(fixture.manager.getStatus()).toBe('boundElsewhere');
	});
});

describe('paidApi', () => {
	it('resolves with the retry of a request that got permission-denied', async () => {
		const { api, manager } = await createFixture();
		api.nextTurn
			.mockRejectedValueOnce(createApiError('permission-denied'))
			.mockResolvedValue({ text: 'Hello' });

		await expect(manager.paidApi.nextTurn({})).resolves.toEqual({ text: 'Hello' });
	});

	it('verifies once and retries once when permission-denied persists', async () => {
		const { api, manager } = await createFixture();

		await expect(manager.paidApi.nextTurn({})).rejects.toMatchObject({ code: 'permission-denied' });

		expect(api.verifyEntitlement).toHaveBeenCalledTimes(1);
		expect(api.nextTurn).toHaveBeenCalledTimes(2);
	});

	it('does not retry another error', async () => {
		const { api, manager } = await createFixture();
		api.nextTurn.mockRejectedValue(createApiError('unavailable'));

		await expect(manager.paidApi.nextTurn({})).rejects.toMatchObject({ code: 'unavailable' });

		expect(api.nextTurn).toHaveBeenCalledTimes(1);
	});

	it('does not retry when the AI consent was withdrawn during the verification', async () => {
		const { api, manager, recordStore, transport } = await createFixture();
		transport.setFault('verifyEntitlement', { delayMs: 10_000 });
		Promise.allSettled([manager.paidApi.nextTurn({})]);

		await recordStore.saveRecord('profiles', buildProfile({ aiConsentVersion: null }));
		await jest.advanceTimersByTimeAsync(10_000);

		expect(api.nextTurn).toHaveBeenCalledTimes(1);
	});

	it('sends nothing without AI consent', async () => {
		const { api, manager } = await createFixture({ profile: buildProfile({ aiConsentVersion: null }) });

		await expect(manager.paidApi.nextTurn({})).rejects.toMatchObject({ code: 'consent-required' });

		expect(api.nextTurn).not.toHaveBeenCalled();
	});
});
