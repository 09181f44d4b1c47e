import { getEntitlementPath, getSubscriptionPath } from '../documentPaths.js';
import { ServiceError } from '../errors.js';

// Google Play stops answering for a token 60 days after it expired.
const UNKNOWN_SUBSCRIPTION = {
	active: false,
	billingPlan: null,
	willRenew: false,
	hasPaymentIssue: false,
	expiresAt: null,
	isSandbox: false,
};

/** Adds `storeName` and the paths of its bindings to a verifier's result. */
function addBindingPaths(storeName, subscription) {
	const { subscriptionId, replacedSubscriptionId } = subscription;
	return {
		...subscription,
		store: storeName,
		path: getSubscriptionPath(subscriptionId),
		replacedPath: replacedSubscriptionId ? getSubscriptionPath(replacedSubscriptionId) : null,
	};
}

async function verifyReceipt({ store: storeName, token }, { receiptVerifiers, database }) {
	if (!Object.hasOwn(receiptVerifiers, storeName)) {
		const stores = Object.keys(receiptVerifiers).join(', ');
		throw new ServiceError('invalid-argument', `Invalid receipt.store: expected one of ${stores}`, {
			field: 'receipt.store',
		});
	}
	const result = await receiptVerifiers[storeName].verifyReceipt(token);
	if (!result) {
		return null;
	}
	const subscription = addBindingPaths(storeName, result);
	const binding = await database.getDocument(subscription.path);
	return binding?.isReplaced ? null : subscription;
}

async function refreshBinding(path, { receiptVerifiers, database }) {
	const { store: storeName, reference } = await database.getDocument(path);
	const result = await receiptVerifiers[storeName].refreshSubscription(reference);
	return result
		? addBindingPaths(storeName, result)
		: { ...UNKNOWN_SUBSCRIPTION, store: storeName, reference, path };
}

/**
 * Asks the store for the subscription that decides the caller's entitlement: that of `receipt` when it is
 * active, otherwise the one already bound to the caller. Resolves with null when there is neither.
 */
export async function findSubscription(receipt, context) {
	const receiptSubscription = receipt ? await verifyReceipt(receipt, context) : null;
	if (receiptSubscription?.active) {
		return receiptSubscription;
	}
	const entitlement = await context.database.getDocument(getEntitlementPath(context.uid));
	const boundPath = entitlement?.subscriptionPath;
	if (!boundPath || boundPath === receiptSubscription?.path) {
		return receiptSubscription;
	}
	return refreshBinding(boundPath, context);
}
