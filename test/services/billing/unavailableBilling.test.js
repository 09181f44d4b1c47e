import { createBilling } from '../../../src/services/billing/billing.js';
import { STORE_CONFIG } from './mockNativeModule.js';

describe.each([
	['ios', 'https://apps.apple.com/account/subscriptions'],
	['android', 'https://play.google.com/store/account/subscriptions'],
])('billing on %s without the native module', (platform, expectedManagementUrl) => {
	const billing = createBilling({ ...STORE_CONFIG, nativeModule: null, platform });

	it.each(['getOffers', 'purchase', 'restore'])('rejects %s with store-unavailable', async (methodName) => {
		await expect(billing[methodName]('annual')).rejects.toMatchObject({ code: 'store-unavailable' });
	});

	it('has no current receipt', async () => {
		await expect(billing.currentReceipt()).resolves.toBeNull();
	});

	it('returns an unsubscribe function to a purchase listener', () => {
		expect(billing.subscribeToPurchases(jest.fn())).toEqual(expect.any(Function));
	});

	it("links to the store's subscription list", () => {
		expect(billing.getManagementUrl()).toBe(expectedManagementUrl);
	});
});
