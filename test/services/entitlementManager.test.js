import { getEntitlement } from '../../src/domain/records/selectors.js';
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

async function createFixture({ profile = buildProfile() } = {}) {
	const services = createTestServices();
	const { token, uid } = await services.api.createSignInToken({ accountKey: 'a'.repeat(32) });
	await services.auth.signInWithToken(token);
	const recordStore = createRecordStore({ storage: services.storage, uid });
	await recordStore.saveRecord('profiles', profile);
	jest.spyOn(services.api, 'verifyEntitlement');
	jest.spyOn(services.api, 'nextTurn');

	return {
		...services,
		manager: createEntitlementManager({ ...services, recordStore }),
		getCachedEntitlement: () => getEntitlement(recordStore),
	};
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

	it('moves a subscription to complete a purchase that was never verified', async () => {
		const fixture = await createFixture();
		await bindSubscriptionElsewhere(fixture, EXPIRED_SUBSCRIPTION);
		await fixture.manager.purchasePlan('annual');

		await expect(fixture.manager.refreshEntitlement()).resolves.toMatchObject({
			active: true,
			plan: 'annual',
		});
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
		const { receipt } = await manager.purchasePlan('annual');
		await manager.refreshEntitlement();

		await manager.refreshEntitlement();

		expect(api.verifyEntitlement).toHaveBeenLastCalledWith({ receipt, allowTransfer: false });
	});
});

describe('verifyReceipt', () => {
	it('does not let a slow older response overwrite a newer one', async () => {
		const { api, billing, getCachedEntitlement, manager } = await createFixture();
		const receipt = await billing.setSubscription(MONTHLY_SUBSCRIPTION);
		api.verifyEntitlement.mockReturnValueOnce(
			new Promise((resolve) => setTimeout(resolve, 10_000, { active: false }))
		);

		manager.verifyReceipt({ receipt: null });
		manager.verifyReceipt({ receipt });
		await jest.advanceTimersByTimeAsync(10_000);

		expect(getCachedEntitlement().active).toBe(true);
	});

	it('finishes the transaction after the server has verified it', async () => {
		const { billing, manager } = await createFixture();
		const { receipt } = await manager.purchasePlan('annual');

		await manager.verifyReceipt({ receipt });

		expect(billing.finishedReceipts).toEqual([receipt]);
	});

	it('leaves the transaction unfinished when verification fails', async () => {
		const { billing, manager, transport } = await createFixture();
		const { receipt } = await manager.purchasePlan('annual');
		transport.setFault('verifyEntitlement', { code: 'unavailable' });

		await expect(manager.verifyReceipt({ receipt })).rejects.toMatchObject({ code: 'unavailable' });

		expect(billing.finishedReceipts).toEqual([]);
	});

	it('succeeds when the store cannot finish the transaction', async () => {
		const { billing, manager } = await createFixture();
		const { receipt } = await manager.purchasePlan('annual');
		jest.spyOn(billing, 'finishPurchase').mockRejectedValue(createApiError('store-unavailable'));

		await expect(manager.verifyReceipt({ receipt })).resolves.toMatchObject({ active: true });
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

	it('sends nothing without AI consent', async () => {
		const { api, manager } = await createFixture({ profile: buildProfile({ aiConsentVersion: null }) });

		await expect(manager.paidApi.nextTurn({})).rejects.toMatchObject({ code: 'consent-required' });

		expect(api.nextTurn).not.toHaveBeenCalled();
	});
});
