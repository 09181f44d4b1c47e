import BenefitList from '../../components/paywall/BenefitList.js';
import PaywallLinks from '../../components/paywall/PaywallLinks.js';
import PurchaseConfirmation from '../../components/paywall/PurchaseConfirmation.js';
import PurchaseNotice from '../../components/paywall/PurchaseNotice.js';
import SubscriptionCard from '../../components/paywall/SubscriptionCard.js';
import AppButton from '../../components/ui/AppButton.js';
import AppIcon from '../../components/ui/AppIcon.js';
import Card from '../../components/ui/Card.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import TopBar from '../../components/ui/TopBar.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useManagementPage } from '../../hooks/paywall/useManagementPage.js';
import { usePurchaseFlow } from '../../hooks/paywall/usePurchaseFlow.js';
import { STORE_NAME } from '../../utils/subscriptionMessages.js';

const MANAGEMENT_LABEL = `Gestisci su ${STORE_NAME}`;

const PRIMARY_ACTIONS_BY_STATUS = {
	trial: 'manageSubscription',
	active: 'manageSubscription',
	gracePeriod: 'updatePayment',
	onHold: 'updatePayment',
	activating: 'verifyEntitlement',
	unverified: 'verifyEntitlement',
	paymentPending: 'verifyEntitlement',
	boundElsewhere: 'restoreSubscription',
	expired: 'openPaywall',
	none: 'openPaywall',
};

export default function SubscriptionScreen({ navigation }) {
	const { subscription, entitlementManager } = useEntitlement();
	const purchaseFlow = usePurchaseFlow();
	const openManagementPage = useManagementPage();

	const buttonsByAction = {
		manageSubscription: { label: MANAGEMENT_LABEL, icon: 'open-outline', onPress: openManagementPage },
		updatePayment: { label: 'Aggiorna il pagamento', icon: 'open-outline', onPress: openManagementPage },
		verifyEntitlement: {
			label: 'Verifica ora',
			isLoading: subscription.isVerifying,
			onPress: entitlementManager.requestRefresh,
		},
		restoreSubscription: {
			label: 'Recupera l’abbonamento',
			isLoading: purchaseFlow.pendingAction === 'restore',
			onPress: purchaseFlow.startRestore,
		},
		openPaywall: { label: 'Vedi gli abbonamenti', onPress: () => navigation.navigate('Paywall') },
	};
	const primaryButton = buttonsByAction[PRIMARY_ACTIONS_BY_STATUS[subscription.status]];
	const footer = (
		<>
			<PurchaseNotice outcome={purchaseFlow.outcome} />
			<AppButton {...primaryButton} />
			<PaywallLinks purchaseFlow={purchaseFlow} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar title="Abbonamento" />} footer={footer}>
			{subscription.confirmation && <PurchaseConfirmation />}
			<SubscriptionCard />
			{primaryButton.onPress !== openManagementPage && (
				<ListGroup>
					<ListRow
						title={MANAGEMENT_LABEL}
						description="Pagamento, rinnovo e disdetta"
						trailing={<AppIcon name="open-outline" color="textMuted" />}
						onPress={openManagementPage}
					/>
				</ListGroup>
			)}
			<SectionTitle title="Che cosa include" />
			<Card>
				<BenefitList iconSize={44} />
			</Card>
		</ScrollScreen>
	);
}
