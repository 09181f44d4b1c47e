import { useEntitlement } from '../../context/EntitlementContext.js';
import { usePlanTerms } from '../../hooks/paywall/usePlanTerms.js';
import {
	describeActivationDelay,
	describeExpiry,
	describeSubscriptionStatus,
	describeVerificationError,
	PLAN_NAMES,
	STORE_NAME,
} from '../../utils/subscriptionMessages.js';
import AppIcon from '../ui/AppIcon.js';
import HeroCard from '../ui/HeroCard.js';

function buildCardContent(subscription, planTerms) {
	const { status, entitlement } = subscription;
	switch (status) {
		case 'trial':
			return { icon: 'checkmark-circle', title: 'Prova gratuita', description: planTerms };
		case 'active':
			return {
				icon: 'checkmark-circle',
				title: `Piano ${PLAN_NAMES[entitlement.plan].toLowerCase()}`,
				description: planTerms,
			};
		case 'gracePeriod':
			return {
				icon: 'card',
				title: 'Rinnovo non riuscito',
				description: `Aggiorna il metodo di pagamento su ${STORE_NAME}: le call restano sbloccate ${describeExpiry(entitlement)}.`,
			};
		case 'onHold':
			return {
				icon: 'card',
				title: 'Pagamento non riuscito',
				description: `Aggiorna il metodo di pagamento su ${STORE_NAME} e l’abbonamento riparte da solo.`,
			};
		case 'activating':
			return {
				icon: 'time',
				title: 'Manca solo la verifica',
				description: describeActivationDelay(subscription),
			};
		case 'paymentPending':
			return {
				icon: 'hourglass',
				title: 'Pagamento da confermare',
				description: `Appena ${STORE_NAME} lo conferma, le call si sbloccano da sole.`,
			};
		case 'unverified':
			return {
				icon: 'help-circle',
				title: 'Serve un controllo',
				description: describeVerificationError(subscription),
			};
		case 'boundElsewhere':
			return {
				icon: 'swap-horizontal',
				title: 'È su un altro account',
				description: 'Puoi tornare in quell’account o spostare qui l’abbonamento.',
			};
		case 'expired':
			return {
				icon: 'lock-closed',
				title: 'Riparti quando vuoi',
				description: 'Le tue call, i ripassi e i progressi sono ancora qui.',
			};
		default:
			return {
				icon: 'lock-closed',
				title: 'Nessun abbonamento',
				description: 'Allenamenti rapidi e progressi sono sempre gratuiti.',
			};
	}
}

export default function SubscriptionCard() {
	const { subscription, accessStatus } = useEntitlement();
	const { icon, title, description } = buildCardContent(subscription, usePlanTerms());

	return (
		<HeroCard
			caption={describeSubscriptionStatus(subscription)}
			title={title}
			description={description}
			isActive={accessStatus === 'granted'}
			renderIllustration={(color) => <AppIcon name={icon} size={56} color={color} />}
		/>
	);
}
