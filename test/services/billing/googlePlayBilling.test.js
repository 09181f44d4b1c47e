import { createBilling } from '../../../src/services/billing/billing.js';
import { createMockNativeModule, STORE_CONFIG } from './mockNativeModule.js';

const OK_RESPONSE = { responseCode: 0, debugMessage: '' };
const BILLING_UNAVAILABLE_RESPONSE = { responseCode: 3, debugMessage: 'Billing is unavailable' };
const RECURRING_PHASE = {
	formattedPrice: '14,99 €',
	priceAmountMicros: 14_990_000,
	priceCurrencyCode: 'EUR',
	billingPeriod: 'P1M',
};
const TRIAL_PHASE = {
	...RECURRING_PHASE,
	formattedPrice: 'Gratis',
	priceAmountMicros: 0,
	billingPeriod: 'P1W',
};
const DISCOUNTED_PHASE = { ...RECURRING_PHASE, formattedPrice: '4,99 €', priceAmountMicros: 4_990_000 };
const BASE_OFFER = { offerToken: 'base', pricingPhases: [RECURRING_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [TRIAL_PHASE, RECURRING_PHASE] };
const PURCHASE = {
	productIds: ['sciolto_monthly'],
	purchaseToken: 'token-1',
	purchaseState: 1,
	isSuspended: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };
const SUSPENDED_PURCHASE = { ...PURCHASE, isSuspended: true };
const RECEIPT = { store: 'googlePlay', token: 'token-1' };

let nativeModule;
let billing;

beforeEach(() => {
	nativeModule = createMockNativeModule({
		startConnection: OK_RESPONSE,
		queryProducts: buildProductsResponse([BASE_OFFER, TRIAL_OFFER]),
		queryPurchases: { ...OK_RESPONSE, purchases: [] },
		launchBillingFlow: OK_RESPONSE,
	});
	setFlowUpdate({ purchases: [PURCHASE] });
	billing = createBilling({ ...STORE_CONFIG, nativeModule, platform: 'android' });
});

function buildProductsResponse(offers) {
	return { ...OK_RESPONSE, products: [{ productId: 'sciolto_monthly', offers }] };
}

function setOffers(...offers) {
	nativeModule.queryProducts.mockResolvedValue(buildProductsResponse(offers));
}

function setOwnedPurchases(...purchases) {
	nativeModule.queryPurchases.mockResolvedValue({ ...OK_RESPONSE, purchases });
}

function emitUpdate(update) {
	nativeModule.emitEvent('onPurchasesUpdated', { ...OK_RESPONSE, purchases: [], ...update });
}

function setFlowUpdate(update, launchResponse = OK_RESPONSE) {
	nativeModule.launchBillingFlow.mockImplementation(async () => {
		emitUpdate(update);
		return launchResponse;
	});
}

describe('Google Play offers', () => {
	it.each(['P1W', 'P7D'])(
		'lists the recurring price with a 7-day trial for period %s',
		async (billingPeriod) => {
			setOffers(BASE_OFFER, {
				...TRIAL_OFFER,
				pricingPhases: [{ ...TRIAL_PHASE, billingPeriod }, RECURRING_PHASE],
			});

			await expect(billing.getOffers()).resolves.toEqual([
				{ planId: 'monthly', displayPrice: '14,99 €', price: 14.99, currencyCode: 'EUR', trialDays: 7 },
			]);
		}
	);

	it('has no trial when Google Play lists only the base plan', async () => {
		setOffers(BASE_OFFER);

		await expect(billing.getOffers()).resolves.toMatchObject([{ trialDays: 0 }]);
	});

	it('ignores an offer with a discounted phase', async () => {
		setOffers(
			{ ...TRIAL_OFFER, pricingPhases: [TRIAL_PHASE, DISCOUNTED_PHASE, RECURRING_PHASE] },
			BASE_OFFER
		);

		await billing.purchase('monthly');

		expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith('sciolto_monthly', 'base');
	});

	it.each(['startConnection', 'queryProducts'])(
		'reports a failed %s as store-unavailable',
		async (functionName) => {
			nativeModule[functionName].mockResolvedValue(BILLING_UNAVAILABLE_RESPONSE);

			await expect(billing.getOffers()).rejects.toMatchObject({ code: 'store-unavailable' });
		}
	);
});

describe('Google Play connection', () => {
	it('shares one attempt between concurrent calls', async () => {
		await Promise.all([billing.getOffers(), billing.currentReceipt()]);

		expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
	});

	it('connects again after a failed attempt', async () => {
		nativeModule.startConnection.mockResolvedValueOnce(BILLING_UNAVAILABLE_RESPONSE);
		await Promise.allSettled([billing.getOffers()]);

		await expect(billing.getOffers()).resolves.toHaveLength(1);
	});
});

describe('Google Play purchases', () => {
	it('launches the flow with the trial offer', async () => {
		await billing.purchase('monthly');

		expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith('sciolto_monthly', 'trial');
	});

	it.each([
		[{ status: 'purchased', receipt: RECEIPT }, { purchases: [PURCHASE] }],
		[{ status: 'pending' }, { purchases: [PENDING_PURCHASE] }],
		[{ status: 'cancelled' }, { responseCode: 1 }],
	])('returns %j from the purchase event', async (expectedResult, update) => {
		setFlowUpdate(update);

		await expect(billing.purchase('monthly')).resolves.toEqual(expectedResult);
	});

	it.each([
		[-1, 'store-unavailable'],
		[2, 'store-unavailable'],
		[12, 'store-unavailable'],
		[0, 'purchase-failed'],
		[3, 'purchase-failed'],
		[6, 'purchase-failed'],
	])('reports an event with responseCode %i and no purchase as %s', async (responseCode, code) => {
		setFlowUpdate({ responseCode });

		await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
	});

	it('reports a launch failure that emits no event', async () => {
		nativeModule.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE_RESPONSE);

		await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'purchase-failed' });
	});

	it('reports a launch failure that also emits an event', async () => {
		setFlowUpdate(BILLING_UNAVAILABLE_RESPONSE, BILLING_UNAVAILABLE_RESPONSE);

		await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'purchase-failed' });
	});

	it('reports a plan that Google Play does not list as store-unavailable', async () => {
		await expect(billing.purchase('annual')).rejects.toMatchObject({ code: 'store-unavailable' });
	});

	it('returns the existing receipt after ITEM_ALREADY_OWNED', async () => {
		setOwnedPurchases(PURCHASE);
		nativeModule.queryPurchases.mockResolvedValueOnce({ ...OK_RESPONSE, purchases: [] });
		setFlowUpdate({ responseCode: 7 });

		await expect(billing.purchase('monthly')).resolves.toEqual({ status: 'purchased', receipt: RECEIPT });
	});

	it.each([
		['purchased', PURCHASE],
		['pending', PENDING_PURCHASE],
		['suspended', SUSPENDED_PURCHASE],
	])('does not sell a second plan while the first is %s', async (status, purchase) => {
		setOwnedPurchases({ ...purchase, productIds: ['sciolto_annual'] });

		await expect(billing.purchase('monthly')).resolves.toMatchObject({ status });
		expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
	});
});

