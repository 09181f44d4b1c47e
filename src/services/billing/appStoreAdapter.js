import { MANAGEMENT_URLS } from './managementUrls.js';

/** The purchase rules for StoreKit 2. `productIds` lists the products that the app sells. */
export function createAppStoreAdapter({ nativeModule, productIds }) {
	const originalTransactionIdsByToken = new Map();

	function isKnownProduct(transaction) {
		return productIds.includes(transaction.productId);
	}

	function registerReceipt({ jws, originalTransactionId }) {
		originalTransactionIdsByToken.set(jws, originalTransactionId);
		return { store: 'appStore', token: jws };
	}

	function selectReceipt(transactions) {
		const transaction = transactions.find(isKnownProduct);
		return transaction ? registerReceipt(transaction) : null;
	}

	async function findEntitledReceipt() {
		return selectReceipt(await nativeModule.listCurrentEntitlements());
	}

	return {
		async fetchProducts() {
			const products = await nativeModule.fetchProducts(productIds);
			return products.map(({ introductoryOffer, isEligibleForIntroOffer, ...product }) => {
				// isEligibleForIntroOffer can be true for a product that has no introductory offer.
				const hasTrial = isEligibleForIntroOffer && introductoryOffer?.isFreeTrial;
				return { ...product, trialPeriod: hasTrial ? introductoryOffer.period : null };
			});
		},

		async purchaseProduct(productId) {
			const { status, transaction } = await nativeModule.purchaseProduct(productId);
			return status === 'purchased' ? { status, receipt: registerReceipt(transaction) } : { status };
		},

		async findReceipt() {
			return (await findEntitledReceipt()) ?? selectReceipt(await nativeModule.listUnfinishedTransactions());
		},

		async restoreReceipt() {
			const localReceipt = await findEntitledReceipt();
			if (localReceipt) {
				return localReceipt;
			}
			// Prompts for App Store credentials.
			await nativeModule.syncTransactions();
			return findEntitledReceipt();
		},

		// The server verifies the subscription's current state, which covers its unfinished renewals too.
		async finishPurchase(receipt) {
			const verifiedId = originalTransactionIdsByToken.get(receipt.token);
			const transactions = await nativeModule.listUnfinishedTransactions();
			const transactionIds = transactions
				.filter((transaction) => transaction.originalTransactionId === verifiedId)
				.map((transaction) => transaction.transactionId);
			await nativeModule.finishTransactions(transactionIds);
		},

		subscribeToPurchases(listener) {
			const eventSubscription = nativeModule.addListener('onTransactionUpdated', (transaction) => {
				if (isKnownProduct(transaction)) {
					listener(registerReceipt(transaction));
				}
			});
			return () => eventSubscription.remove();
		},

		getManagementUrl: () => MANAGEMENT_URLS.ios,
	};
}
