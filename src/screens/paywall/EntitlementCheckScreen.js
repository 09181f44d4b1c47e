import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';

/** Starts a check on mount, unless one is in progress. EntitlementGate unmounts it when the check succeeds. */
export default function EntitlementCheckScreen() {
	const { isRefreshing, refreshEntitlement } = useEntitlement();
	const check = useAsyncValue(refreshEntitlement);

	if (check.isLoading || isRefreshing) {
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
			description="Non riusciamo a controllare il tuo abbonamento. Basta un attimo di connessione."
			action={<AppButton label="Riprova" icon="refresh" onPress={check.reloadValue} />}
		/>
	);
}
