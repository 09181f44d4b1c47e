import { useState } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { waitForActiveEntitlement } from '../../domain/access/purchaseVerification.js';

function getRestoreStatus({ active, isBoundElsewhere }) {
	if (isBoundElsewhere) {
		return 'boundElsewhere';
	}
	return active ? 'restored' : 'nothingToRestore';
}

/**
 * Runs a purchase or a restore. `status` starts as `initialStatus`, and then follows one of:
 *   purchasing -> cancelled | pending | purchaseFailed | storeUnavailable | verifying -> unverified
 *   restoring -> restored | nothingToRestore | boundElsewhere | restoreFailed | storeUnavailable
 * A verified purchase has no status of its own: it appears as an active entitlement.
 */
export function usePurchaseFlow(initialStatus = 'idle') {
	const { billing, clock } = useServices();
	const { purchasePlan, verifyReceipt } = useEntitlement();
	const [state, setState] = useState({ status: initialStatus });

	function reportFailure(error, status) {
		setState({ status: error.code === 'store-unavailable' ? 'storeUnavailable' : status });
	}

	async function verifyPurchase(receipt) {
		setState({ status: 'verifying' });
		try {
			await waitForActiveEntitlement({
				fetchEntitlement: () => verifyReceipt({ receipt, allowTransfer: true }),
				clock,
			});
		} catch {
			setState({ status: 'unverified', receipt });
		}
	}

	async function startPurchase(planId) {
		setState({ status: 'purchasing' });
		try {
			const { status, receipt } = await purchasePlan(planId);
			if (status === 'purchased') {
				await verifyPurchase(receipt);
			} else {
				setState({ status });
			}
		} catch (error) {
			reportFailure(error, 'purchaseFailed');
		}
	}

	async function restoreSubscription({ allowTransfer }) {
		setState({ status: 'restoring' });
		try {
			const entitlement = await verifyReceipt({ receipt: await billing.restore(), allowTransfer });
			setState({ status: getRestoreStatus(entitlement) });
		} catch (error) {
			reportFailure(error, 'restoreFailed');
		}
	}

	return {
		status: state.status,
		startPurchase,
		retryVerification: () => verifyPurchase(state.receipt),
		startRestore: () => restoreSubscription({ allowTransfer: false }),
		confirmTransfer: () => restoreSubscription({ allowTransfer: true }),
		resetStatus: () => setState({ status: 'idle' }),
	};
}
