import { useManagementPage } from '../../hooks/paywall/useManagementPage.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import { describeStoreOutage, STORE_NAME } from '../../utils/subscriptionMessages.js';
import NoticeBanner from '../ui/NoticeBanner.js';

const INFO = { icon: 'information-circle', tone: 'neutral' };
const FAILURE = { icon: 'alert-circle', tone: 'danger' };

function buildNotice(outcome, { isOnline, openManagementPage }) {
	switch (outcome?.name) {
		case 'cancelled':
			return { ...INFO, message: 'Acquisto annullato. Nessun addebito.' };
		case 'nothingToRestore':
			return { ...INFO, message: `Nessun abbonamento attivo su questo account ${STORE_NAME}.` };
		case 'purchaseFailed':
			return { ...FAILURE, message: 'Acquisto non riuscito. Controlla il metodo di pagamento e riprova.' };
		case 'restoreFailed':
			return { ...FAILURE, message: `Ripristino non riuscito. ${describeRequestError(outcome.error)}` };
		case 'storeUnavailable':
			return { ...FAILURE, message: describeStoreOutage(isOnline) };
		case 'suspended':
			return {
				icon: 'card',
				tone: 'warning',
				message: `Hai già un abbonamento, ma è sospeso. Riattivalo su ${STORE_NAME}.`,
				onPress: openManagementPage,
			};
		default:
			return null;
	}
}

/** Shows an `outcome` of usePurchaseFlow that the subscription's status does not show by itself. */
export default function PurchaseNotice({ outcome }) {
	const isOnline = useIsOnline();
	const openManagementPage = useManagementPage();
	const notice = buildNotice(outcome, { isOnline, openManagementPage });
	useAnnouncement(notice?.message);

	return notice && <NoticeBanner {...notice} />;
}
