import { BillingError } from './billingError.js';

/** The store of a build that does not link the native module, such as Expo Go. */
export function createUnavailableAdapter() {
	return {
		fetchProducts: rejectAsUnavailable,
		purchaseProduct: rejectAsUnavailable,
		restoreReceipt: rejectAsUnavailable,
		finishPurchase: rejectAsUnavailable,
		findReceipt: async () => null,
		subscribeToPurchases: () => () => {},
	};
}

async function rejectAsUnavailable() {
	throw new BillingError('store-unavailable', 'This build does not link the StoreBilling native module');
}
