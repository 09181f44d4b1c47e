import { useState } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';

const RESTORE_OUTCOMES_BY_STATUS = {
	boundElsewhere: 'transferOffered',
	expired: 'nothingToRestore',
	none: 'nothingToRestore',
	onHold: 'suspended',
	paymentPending: 'nothingToRestore',
};

/**
 * Runs a purchase or a restore for one screen. `pendingAction` is 'purchase', 'restore' or null.
 * `outcome` is `{ name, error }`, and is null once the subscription's status is not the one that it resulted in:
 *   purchase: purchased | pending | cancelled | suspended | purchaseFailed | storeUnavailable
 *   restore: restored | nothingToRestore | transferOffered | suspended | restoreFailed | storeUnavailable
 */
export function usePurchaseFlow(initialOutcome = null) {
	const { errorReporter } = useServices();
	const { subscription, entitlementManager } = useEntitlement();
	const [{ pendingAction, outcome }, setState] = useState({ pendingAction: null, outcome: initialOutcome });

	function setOutcome(name, error = null) {
		setState({
			pendingAction: null,
			outcome: { name, error, subscriptionStatus: entitlementManager.getStatus() },
		});
	}

	function setFailure(name, error) {
		errorReporter.reportError(error);
		setOutcome(error.code === 'store-unavailable' ? 'storeUnavailable' : name, error);
	}

	async function startPurchase(planId) {
		setState({ pendingAction: 'purchase', outcome: null });
		try {
			setOutcome(await entitlementManager.purchasePlan(planId));
		} catch (error) {
			setFailure('purchaseFailed', error);
		}
	}

	async function restoreSubscription({ allowTransfer }) {
		setState({ pendingAction: 'restore', outcome: null });
		try {
			await entitlementManager.restoreSubscription({ allowTransfer });
			setOutcome(RESTORE_OUTCOMES_BY_STATUS[entitlementManager.getStatus()] ?? 'restored');
		} catch (error) {
			setFailure('restoreFailed', error);
		}
	}

	return {
		pendingAction,
		outcome: outcome?.subscriptionStatus === subscription.status ? outcome : null,
		startPurchase,
		startRestore: () => restoreSubscription({ allowTransfer: false }),
		confirmTransfer: () => restoreSubscription({ allowTransfer: true }),
		clearOutcome: () => setState({ pendingAction: null, outcome: null }),
	};
}
