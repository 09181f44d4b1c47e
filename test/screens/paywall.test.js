import { screen } from '@testing-library/react-native';
import { deleteAllData, openSettingsItem } from '../support/accountSteps.js';
import { createPendingPromise } from '../support/faults.js';
import { advanceTime, pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { createSignedInServices, relaunchApp, renderSignedInApp } from '../support/renderApp.js';
import {
	bindSubscriptionElsewhere,
	EXPIRED_SUBSCRIPTION,
	MONTHLY_SUBSCRIPTION,
	openPaywall,
	OTHER_UID,
} from '../support/subscriptionSteps.js';

const TRIAL_BUTTON = 'Inizia la prova gratuita';
const TRIAL_CONFIRMATION = 'La prova gratuita è iniziata';
const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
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
		expect(screen.getByText('15 gen')).toBeOnTheScreen();
		expect(screen.getByText(/Si rinnova in automatico finché non disdici/)).toBeOnTheScreen();
	});

	it('names the call type and the industry of the profile', async () => {
		const profile = buildProfile({ industry: 'macchine per il packaging', focusTypes: ['pitch'] });

		await openPaywall(await createSignedInServices({ subscription: null, records: { profiles: [profile] } }));

		expect(screen.getByText('Prepara il tuo prossimo pitch')).toBeOnTheScreen();
		expect(screen.getByText('macchine per il packaging')).toBeOnTheScreen();
	});

	it('has a general title without a profile', async () => {
		await renderSignedInApp({ subscription: null });
		await deleteAllData();

		await pressText('Inizia una call');

		expect(screen.getByText('Prepara la tua prossima call in inglese')).toBeOnTheScreen();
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

		expect(screen.getByText('99,99 € all’anno, da oggi')).toBeOnTheScreen();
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

	it('confirms a trial on Home with its plan and price', async () => {
		await openPaywall();
		await pressText('Mensile');

		await pressText(TRIAL_BUTTON);

		expect(screen.getByText(TRIAL_CONFIRMATION)).toBeOnTheScreen();
		expect(
			screen.getByText(
				'Fino al 15 gennaio 2027. Poi parte il piano mensile a 14,99 € al mese, se non disdici.'
			)
		).toBeOnTheScreen();
	});

	it('removes the confirmation once the user has left Home', async () => {
		await startTrial({});

		await pressText('Impostazioni');
		await pressText('Home');

		expect(screen.queryByText(TRIAL_CONFIRMATION)).toBeNull();
	});

	it('leads the owner of a suspended subscription to the store', async () => {
		const { linking } = await startTrial({ purchaseOutcome: 'suspended' });

		await pressText(/^Hai già un abbonamento, ma è sospeso/);

		expect(linking.openURL).toHaveBeenCalledWith(MANAGEMENT_URL);
	});

	it('moves a subscription that is bound to another uid', async () => {
		await openPaywallBoundElsewhere(EXPIRED_SUBSCRIPTION);
		await pressText('Annulla');

		await pressText('Abbonati');

		await expectUnlockedHome();
	});
});

describe('A pending payment', () => {
	it('shows no spinner', async () => {
		await startTrial({ purchaseOutcome: 'pending' });

		expect(screen.getByText('Pagamento in attesa')).toBeOnTheScreen();
		expect(screen.queryByRole('progressbar')).toBeNull();
	});

	it('unlocks calls when it completes', async () => {
		const { billing } = await startTrial({ purchaseOutcome: 'pending' });

		await triggerEvent(billing.completePendingPurchase);

		await expectUnlockedHome();
	});

	it('lets the user return to the plans', async () => {
		await startTrial({ purchaseOutcome: 'pending' });

		await pressText('Torna ai piani');

		expect(screen.getByLabelText(TRIAL_BUTTON)).toBeEnabled();
	});

	describe('after a relaunch', () => {
		let services;

		beforeEach(async () => {
			services = await startTrial({ purchaseOutcome: 'pending' });
			await relaunchApp(services);
		});

		it('is shown on Home', () => {
			expect(screen.getByText('Il pagamento è in attesa di conferma')).toBeOnTheScreen();
		});

		it('is shown on the Paywall', async () => {
			await pressText('Inizia una call');

			expect(screen.getByText('Pagamento in attesa')).toBeOnTheScreen();
		});

		it('is shown on the subscription screen', async () => {
			await openSettingsItem('Abbonamento');

			expect(screen.getByText('Pagamento da confermare')).toBeOnTheScreen();
		});

		it('does not lead to the plans when it completes during a failed verification', async () => {
			services.transport.setFault('verifyEntitlement', { code: 'unavailable' });
			await triggerEvent(services.billing.completePendingPurchase);

			await pressText('Inizia una call');

			expect(screen.getByText('Attiviamo il tuo abbonamento')).toBeOnTheScreen();
		});
	});
});

describe('Paywall with a subscription on hold', () => {
	let services;

	beforeEach(async () => {
		const subscription = { ...EXPIRED_SUBSCRIPTION, hasPaymentIssue: true };
		services = await openPaywall(await createSignedInServices({ subscription }));
	});

	it('offers no plan', () => {
		expect(screen.queryAllByRole('radio')).toEqual([]);
	});

	it('leads to the payment method', async () => {
		await pressText('Aggiorna il pagamento');

		expect(services.linking.openURL).toHaveBeenCalledWith(MANAGEMENT_URL);
	});

	it('unlocks calls when the user returns after paying', async () => {
		await services.billing.setSubscription(MONTHLY_SUBSCRIPTION);

		await setAppState(services.appState, 'active');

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

		expect(screen.getByText('Attiviamo il tuo abbonamento')).toBeOnTheScreen();
	});
});

describe('Paywall restore', () => {
	it('unlocks with the subscription of the store account', async () => {
		const { billing } = await openPaywall();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);

		await pressText(RESTORE_BUTTON);

		await expectUnlockedHome();
	});

	it('is confirmed on Home', async () => {
		const { billing } = await openPaywall();
		await billing.setSubscription(MONTHLY_SUBSCRIPTION);

		await pressText(RESTORE_BUTTON);

		expect(screen.getByText('Abbonamento ripristinato')).toBeOnTheScreen();
	});

	it('reports a store that does not respond within 60 s', async () => {
		const { billing } = await openPaywall();
		jest.spyOn(billing, 'restore').mockReturnValue(createPendingPromise());
		await pressText(RESTORE_BUTTON);

		await advanceTime(60_000);

		expect(screen.getByText(/^(App Store|Google Play) non risponde/)).toBeOnTheScreen();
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
