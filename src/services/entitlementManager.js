import {
	INACTIVE_ENTITLEMENT,
	isBoundElsewhereError,
	isTransferAllowed,
} from '../domain/access/entitlement.js';
import { CodedError } from '../domain/errors/codedError.js';
import { hasAiConsent } from '../domain/profile/profile.js';
import { ENTITLEMENT_RECORD_ID, ENTITLEMENTS } from '../domain/records/collections.js';
import { getEntitlement, getProfile } from '../domain/records/selectors.js';
import { applyTimeout } from '../domain/time/timeout.js';
import { wrapApi } from './api.js';

// Stored from the start of a purchase until it is verified, so that a later launch can complete it.
const PURCHASE_INTENT_RECORD_ID = 'purchaseIntent';

const BILLING_TIMEOUT_MS = 5000;
const BILLING_OUTAGE_CODES = ['store-unavailable', 'deadline-exceeded'];

/** Verifies the subscription of one account and caches the result in its `recordStore`. */
export function createEntitlementManager({ api, billing, clock, recordStore }) {
	let verificationQueue = Promise.resolve();

	function getTimestamp() {
		return new Date(clock.now()).toISOString();
	}

	/** Resolves with null when `billingRequest` times out or finds the store unavailable. */
	async function tolerateBillingOutage(billingRequest) {
		try {
			return await applyTimeout(billingRequest, {
				clock,
				timeoutMs: BILLING_TIMEOUT_MS,
				operationName: 'Billing request',
			});
		} catch (error) {
			if (!BILLING_OUTAGE_CODES.includes(error.code)) {
				throw error;
			}
			return null;
		}
	}

	async function cacheEntitlement(result) {
		// The cache's age is measured on this device's clock, which can differ from the server's.
		const entitlement = { ...result, id: ENTITLEMENT_RECORD_ID, verifiedAt: getTimestamp() };
		await recordStore.saveRecord(ENTITLEMENTS, entitlement);
		return entitlement;
	}

	function findPurchaseIntent() {
		return recordStore.getRecord(ENTITLEMENTS, PURCHASE_INTENT_RECORD_ID);
	}

	async function clearPurchaseIntent() {
		if (findPurchaseIntent()) {
			await recordStore.deleteRecord(ENTITLEMENTS, PURCHASE_INTENT_RECORD_ID);
		}
	}

	async function fetchEntitlement(request) {
		try {
			return { ...(await api.verifyEntitlement(request)), isBoundElsewhere: false };
		} catch (error) {
			if (!isBoundElsewhereError(error)) {
				throw error;
			}
			return { ...INACTIVE_ENTITLEMENT, isBoundElsewhere: true };
		}
	}

	async function runVerification({
		receipt,
		allowTransfer = isTransferAllowed(findPurchaseIntent(), clock.now()),
	}) {
		const entitlement = await cacheEntitlement(await fetchEntitlement({ receipt, allowTransfer }));
		if (entitlement.active) {
			await clearPurchaseIntent();
		}
		if (receipt && !entitlement.isBoundElsewhere) {
			// After an outage the next verification finishes the transaction.
			await tolerateBillingOutage(billing.finishPurchase(receipt));
		}
		return entitlement;
	}

	/**
	 * Takes `{ receipt, allowTransfer? }` and resolves with the cached entitlement.
	 * Verifications run one at a time, so an older response cannot overwrite a newer one.
	 */
	function verifyReceipt(request) {
		const verification = verificationQueue.then(() => runVerification(request));
		verificationQueue = Promise.allSettled([verification]);
		return verification;
	}

	/** Without a receipt, the server checks the subscription that is already bound to the account. */
	async function refreshEntitlement() {
		return verifyReceipt({ receipt: await tolerateBillingOutage(billing.currentReceipt()) });
	}

	/** Settles as `billing.purchase` does. The caller verifies the receipt. */
	async function purchasePlan(planId) {
		await recordStore.saveRecord(ENTITLEMENTS, { id: PURCHASE_INTENT_RECORD_ID, createdAt: getTimestamp() });
		try {
			const result = await billing.purchase(planId);
			if (result.status === 'cancelled') {
				await clearPurchaseIntent();
			}
			if (result.status === 'purchased' && !getEntitlement(recordStore)?.active) {
				// An inactive cache would send a user who has paid back to the Paywall.
				await recordStore.deleteRecord(ENTITLEMENTS, ENTITLEMENT_RECORD_ID);
			}
			return result;
		} catch (error) {
			await clearPurchaseIntent();
			throw error;
		}
	}

	async function sendPaidRequest(sendRequest) {
		if (!hasAiConsent(getProfile(recordStore))) {
			throw new CodedError(
				'consent-required',
				'An AI request needs the current aiConsentVersion in the profile'
			);
		}
		try {
			return await sendRequest();
		} catch (error) {
			if (error.code !== 'permission-denied') {
				throw error;
			}
			await refreshEntitlement();
			return sendRequest();
		}
	}

	return { verifyReceipt, refreshEntitlement, purchasePlan, paidApi: wrapApi(api, sendPaidRequest) };
}
