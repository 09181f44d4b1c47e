import { DateTime } from 'luxon';
import { createEmitter } from '../src/domain/emitter.js';
import { waitForDelay } from '../src/domain/time/timeout.js';
import { BillingError } from '../src/services/billing/billingError.js';
import { MANAGEMENT_URLS } from '../src/services/billing/managementUrls.js';

const RECEIPT_STORAGE_KEY = 'dev/storeReceipt';
const PURCHASE_DELAY_MS = 5000;
const TRIAL_DAYS = 7;
const PLAN_DURATIONS = { trial: { days: TRIAL_DAYS }, monthly: { months: 1 }, annual: { years: 1 } };
const OFFERS = [
	{ planId: 'annual', displayPrice: '99,99 €', price: 99.99, currencyCode: 'EUR' },
	{ planId: 'monthly', displayPrice: '14,99 €', price: 14.99, currencyCode: 'EUR' },
];

/**
 * The `billing` service of one simulated store account, whose receipt persists in `storage`. An expired receipt
 * is still returned, because it is the only source of the subscription's state for the sandbox verifier.
 */
export function createFakeBilling({ clock, storage, createId }) {
	const purchaseEmitter = createEmitter();
	const finishedReceipts = [];
	let purchaseOutcome = 'purchased';
	let isStoreAvailable = true;
	let offersDelayMs = 0;
	let pendingPlanId = null;
	let purchaseCount = 0;

	function assertStoreAvailable() {
		if (!isStoreAvailable) {
			throw new BillingError('store-unavailable', 'The fake store is set to unavailable');
		}
	}

	async function loadReceipt() {
		return JSON.parse(await storage.getItem(RECEIPT_STORAGE_KEY));
	}

	async function queryReceipt() {
		assertStoreAvailable();
		return loadReceipt();
	}

	async function saveSubscription(subscription) {
		const previousReceipt = await loadReceipt();
		const subscriptionId = previousReceipt ? JSON.parse(previousReceipt.token).subscriptionId : createId();
		const receipt = { store: 'sandbox', token: JSON.stringify({ subscriptionId, ...subscription }) };
		await storage.setItem(RECEIPT_STORAGE_KEY, JSON.stringify(receipt));
		return receipt;
	}

	async function completePurchase(planId) {
		const plan = (await loadReceipt()) ? planId : 'trial';
		const expiresAt = DateTime.fromMillis(clock.now()).toUTC().plus(PLAN_DURATIONS[plan]).toISO();
		purchaseCount += 1;
		return saveSubscription({ plan, billingPlan: planId, expiresAt });
	}

	return {
		async getOffers() {
			if (offersDelayMs > 0) {
				await waitForDelay(clock, offersDelayMs);
			}
			const trialDays = (await queryReceipt()) ? 0 : TRIAL_DAYS;
			return OFFERS.map((offer) => ({ ...offer, trialDays }));
		},
		async purchase(planId) {
			assertStoreAvailable();
			if (purchaseOutcome === 'failed') {
				throw new BillingError('purchase-failed', `The fake store declined planId ${planId}`);
			}
			if (purchaseOutcome === 'cancelled' || purchaseOutcome === 'suspended') {
				return { status: purchaseOutcome };
			}
			if (purchaseOutcome === 'pending') {
				pendingPlanId = planId;
				return { status: 'pending' };
			}
			if (purchaseOutcome === 'delayed') {
				await waitForDelay(clock, PURCHASE_DELAY_MS);
			}
			return { status: 'purchased', receipt: await completePurchase(planId) };
		},
		restore: queryReceipt,
		currentReceipt: queryReceipt,
		async finishPurchase(receipt) {
			finishedReceipts.push(receipt);
		},
		subscribeToPurchases: purchaseEmitter.subscribe,
		getManagementUrl: () => MANAGEMENT_URLS.ios,

		finishedReceipts,
		/** The number of completed purchases. */
		getPurchaseCount: () => purchaseCount,
		/** `outcome` is 'purchased', 'cancelled', 'pending', 'suspended', 'failed' or 'delayed'. */
		setPurchaseOutcome(outcome) {
			purchaseOutcome = outcome;
		},
		setOffersDelay(delayMs) {
			offersDelayMs = delayMs;
		},
		setStoreAvailable(isAvailable) {
			isStoreAvailable = isAvailable;
		},
		async completePendingPurchase() {
			if (!pendingPlanId) {
				throw new Error('No purchase is pending');
			}
			const receipt = await completePurchase(pendingPlanId);
			pendingPlanId = null;
			purchaseEmitter.emit(receipt);
		},
		/** Reports a transaction that the app did not start, such as a renewal or a refund. */
		async emitTransaction(subscription) {
			purchaseEmitter.emit(await saveSubscription(subscription));
		},
		/** A null `subscription` resets the store account to one that never subscribed. */
		async setSubscription(subscription) {
			if (subscription) {
				return saveSubscription(subscription);
			}
			await storage.removeItem(RECEIPT_STORAGE_KEY);
			return null;
		},
	};
}
