import { screen } from '@testing-library/react-native';
import { advanceTime, pressText, triggerEvent } from '../support/interactions.js';
import { createSignedInServices, relaunchApp } from '../support/renderApp.js';
import {
	bindSubscriptionElsewhere,
	EXPIRED_SUBSCRIPTION,
	MONTHLY_SUBSCRIPTION,
	openPaywall,
	OTHER_UID,
} from '../support/subscriptionSteps.js';

const TRIAL_BUTTON = 'Inizia la prova gratuita';
const RESTORE_BUTTON = 'Ripristina acquisti';

async function expectUnlockedHome() {
	await pressText('Inizia una call');
	expect(screen.getByText('Genera per me')).toBeOnTheScreen();
}

async function startTrial({ purchaseOutcome = 'purchased', verificationFault = null }) {
	const services = await openPaywall();
	services.billing.setPurchaseOutcome(purchaseOutcome);
	services.transport.setFault('verifyEntitlement', verificationFault);
	await pressText(TRIAL_BUTTON);
	return services;
}

async function openPaywallBoundElsewhere(subscription) {
	const services = await createSignedInServices({ subscription: null });
	await bindSubscriptionElsewhere(services, subscription);
	return openPaywall(services);
}

describe('Paywall offers', () => {
	it('discloses the trial, the billed amount, the first charge and the renewal', async () => {
		await openPaywall();

		expect(screen.getByText('7 giorni gratis, poi 99,99 € all’anno')).toBeOnTheScreen();
		expect(screen.getByText(/^Primo addebito il 15 gennaio\. Si rinnova in automatico/)).toBeOnTheScreen();
	});

	it('first tells a subscriber on a new phone about the existing subscription', async () => {
		await openPaywallBoundElsewhere();

		expect(screen.getByText('L’abbonamento è su un altro account')).toBeOnTheScreen();
	});

	it('shows the annual plan with its saving and its price per month', async () => {
		await openPaywall();

		expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Annuale−44%8,33 € al mese/);
	});

	it('discloses the price of the selected plan', async () => {
		await openPaywall();

		await pressText('Mensile');

		expect(screen.getByText('7 giorni gratis, poi 14,99 € al mese')).toBeOnTheScreen();
	});

	it('links to the terms and the privacy policy', async () => {
		await openPaywall();

		expect(screen.getByRole('link', { name: 'Termini' })).toBeOnTheScreen();
		expect(screen.getByRole('link', { name: 'Privacy' })).toBeOnTheScreen();
	});

	it('mentions no trial to a former subscriber', async () => {
		await openPaywall(await createSignedInServices({ subscription: EXPIRED_SUBSCRIPTION }));

		expect(screen.getByText(/^Primo addebito oggi\./)).toBeOnTheScreen();
		expect(screen.queryByText(/gratis|prova/i)).toBeNull();
	});

	it('shows a loading state while the offers are pending', async () => {
		const services = await createSignedInServices({ subscription: null });
		services.billing.setOffersDelay(60_000);
		await openPaywall(services);

		await advanceTime(19_999);

		expect(screen.getByText(/^Carichiamo i prezzi/)).toBeOnTheScreen();
	});

	it('reports an unavailable store when the offers take 20 s', async () => {
		const services = await createSignedInServices({ subscription: null });
		services.billing.setOffersDelay(60_000);
		await openPaywall(services);

		await advanceTime(20_000);

		expect(screen.getByText('Lo store non è disponibile')).toBeOnTheScreen();
	});

	it('loads the offers again after a store outage', async () => {
		const services = await createSignedInServices({ subscription: null });
		services.billing.setStoreAvailable(false);
		await openPaywall(services);
		services.billing.setStoreAvailable(true);

		await pressText('Riprova');

		expect(screen.getByText(TRIAL_BUTTON)).toBeOnTheScreen();
	});

	it('closes to Home', async () => {
		await openPaywall();

		await pressText('Chiudi');

		expect(screen.getByText('Allenamenti rapidi')).toBeOnTheScreen();
	});
});

