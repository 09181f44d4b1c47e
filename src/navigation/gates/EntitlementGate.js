import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useLatch } from '../../hooks/useLatch.js';
import Redirect from './Redirect.js';

export default function EntitlementGate({ children }) {
	const { accessStatus, isRefreshing, refreshEntitlement } = useEntitlement();
	const isOpen = useLatch(accessStatus === 'granted');

	if (isOpen) {
		return children;
	}
	if (accessStatus === 'inactive') {
		return <Redirect routeName="Paywall" />;
	}
	return (
		<StatusScreen
			icon="wifi"
			tone="warning"
			title="Collegati per verificare"
			description="Non siamo riusciti a controllare il tuo abbonamento. Basta un attimo di connessione."
			action={<AppButton label="Riprova" isLoading={isRefreshing} onPress={refreshEntitlement} />}
		/>
	);
}
