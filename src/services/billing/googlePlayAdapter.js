import { createEmitter } from '../../domain/emitter.js';
import { BillingError } from './billingError.js';
import { MANAGEMENT_URLS } from './managementUrls.js';

const MICROS_PER_CURRENCY_UNIT = 1_000_000;
// The values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODES = {
	serviceDisconnected: -1,
	ok: 0,
	userCanceled: 1,
	serviceUnavailable: 2,
	itemAlreadyOwned: 7,
	networkError: 12,
};
const PURCHASE_STATES = { purchased: 1, pending: 2 };
const CONNECTION_FAILURE_CODES = [
	RESPONSE_CODES.serviceDisconnected,
	RESPONSE_CODES.serviceUnavailable,
	RESPONSE_CODES.networkError,
];

/** The purchase rules for Google Play Billing. `productIds` lists the products that the app sells. */
export function createGooglePlayAdapter({ nativeModule, productIds, packageName }) {
	const purchaseEmitter = createEmitter();
	let connectionAttempt = null;
	let resolvePurchaseFlow = null;
	let ownedProductId = null;

	// One event carries both the result of a purchase flow and the purchases that complete outside one.
	nativeModule.addListener('onPurchasesUpdated', (response) => {
		if (resolvePurchaseFlow) {
			resolvePurchaseFlow(response);
			resolvePurchaseFlow = null;
			return;
		}
		const receipt = selectReceipt(response.purchases);
		if (receipt) {
			purchaseEmitter.emit(receipt);
		}
	});

	// BillingClient fails a connection request while another is in progress, so concurrent callers share one.
	async function ensureConnection() {
		connectionAttempt ??= nativeModule.startConnection().finally(() => {
			connectionAttempt = null;
		});
		assertResponseOk(await connectionAttempt);
	}

	async function fetchProducts() {
		await ensureConnection();
		const response = await nativeModule.queryProducts(productIds);
		assertResponseOk(response);
		return response.products.filter((product) => product.offers.length > 0).map(selectOffer);
	}

	async function queryPurchases() {
		await ensureConnection();
		const response = await nativeModule.queryPurchases();
		assertResponseOk(response);
		ownedProductId = findPurchase(response.purchases, PURCHASE_STATES.purchased)?.productIds[0];
		return response.purchases;
	}

	function findPurchase(purchases, purchaseState) {
		const matchingPurchases = purchases
			.filter((purchase) => purchase.productIds.some((productId) => productIds.includes(productId)))
			.filter((purchase) => purchase.purchaseState === purchaseState);
		return matchingPurchases.find((purchase) => !purchase.isSuspended) ?? matchingPurchases[0];
	}

	function selectReceipt(purchases) {
		const purchase = findPurchase(purchases, PURCHASE_STATES.purchased);
		return purchase ? { store: 'googlePlay', token: purchase.purchaseToken } : null;
	}

	function selectPurchaseResult(purchases) {
		// A subscription that is on hold or paused keeps the state PURCHASED, and is billed again when it resumes.
		if (findPurchase(purchases, PURCHASE_STATES.purchased)?.isSuspended) {
			return { status: 'suspended' };
		}
		const receipt = selectReceipt(purchases);
		if (receipt) {
			return { status: 'purchased', receipt };
		}
		return findPurchase(purchases, PURCHASE_STATES.pending) ? { status: 'pending' } : null;
	}

	async function runPurchaseFlow(productId) {
		const products = await fetchProducts();
		const product = products.find((candidate) => candidate.productId === productId);
		if (!product) {
			throw new BillingError('store-unavailable', `Google Play has no offer for productId ${productId}`);
		}
		const flowResponse = new Promise((resolve) => {
			resolvePurchaseFlow = resolve;
		});
		try {
			// A failure arrives as the return value, as an event, or as both.
			const launchResponse = await nativeModule.launchBillingFlow(productId, product.offerToken);
			return launchResponse.responseCode === RESPONSE_CODES.ok ? await flowResponse : launchResponse;
		} finally {
			resolvePurchaseFlow = null;
		}
	}

	async function getFlowResult({ responseCode, purchases }) {
		switch (responseCode) {
			case RESPONSE_CODES.ok:
				return selectPurchaseResult(purchases);
			case RESPONSE_CODES.itemAlreadyOwned:
				return selectPurchaseResult(await queryPurchases());
			case RESPONSE_CODES.userCanceled:
				return { status: 'cancelled' };
			default:
				return null;
		}
	}

	async function purchaseProduct(productId) {
		// Google Play treats the plans as unrelated products, and would bill the owner of one for both.
		const existingResult = selectPurchaseResult(await queryPurchases());
		if (existingResult) {
			return existingResult;
		}
		const response = await runPurchaseFlow(productId);
		const result = await getFlowResult(response);
		if (!result) {
			const isConnectionFailure = CONNECTION_FAILURE_CODES.includes(response.responseCode);
			throw createResponseError(isConnectionFailure ? 'store-unavailable' : 'purchase-failed', response);
		}
		return result;
	}

	async function findReceipt() {
		return selectReceipt(await queryPurchases());
	}

	function getManagementUrl() {
		const query = ownedProductId ? `?sku=${ownedProductId}&package=${packageName}` : '';
		return MANAGEMENT_URLS.android + query;
	}

	return {
		fetchProducts,
		purchaseProduct,
		findReceipt,
		restoreReceipt: findReceipt,
		// The server acknowledges a Google Play purchase, so the device has nothing to finish.
		finishPurchase: async () => {},
		subscribeToPurchases: purchaseEmitter.subscribe,
		getManagementUrl,
	};
}

function assertResponseOk(response) {
	if (response.responseCode !== RESPONSE_CODES.ok) {
		throw createResponseError('store-unavailable', response);
	}
}

function createResponseError(code, { responseCode, debugMessage }) {
	return new BillingError(code, `Google Play Billing returned responseCode ${responseCode}: ${debugMessage}`);
}

/**
 * Returns the terms of a product's free trial offer, or else of its base plan, which has a single phase.
 * Google Play lists only the offers that the store account is eligible for.
 */
function selectOffer({ productId, offers }) {
	const trialOffer = offers.find(isFreeTrialOffer);
	const { offerToken, pricingPhases } =
		trialOffer ?? offers.find((offer) => offer.pricingPhases.length === 1);
	const recurringPhase = pricingPhases.at(-1);
	return {
		productId,
		offerToken,
		displayPrice: recurringPhase.formattedPrice,
		price: recurringPhase.priceAmountMicros / MICROS_PER_CURRENCY_UNIT,
		currencyCode: recurringPhase.priceCurrencyCode,
		trialPeriod: trialOffer ? pricingPhases[0].billingPeriod : null,
	};
}

// An offer with a discounted phase after the trial is excluded: the paywall discloses only the recurring price.
function isFreeTrialOffer({ pricingPhases }) {
	return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}
