import { screen } from '@testing-library/react-native';
import { upgradeRecord } from '../../src/domain/records/formatUpgrade.js';
import { openSettingsItem } from '../support/accountSteps.js';
import { advanceTime, pressText, setAppState, triggerEvent, waitUntil } from '../support/interactions.js';
import { createSignedInServices, renderApp, renderSignedInApp } from '../support/renderApp.js';
import {
	bindSubscriptionElsewhere,
	EXPIRED_SUBSCRIPTION,
	MONTHLY_SUBSCRIPTION,
	openPaywall,
} from '../support/subscriptionSteps.js';

const TRIAL_SUBSCRIPTION = { plan: 'trial', expiresAt: '2027-01-15T09:00:00.000Z' };
const PICKER_BUTTON = 'Genera per me';
const UNVERIFIED_TITLE = 'Collegati per verificare';

/** The cached entitlement was verified at 2027-01-08T09:00:00.000Z. */
async function launchAppAt(launchTime, { verificationFault = null, ...accountOptions }) {
	const services = await createSignedInServices(accountOptions);
	services.transport.setFault('verifyEntitlement', verificationFault);
	jest.setSystemTime(new Date(launchTime));
	await renderApp(services);
	return services;
}

describe('Entitlement gate', () => {
	it('does not ask for a connection when our server fails the check', async () => {
		await launchAppAt('2027-01-10T09:00:00.000Z', { verificationFault: { code: 'unavailable' } });

		await pressText('Inizia una call');

		expect(screen.getByText('Verifica non riuscita')).toBeOnTheScreen();
	});

	it.each([
		['exactly 24 h old', PICKER_BUTTON, '2027-01-09T09:00:00.000Z'],
		['older than 24 h', UNVERIFIED_TITLE, '2027-01-09T09:00:00.001Z'],
		['dated in the future', UNVERIFIED_TITLE, '2027-01-08T08:00:00.000Z'],
	])('after a failed check with a cache %s shows "%s"', async (description, expectedText, launchTime) => {
		await launchAppAt(launchTime, { verificationFault: { code: 'internal' } });

		await pressText('Inizia una call');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('starts its own check when the cache is stale', async () => {
		const { transport } = await launchAppAt('2027-01-10', { verificationFault: { code: 'unavailable' } });
		transport.setFault('verifyEntitlement', null);

		await pressText('Inizia una call');

		expect(screen.getByText(PICKER_BUTTON)).toBeOnTheScreen();
	});

	it('shows a loading state during a slow check', async () => {
		await launchAppAt('2027-01-10', { verificationFault: { delayMs: 3000 } });

		await pressText('Inizia una call');

		expect(screen.getByText('Controlliamo il tuo abbonamento')).toBeOnTheScreen();
	});

	it('opens when a slow check succeeds', async () => {
		await launchAppAt('2027-01-10', { verificationFault: { delayMs: 3000 } });
		await pressText('Inizia una call');

		await advanceTime(3000);

		expect(screen.getByText(PICKER_BUTTON)).toBeOnTheScreen();
	});

	it('opens when the network returns during a stalled check', async () => {
		const { network, transport } = await launchAppAt('2027-01-10', {
			verificationFault: { delayMs: 120_000 },
		});
		await pressText('Inizia una call');
		transport.setFault('verifyEntitlement', null);

		await triggerEvent(() => network.setOnline(false));
		await triggerEvent(() => network.setOnline(true));

		expect(screen.getByText(PICKER_BUTTON)).toBeOnTheScreen();
	});

	it('opens after a successful retry', async () => {
		const { transport } = await launchAppAt('2027-01-10', { verificationFault: { code: 'unavailable' } });
		await pressText('Inizia una call');
		transport.setFault('verifyEntitlement', null);

		await pressText('Riprova');

		expect(screen.getByText(PICKER_BUTTON)).toBeOnTheScreen();
	});

	it('opens the Paywall when an inactive answer replaces a fresh cache', async () => {
		const services = await createSignedInServices();
		await services.billing.setSubscription(EXPIRED_SUBSCRIPTION);

		await openPaywall(services);

		expect(screen.getByText('Abbonati')).toBeOnTheScreen();
	});

	it('opens the Paywall when the subscription has moved to another uid', async () => {
		const verificationFault = {
			code: 'failed-precondition',
			details: { reason: 'subscriptionBoundElsewhere' },
		};
		await launchAppAt('2027-01-10', { verificationFault });

		await pressText('Inizia una call');

		expect(screen.getByText('Abbonati')).toBeOnTheScreen();
	});
});

describe('A spoken drill', () => {
	it('transcribes the answer of a subscriber whose daily check failed', async () => {
		const { microphone, transport } = await launchAppAt('2027-01-10', {
			verificationFault: { code: 'unavailable' },
		});
		transport.setFault('verifyEntitlement', null);
		await pressText('Risposta lampo');
		await pressText('Inizia');
		await waitUntil(microphone.isCapturing);

		microphone.speakLine('Yes, we can.');
		await waitUntil(() => !microphone.isCapturing());

		expect(screen.getByText(/Yes, we can\./)).toBeOnTheScreen();
	});
});

describe('Subscription screen', () => {
	it('has the same status as the row in Settings after a failed daily check', async () => {
		await launchAppAt('2027-01-10', { verificationFault: { code: 'unavailable' } });

		await pressText('Impostazioni');
		expect(screen.getByText('Da verificare')).toBeOnTheScreen();

		await pressText('Abbonamento');
		expect(screen.getByText('Da verificare')).toBeOnTheScreen();
	});

	it.each([
		['a trial', { billingPlan: 'annual' }, 'Poi parte il piano annuale a 99,99 € all’anno, se non disdici.'],
		['a cancelled trial', { willRenew: false }, 'Hai disdetto: non ci sarà nessun addebito.'],
		['a cancelled plan', { plan: 'monthly', willRenew: false }, 'Hai disdetto: non si rinnova.'],
		['a changed plan', { plan: 'annual', billingPlan: 'monthly' }, 'Poi passi al piano mensile.'],
	])('says what follows %s', async (description, subscriptionFields, expectedText) => {
		await renderSignedInApp({ subscription: { ...TRIAL_SUBSCRIPTION, ...subscriptionFields } });

		await openSettingsItem('Abbonamento');

		expect(screen.getByText(`Fino al 15 gennaio 2027. ${expectedText}`)).toBeOnTheScreen();
	});

	it('claims no renewal for an upgraded entitlement whose willRenew is unknown', async () => {
		const format1Entitlement = {
			...TRIAL_SUBSCRIPTION,
			id: 'current',
			active: true,
			verifiedAt: '2027-01-08T09:00:00.000Z',
		};
		const records = { entitlements: [upgradeRecord('entitlements', format1Entitlement, 1)] };
		await launchAppAt('2027-01-09', { records, verificationFault: { code: 'unavailable' } });

		await openSettingsItem('Abbonamento');

		expect(screen.getByText(/Poi parte l’abbonamento, se non hai disdetto\.$/)).toBeOnTheScreen();
	});

	it('names the plan of a trial without a price when the store is unavailable', async () => {
		const { billing } = await renderSignedInApp({
			subscription: { ...TRIAL_SUBSCRIPTION, billingPlan: 'monthly' },
		});
		billing.setStoreAvailable(false);

		await openSettingsItem('Abbonamento');

		expect(screen.getByText(/Poi parte il piano mensile, se non disdici\.$/)).toBeOnTheScreen();
	});

	it('removes the notice of an empty restore when a subscription becomes active', async () => {
		const { billing } = await renderSignedInApp({ subscription: null });
		await openSettingsItem('Abbonamento');
		await pressText('Ripristina acquisti');

		await triggerEvent(() => billing.emitTransaction(MONTHLY_SUBSCRIPTION));

		expect(screen.queryByText(/^Nessun abbonamento attivo/)).toBeNull();
	});

	it('shows the plan and its expiry', async () => {
		await renderSignedInApp();

		await openSettingsItem('Abbonamento');

		expect(screen.getByText('Piano annuale')).toBeOnTheScreen();
		expect(screen.getByText(/^Fino all’1 dicembre 2027\./)).toBeOnTheScreen();
	});

	it("opens the store's management page", async () => {
		const { linking } = await renderSignedInApp();
		await openSettingsItem('Abbonamento');

		await pressText(/^Gestisci su/);

		expect(linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
	});

	it('leads to the Paywall when the subscription has expired', async () => {
		await renderSignedInApp({ subscription: EXPIRED_SUBSCRIPTION });
		await openSettingsItem('Abbonamento');

		await pressText('Vedi gli abbonamenti');

		expect(screen.getByText('Abbonati')).toBeOnTheScreen();
	});

	it('shows the restored plan', async () => {
		await bindSubscriptionElsewhere(await renderSignedInApp({ subscription: null }));
		await openSettingsItem('Abbonamento');

		await pressText('Ripristina acquisti');
		await pressText('Sposta qui l’abbonamento');

		expect(screen.getByText('Abbonamento ripristinato')).toBeOnTheScreen();
		expect(screen.getByText('Piano mensile')).toBeOnTheScreen();
	});
});

describe('Trial reminder', () => {
	it('is scheduled for 2 days before the end when the trial starts', async () => {
		const { reminders } = await openPaywall();

		await pressText('Inizia la prova gratuita');

		expect(reminders.listReminders()).toMatchObject([
			{ date: new Date('2027-01-13T09:00:00.000Z'), title: 'La prova gratuita finisce il 15 gennaio' },
		]);
	});

	it('does not ask for the permission at a later launch', async () => {
		const { reminders } = await renderSignedInApp({ subscription: TRIAL_SUBSCRIPTION });

		expect(await reminders.getPermission()).toBe('undetermined');
	});

	it('is scheduled when the permission is granted later', async () => {
		const { appState, reminders } = await renderSignedInApp({ subscription: TRIAL_SUBSCRIPTION });
		reminders.setPermission('granted');

		await setAppState(appState, 'active');

		expect(reminders.listReminders()).toHaveLength(1);
	});

	it('is not scheduled again after its time has passed', async () => {
		const { appState, reminders } = await launchAppAt('2027-01-14', { subscription: TRIAL_SUBSCRIPTION });
		reminders.setPermission('granted');

		await setAppState(appState, 'active');

		expect(reminders.listReminders()).toEqual([]);
	});

	it.each([
		['ends early', EXPIRED_SUBSCRIPTION],
		['will not renew', { ...TRIAL_SUBSCRIPTION, willRenew: false }],
	])('is cancelled when the trial %s', async (description, subscription) => {
		const { appState, billing, reminders } = await openPaywall();
		await pressText('Inizia la prova gratuita');
		await billing.setSubscription(subscription);

		await setAppState(appState, 'active');

		expect(reminders.listReminders()).toEqual([]);
	});
});

describe('Subscription notice on Home', () => {
	it.each([
		['in its grace period', MONTHLY_SUBSCRIPTION],
		['on hold', EXPIRED_SUBSCRIPTION],
	])('leads to the payment method of a subscription that is %s', async (description, subscription) => {
		await renderSignedInApp({ subscription: { ...subscription, hasPaymentIssue: true } });

		await pressText(/aggiorna il metodo di pagamento$/);

		expect(screen.getByText('Aggiorna il pagamento')).toBeOnTheScreen();
	});

	it('says that a cancelled trial ends with no charge', async () => {
		await launchAppAt('2027-01-14T09:00:00.000Z', {
			subscription: { ...TRIAL_SUBSCRIPTION, willRenew: false },
		});

		expect(screen.getByText('La prova gratuita finisce domani, senza addebiti')).toBeOnTheScreen();
	});

	it.each([
		['2027-01-13T09:00:00.000Z', 'il 15 gennaio'],
		['2027-01-14T09:00:00.000Z', 'domani'],
		['2027-01-15T08:00:00.000Z', 'oggi'],
	])('at %s says that the trial ends "%s"', async (launchTime, expectedDay) => {
		await launchAppAt(launchTime, { subscription: TRIAL_SUBSCRIPTION });

		expect(screen.getByText(`La prova gratuita finisce ${expectedDay}`)).toBeOnTheScreen();
	});

	it('is absent while more than 2 days remain', async () => {
		await launchAppAt('2027-01-13T08:59:59.999Z', { subscription: TRIAL_SUBSCRIPTION });

		expect(screen.queryByText(/^La prova gratuita finisce/)).toBeNull();
	});
});
