import { getEntitlementPath } from './documentPaths.js';
import { ServiceError } from './errors.js';
import { HOUR_MS, MINUTE_MS } from './timeUnits.js';

const MAX_VERIFICATION_AGE_MS = 24 * HOUR_MS;
// Lets a call that started just before the entitlement ended finish and get its debrief.
const GRACE_PERIOD_MS = 30 * MINUTE_MS;

function isEntitlementValid(entitlement, nowMs) {
	if (!entitlement?.expiresAt) {
		return false;
	}
	const validUntilMs = Math.min(
		Date.parse(entitlement.expiresAt),
		Date.parse(entitlement.verifiedAt) + MAX_VERIFICATION_AGE_MS
	);
	return nowMs <= validUntilMs + GRACE_PERIOD_MS;
}

export function requireSignIn({ uid }) {
	if (!uid) {
		throw new ServiceError('unauthenticated', 'The request has no valid ID token');
	}
}

/** An ID token stays valid for up to an hour after its Auth user is deleted. */
export async function requireAccount({ uid, auth }) {
	requireSignIn({ uid });
	if (!(await auth.hasUser(uid))) {
		throw new ServiceError('unauthenticated', 'The Auth user of the ID token does not exist');
	}
}

/** Resolves with the stored entitlement. */
export async function requireEntitlement({ uid, database, clock }) {
	requireSignIn({ uid });
	const entitlement = await database.getDocument(getEntitlementPath(uid));
	if (!isEntitlementValid(entitlement, clock.now())) {
		throw new ServiceError(
			'permission-denied',
			'The entitlement is missing, expired or due for verification'
		);
	}
	return entitlement;
}
