import { screen } from '@testing-library/react-native';
import { pressText } from '../support/interactions.js';
import { renderSignedInApp } from '../support/renderApp.js';
import { openPaywall } from '../support/subscriptionSteps.js';

describe('Acceptance check 2: Paywall', () => {
	it('opens when a user with no entitlement starts a call', async () => {
		await renderSignedInApp({ subscription: null });

		await pressText('Inizia una call');

		expect(screen.getByText('7 giorni gratis, poi 99,99 € all’anno')).toBeOnTheScreen();
	});

	it('opens Home after a sandbox purchase', async () => {
		await openPaywall();

		await pressText('Inizia la prova gratuita');

		expect(screen.getByText('Allenamenti rapidi')).toBeOnTheScreen();
	});

	it('unlocks calls without a restart', async () => {
		await openPaywall();
		await pressText('Inizia la prova gratuita');

		await pressText('Inizia una call');
		await pressText('Genera per me');

		expect(screen.getByText('Il tuo scenario')).toBeOnTheScreen();
	});
});
