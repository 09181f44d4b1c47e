import BenefitList from '../../components/paywall/BenefitList.js';
import PaywallLinks from '../../components/paywall/PaywallLinks.js';
import PurchaseNotice from '../../components/paywall/PurchaseNotice.js';
import SubscriptionCard from '../../components/paywall/SubscriptionCard.js';
import AppButton from '../../components/ui/AppButton.js';
import AppIcon from '../../components/ui/AppIcon.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import TopBar from '../../components/ui/TopBar.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { usePurchaseFlow } from '../../hooks/paywall/usePurchaseFlow.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import { STORE_NAME } from '../../utils/subscriptionMessages.js';

const MANAGEMENT_LABEL = `Gestisci su ${STORE_NAME}`;

export default function SubscriptionScreen({ navigation }) {
	const { billing, linking } = useServices();
	const { entitlement, accessStatus, isRefreshing, refreshError, refreshEntitlement } = useEntitlement();
	const purchaseFlow = usePurchaseFlow();
	const showErrorToast = useErrorToast();

	async function openManagementPage() {
		try {
			await linking.openURL(billing.getManagementUrl());
		} catch {
			showErrorToast(`Non riusciamo ad aprire ${STORE_NAME}. Aprilo dal telefono e cerca «Abbonamenti».`);
		}
	}

	const primaryButtons = {
		granted: { label: MANAGEMENT_LABEL, icon: 'open-outline', onPress: openManagementPage },
		inactive: { label: 'Vedi gli abbonamenti', onPress: () => navigation.navigate('Paywall') },
		unverified: { label: 'Verifica ora', isLoading: isRefreshing, onPress: refreshEntitlement },
	};
	const footer = (
		<>
			<PurchaseNotice status={purchaseFlow.status} />
			<AppButton {...primaryButtons[accessStatus]} />
			<PaywallLinks purchaseFlow={purchaseFlow} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar title="Abbonamento" />} footer={footer}>
			{accessStatus === 'unverified' && refreshError && (
				<ErrorBanner message={describeRequestError(refreshError)} />
			)}
			<SubscriptionCard entitlement={entitlement} accessStatus={accessStatus} />
			{accessStatus !== 'granted' && (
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
			<BenefitList />
		</ScrollScreen>
	);
}
