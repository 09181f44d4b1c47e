import { Duration } from 'luxon';
import { createAppStoreAdapter } from './appStoreAdapter.js';
import { BillingError } from './billingError.js';
import { createGooglePlayAdapter } from './googlePlayAdapter.js';
import { MANAGEMENT_URLS } from './managementUrls.js';

const PLAN_IDS = ['annual', 'monthly'];
const ADAPTER_FACTORIES = { ios: createAppStoreAdapter, android: createGooglePlayAdapter };

/**
 * `nativeModule` is modules/store-billing, or null in a build that does not link it.
 * `productIds` maps each plan id to its store product id. Every failure rejects with a BillingError.
 */
export function createBilling({ nativeModule, platform, productIds, packageName }) {
	const billingAdapter = nativeModule
		? ADAPTER_FACTORIES[platform]({ nativeModule, productIds: Object.values(productIds), packageName })
		: createUnavailableAdapter(platform);
	let isPurchasing = false;

	async function getOffers() {
		const products = await billingAdapter.fetchProducts();
		const offers = PLAN_IDS.flatMap((planId) => {
			const product = products.find(({ productId }) => productId === productIds[planId]);
			return product ? [buildOffer(planId, product)] : [];
		});
		if (offers.length === 0) {
			throw new Error(`The store returned none of productIds ${Object.values(productIds).join(', ')}`);
		}
		return offers;
	}

	async function purchase(planId) {
		if (!PLAN_IDS.includes(planId)) {
			throw new Error(`Unknown planId: ${planId}`);
		}
		if (isPurchasing) {
			throw new Error('Another purchase is in progress');
		}
		isPurchasing = true;
		try {
			return await billingAdapter.purchaseProduct(productIds[planId]);
		} finally {
			isPurchasing = false;
		}
	}

	return {
		getOffers: applyErrorCode('store-unavailable', getOffers),
		/** Resolves with `{ status: 'purchased', receipt }`, or status 'pending', 'cancelled' or 'suspended'. */
		purchase: applyErrorCode('purchase-failed', purchase),
		restore: applyErrorCode('store-unavailable', billingAdapter.restoreReceipt),
		currentReceipt: applyErrorCode('store-unavailable', billingAdapter.findReceipt),
		/** Call it after the server has verified the receipt. */
		finishPurchase: applyErrorCode('store-unavailable', billingAdapter.finishPurchase),
		/** Reports receipts that arrive outside `purchase`, such as that of a completed pending payment. */
		subscribeToPurchases: billingAdapter.subscribeToPurchases,
		getManagementUrl: billingAdapter.getManagementUrl,
	};
}

/** `trialPeriod` is an ISO 8601 duration, or null when the store account gets no free trial. */
function buildOffer(planId, { displayPrice, price, currencyCode, trialPeriod }) {
	const trialDays = trialPeriod ? Duration.fromISO(trialPeriod).as('days') : 0;
	return { planId, displayPrice, price, currencyCode, trialDays };
}

/** Wraps `operation` so that an error other than a BillingError becomes one with `code`. */
function applyErrorCode(code, operation) {
	return async (...args) => {
		try {
			return await operation(...args);
		} catch (error) {
			throw error instanceof BillingError ? error : new BillingError(code, error.message, { cause: error });
		}
	};
}

/** The adapter of a build that does not link the native module, such as Expo Go. */
function createUnavailableAdapter(platform) {
	return {
		fetchProducts: rejectAsUnavailable,
		purchaseProduct: rejectAsUnavailable,
		restoreReceipt: rejectAsUnavailable,
		finishPurchase: rejectAsUnavailable,
		findReceipt: async () => null,
		subscribeToPurchases: () => () => {},
		getManagementUrl: () => MANAGEMENT_URLS[platform],
	};
}

async function rejectAsUnavailable() {
	throw new BillingError('store-unavailable', 'This build does not link the StoreBilling native module');
}
