import { screen } from '@testing-library/react-native';
import { pressText } from '../support/interactions.js';
import { buildCall } from '../support/recordBuilders.js';
import { createSignedInServices, renderApp } from '../support/renderApp.js';

async function openHomeOffline() {
	const calls = [buildCall({ id: 'earlier-call', startedAt: '2027-01-05T08:00:00.000Z' }), buildCall()];
	const services = await createSignedInServices({ records: { calls } });
	services.network.setOnline(false);
	await renderApp(services);
}

describe('Acceptance check 8: offline', () => {
	it('disables Start call on Home and shows a banner', async () => {
		await openHomeOffline();

		expect(screen.getByRole('button', { name: 'Inizia una call' })).toBeDisabled();
		expect(screen.getByText('Sei offline. Per le call serve la rete.')).toBeOnTheScreen();
	});

	it('still shows the three charts in Progress', async () => {
		await openHomeOffline();

		await pressText('Progressi');

		expect(screen.getByRole('img', { name: /^Parole al minuto: da 120/ })).toBeOnTheScreen();
		expect(screen.getByRole('img', { name: /^Esitazioni al minuto: da 2,0/ })).toBeOnTheScreen();
		expect(screen.getByRole('img', { name: /^Tempo di risposta: da 1,5/ })).toBeOnTheScreen();
	});
});
