import { getLocalDate } from '../domain/time/localDate.js';
import { formatShortDate, prefixArticle } from './formatDate.js';

const PLAN_NAMES = { annual: 'Annuale', monthly: 'Mensile' };

/** "Prova fino al 15 gen". `entitlement` is null until the first verification. */
export function describeSubscription(entitlement) {
	if (!entitlement) {
		return 'Da verificare';
	}
	if (!entitlement.active) {
		return 'Non attivo';
	}
	if (entitlement.plan === 'trial') {
		return `Prova fino ${prefixArticle('al', formatShortDate(getLocalDate(entitlement.expiresAt)))}`;
	}
	return PLAN_NAMES[entitlement.plan];
}
