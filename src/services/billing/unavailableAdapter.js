import { BillingError } from './billingError.js';
import { MANAGEMENT_URLS } from './managementUrls.js';

/** The store of a build that does not link the native module, such as Expo Go. */
export function createUnavailableAdapter(platform) {
	return {
		fetchProducts: rejectAsUnavailable,
		purchaseProduct: rejectAsUnavailable,
		restoreReceipt: rejectAsUnavailable,
		finishPurchase: rejectAsUnavailable,
		findReceipt: async () => null,
		subscribeToPurchases: () => () => {},
		getManagementUrl: () => MANAGEMENT_URLS[platform],
	};
}

async function rejectAsUnavailable() {
	throw new BillingError('store-unavailable', 'This build does not link the StoreBilling native module');
}
