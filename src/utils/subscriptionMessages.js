import { Platform } from 'react-native';
import { calculateMonthlyPrice } from '../domain/access/pricing.js';
import { getTrialDates, isInTrial } from '../domain/access/trial.js';
import { countDaysBetween, getLocalDate } from '../domain/time/localDate.js';
import { formatLongDate, formatShortDate, prefixArticle } from './formatDate.js';
import { formatCount } from './formatNumber.js';

export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'App Store';
export const PLAN_NAMES = { annual: 'Annuale', monthly: 'Mensile' };
export const BILLING_PERIODS = { annual: 'all’anno', monthly: 'al mese' };

const UPCOMING_DAY_NAMES = ['oggi', 'domani'];

/** "oggi", "domani" or "il 15 gennaio" */
function describeUpcomingDay(localDate, today) {
	return (
		UPCOMING_DAY_NAMES[countDaysBetween(today, localDate)] ?? prefixArticle('il', formatLongDate(localDate))
	);
}

/** "Prova fino al 15 gen". `entitlement` is null until it is verified. */
export function describeSubscription(entitlement) {
	if (!entitlement) {
		return 'Da verificare';
	}
	if (!entitlement.active) {
		return 'Non attivo';
	}
	if (isInTrial(entitlement)) {
		return `Prova fino ${prefixArticle('al', formatShortDate(getLocalDate(entitlement.expiresAt)))}`;
	}
	return PLAN_NAMES[entitlement.plan];
}

/** "La prova gratuita finisce domani" */
export function describeTrialEnd({ expiresAt }, today) {
	return `La prova gratuita finisce ${describeUpcomingDay(getLocalDate(expiresAt), today)}`;
}

/** "7 giorni", with a no-break space */
export function describeTrialLength({ trialDays }) {
	return formatCount(trialDays, 'giorno', 'giorni').replace(' ', '\u00A0');
}

/** "8,33 € al mese" */
export function describeMonthlyPrice(offer) {
	const priceFormat = new Intl.NumberFormat('it-IT', { style: 'currency', currency: offer.currencyCode });
	return `${priceFormat.format(calculateMonthlyPrice(offer))} ${BILLING_PERIODS.monthly}`;
}

/** "7 giorni gratis, poi 99,99 € all’anno" */
export function describeCharge(offer) {
	const priceText = `${offer.displayPrice} ${BILLING_PERIODS[offer.planId]}`;
	return offer.trialDays > 0 ? `${describeTrialLength(offer)} gratis, poi ${priceText}` : priceText;
}

/** The disclosure that both stores require beside the purchase button. */
export function describeRenewalTerms({ trialDays }, today) {
	const { firstChargeDate } = getTrialDates(today, trialDays);
	return [
		`Primo addebito ${describeUpcomingDay(firstChargeDate, today)}.`,
		`Si rinnova in automatico finché non disdici su ${STORE_NAME}, almeno 24 ore prima del rinnovo.`,
		'L’abbonamento serve per call, debrief e ripassi.',
	].join(' ');
}
