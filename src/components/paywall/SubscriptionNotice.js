import { useNavigation } from '@react-navigation/native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { isTrialEnding } from '../../domain/access/trial.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { usePlanTerms } from '../../hooks/paywall/usePlanTerms.js';
import { useClockValue, useToday } from '../../hooks/useClockValue.js';
import { describeTrialEnd } from '../../utils/subscriptionMessages.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import PurchaseConfirmation from './PurchaseConfirmation.js';

const NOTICES_BY_STATUS = {
	activating: { icon: 'time', tone: 'accent', message: 'Acquisto ricevuto: manca solo la verifica' },
	paymentPending: { icon: 'hourglass', tone: 'warning', message: 'Il pagamento è in attesa di conferma' },
	gracePeriod: {
		icon: 'card',
		tone: 'warning',
		message: 'Rinnovo non riuscito: aggiorna il metodo di pagamento',
	},
	onHold: { icon: 'card', tone: 'danger', message: 'Abbonamento sospeso: aggiorna il metodo di pagamento' },
};

function buildTrialEndNotice(entitlement, today) {
	const message = describeTrialEnd(entitlement, today);
	return entitlement.willRenew === false
		? { icon: 'information-circle', tone: 'accent', message: `${message}, senza addebiti` }
		: { icon: 'notifications', tone: 'warning', message };
}

function ConfirmationWithTerms() {
	const planTerms = usePlanTerms();

	return <PurchaseConfirmation description={planTerms} />;
}

/** Home's notice about the subscription: a purchase and its confirmation, a payment issue or the trial's end. */
export default function SubscriptionNotice() {
	const navigation = useNavigation();
	const { status, entitlement, confirmation } = useEntitlement().subscription;
	const today = useToday();
	const isEnding = useClockValue((nowMs) => isTrialEnding(entitlement, nowMs), MINUTE_MS);

	if (confirmation) {
		return <ConfirmationWithTerms />;
	}
	const notice = NOTICES_BY_STATUS[status] ?? (isEnding ? buildTrialEndNotice(entitlement, today) : null);
	return notice && <NoticeBanner {...notice} onPress={() => navigation.navigate('Subscription')} />;
}
