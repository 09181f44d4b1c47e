import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { isNetworkFailure } from '../../domain/errors.js';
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
	const { verificationError } = subscription;
	const needsConnection = verificationError === null || isNetworkFailure(verificationError);

	return (
		<StatusScreen
			icon={needsConnection ? 'wifi' : 'cloud-offline'}
			tone="warning"
			title={needsConnection ? 'Collegati per verificare' : 'Verifica non riuscita'}
			description={`Non riusciamo a verificare il tuo abbonamento. ${describeVerificationError(subscription)}`}
			action={<AppButton label="Riprova" icon="refresh" onPress={entitlementManager.requestRefresh} />}
		/>
	);
}
