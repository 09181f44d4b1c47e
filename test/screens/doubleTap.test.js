import { fireEvent, screen } from '@testing-library/react-native';
import { fillCallTime, renderCall } from '../support/callSteps.js';
import { pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { renderSignedInApp } from '../support/renderApp.js';

const TAP_POSITION = { pageX: 190, pageY: 700 };

async function resumeLongCall() {
	const { appState } = await renderCall();
	await fillCallTime(120_000);
	await setAppState(appState, 'background');
	await pressText('Riprendi la call');
}

describe('A double tap', () => {
	it('does not press the control that replaces the tapped button', async () => {
		await resumeLongCall();

		await pressText('Termina', { intervalMs: 349 });

		expect(screen.getByLabelText('Termina')).toBeOnTheScreen();
	});

	it('ends after 350 ms', async () => {
		await resumeLongCall();

		await pressText('Termina', { intervalMs: 350 });

		expect(screen.getByText('Debrief')).toBeOnTheScreen();
	});

	it('toggles a switch twice', async () => {
		await renderCall();
		await pressText('Muto');

		await pressText('Muto', { intervalMs: 150 });

		expect(screen.getByLabelText('Muto')).not.toBeChecked();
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

	it('are told apart from a tap at another position', async () => {
		await openDeletionDialog();

		await pressText('Elimina per sempre', { position: { pageX: 190, pageY: 640 } });

		expect(screen.getByText(/Ancora nessuna call/)).toBeOnTheScreen();
	});
});
