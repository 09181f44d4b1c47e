import { computeSha256 } from '../sha256.js';
import { createGooglePlayClient } from './googlePlayClient.js';
import { findPlanId } from './plans.js';

// CANCELED means that renewal is off: access lasts until expiryTime.
const GRANTED_STATES = [
	'SUBSCRIPTION_STATE_ACTIVE',
	'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
	'SUBSCRIPTION_STATE_CANCELED',
];
const PAYMENT_ISSUE_STATES = ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_ON_HOLD'];
const UNPAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

/** The receipt verifier for Google Play purchase tokens. By default it uses the function's service account. */
export function createGooglePlayVerifier({
	packageName,
	productIds,
	now = Date.now,
	baseUrl,
	getAccessToken,
}) {
	const client = createGooglePlayClient({ packageName, baseUrl, getAccessToken });

	async function verifyReceipt(purchaseToken) {
		const purchase = await client.fetchPurchase(purchaseToken);
		if (!purchase) {
			return null;
		}
		if (UNPAID_STATES.includes(purchase.subscriptionState)) {
			// An unpaid plan change leaves the previous subscription in effect.
			return purchase.linkedPurchaseToken ? verifyReceipt(purchase.linkedPurchaseToken) : null;
		}
		return buildSubscription(purchaseToken, purchase);
	}

	function buildSubscription(purchaseToken, purchase) {
		const { lineItems, linkedPurchaseToken, acknowledgementState } = purchase;
		// After a deferred plan change, the next plan's line item has no expiryTime until it starts.
		const [lineItem] = lineItems
			.filter((item) => item.expiryTime && findPlanId(productIds, item.productId))
			.sort((first, second) => Date.parse(second.expiryTime) - Date.parse(first.expiryTime));
		if (!lineItem) {
			return null;
		}
		const planId = findPlanId(productIds, lineItem.productId);
		const expiresAtMs = Date.parse(lineItem.expiryTime);
		const active = GRANTED_STATES.includes(purchase.subscriptionState) && expiresAtMs > now();
		return {
			subscriptionId: computeSha256(purchaseToken),
			reference: { purchaseToken, productId: lineItem.productId },
			active,
			expiresAt: new Date(expiresAtMs).toISOString(),
			plan: lineItem.offerPhase?.freeTrial ? 'trial' : planId,
			billingPlan: planId,
			// The API omits autoRenewEnabled when it is false.
			willRenew: Boolean(lineItem.autoRenewingPlan?.autoRenewEnabled),
			hasPaymentIssue: PAYMENT_ISSUE_STATES.includes(purchase.subscriptionState),
			isSandbox: Boolean(purchase.testPurchase),
			needsAcknowledgement: active && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
			replacedSubscriptionId: linkedPurchaseToken ? computeSha256(linkedPurchaseToken) : null,
		};
	}

	return {
		verifyReceipt,
		refreshSubscription: (reference) => verifyReceipt(reference.purchaseToken),
		acknowledgeSubscription: client.acknowledgePurchase,
	};
}
