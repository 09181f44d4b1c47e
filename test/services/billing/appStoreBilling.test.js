import { createBilling } from '../../../src/services/billing/billing.js';
import { createMockNativeModule, STORE_CONFIG } from './mockNativeModule.js';

const MONTHLY_PRODUCT = {
	productId: 'sciolto_monthly',
	displayPrice: '14,99 €',
	price: 14.99,
	currencyCode: 'EUR',
	isEligibleForIntroOffer: true,
	introductoryOffer: { isFreeTrial: true, period: 'P1W' },
};
const ANNUAL_PRODUCT = {
	...MONTHLY_PRODUCT,
	productId: 'sciolto_annual',
	displayPrice: '99,99 €',
	price: 99.99,
};
const TRANSACTION = {
	transactionId: '11',
	originalTransactionId: '10',
	productId: 'sciolto_annual',
	jws: 'jws-11',
};
const UNKNOWN_TRANSACTION = {
	transactionId: '21',
	originalTransactionId: '20',
	productId: 'other',
	jws: 'jws-21',
};
const RECEIPT = { store: 'appStore', token: 'jws-11' };

let nativeModule;
let billing;

beforeEach(() => {
	nativeModule = createMockNativeModule({
		fetchProducts: [MONTHLY_PRODUCT, ANNUAL_PRODUCT],
		purchaseProduct: { status: 'purchased', transaction: TRANSACTION },
		listCurrentEntitlements: [],
		listUnfinishedTransactions: [],
		finishTransactions: undefined,
		syncTransactions: undefined,
	});
	billing = createBilling({ ...STORE_CONFIG, nativeModule, platform: 'ios' });
});

describe('App Store offers', () => {
	it("lists the store's prices, annual first", async () => {
		await expect(billing.getOffers()).resolves.toEqual([
			{ planId: 'annual', displayPrice: '99,99 €', price: 99.99, currencyCode: 'EUR', trialDays: 7 },
			{ planId: 'monthly', displayPrice: '14,99 €', price: 14.99, currencyCode: 'EUR', trialDays: 7 },
		]);
	});

	it.each([
		['the account is not eligible', { isEligibleForIntroOffer: false }],
		['the product has no introductory offer', { introductoryOffer: undefined }],
		['the introductory offer is paid', { introductoryOffer: { isFreeTrial: false, period: 'P1M' } }],
	])('has no trial when %s', async (_description, overrides) => {
		nativeModule.fetchProducts.mockResolvedValue([{ ...MONTHLY_PRODUCT, ...overrides }]);

		await expect(billing.getOffers()).resolves.toMatchObject([{ planId: 'monthly', trialDays: 0 }]);
	});

	it('reports an empty product list as store-unavailable', async () => {
		nativeModule.fetchProducts.mockResolvedValue([]);

		await expect(billing.getOffers()).rejects.toMatchObject({ code: 'store-unavailable' });
	});

	it('reports a StoreKit error as store-unavailable', async () => {
		nativeModule.fetchProducts.mockRejectedValue(new Error('networkError'));

		await expect(billing.getOffers()).rejects.toMatchObject({ code: 'store-unavailable' });
	});
});

describe('App Store purchases', () => {
	it("returns the receipt for the plan's product", async () => {
		await expect(billing.purchase('annual')).resolves.toEqual({ status: 'purchased', receipt: RECEIPT });
		expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('sciolto_annual');
	});

	it.each(['cancelled', 'pending'])('returns status %s without a receipt', async (status) => {
		nativeModule.purchaseProduct.mockResolvedValue({ status });

		await expect(billing.purchase('annual')).resolves.toEqual({ status });
	});

	it('reports a StoreKit error as purchase-failed', async () => {
		nativeModule.purchaseProduct.mockRejectedValue(new Error('purchaseNotAllowed'));

		await expect(billing.purchase('annual')).rejects.toMatchObject({ code: 'purchase-failed' });
	});

	it('rejects an unknown planId', async () => {
		await expect(billing.purchase('weekly')).rejects.toThrow('Unknown planId: weekly');
	});

	it('starts one purchase for two concurrent calls', async () => {
		await Promise.allSettled([billing.purchase('annual'), billing.purchase('monthly')]);

		expect(nativeModule.purchaseProduct).toHaveBeenCalledTimes(1);
	});

	it('accepts a new purchase after a failed one', async () => {
		nativeModule.purchaseProduct.mockRejectedValueOnce(new Error('networkError'));
		await Promise.allSettled([billing.purchase('annual')]);

		await expect(billing.purchase('annual')).resolves.toMatchObject({ status: 'purchased' });
	});

	it('leaves the transaction unfinished until finishPurchase', async () => {
		await billing.purchase('annual');

		expect(nativeModule.finishTransactions).not.toHaveBeenCalled();
	});

	it('finishes exactly the transactions of the verified subscription', async () => {
		const renewal = { ...TRANSACTION, transactionId: '12', jws: 'jws-12' };
		nativeModule.listUnfinishedTransactions.mockResolvedValue([TRANSACTION, UNKNOWN_TRANSACTION, renewal]);
		const { receipt } = await billing.purchase('annual');

		await billing.finishPurchase(receipt);

		expect(nativeModule.finishTransactions).toHaveBeenCalledWith(['11', '12']);
	});
});

describe('App Store receipts', () => {
	it.each(['listCurrentEntitlements', 'listUnfinishedTransactions'])(
		'finds the current receipt in %s',
		async (functionName) => {
			nativeModule[functionName].mockResolvedValue([UNKNOWN_TRANSACTION, TRANSACTION]);

			await expect(billing.currentReceipt()).resolves.toEqual(RECEIPT);
		}
	);

	it('returns a null current receipt without prompting for credentials', async () => {
		await expect(billing.currentReceipt()).resolves.toBeNull();
		expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
	});

	it('restores a local entitlement without prompting for credentials', async () => {
		nativeModule.listCurrentEntitlements.mockResolvedValue([TRANSACTION]);

		await expect(billing.restore()).resolves.toEqual(RECEIPT);
		expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
	});

	it('restores an entitlement that the synchronization downloads', async () => {
		nativeModule.syncTransactions.mockImplementation(async () => {
			nativeModule.listCurrentEntitlements.mockResolvedValue([TRANSACTION]);
		});

		await expect(billing.restore()).resolves.toEqual(RECEIPT);
	});

	it('returns null when there is nothing to restore', async () => {
		await expect(billing.restore()).resolves.toBeNull();
	});

	it('reports a failed synchronization as store-unavailable', async () => {
		nativeModule.syncTransactions.mockRejectedValue(new Error('userCancelled'));

		await expect(billing.restore()).rejects.toMatchObject({ code: 'store-unavailable' });
	});

	it("notifies a listener of updates to the app's products only", () => {
		const listener = jest.fn();
		billing.subscribeToPurchases(listener);

		nativeModule.emitEvent('onTransactionUpdated', UNKNOWN_TRANSACTION);
		nativeModule.emitEvent('onTransactionUpdated', TRANSACTION);

		expect(listener.mock.calls).toEqual([[RECEIPT]]);
	});

	it('does not notify a listener that unsubscribed', () => {
		const listener = jest.fn();
		const unsubscribe = billing.subscribeToPurchases(listener);

		unsubscribe();
		nativeModule.emitEvent('onTransactionUpdated', TRANSACTION);

		expect(listener).not.toHaveBeenCalled();
	});
});
