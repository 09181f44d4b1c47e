import { Platform } from 'react-native';
import { calculateMonthlyPrice } from '../domain/access/pricing.js';
import { isInTrial } from '../domain/access/trial.js';
import { countDaysBetween, getLocalDate } from '../domain/time/localDate.js';
import { describeRequestError } from './errorMessages.js';
import { formatLongDate, prefixArticle } from './formatDate.js';
import { formatCount } from './formatNumber.js';
import { capitalizeText } from './formatText.js';

export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'App Store';
export const PLAN_NAMES = { annual: 'Annuale', monthly: 'Mensile' };
export const BILLING_PERIODS = { annual: 'all’anno', monthly: 'al mese' };

const UPCOMING_DAY_NAMES = ['oggi', 'domani'];
const STATUS_LABELS = {
	trial: 'In prova',
	active: 'Attivo',
	gracePeriod: 'Da pagare',
	activating: 'In attivazione',
	unverified: 'Da verificare',
	paymentPending: 'In attesa',
	onHold: 'Sospeso',
	boundElsewhere: 'Da recuperare',
	expired: 'Scaduto',
	none: 'Non attivo',
};

/** "oggi", "domani" or "il 15 gennaio" */
function describeUpcomingDay(localDate, today) {
	return (
		UPCOMING_DAY_NAMES[countDaysBetween(today, localDate)] ?? prefixArticle('il', formatLongDate(localDate))
	);
}

/** The label of Settings' row and of the subscription screen. */
export function describeSubscriptionStatus({ status }) {
	return STATUS_LABELS[status];
}

/** `verificationError` is null when no verification has run, as after a launch with no network. */
export function describeVerificationError({ verificationError }) {
	return verificationError ? describeRequestError(verificationError) : 'Serve la rete per un attimo.';
}

export function describeStoreOutage(isOnline) {
	return `${STORE_NAME} non risponde. ${isOnline ? 'Riprova tra poco.' : 'Sei offline: riprova quando torna la rete.'}`;
}

export function describeActivationDelay({ verificationError }) {
	const causeText = verificationError
		? describeRequestError(verificationError)
		: `Aspettiamo la conferma di ${STORE_NAME}.`;
	return `Il tuo acquisto è al sicuro e non lo paghi due volte. ${causeText}`;
}

/** "La prova gratuita finisce domani" */
export function describeTrialEnd({ expiresAt }, today) {
	return `La prova gratuita finisce ${describeUpcomingDay(getLocalDate(expiresAt), today)}`;
}

/** "7 giorni", with a no-break space */
function describeTrialLength({ trialDays }) {
	return formatCount(trialDays, 'giorno', 'giorni').replace(' ', '\u00A0');
}

/** "8,33 € al mese" */
export function describeMonthlyPrice(offer) {
	const priceFormat = new Intl.NumberFormat('it-IT', { style: 'currency', currency: offer.currencyCode });
	return `${priceFormat.format(calculateMonthlyPrice(offer))} ${BILLING_PERIODS.monthly}`;
}

function describeBilledPrice({ displayPrice, planId }) {
	return `${displayPrice} ${BILLING_PERIODS[planId]}`;
}

/** "7 giorni gratis, poi 99,99 € all’anno" or "99,99 € all’anno, da oggi" */
export function describeCharge(offer) {
	const priceText = describeBilledPrice(offer);
	return offer.trialDays > 0
		? `${describeTrialLength(offer)} gratis, poi ${priceText}`
		: `${priceText}, da oggi`;
}

/** "fino al 15 gennaio 2027" */
export function describeExpiry({ expiresAt }) {
	const expiryDate = getLocalDate(expiresAt);
	const [year] = expiryDate.split('-');
	return `fino ${prefixArticle('al', formatLongDate(expiryDate))} ${year}`;
}

function describeTrialRenewal({ willRenew, billingPlan }, billedOffer) {
	if (willRenew === null) {
		return 'Poi parte l’abbonamento, se non hai disdetto.';
	}
	if (!willRenew) {
		return 'Hai disdetto: non ci sarà nessun addebito.';
	}
	const priceText = billedOffer ? ` a ${describeBilledPrice(billedOffer)}` : '';
	return `Poi parte il piano ${PLAN_NAMES[billingPlan].toLowerCase()}${priceText}, se non disdici.`;
}

// It names no price, because a subscriber can pay an older one than the store now lists.
function describePaidRenewal({ willRenew, plan, billingPlan }) {
	if (willRenew === null) {
		return 'Poi si rinnova in automatico, se non hai disdetto.';
	}
	if (!willRenew) {
		return 'Hai disdetto: non si rinnova.';
	}
	return billingPlan === plan
		? 'Poi si rinnova in automatico.'
		: `Poi passi al piano ${PLAN_NAMES[billingPlan].toLowerCase()}.`;
}

/** "Fino al 15 gennaio 2027. Poi parte il piano annuale a 99,99 € all’anno, se non disdici." `billedOffer` is optional. */
export function describePlanTerms(entitlement, billedOffer) {
	const renewalText = isInTrial(entitlement)
		? describeTrialRenewal(entitlement, billedOffer)
		: describePaidRenewal(entitlement);
	return `${capitalizeText(describeExpiry(entitlement))}. ${renewalText}`;
}