describe('Paywall purchase', () => {
	it('buys the selected plan', async () => {
		const { billing } = await openPaywall();
		jest.spyOn(billing, 'purchase');

		await pressText('Mensile');
		await pressText(TRIAL_BUTTON);

		expect(billing.purchase).toHaveBeenCalledWith('monthly');
	});

	it('buys once when the button is pressed twice', async () => {
		const { billing } = await startTrial({ purchaseOutcome: 'delayed' });

		await pressText(TRIAL_BUTTON);
		await advanceTime(10_000);

		expect(billing.getPurchaseCount()).toBe(1);
	});

	it.each([
		['cancelled', /^Acquisto annullato/],
		['failed', /^Acquisto non riuscito/],
	])('explains a %s purchase and allows another attempt', async (purchaseOutcome, expectedMessage) => {
		await startTrial({ purchaseOutcome });

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(screen.getByLabelText(TRIAL_BUTTON)).toBeEnabled();
	});

	it('shows a pending payment without a spinner', async () => {
		await startTrial({ purchaseOutcome: 'pending' });

		expect(screen.getByText('Pagamento in attesa')).toBeOnTheScreen();
		expect(screen.queryByRole('progressbar')).toBeNull();
	});

	it('unlocks when a pending payment completes', async () => {
		const { billing } = await startTrial({ purchaseOutcome: 'pending' });

		await triggerEvent(billing.completePendingPurchase);

		await expectUnlockedHome();
	});

	it('moves a subscription that is bound to another uid', async () => {
		await openPaywallBoundElsewhere(EXPIRED_SUBSCRIPTION);
		await pressText('Annulla');

		await pressText('Abbonati');

		await expectUnlockedHome();
	});
});

describe('Paywall verification', () => {
	it.each([
		[29_999, 'Attiviamo il tuo abbonamento'],
		[30_000, 'Riprova'],
	])('after %d ms without a response shows "%s"', async (elapsedMs, expectedText) => {
		await startTrial({ verificationFault: { delayMs: 120_000 } });

		await advanceTime(elapsedMs);

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('retries a failed verification without buying again', async () => {
		const { billing, transport } = await startTrial({ verificationFault: { code: 'unavailable' } });
		await advanceTime(30_000);
		transport.setFault('verifyEntitlement', null);

		await pressText('Riprova');

		await expectUnlockedHome();
		expect(billing.getPurchaseCount()).toBe(1);
	});

	it('completes at the next launch without buying again', async () => {
		const services = await startTrial({ verificationFault: { delayMs: 120_000 } });
		services.transport.setFault('verifyEntitlement', null);

		await relaunchApp(services);

		await expectUnlockedHome();
		expect(services.billing.getPurchaseCount()).toBe(1);
	});

	it('does not offer the plans again while a paid purchase is unverified', async () => {
		await relaunchApp(await startTrial({ verificationFault: { code: 'unavailable' } }));

		await pressText('Inizia una call');

		expect(screen.getByText('Collegati per verificare')).toBeOnTheScreen();
	});
});

describe('Paywall restore', () => {
	it('unlocks with the subscription of the store account', async () => {
		const { billing } = await openPaywall();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);

		await pressText(RESTORE_BUTTON);

		await expectUnlockedHome();
	});

	it('says that there is nothing to restore', async () => {
		await openPaywall();

		await pressText(RESTORE_BUTTON);

		expect(screen.getByText(/^Nessun abbonamento attivo/)).toBeOnTheScreen();
	});

	it('reports a server failure as a failure', async () => {
		const { transport } = await openPaywall();
		transport.setFault('verifyEntitlement', { code: 'unavailable' });

		await pressText(RESTORE_BUTTON);

		expect(screen.getByText(/^Ripristino non riuscito/)).toBeOnTheScreen();
	});

	it('reports a store outage', async () => {
		const { billing } = await openPaywall();
		billing.setStoreAvailable(false);

		await pressText(RESTORE_BUTTON);

		expect(screen.getByText(/^(App Store|Google Play) non risponde/)).toBeOnTheScreen();
	});

	it('offers the recovery code without moving a subscription that is bound to another uid', async () => {
		const { backend } = await openPaywallBoundElsewhere();
		await pressText('Annulla');
		await pressText(RESTORE_BUTTON);

		await pressText('Usa il codice di recupero');

		expect(screen.getByLabelText('Codice di recupero')).toBeOnTheScreen();
		expect(await backend.database.getDocument(`entitlements/${OTHER_UID}`)).toMatchObject({ active: true });
	});

	it('moves the subscription after the user confirms', async () => {
		await openPaywallBoundElsewhere();
		await pressText('Annulla');
		await pressText(RESTORE_BUTTON);

		await pressText('Sposta qui l’abbonamento');

		await expectUnlockedHome();
	});
});
