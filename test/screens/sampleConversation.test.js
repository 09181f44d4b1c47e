import { screen } from '@testing-library/react-native';
import { advanceTime, pressText } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

const OBJECTION = { text: 'Honestly, your price is too high.' };

async function openWelcome() {
	const services = createTestServices();
	await renderApp(services);
	return services;
}

describe('Sample exchange on Welcome', () => {
	it('speaks the objection and then the reply', async () => {
		const { speech } = await openWelcome();

		await pressText('Ascolta l’esempio');
		await advanceTime(6000);

		expect(speech.utterances).toMatchObject([OBJECTION, { text: 'What are you comparing it with?' }]);
	});

	it.each(['Ferma l’esempio', 'Privacy'])('does not speak the reply after a press on %s', async (label) => {
		const { speech } = await openWelcome();
		await pressText('Ascolta l’esempio');

		await pressText(label);
		await advanceTime(6000);

		expect(speech.utterances).toMatchObject([OBJECTION]);
	});

	it('shows an error when the phone cannot speak', async () => {
		const { speech } = await openWelcome();
		speech.failNextUtterance();

		await pressText('Ascolta l’esempio');

		expect(screen.getByText(/La voce non è partita/)).toBeOnTheScreen();
	});
});
