import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressText, waitUntil } from '../support/interactions.js';
import { SITUATION } from '../support/rehearsalBuilder.js';
import { MISSING_PHRASE_LABEL, renderHomeWithRehearsal } from '../support/rehearsalSteps.js';
import { readStoredRecords, relaunchApp } from '../support/renderApp.js';

async function openFollowUp() {
	const services = await renderHomeWithRehearsal({ date: '2027-01-07' });
	await pressText('Com’è andata ieri?');
	return services;
}

async function submitPhrase(text) {
	fillField(MISSING_PHRASE_LABEL, text);
	await pressText('Traduci in inglese');
}

describe('The follow-up of a real call', () => {
	it('keeps the outcome and the phrases when the app is terminated', async () => {
		const services = await openFollowUp();
		await pressText('In sospeso');
		await submitPhrase('acconto');

		await relaunchApp(services);
		await pressText('Com’è andata ieri?');

		expect(screen.getByRole('radio', { name: 'In sospeso' })).toBeChecked();
		expect(screen.getByLabelText('Salva nei ripassi: down payment')).toBeChecked();
	});

	it('leaves the call in Progress, with its outcome and its notes', async () => {
		await openFollowUp();
		await pressText('Bene');
		await pressText('Fatto');
		await pressText('Progressi');

		await pressText('Ieri · Bene');

		expect(screen.getByText('La tua scheda')).toBeOnTheScreen();
	});

	it('starts the next round from the same description', async () => {
		await openFollowUp();

		await pressText('Prepara la prossima call');

		expect(screen.getByDisplayValue(SITUATION)).toBeOnTheScreen();
	});

	it('gives a postponed call a new day', async () => {
		await openFollowUp();
		await pressText('È stata rinviata? Cambia la data');
		await pressText('mar 12');
		await pressText('Avanti');

		await pressText('Salva le modifiche');

		expect(screen.getByText('Martedì 12 · fra 4 giorni')).toBeOnTheScreen();
	});

	it('keeps the phrases of a postponed call', async () => {
		const services = await openFollowUp();
		await submitPhrase('acconto');
		await pressText('È stata rinviata? Cambia la data');
		await pressText('Avanti');

		await pressText('Salva le modifiche');

		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([
			{ followUp: { phrases: [{ native: 'down payment' }] } },
		]);
	});

	it('makes one card of a phrase that is entered twice', async () => {
		const services = await openFollowUp();
		await submitPhrase('acconto');

		await submitPhrase(' Acconto ');

		expect(screen.getAllByText('down payment')).toHaveLength(1);
		expect(await readStoredRecords(services, 'repairCards')).toHaveLength(1);
	});

	it.each([
		['Fatto', 'Inizia una call'],
		['Prepara la prossima call', 'Che call ti aspetta?'],
	])('makes a card of the phrase that is still in the field at "%s"', async (label, nextScreenText) => {
		const services = await openFollowUp();
		fillField(MISSING_PHRASE_LABEL, 'acconto');

		await pressText(label);

		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([{ native: 'down payment' }]);
		expect(screen.getByText(nextScreenText)).toBeOnTheScreen();
	});

	it('stays open and incomplete when that phrase cannot be translated', async () => {
		const services = await openFollowUp();
		services.transport.setFault('translateText', { code: 'unavailable' });
		fillField(MISSING_PHRASE_LABEL, 'acconto');

		await pressText('Fatto');

		expect(screen.getByText(/^Il servizio non risponde/)).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([{ followUp: null }]);
	});

	it('saves no phrase that the user discarded during its translation', async () => {
		const services = await openFollowUp();
		services.transport.setFault('translateText', { delayMs: 2000 });
		await submitPhrase('acconto');
		await pressText('Chiudi');

		await pressText('Esci senza salvare');
		await advanceTime(2000);

		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
	});

	it('asks before discarding a phrase that was not translated', async () => {
		await openFollowUp();
		fillField(MISSING_PHRASE_LABEL, 'acconto');

		await pressText('Chiudi');

		expect(screen.getByText('Uscire senza salvare?')).toBeOnTheScreen();
	});
});

describe('The Italian phrase field', () => {
	it('shows that a translation is pending', async () => {
		const { transport } = await openFollowUp();
		transport.setFault('translateText', { delayMs: 5000 });

		await submitPhrase('acconto');

		expect(screen.getByLabelText('Traduzione in corso')).toBeDisabled();
	});

	it('keeps the text after a failure, for another attempt', async () => {
		const { transport } = await openFollowUp();
		transport.setFault('translateText', { code: 'unavailable' });
		await submitPhrase('acconto');
		transport.setFault('translateText', null);

		await pressText('Traduci in inglese');

		expect(screen.getByText('down payment')).toBeOnTheScreen();
	});

	it('refuses more than 200 characters without a request', async () => {
		const { backend } = await openFollowUp();

		await submitPhrase('a'.repeat(201));

		expect(screen.getByText('Usa al massimo 200 caratteri.')).toBeOnTheScreen();
		expect(backend.languageModel.requests).toEqual([]);
	});

	it('explains a denied microphone', async () => {
		const { microphone } = await openFollowUp();
		microphone.setPermission('denied');

		await pressText('Dillo in italiano');

		expect(screen.getByText(/attiva il microfono/)).toBeOnTheScreen();
	});

	it('says when a dictation could not be transcribed', async () => {
		const { microphone, transport } = await openFollowUp();
		transport.setFault('transcribe', { code: 'unavailable' });
		microphone.speakLine('acconto', { durationMs: 1000 });

		await pressText('Dillo in italiano');
		await waitUntil(() => screen.queryByLabelText('Dillo in italiano'));

		expect(screen.getByText(/Non siamo riusciti a trascriverlo/)).toBeOnTheScreen();
	});
});
