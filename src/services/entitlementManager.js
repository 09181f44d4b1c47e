import { hasAiConsent } from '../domain/profile/profile.js';
import { wrapApi } from './api.js';

export const ENTITLEMENT_RECORD_ID = 'current';

class ConsentError extends Error {
	name = 'ConsentError';
	code = 'consent-required';
}

/** Verifies the subscription of one account and caches the result in its `store`. */
export function createEntitlementManager({ api, billing, clock, store }) {
	async function verifyReceipt({ receipt, allowTransfer = false }) {
		const result = await api.verifyEntitlement({ receipt, allowTransfer });
		// The cache's age is measured on this device's clock, which can differ from the server's.
		const entitlement = {
			...result,
			id: ENTITLEMENT_RECORD_ID,
			verifiedAt: new Date(clock.now()).toISOString(),
		};
		await store.saveRecord('entitlements', entitlement);
		if (receipt) {
			await billing.finishPurchase(receipt);
		}
		return entitlement;
	}

	async function refreshEntitlement() {
		return verifyReceipt({ receipt: await billing.currentReceipt() });
	}

	async function sendPaidRequest(sendRequest) {
		if (!hasAiConsent(store.getRecords('profiles')[0])) {
			throw new ConsentError('An AI request needs the current aiConsentVersion in the profile');
		}
		try {
			return await sendRequest();
		} catch (error) {
			if (error.code !== 'permission-denied') {
				throw error;
			}
			await refreshEntitlement();
			return sendRequest();
		}
	}

	return { verifyReceipt, refreshEntitlement, paidApi: wrapApi(api, sendPaidRequest) };
}
