// A binding (`subscriptions/{id}`) names a uid exactly when that uid's entitlement has the binding as its
// `subscriptionPath`. Every change to either document is in this module, inside a transaction.
// firestore.rules accepts a backup write only from a uid whose `subscriptionPath` is set.
import { getEntitlementPath } from '../documentPaths.js';
import { ServiceError } from '../errors.js';

// Google Play can report a replaced purchase token as active, so its binding records the replacement.
const REPLACED_BINDING = { uid: null, isReplaced: true };

export function buildEmptyEntitlement(verifiedAt) {
	return {
		active: false,
		plan: 'none',
		billingPlan: null,
		willRenew: null,
		hasPaymentIssue: false,
		expiresAt: null,
		verifiedAt,
		subscriptionPath: null,
		isSandbox: false,
	};
}

function buildEntitlement(subscription, verifiedAt) {
	const { active, plan, billingPlan, willRenew, hasPaymentIssue, expiresAt, path, isSandbox } = subscription;
	// Paid callables read only `expiresAt`, and a store can revoke a subscription without moving that date.
	const isRevokedEarly = !active && Date.parse(expiresAt) > Date.parse(verifiedAt);
	return {
		active,
		plan: active ? plan : 'none',
		billingPlan,
		willRenew,
		hasPaymentIssue,
		expiresAt: isRevokedEarly ? null : expiresAt,
		verifiedAt,
		subscriptionPath: path,
		isSandbox,
	};
}

async function findOtherOwners(transaction, { path, replacedPath }, uid) {
	const bindings = await Promise.all([path, replacedPath].filter(Boolean).map(transaction.getDocument));
	return bindings.map((binding) => binding?.uid).filter((ownerUid) => ownerUid && ownerUid !== uid);
}

/** Binds `subscription` to the caller, revokes it from any other uid and resolves with the entitlement. */
export function bindSubscription({ subscription, allowTransfer, verifiedAt }, { uid, database }) {
	const { path, replacedPath, store: storeName, reference } = subscription;

	return database.runTransaction(async (transaction) => {
		const previousEntitlement = await transaction.getDocument(getEntitlementPath(uid));
		const previousPath = previousEntitlement?.subscriptionPath;
		const isChangingSubscription = Boolean(previousPath) && previousPath !== path;
		if (isChangingSubscription && !subscription.active) {
			// A purchase was bound while the store was answering for the older subscription.
			return previousEntitlement;
		}

		const otherOwners = await findOtherOwners(transaction, subscription, uid);
		if (otherOwners.length > 0 && !allowTransfer) {
			throw new ServiceError('failed-precondition', 'The subscription is bound to another uid', {
				reason: 'subscriptionBoundElsewhere',
			});
		}

		for (const ownerUid of otherOwners) {
			transaction.setDocument(getEntitlementPath(ownerUid), buildEmptyEntitlement(verifiedAt));
		}
		if (isChangingSubscription) {
			transaction.deleteDocument(previousPath);
		}
		if (replacedPath) {
			transaction.setDocument(replacedPath, REPLACED_BINDING);
		}
		const entitlement = buildEntitlement(subscription, verifiedAt);
		transaction.setDocument(path, { uid, store: storeName, reference });
		transaction.setDocument(getEntitlementPath(uid), entitlement);
		return entitlement;
	});
}

/** Deletes the caller's entitlement and its binding. */
export function deleteEntitlement({ uid, database }) {
	return database.runTransaction(async (transaction) => {
		const entitlement = await transaction.getDocument(getEntitlementPath(uid));
		if (entitlement?.subscriptionPath) {
			transaction.deleteDocument(entitlement.subscriptionPath);
		}
		transaction.deleteDocument(getEntitlementPath(uid));
	});
}
