import { buildSave } from '../../../src/domain/records/changes.js';
import { DAY_MS } from '../../../src/domain/time/units.js';
import { buildProfile } from '../../../test/support/recordBuilders.js';

const INDUSTRY = 'macchine per il packaging';
const LONG_INDUSTRY = 'Macchine automatiche per il confezionamento farmaceutico';
const TRIAL_BUTTON = 'Inizia la prova gratuita';

function setVerificationFault(app, fault) {
	return app.callService('transport', 'setFault', 'verifyEntitlement', fault);
}

async function emitTransaction(app, { remainingDayCount, ...subscription }) {
	const nowMs = await app.callService('clock', 'now');
	const expiresAt = new Date(nowMs + remainingDayCount * DAY_MS).toISOString();
	await app.callService('billing', 'emitTransaction', { ...subscription, expiresAt });
}

async function openPaywall(app, loginName = 'nonSubscriber') {
	await app.logIn(loginName, [
		buildSave('profiles', buildProfile({ industry: app.hasLongText ? LONG_INDUSTRY : INDUSTRY })),
	]);
	await app.pressText('Inizia una call');
	await app.waitForText('Annuale');
}

async function startTrial(app, purchaseOutcome) {
	await app.callService('billing', 'setPurchaseOutcome', purchaseOutcome);
	await app.pressText(TRIAL_BUTTON);
}

export async function capturePurchase(app) {
	await openPaywall(app);
	await app.captureScreenshot('paywall');

	await startTrial(app, 'cancelled');
	await app.captureScreenshot('paywall-cancelled');

	await startTrial(app, 'failed');
	await app.captureScreenshot('paywall-error');

	await startTrial(app, 'suspended');
	await app.captureScreenshot('paywall-suspended');

	await startTrial(app, 'pending');
	await app.captureScreenshot('paywall-pending');

	await app.pressText('Torna ai piani');
	await setVerificationFault(app, { code: 'unavailable' });
	await startTrial(app, 'purchased');
	await app.captureScreenshot('paywall-verifying');

	await app.advanceClock(30_000);
	await app.waitForText('Riprova');
	await app.captureScreenshot('paywall-verification-slow');
}

export async function capturePendingPayment(app) {
	await openPaywall(app);
	await startTrial(app, 'pending');
	await app.pressText('Vai alla Home');
	await app.captureScreenshot('home-payment-pending');

	await app.pressText(/^Il pagamento è in attesa/);
	await app.captureScreenshot('settings-subscription-pending');

	await app.pressText('Indietro');
	await app.callService('billing', 'completePendingPurchase');
	await app.waitForText('La prova gratuita è iniziata');
	await app.captureScreenshot('purchase-confirmed');
}

export async function capturePaymentIssue(app) {
	await app.logIn('nonSubscriber');
	await emitTransaction(app, { plan: 'monthly', remainingDayCount: 5, hasPaymentIssue: true });
	await app.pressText(/^Rinnovo non riuscito/);
	await app.captureScreenshot('settings-subscription-grace-period');

	await emitTransaction(app, { plan: 'monthly', remainingDayCount: -1, hasPaymentIssue: true });
	await app.waitForText('Sospeso');
	await app.captureScreenshot('settings-subscription-on-hold');

	await app.pressText('Indietro');
	await app.captureScreenshot('home-payment-issue');

	await app.pressText('Inizia una call');
	await app.captureScreenshot('paywall-on-hold');
}

export async function captureRestore(app) {
	await openPaywall(app, 'expiredSubscriber');
	await app.captureScreenshot('paywall-no-trial');

	await app.pressText('Ripristina acquisti');
	await app.waitForText(/^Nessun abbonamento attivo/);
	await app.captureScreenshot('paywall-nothing-to-restore');

	await setVerificationFault(app, {
		code: 'failed-precondition',
		details: { reason: 'subscriptionBoundElsewhere' },
	});
	await app.pressText('Ripristina acquisti');
	await app.captureScreenshot('paywall-transfer');
}

export async function captureStoreOutage(app) {
	await app.logIn('nonSubscriber');
	await app.callService('billing', 'setStoreAvailable', false);
	await app.pressText('Inizia una call');
	await app.waitForText('Lo store non è disponibile');
	await app.captureScreenshot('paywall-store-unavailable');

	await app.callService('billing', 'setOffersDelay', 15_000);
	await app.pressText('Riprova');
	await app.captureScreenshot('paywall-loading');
}

export async function captureSubscription(app) {
	await app.logIn('newSubscriber');
	await app.advanceClock(6 * DAY_MS);
	await app.waitForText(/^La prova gratuita finisce/);
	await app.captureScreenshot('home-trial-ending');

	await app.pressText(/^La prova gratuita finisce/);
	await app.waitForText('Prova gratuita');
	await app.captureScreenshot('settings-subscription');

	await setVerificationFault(app, { code: 'unavailable' });
	await app.advanceClock(2 * DAY_MS);
	await app.captureScreenshot('settings-subscription-unverified');

	await setVerificationFault(app, { delayMs: 20_000 });
	await app.pressText('Indietro');
	await app.pressText('Inizia una call');
	await app.captureScreenshot('entitlement-checking');
}

export async function captureExpiredSubscription(app) {
	await app.logIn('expiredSubscriber');
	await app.pressText('Impostazioni');
	await app.pressText('Abbonamento');
	await app.captureScreenshot('settings-subscription-expired');
}
