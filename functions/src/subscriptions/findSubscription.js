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

/** Adds `store` and the paths of its bindings to a verifier's result. */
function addBindingPaths(store, subscription) {
	const { subscriptionId, replacedSubscriptionId } = subscription;
	return {
		...subscription,
		store,
		path: getSubscriptionPath(subscriptionId),
		replacedPath: replacedSubscriptionId ? getSubscriptionPath(replacedSubscriptionId) : null,
	};
}

async function verifyReceipt({ store, token }, { receiptVerifiers, database }) {
	if (!Object.hasOwn(receiptVerifiers, store)) {
		const stores = Object.keys(receiptVerifiers).join(', ');
		throw new ServiceError('invalid-argument', `Invalid receipt.store: expected one of ${stores}`, {
			field: 'receipt.store',
		});
	}
	const result = await receiptVerifiers[store].verifyReceipt(token);
	if (!result) {
		return null;
	}
	const subscription = addBindingPaths(store, result);
	const binding = await database.getDocument(subscription.path);
	return binding?.isReplaced ? null : subscription;
}

async function refreshBinding(path, { receiptVerifiers, database }) {
	const { store, reference } = await database.getDocument(path);
	const result = await receiptVerifiers[store].refreshSubscription(reference);
	return result ? addBindingPaths(store, result) : { ...UNKNOWN_SUBSCRIPTION, store, reference, path };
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
