import { z } from 'zod';
import { createAppStoreClient } from './appStoreClient.js';
import { InvalidSignedDataError, verifySignedData } from './appStoreSignedData.js';
import { findPlanId } from './plans.js';

// SHA-256 of the public key (SubjectPublicKeyInfo) of "Apple Root CA - G3", which expires on 2039-04-30.
const APPLE_ROOT_KEY_FINGERPRINT = '9b219d0fbff36a5fb32090571906bceea68617c833a3f61b81e962a8e64db8af';
const STATUS_ACTIVE = 1;
const STATUS_BILLING_RETRY = 3;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_STATUS_ON = 1;
const OFFER_TYPE_INTRODUCTORY = 1;

/**
 * The receipt verifier for StoreKit 2 signed transactions. `privateKey` is the content of the .p8 file.
 * `baseUrls` maps the environments 'Production' and 'Sandbox' to API origins.
 */
export function createAppStoreVerifier({
	bundleId,
	issuerId,
	keyId,
	privateKey,
	productIds,
	rootKeyFingerprint = APPLE_ROOT_KEY_FINGERPRINT,
	now = Date.now,
	baseUrls,
}) {
	const credentials = { bundleId, issuerId, keyId, privateKey };
	const client = createAppStoreClient({ ...credentials, rootKeyFingerprint, now, baseUrls });
	const receiptSchema = z.object({
		bundleId: z.literal(bundleId),
		productId: z.enum(Object.values(productIds)),
		// App Review buys in Sandbox with the release build.
		environment: z.enum(['Production', 'Sandbox']),
		originalTransactionId: z.string().regex(/^\d+$/),
	});

	// A signed transaction proves possession but shows no later renewal or refund, so the API decides the state.
	async function verifyReceipt(token) {
		const receipt = receiptSchema.safeParse(await decodeReceipt(token, rootKeyFingerprint));
		if (!receipt.success) {
			return null;
		}
		const { environment, originalTransactionId } = receipt.data;
		return refreshSubscription({ environment, originalTransactionId });
	}

	async function refreshSubscription(reference) {
		const subscriptionStatus = await client.fetchSubscriptionStatus(reference);
		const planId = subscriptionStatus && findPlanId(productIds, subscriptionStatus.transaction.productId);
		if (!planId) {
			return null;
		}
		const { status, transaction, renewalInfo } = subscriptionStatus;
		return {
			subscriptionId: `${reference.environment}-${reference.originalTransactionId}`,
			reference,
			...getAccess(subscriptionStatus, now()),
			plan: isFreeTrial(transaction) ? 'trial' : planId,
			// autoRenewProductId differs from productId after a plan change that starts at the next renewal.
			billingPlan: findPlanId(productIds, renewalInfo.autoRenewProductId) ?? planId,
			willRenew: renewalInfo.autoRenewStatus === AUTO_RENEW_STATUS_ON,
			hasPaymentIssue: status === STATUS_BILLING_RETRY || status === STATUS_GRACE_PERIOD,
			isSandbox: reference.environment === 'Sandbox',
			// The app finishes the transaction on the device, so this verifier has no acknowledgeSubscription.
			needsAcknowledgement: false,
			// A plan change within the subscription group keeps originalTransactionId.
			replacedSubscriptionId: null,
		};
	}

	return { verifyReceipt, refreshSubscription };
}

async function decodeReceipt(token, rootKeyFingerprint) {
	try {
		return await verifySignedData(token, rootKeyFingerprint);
	} catch (error) {
		if (error instanceof InvalidSignedDataError) {
			return null;
		}
		throw error;
	}
}

function getAccess({ status, transaction, renewalInfo }, nowMs) {
	const isInGracePeriod = status === STATUS_GRACE_PERIOD;
	const periodEndTimeMs = isInGracePeriod ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate;
	const isGranted = (status === STATUS_ACTIVE || isInGracePeriod) && !transaction.revocationDate;
	const expiresAtMs = transaction.revocationDate ?? periodEndTimeMs;
	return { active: isGranted && expiresAtMs > nowMs, expiresAt: new Date(expiresAtMs).toISOString() };
}

function isFreeTrial({ offerType, offerDiscountType }) {
	return offerType === OFFER_TYPE_INTRODUCTORY && offerDiscountType === 'FREE_TRIAL';
}
