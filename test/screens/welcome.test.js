import { screen } from '@testing-library/react-native';
import { advanceTime, pressText } from '../support/interactions.js';
import { createSignedInServices, renderApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

const RETRY_MESSAGE = /^Accesso non riuscito\..* Riprova tra poco\.$/;

async function signInWithFault(fault) {
	const services = createTestServices();
	services.transport.setFault('createSignInToken', fault);
	await renderApp(services);
	await pressText('Continua');
	return services;
}

describe('Welcome', () => {
	it('shows the retry message when sign-in is refused', async () => {
		await signInWithFault({ code: 'unavailable' });

		expect(screen.getByText(RETRY_MESSAGE)).toBeOnTheScreen();
	});

	it('shows the retry message when sign-in times out', async () => {
		await signInWithFault({ delayMs: 60_000 });

		await advanceTime(25_000);

		expect(screen.getByText(RETRY_MESSAGE)).toBeOnTheScreen();
	});

	it('opens onboarding when the retry succeeds', async () => {
		const { transport } = await signInWithFault({ code: 'unavailable' });
		transport.setFault('createSignInToken', null);

		await pressText('Riprova');

		expect(screen.getByText('Di che cosa ti occupi?')).toBeOnTheScreen();
	});

	it('is skipped offline when a session is cached', async () => {
		const services = await createSignedInServices();
		services.network.setOnline(false);

		await renderApp(services);

		expect(screen.getByText('Buongiorno')).toBeOnTheScreen();
	});
});
