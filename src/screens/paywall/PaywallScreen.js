import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import OffersView from '../../components/paywall/OffersView.js';
import PaywallLayout from '../../components/paywall/PaywallLayout.js';
import PaywallLinks from '../../components/paywall/PaywallLinks.js';
import PurchaseNotice from '../../components/paywall/PurchaseNotice.js';
import AppButton from '../../components/ui/AppButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SkeletonCard from '../../components/ui/SkeletonCard.js';
import StatusMessage from '../../components/ui/StatusMessage.js';
import TopBar from '../../components/ui/TopBar.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useManagementPage } from '../../hooks/paywall/useManagementPage.js';
import { usePurchaseFlow } from '../../hooks/paywall/usePurchaseFlow.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import {
	describeActivationDelay,
	describeStoreOutage,
	STORE_NAME,
} from '../../utils/subscriptionMessages.js';
import EntitlementCheckScreen from './EntitlementCheckScreen.js';

const SLOW_ACTIVATION_MS = 30_000;
// A subscriber on a new phone is offered the subscription that they have before the plans.
const INITIAL_OUTCOME = { name: 'transferOffered', subscriptionStatus: 'boundElsewhere' };

function openHome(navigation) {
	navigation.popTo('Tabs', { screen: 'Home' });
}

/** `children` are the buttons of the footer. */
function MessageView({ children, ...messageProps }) {
	useAnnouncement(messageProps.title);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={children}>
			<StatusMessage {...messageProps} />
		</ScrollScreen>
	);
}

function ActivationView({ onOpenHome }) {
	const { subscription, entitlementManager } = useEntitlement();
	const purchaseTimeMs = Date.parse(subscription.purchaseIntent.createdAt);
	const isSlow = useClockValue((nowMs) => nowMs - purchaseTimeMs >= SLOW_ACTIVATION_MS, SECOND_MS);

	if (!isSlow) {
		return (
			<MessageView
				isLoading
				icon="lock-open"
				title="Attiviamo il tuo abbonamento"
				description="Stiamo verificando l’acquisto. Di solito bastano pochi secondi."
			/>
		);
	}
	return (
		<MessageView
			icon="time"
			tone="warning"
			title="Manca solo la verifica"
			description={describeActivationDelay(subscription)}
		>
			<AppButton
				label="Riprova"
				icon="refresh"
				isLoading={subscription.isVerifying}
				onPress={entitlementManager.requestRefresh}
			/>
			<AppButton label="Più tardi" variant="text" onPress={onOpenHome} />
		</MessageView>
	);
}

function PendingPaymentView({ onOpenHome, onShowPlans }) {
	return (
		<MessageView
			icon="hourglass"
			tone="warning"
			title="Pagamento in attesa"
			description={`Appena ${STORE_NAME} lo conferma, le call si sbloccano da sole. Se è stato rifiutato, puoi scegliere di nuovo un piano.`}
		>
			<AppButton label="Vai alla Home" onPress={onOpenHome} />
			<AppButton label="Torna ai piani" variant="text" onPress={onShowPlans} />
		</MessageView>
	);
}

function OnHoldView({ onOpenHome }) {
	const openManagementPage = useManagementPage();

	return (
		<MessageView
			icon="card"
			tone="warning"
			title="Pagamento non riuscito"
			description={`Il tuo abbonamento è sospeso. Aggiorna il metodo di pagamento su ${STORE_NAME}: riparte da solo, senza un nuovo acquisto.`}
		>
			<AppButton label="Aggiorna il pagamento" icon="open-outline" onPress={openManagementPage} />
			<AppButton label="Più tardi" variant="text" onPress={onOpenHome} />
		</MessageView>
	);
}

function StoreUnavailableView({ purchaseFlow, onRetry }) {
	const isOnline = useIsOnline();

	return (
		<MessageView
			icon="storefront"
			tone="warning"
			title="Lo store non è disponibile"
			description={`Non riusciamo a caricare i prezzi. ${describeStoreOutage(isOnline)}`}
		>
			<PurchaseNotice outcome={purchaseFlow.outcome} />
			<AppButton label="Riprova" icon="refresh" onPress={onRetry} />
			<PaywallLinks purchaseFlow={purchaseFlow} />
		</MessageView>
	);
}

export default function PaywallScreen({ navigation }) {
	const { subscription, entitlementManager } = useEntitlement();
	const { status, entitlement, purchaseIntent } = subscription;
	const [initialEntitlement] = useState(entitlement);
	// Neither store reports a declined pending payment, so the user can return to the plans.
	const [dismissedIntent, setDismissedIntent] = useState(null);
	const isFocused = useIsFocused();
	const purchaseFlow = usePurchaseFlow(INITIAL_OUTCOME);
	const offers = useAsyncValue(entitlementManager.loadOffers);
	// Any verification since the screen opened counts: a purchase, a restore or a background check.
	const isUnlocked = entitlement !== initialEntitlement && entitlement?.active;
	const handleOpenHome = () => openHome(navigation);

	useEffect(() => {
		if (isUnlocked && isFocused) {
			openHome(navigation);
		}
	}, [isFocused, isUnlocked, navigation]);

	if (isUnlocked) {
		// Visible during the transition to Home.
		return <MessageView icon="checkmark-circle" tone="success" title="Le call sono sbloccate" />;
	}
	if (status === 'activating') {
		return <ActivationView onOpenHome={handleOpenHome} />;
	}
	if (status === 'paymentPending' && purchaseIntent !== dismissedIntent) {
		return (
			<PendingPaymentView
				onOpenHome={handleOpenHome}
				onShowPlans={() => setDismissedIntent(purchaseIntent)}
			/>
		);
	}
	if (status === 'onHold') {
		return <OnHoldView onOpenHome={handleOpenHome} />;
	}
	if (status === 'unverified') {
		return <EntitlementCheckScreen />;
	}
	if (offers.isLoading) {
		return (
			<PaywallLayout footer={<AppButton label="Carichiamo i prezzi…" isLoading isDisabled />}>
				<SkeletonCard />
			</PaywallLayout>
		);
	}
	if (offers.error) {
		return <StoreUnavailableView purchaseFlow={purchaseFlow} onRetry={offers.reloadValue} />;
	}
	return <OffersView offers={offers.value} purchaseFlow={purchaseFlow} />;
}
