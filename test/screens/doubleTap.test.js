import { fireEvent, screen } from '@testing-library/react-native';
import { openOnboarding } from '../support/firstRunSteps.js';
import { pressText, triggerEvent } from '../support/interactions.js';
import { renderApp, renderSignedInApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

const TAP_POSITION = { pageX: 190, pageY: 700 };

describe('A double tap', () => {
	async function openLevelStep() {
		await openOnboarding();
		await pressText('Moda');
		await pressText('Buyer');
		await pressText('Avanti');
	}

	it.each([
		['does not press the control that replaces the tapped button', 349, '2 di 5'],
		['ends after 350 ms', 350, '3 di 5'],
	])('%s', async (description, intervalMs, expectedStep) => {
		await openLevelStep();

		await pressText('Avanti', { intervalMs });

		expect(screen.getByLabelText(expectedStep)).toBeOnTheScreen();
	});

	it('on a link does not press the screen that the link opens', async () => {
		const services = createTestServices();
		await renderApp(services);
		await pressText('Termini');

		await pressText('Leggi la versione completa', { intervalMs: 150 });

		expect(services.linking.openURL).not.toHaveBeenCalled();
	});

	it('can select two choices', async () => {
		await openOnboarding();
		await pressText('Moda');

		await pressText('Buyer', { intervalMs: 150 });

		expect(screen.getByDisplayValue('Buyer')).toBeOnTheScreen();
	});
});

describe('Repeated taps at the position that opened a dialog', () => {
	async function openDeletionDialog() {
		await renderSignedInApp();
		await pressText('Impostazioni');
		await pressText('Elimina tutti i dati', { position: TAP_POSITION });
	}

	it.each([100, 400, 1000, 10_000])('do not confirm it at intervals of %i ms', async (intervalMs) => {
		await openDeletionDialog();

		for (const offset of [0, 8, -12, 20, 0, 5]) {
			const position = { pageX: TAP_POSITION.pageX + offset, pageY: TAP_POSITION.pageY - offset };
			await pressText('Elimina per sempre', { intervalMs, position });
		}

		expect(screen.getByText('Per confermare, tieni premuto il pulsante.')).toBeOnTheScreen();
	});

	it('leave a long press to confirm it', async () => {
		await openDeletionDialog();
		await pressText('Elimina per sempre', { position: TAP_POSITION });

		await triggerEvent(() => fireEvent(screen.getByLabelText('Elimina per sempre'), 'longPress'));

		expect(screen.getByText(/Ancora nessuna call/)).toBeOnTheScreen();
	});

	it('leave a screen reader to confirm it with one activation', async () => {
		await openDeletionDialog();
		await pressText('Elimina per sempre', { position: TAP_POSITION });

		await triggerEvent(() => fireEvent(screen.getByLabelText('Elimina per sempre'), 'accessibilityTap'));

		expect(screen.getByText(/Ancora nessuna call/)).toBeOnTheScreen();
	});

	it('are told apart from a tap at another position', async () => {
		await openDeletionDialog();

		await pressText('Elimina per sempre', { position: { pageX: 190, pageY: 640 } });

		expect(screen.getByText(/Ancora nessuna call/)).toBeOnTheScreen();
	});
});