describe('Google Play receipts', () => {
	it.each(['currentReceipt', 'restore'])('returns the owned purchase from %s', async (methodName) => {
		setOwnedPurchases(PURCHASE);

		await expect(billing[methodName]()).resolves.toEqual(RECEIPT);
	});

	it('returns a suspended purchase, so that the server can report its payment issue', async () => {
		setOwnedPurchases(SUSPENDED_PURCHASE);

		await expect(billing.currentReceipt()).resolves.toEqual(RECEIPT);
	});

	it('prefers an active purchase to a suspended one', async () => {
		setOwnedPurchases({ ...SUSPENDED_PURCHASE, purchaseToken: 'token-0' }, PURCHASE);

		await expect(billing.currentReceipt()).resolves.toEqual(RECEIPT);
	});

	it.each([{ purchaseState: 2 }, { productIds: ['other'] }])(
		'has no receipt for a purchase with %j',
		async (overrides) => {
			setOwnedPurchases({ ...PURCHASE, ...overrides });

			await expect(billing.currentReceipt()).resolves.toBeNull();
		}
	);

	it('reports a failed purchase query as store-unavailable', async () => {
		nativeModule.queryPurchases.mockResolvedValue({ ...BILLING_UNAVAILABLE_RESPONSE, purchases: [] });

		await expect(billing.currentReceipt()).rejects.toMatchObject({ code: 'store-unavailable' });
	});

	it('notifies a listener when a pending payment completes', async () => {
		const listener = jest.fn();
		billing.subscribeToPurchases(listener);
		setFlowUpdate({ purchases: [PENDING_PURCHASE] });
		await billing.purchase('monthly');

		emitUpdate({ purchases: [PURCHASE] });

		expect(listener.mock.calls).toEqual([[RECEIPT]]);
	});

	it('does not notify a listener of the receipt that purchase returns', async () => {
		const listener = jest.fn();
		billing.subscribeToPurchases(listener);

		await billing.purchase('monthly');

		expect(listener).not.toHaveBeenCalled();
	});
});

describe('Google Play management URL', () => {
	it('links to the subscription list while no purchase is known', () => {
		expect(billing.getManagementUrl()).toBe('https://play.google.com/store/account/subscriptions');
	});

	it.each([PURCHASE, SUSPENDED_PURCHASE])(
		'links to the owned subscription when isSuspended is $isSuspended',
		async (purchase) => {
			setOwnedPurchases(purchase);

			await billing.currentReceipt();

			expect(billing.getManagementUrl()).toBe(
				'https://play.google.com/store/account/subscriptions?sku=sciolto_monthly&package=it.sciolto.app'
			);
		}
	);
});
