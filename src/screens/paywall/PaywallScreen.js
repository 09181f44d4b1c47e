import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import OffersLoadingView from '../../components/paywall/OffersLoadingView.js';
import OffersView from '../../components/paywall/OffersView.js';
import PurchaseProgressView from '../../components/paywall/PurchaseProgressView.js';
import StoreUnavailableView from '../../components/paywall/StoreUnavailableView.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { applyTimeout } from '../../domain/time/timeout.js';
import { usePurchaseFlow } from '../../hooks/paywall/usePurchaseFlow.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';

const OFFERS_TIMEOUT_MS = 20_000;
const PROGRESS_STATUSES = ['pending', 'verifying', 'unverified'];

function openHome(navigation) {
	navigation.popTo('Tabs', { screen: 'Home' });
}

export default function PaywallScreen({ navigation }) {
	const { billing, clock } = useServices();
	const { entitlement } = useEntitlement();
	const [initialEntitlement] = useState(entitlement);
	const isFocused = useIsFocused();
	// A subscriber on a new phone is offered the subscription that they have before the plans.
	const purchaseFlow = usePurchaseFlow(entitlement?.isBoundElsewhere ? 'boundElsewhere' : 'idle');
	const offers = useAsyncValue(() =>
		applyTimeout(billing.getOffers(), { clock, timeoutMs: OFFERS_TIMEOUT_MS, operationName: 'getOffers' })
	);
	// Any verification since the screen opened counts: a purchase, a restore or a background check.
	const isUnlocked = entitlement !== initialEntitlement && entitlement?.active;

	useEffect(() => {
		if (isUnlocked && isFocused) {
			openHome(navigation);
		}
	}, [isFocused, isUnlocked, navigation]);

	if (PROGRESS_STATUSES.includes(purchaseFlow.status)) {
		return <PurchaseProgressView purchaseFlow={purchaseFlow} onOpenHome={() => openHome(navigation)} />;
	}
	if (offers.isLoading) {
		return <OffersLoadingView />;
	}
	if (offers.error) {
		return <StoreUnavailableView purchaseFlow={purchaseFlow} onRetry={offers.reloadValue} />;
	}
	return <OffersView offers={offers.value} purchaseFlow={purchaseFlow} />;
}
