import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeActionError } from '../../utils/accountMessages.js';
import { STORE_NAME } from '../../utils/subscriptionMessages.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import OfflineBanner from '../ui/OfflineBanner.js';

export default function DeletionDialog({ onClose }) {
	const { billing, linking } = useServices();
	const isOnline = useIsOnline();
	const deletion = useAsyncAction(useAccountSession().deleteAllData);
	const storeLink = useAsyncAction(() => linking.openURL(billing.getManagementUrl()));

	return (
		<ConfirmDialog
			title="Eliminare tutti i dati?"
			message="Profilo, call, registrazioni, ripassi e progressi spariscono da questo telefono e dai nostri server, e il codice di recupero non vale più. Non si può annullare."
			confirmLabel="Elimina per sempre"
			isDestructive
			// A deletion that has started blocks the app until the server confirms it.
			isConfirmDisabled={!isOnline}
			onConfirm={deletion.runAction}
			onCancel={onClose}
		>
			<NoticeBanner
				icon="card"
				tone="warning"
				message={`Se hai un abbonamento, resta attivo finché non lo disdici su ${STORE_NAME}.`}
				onPress={storeLink.runAction}
			/>
			<OfflineBanner message="Sei offline. Per eliminare i dati serve la rete." />
			{storeLink.error && <ErrorBanner message={`Non riusciamo ad aprire ${STORE_NAME}.`} />}
			{deletion.error && <ErrorBanner message={describeActionError(deletion.error)} />}
		</ConfirmDialog>
	);
}
