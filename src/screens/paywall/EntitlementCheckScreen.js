import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { describeVerificationError } from '../../utils/subscriptionMessages.js';

/** Starts a verification on mount, unless one is in progress. Its parent unmounts it when one succeeds. */
export default function EntitlementCheckScreen() {
	const { subscription, entitlementManager } = useEntitlement();
	const initialCheck = useAsyncValue(async () => {
		if (!subscription.isVerifying) {
			await entitlementManager.requestRefresh();
		}
	});

	if (initialCheck.isLoading || subscription.isVerifying) {
		return (
			<StatusScreen
				isLoading
				icon="shield-checkmark"
				title="Controlliamo il tuo abbonamento"
				description="Di solito basta un attimo."
				dismissLabel="Annulla"
			/>
		);
	}
	return (
		<StatusScreen
			icon="wifi"
			tone="warning"
			title="Collegati per verificare"
			description={`Non riusciamo a verificare il tuo abbonamento. ${describeVerificationError(subscription)}`}
			action={<AppButton label="Riprova" icon="refresh" onPress={entitlementManager.requestRefresh} />}
		/>
	);
}
