import { isInTrial } from '../../domain/access/trial.js';
import { getLocalDate } from '../../domain/time/localDate.js';
import { formatLongDate, prefixArticle } from '../../utils/formatDate.js';
import { PLAN_NAMES } from '../../utils/subscriptionMessages.js';
import AppIcon from '../ui/AppIcon.js';
import HeroCard from '../ui/HeroCard.js';

const STATUS_LABELS = {
	granted: { icon: 'checkmark-circle', label: 'Attivo' },
	inactive: { icon: 'lock-closed', label: 'Non attivo' },
	unverified: { icon: 'help-circle', label: 'Da verificare' },
};

/** "Fino al 15 gennaio 2027." */
function describeValidity({ expiresAt }) {
	const dayText = prefixArticle('al', formatLongDate(getLocalDate(expiresAt)));
	return `Fino ${dayText} ${new Date(expiresAt).getFullYear()}.`;
}

function describeActivePlan(entitlement) {
	const validity = describeValidity(entitlement);
	return isInTrial(entitlement)
		? { title: 'Prova gratuita', description: `${validity} Poi parte l’abbonamento, se non hai disdetto.` }
		: {
				title: `Piano ${PLAN_NAMES[entitlement.plan].toLowerCase()}`,
				description: `${validity} Poi si rinnova in automatico, se non hai disdetto.`,
			};
}

function describeInactivePlan(entitlement) {
	if (entitlement.isBoundElsewhere) {
		return { title: 'È su un altro account', description: 'Tocca «Ripristina acquisti» per usarlo qui.' };
	}
	if (entitlement.expiresAt) {
		return {
			title: 'Abbonamento scaduto',
			description: 'Le tue call, i ripassi e i progressi sono ancora qui.',
		};
	}
	return { title: 'Nessun abbonamento', description: 'Allenamenti rapidi e progressi sono sempre gratuiti.' };
}

function describePlan(entitlement, accessStatus) {
	if (accessStatus === 'unverified') {
		return { title: 'Serve un controllo', description: 'Basta un attimo di connessione.' };
	}
	return entitlement.active ? describeActivePlan(entitlement) : describeInactivePlan(entitlement);
}

export default function SubscriptionCard({ entitlement, accessStatus }) {
	const { icon, label } = STATUS_LABELS[accessStatus];

	return (
		<HeroCard
			caption={label}
			{...describePlan(entitlement, accessStatus)}
			isActive={accessStatus === 'granted'}
			renderIllustration={(color) => <AppIcon name={icon} size={56} color={color} />}
		/>
	);
}
