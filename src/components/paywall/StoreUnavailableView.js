import { STORE_NAME } from '../../utils/subscriptionMessages.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import StatusMessage from '../ui/StatusMessage.js';
import TopBar from '../ui/TopBar.js';
import PaywallLinks from './PaywallLinks.js';
import PurchaseNotice from './PurchaseNotice.js';

export default function StoreUnavailableView({ purchaseFlow, onRetry }) {
	const footer = (
		<>
			<PurchaseNotice status={purchaseFlow.status} />
			<AppButton label="Riprova" icon="refresh" onPress={onRetry} />
			<PaywallLinks purchaseFlow={purchaseFlow} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<StatusMessage
				icon="storefront"
				tone="warning"
				title="Lo store non è disponibile"
				description={`Non riusciamo a caricare i prezzi. Controlla la connessione e il tuo account ${STORE_NAME}, poi riprova.`}
			/>
		</ScrollScreen>
	);
}
