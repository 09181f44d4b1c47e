import { buildSave } from '../../src/domain/records/changes.js';
import { createAccountManager } from '../../src/services/account/accountManager.js';
import { createEntitlementManager } from '../../src/services/entitlementManager.js';

/** `records` maps collection names to arrays. Returns a change list. */
export function buildSaves(records) {
	return Object.entries(records).flatMap(([collection, collectionRecords]) =>
		collectionRecords.map((record) => buildSave(collection, record))
	);
}

/**
 * Leaves `services` as an earlier launch would have: signed in, with `changes` stored and `subscription`
 * (`{ plan, expiresAt }` or null) verified. Resolves with the uid.
 */
export async function installAccount(services, { subscription, changes }) {
	const accountManager = createAccountManager(services);
	await accountManager.signIn();
	const { uid, api, recordStore } = accountManager.getSnapshot().account;

	await services.billing.setSubscription(subscription);
	await createEntitlementManager({ ...services, api, recordStore }).refreshEntitlement();
	await recordStore.applyChanges(changes);
	await accountManager.stopAccountSession();
	return uid;
}
