import { useEntitlement } from '../../context/EntitlementContext.js';
import { describePlanTerms } from '../../utils/subscriptionMessages.js';
import { useAsyncValue } from '../useAsyncValue.js';

/** Returns when the active plan ends and what follows, or null. It names a price once the store has returned one. */
export function usePlanTerms() {
	const { subscription, entitlementManager } = useEntitlement();
	const { entitlement } = subscription;
	const offers = useAsyncValue(entitlementManager.loadOffers);

	if (!entitlement?.active) {
		return null;
	}
	const billedOffer = offers.value?.find(({ planId }) => planId === entitlement.billingPlan);
	return describePlanTerms(entitlement, billedOffer);
}
