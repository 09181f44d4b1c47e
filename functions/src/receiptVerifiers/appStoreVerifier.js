import { z } from 'zod';
import { createAppStoreClient } from './appStoreClient.js';
import { InvalidSignedDataError, verifySignedData } from './appStoreSignedData.js';
import { findPlanId, resolveAccess } from './subscriptionTerms.js';

// SHA-256 of "Apple Root CA - G3", which expires on 2039-04-30.
const APPLE_ROOT_FINGERPRINT =
	'63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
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
	rootFingerprint = APPLE_ROOT_FINGERPRINT,
	now = Date.now,
	baseUrls,
	timeoutMs,
}) {
	const credentials = { bundleId, issuerId, keyId, privateKey };
	const client = createAppStoreClient({ ...credentials, rootFingerprint, now, baseUrls, timeoutMs });
	const receiptSchema = z.object({
		bundleId: z.literal(bundleId),
		productId: z.enum(Object.values(productIds)),
		// App Review buys in Sandbox with the release build.
		environment: z.enum(['Production', 'Sandbox']),
		originalTransactionId: z.string().regex(/^\d+$/),
	});

	// A signed transaction proves possession but shows no later renewal or refund, so the API decides the state.
	async function verifyReceipt(token) {
		const receipt = receiptSchema.safeParse(await decodeReceipt(token, rootFingerprint));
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
		return {
			subscriptionId: `appStore-${reference.environment}-${reference.originalTransactionId}`,
			reference,
			...getAccess(subscriptionStatus, now()),
			plan: isFreeTrial(subscriptionStatus.transaction) ? 'trial' : planId,
			isSandbox: reference.environment === 'Sandbox',
			// The app finishes the transaction on the device, so this verifier has no acknowledgeSubscription.
			needsAcknowledgement: false,
			// A plan change within the subscription group keeps originalTransactionId.
			replacedSubscriptionId: null,
		};
	}

	return { verifyReceipt, refreshSubscription };
}

async function decodeReceipt(token, rootFingerprint) {
	try {
		return await verifySignedData(token, rootFingerprint);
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
	return resolveAccess({
		isGranted: (status === STATUS_ACTIVE || isInGracePeriod) && !transaction.revocationDate,
		startTimeMs: transaction.purchaseDate,
		endTimeMs: transaction.revocationDate ?? periodEndTimeMs,
		nowMs,
	});
}

function isFreeTrial({ offerType, offerDiscountType }) {
	return offerType === OFFER_TYPE_INTRODUCTORY && offerDiscountType === 'FREE_TRIAL';
}
