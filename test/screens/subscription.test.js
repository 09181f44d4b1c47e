import { screen } from '@testing-library/react-native';
import { openSettingsItem } from '../support/accountSteps.js';
import { advanceTime, pressText, setAppState } from '../support/interactions.js';
import { createSignedInServices, renderApp, renderSignedInApp } from '../support/renderApp.js';
import {
	bindSubscriptionElsewhere,
	EXPIRED_SUBSCRIPTION,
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
	it.each([
		['exactly 24 h old', PICKER_BUTTON, '2027-01-09T09:00:00.000Z'],
		['older than 24 h', UNVERIFIED_TITLE, '2027-01-09T09:00:00.001Z'],
		['dated in the future', UNVERIFIED_TITLE, '2027-01-08T08:00:00.000Z'],
	])('after a failed check with a cache %s shows "%s"', async (description, expectedText, launchTime) => {
		await launchAppAt(launchTime, { verificationFault: { code: 'unavailable' } });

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

describe('Subscription screen', () => {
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

		expect(screen.getByText('Abbonamento ripristinato.')).toBeOnTheScreen();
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

	it('is cancelled when the trial ends early', async () => {
		const { appState, billing, reminders } = await openPaywall();
		await pressText('Inizia la prova gratuita');
		await billing.setSubscription(EXPIRED_SUBSCRIPTION);

		await setAppState(appState, 'active');

		expect(reminders.listReminders()).toEqual([]);
	});
});

describe('Trial banner', () => {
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
