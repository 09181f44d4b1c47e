import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { STORE_NAME } from '../../utils/subscriptionMessages.js';

/** Returns the function that opens the store's page for the payment method, renewal and cancellation. */
export function useManagementPage() {
	const { billing, linking } = useServices();
	const showErrorToast = useErrorToast();

	return async function openManagementPage() {
		try {
			await linking.openURL(billing.getManagementUrl());
		} catch (error) {
			showErrorToast(
				`Non riusciamo ad aprire ${STORE_NAME}. Aprilo dal telefono e cerca «Abbonamenti».`,
				error
			);
		}
	};
}
