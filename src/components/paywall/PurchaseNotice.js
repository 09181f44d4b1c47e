import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { STORE_NAME } from '../../utils/subscriptionMessages.js';
import NoticeBanner from '../ui/NoticeBanner.js';

const INFO = { icon: 'information-circle', tone: 'neutral' };
const FAILURE = { icon: 'alert-circle', tone: 'danger' };

const NOTICES = {
	cancelled: { ...INFO, message: 'Acquisto annullato. Nessun addebito.' },
	purchaseFailed: {
		...FAILURE,
		message: 'Acquisto non riuscito. Controlla il metodo di pagamento e riprova.',
	},
	storeUnavailable: {
		...FAILURE,
		message: `${STORE_NAME} non risponde. Controlla la connessione e riprova.`,
	},
	nothingToRestore: { ...INFO, message: `Nessun abbonamento attivo su questo account ${STORE_NAME}.` },
	restoreFailed: { ...FAILURE, message: 'Ripristino non riuscito. Controlla la connessione e riprova.' },
	restored: { icon: 'checkmark-circle', tone: 'success', message: 'Abbonamento ripristinato.' },
};

/** Shows the outcome that a `status` of usePurchaseFlow stands for, if it has one. */
export default function PurchaseNotice({ status }) {
	const notice = NOTICES[status];
	useAnnouncement(notice?.message);

	return notice ? <NoticeBanner {...notice} /> : null;
}
