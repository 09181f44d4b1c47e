import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { createFakeBilling } from '../../../dev/fakeBilling.js';
import { createVirtualClock } from '../../fakes/virtualClock.js';

const EXPIRED_SUBSCRIPTION = { plan: 'monthly', expiresAt: '2027-03-01T09:00:00.000Z' };

describe('createFakeBilling', () => {
	let clock;
	let billing;

	function createInstance() {
		return createFakeBilling({ clock, storage: AsyncStorage, createId: () => 'subscription-1' });
	}

	beforeEach(async () => {
		await AsyncStorage.clear();
		clock = createVirtualClock(Date.parse('2027-03-10T09:00:00.000Z'));
		billing = createInstance();
	});

	it('starts a 7-day trial on the first purchase', async () => {
		const { receipt } = await billing.purchase('annual');

		expect(receipt).toEqual({
			store: 'sandbox',
			token:
				'{"subscriptionId":"subscription-1","plan":"trial","billingPlan":"annual","expiresAt":"2027-03-17T09:00:00.000Z"}',
		});
	});

	it('starts the paid plan for an account that subscribed before', async () => {
		await billing.setSubscription(EXPIRED_SUBSCRIPTION);

		const { receipt } = await billing.purchase('annual');

		expect(JSON.parse(receipt.token)).toMatchObject({
			plan: 'annual',
			expiresAt: '2028-03-10T09:00:00.000Z',
		});
	});

	it.each([
		[0, EXPIRED_SUBSCRIPTION],
		[7, null],
	])('offers %i trial days after setSubscription(%j)', async (trialDays, subscription) => {
		await billing.purchase('monthly');

		await billing.setSubscription(subscription);

		await expect(billing.getOffers()).resolves.toMatchObject([{ trialDays }, { trialDays }]);
	});

	it('keeps the receipt across app launches', async () => {
		const { receipt } = await billing.purchase('monthly');

		await expect(createInstance().currentReceipt()).resolves.toEqual(receipt);
	});

	it.each(['cancelled', 'pending', 'failed'])('stores no receipt for outcome %s', async (outcome) => {
		billing.setPurchaseOutcome(outcome);

		await Promise.allSettled([billing.purchase('monthly')]);

		await expect(billing.currentReceipt()).resolves.toBeNull();
	});

	it('completes a delayed purchase after 5 s', async () => {
		billing.setPurchaseOutcome('delayed');

		const result = billing.purchase('monthly');
		await clock.advanceTime(5000);

		await expect(result).resolves.toMatchObject({ status: 'purchased' });
	});

	it('notifies a listener when a pending purchase completes', async () => {
		const listener = jest.fn();
		billing.subscribeToPurchases(listener);
		billing.setPurchaseOutcome('pending');
		await billing.purchase('monthly');

		await billing.completePendingPurchase();

		expect(listener).toHaveBeenCalledWith(await billing.currentReceipt());
	});

	it('rejects while the store is unavailable', async () => {
		billing.setStoreAvailable(false);

		await expect(billing.getOffers()).rejects.toMatchObject({ code: 'store-unavailable' });
	});
});
