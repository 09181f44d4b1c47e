import {
	getSubscriptionStatus,
	isActivationExpected,
	isPurchaseInProgress,
} from '../domain/access/entitlement.js';
import { hasAiConsent } from '../domain/account/profile.js';
import { createEmitter } from '../domain/emitter.js';
import { CodedError } from '../domain/errors.js';
import { ENTITLEMENT_RECORD_ID, ENTITLEMENTS } from '../domain/records/collections.js';
import { getEntitlement, getProfile } from '../domain/records/selectors.js';
import { createSerialQueue } from '../domain/serialQueue.js';
import { applyTimeout } from '../domain/time/timeout.js';
import { wrapApi } from './api.js';
import { BillingError } from './billing/billingError.js';

// Stored from the start of a purchase until it is settled, so that a later launch can complete it.
const PURCHASE_INTENT_RECORD_ID = 'purchaseIntent';

// `restore` can prompt for the store account's password.
const BILLING_TIMEOUTS_MS = {
	currentReceipt: 5000,
	finishPurchase: 5000,
	getOffers: 20_000,
	restore: 60_000,
};
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

const BOUND_ELSEWHERE_ENTITLEMENT = {
	active: false,
	plan: 'none',
	billingPlan: null,
	willRenew: null,
	hasPaymentIssue: false,
	expiresAt: null,
	isBoundElsewhere: true,
};

/**
 * Holds the subscription state of one account, and caches its entitlement in `recordStore`.
 * Verifications run one at a time, so an older response cannot overwrite a newer one.
 */
