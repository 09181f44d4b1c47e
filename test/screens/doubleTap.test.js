import { screen } from '@testing-library/react-native';
import { fillCallTime, renderCall } from '../support/callSteps.js';
import { pressText, setAppState } from '../support/interactions.js';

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
