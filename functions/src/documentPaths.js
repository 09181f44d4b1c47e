export function getUserPath(uid) {
	return `users/${uid}`;
}

export function getUserDocumentPath(uid, collection, id) {
	return `${getUserPath(uid)}/${collection}/${id}`;
}

export function getEntitlementPath(uid) {
	return `entitlements/${uid}`;
}

export function getSubscriptionPath(subscriptionId) {
	return `subscriptions/${subscriptionId}`;
}