export function createEntitlementManager({ api, billing, clock, errorReporter, recordStore }) {
	const emitter = createEmitter();
	const enqueueTask = createSerialQueue();
	let snapshot = {
		purchaseIntent: recordStore.getRecord(ENTITLEMENTS, PURCHASE_INTENT_RECORD_ID),
		// Receipts that the store has reported and for which the server has given no final answer.
		unsettledReceipts: [],
		pendingVerificationCount: 0,
		verificationError: null,
		// 'purchase' or 'restore', from its success until `dismissConfirmation`.
		confirmation: null,
	};
	let rejectCurrentRequest = null;
	let isMonitoring = false;
	let retryTimerId = null;
	let retryDelayMs = MIN_RETRY_DELAY_MS;

	function updateSnapshot(changedFields) {
		snapshot = { ...snapshot, ...changedFields };
		emitter.emit();
	}

	function getStatus() {
		return getSubscriptionStatus({ ...snapshot, entitlement: getEntitlement(recordStore) }, clock.now());
	}

	function getTimestamp() {
		return new Date(clock.now()).toISOString();
	}

	function savePurchaseIntent(status) {
		updateSnapshot({ purchaseIntent: { id: PURCHASE_INTENT_RECORD_ID, status, createdAt: getTimestamp() } });
		return recordStore.saveRecord(ENTITLEMENTS, snapshot.purchaseIntent);
	}

	function deletePurchaseIntent() {
		updateSnapshot({ purchaseIntent: null });
		return recordStore.deleteRecord(ENTITLEMENTS, PURCHASE_INTENT_RECORD_ID);
	}

	function hasPurchaseInProgress() {
		return isPurchaseInProgress(snapshot.purchaseIntent, clock.now());
	}

	/** A timeout rejects with code 'store-unavailable', like any other outage of the store. */
	async function runBillingOperation(operationName, argument) {
		const timeoutMs = BILLING_TIMEOUTS_MS[operationName];
		try {
			return await applyTimeout(billing[operationName](argument), { clock, timeoutMs, operationName });
		} catch (error) {
			throw error.code === 'deadline-exceeded' ? new BillingError('store-unavailable', error.message) : error;
		}
	}

	async function fetchEntitlement(request) {
		try {
			const response = await new Promise((resolve, reject) => {
				rejectCurrentRequest = reject;
				api.verifyEntitlement(request).then(resolve, reject);
			});
			return { ...response, isBoundElsewhere: false };
		} catch (error) {
			if (error.details?.reason !== 'subscriptionBoundElsewhere') {
				throw error;
			}
			return BOUND_ELSEWHERE_ENTITLEMENT;
		}
	}

	async function completePurchaseIntent(entitlement) {
		if (entitlement.active && snapshot.purchaseIntent) {
			updateSnapshot({ confirmation: 'purchase' });
			await deletePurchaseIntent();
		} else if (snapshot.purchaseIntent?.status === 'purchased') {
			await deletePurchaseIntent();
		}
	}

	/** With a null `receipt`, the server checks the subscription that is already bound to the account. */
	async function verifyReceipt(receipt, { allowTransfer }) {
		const entitlement = await fetchEntitlement({ receipt, allowTransfer });
		// The cache's age is measured on this device's clock, which can differ from the server's.
		await recordStore.saveRecord(ENTITLEMENTS, {
			...entitlement,
			id: ENTITLEMENT_RECORD_ID,
			verifiedAt: getTimestamp(),
		});
		if (!entitlement.active && isActivationExpected(snapshot.purchaseIntent, clock.now())) {
			return;
		}
		updateSnapshot({ unsettledReceipts: snapshot.unsettledReceipts.filter((other) => other !== receipt) });
		await completePurchaseIntent(entitlement);
		if (receipt && !entitlement.isBoundElsewhere) {
			// After an outage the next verification finishes the transaction.
			await runBillingOperation('finishPurchase', receipt).catch(ignoreStoreUnavailableError);
		}
	}

	async function listReceiptsToVerify() {
		return snapshot.unsettledReceipts.length > 0
			? snapshot.unsettledReceipts
			: [await runBillingOperation('currentReceipt').catch(ignoreStoreUnavailableError)];
	}

	function isRetryNeeded() {
		const status = getStatus();
		// A pending payment can have completed while the app was closed, with no event from the store.
		const isPaymentUnchecked = status === 'paymentPending' && snapshot.verificationError !== null;
		return snapshot.unsettledReceipts.length > 0 || status === 'activating' || isPaymentUnchecked;
	}

	function scheduleRetry() {
		clock.clearTimeout(retryTimerId);
		if (isMonitoring && isRetryNeeded()) {
			retryTimerId = clock.setTimeout(requestRefresh, retryDelayMs);
			retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
		} else {
			retryDelayMs = MIN_RETRY_DELAY_MS;
		}
	}

	/** Resolves with the entitlement that `runVerification` has cached. */
	async function enqueueVerification(runVerification) {
		updateSnapshot({ pendingVerificationCount: snapshot.pendingVerificationCount + 1 });
		try {
			await enqueueTask(runVerification);
			updateSnapshot({ verificationError: null });
			return getEntitlement(recordStore);
		} catch (error) {
			updateSnapshot({ verificationError: error });
			errorReporter.reportError(error);
			throw error;
		} finally {
			updateSnapshot({ pendingVerificationCount: snapshot.pendingVerificationCount - 1 });
			scheduleRetry();
		}
	}

	function refreshEntitlement() {
		return enqueueVerification(async () => {
			// A receipt whose verification keeps failing must not block the later ones.
			const errors = [];
			for (const receipt of await listReceiptsToVerify()) {
				await verifyReceipt(receipt, { allowTransfer: hasPurchaseInProgress() }).catch((error) =>
					errors.push(error)
				);
			}
			if (errors.length > 0) {
				throw errors[0];
			}
		});
	}

	/** Never rejects: a failure appears as the snapshot's `verificationError`. */
	async function requestRefresh() {
		await Promise.allSettled([refreshEntitlement()]);
	}

	/** Ends the request in flight as a network failure: after a connection change it would block until its timeout. */
	function restartVerification() {
		rejectCurrentRequest?.(new CodedError('internal', 'The connection changed during verifyEntitlement'));
		return requestRefresh();
	}

	async function handleTransaction(receipt) {
		updateSnapshot({ unsettledReceipts: [...snapshot.unsettledReceipts, receipt] });
		if (hasPurchaseInProgress()) {
			await savePurchaseIntent('purchased');
		}
		await requestRefresh();
	}

	/** Verifies each transaction that the store reports until it is settled. Returns the function that stops this. */
	function startMonitoring() {
		isMonitoring = true;
		const unsubscribe = billing.subscribeToPurchases(handleTransaction);
		return () => {
			isMonitoring = false;
			clock.clearTimeout(retryTimerId);
			unsubscribe();
		};
	}

	/** Resolves with the `status` of `billing.purchase`. An attempt that fails leaves an earlier payment pending. */
	async function purchasePlan(planId) {
		if (getStatus() !== 'paymentPending') {
			await savePurchaseIntent('started');
		}
		try {
			const { status, receipt } = await billing.purchase(planId);
			if (status === 'purchased') {
				await handleTransaction(receipt);
			} else if (status === 'pending') {
				await savePurchaseIntent('pending');
			}
			return status;
		} finally {
			if (snapshot.purchaseIntent?.status === 'started') {
				await deletePurchaseIntent();
			}
		}
	}

	async function restoreSubscription({ allowTransfer }) {
		const receipt = await runBillingOperation('restore');
		const entitlement = await enqueueVerification(() => verifyReceipt(receipt, { allowTransfer }));
		if (entitlement.active) {
			updateSnapshot({ confirmation: 'restore' });
		}
	}

	function assertAiConsent() {
		if (!hasAiConsent(getProfile(recordStore))) {
			throw new CodedError(
				'consent-required',
				'An AI request needs the current aiConsentVersion in the profile'
			);
		}
	}

	async function sendPaidRequest(sendRequest) {
		assertAiConsent();
		try {
			return await sendRequest();
		} catch (error) {
			if (error.code !== 'permission-denied') {
				throw error;
			}
			await refreshEntitlement();
			assertAiConsent();
			return sendRequest();
		}
	}

	return {
		getSnapshot: () => snapshot,
		subscribe: emitter.subscribe,
		getStatus,
		startMonitoring,
		refreshEntitlement,
		requestRefresh,
		restartVerification,
		loadOffers: () => runBillingOperation('getOffers'),
		purchasePlan,
		restoreSubscription,
		dismissConfirmation: () => updateSnapshot({ confirmation: null }),
		paidApi: wrapApi(api, sendPaidRequest),
	};
}

function ignoreStoreUnavailableError(error) {
	if (error.code !== 'store-unavailable') {
		throw error;
	}
	return null;
}
