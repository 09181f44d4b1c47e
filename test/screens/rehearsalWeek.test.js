import { screen } from '@testing-library/react-native';
import { MIN_DEBRIEF_DURATION_MS } from '../../src/domain/call/callRules.js';
import { advanceCallTime, endCall, speakLine, waitForUserTurn } from '../support/callSteps.js';
import { fillField, pressText, triggerEvent, waitUntil } from '../support/interactions.js';
import { describeRealCall, FEARED_OBJECTION_LABEL, MISSING_PHRASE_LABEL } from '../support/rehearsalSteps.js';
import { relaunchApp, renderSignedInApp } from '../support/renderApp.js';
import { speakAnswer } from '../support/repairSteps.js';

function relaunchAppAt(services, localDateTime) {
	jest.setSystemTime(new Date(localDateTime));
	return relaunchApp(services);
}

async function playAttempt(services, lines) {
	await pressText('Fai una simulazione');
	await pressText(/^Chiama /);
	await waitForUserTurn(services);
	for (const line of lines) {
		await speakLine(services, line);
	}
	await advanceCallTime(MIN_DEBRIEF_DURATION_MS);
	await endCall();
}

describe('The week of a real call', () => {
	it('leads from its description to the cards made the day after', async () => {
		const services = await renderSignedInApp();
		const { microphone, reminders } = services;

		// Monday: the description, and an attempt that concedes too much.
		await relaunchAppAt(services, '2027-01-11T18:00');
		await describeRealCall();
		await pressText('Esigente');
		fillField(FEARED_OBJECTION_LABEL, 'Che un concorrente costa il 12% in meno.');
		await pressText('Crea la simulazione');
		expect(screen.getByText('Giovedì 14 · fra 3 giorni')).toBeOnTheScreen();
		await playAttempt(services, [
			'Good morning, I am calling about the price of the packaging line.',
			'I understand. It depends of the volume.',
			'All right, I can offer a twelve percent discount.',
		]);

		// Tuesday: the page lists the attempt.
		await relaunchAppAt(services, '2027-01-12T18:00');
		await pressText('La call vera è fra 2 giorni');
		expect(screen.getByRole('button', { name: /Oltre il tuo limite/ })).toHaveTextContent(
			/Ieri · sconto 12%/
		);

		// Thursday: the notification, the notes and the warm-up.
		const [reminder] = reminders.listReminders();
		expect(reminder.date).toEqual(new Date('2027-01-14T08:00'));
		await relaunchAppAt(services, '2027-01-14T08:05');
		await triggerEvent(() => reminders.openReminder(reminder.id));
		await pressText('La tua scheda');
		expect(screen.getByText('four hundred and twenty thousand euros')).toBeOnTheScreen();
		expect(screen.getByText(/^“.*12%/)).toBeOnTheScreen();
		expect(screen.getByText('It depends of on the volume.')).toBeOnTheScreen();
		await pressText('Indietro');
		await pressText('Indietro');
		expect(screen.getByText('La call vera è oggi')).toBeOnTheScreen();
		await pressText('Riscaldati');
		for (let phraseNumber = 1; phraseNumber <= 5; phraseNumber += 1) {
			expect(screen.getByLabelText(`${phraseNumber} di 5`)).toBeOnTheScreen();
			await speakAnswer(services, 'Thanks for making the time today.');
			await pressText('Avanti');
		}
		expect(screen.getByText('Allenamento finito')).toBeOnTheScreen();

		// Friday: one missing phrase is typed and one is spoken.
		await relaunchAppAt(services, '2027-01-15T09:00');
		await pressText('Com’è andata ieri?');
		await pressText('In sospeso');
		fillField(MISSING_PHRASE_LABEL, 'penale per il ritardo');
		await pressText('Traduci in inglese');
		microphone.speakLine('collaudo in fabbrica', { durationMs: 1000 });
		await pressText('Dillo in italiano');
		await waitUntil(() => screen.queryByText('factory acceptance test'));
		await pressText('Fatto');
		expect(screen.getByText('Hai una call vera in arrivo?')).toBeOnTheScreen();
		await pressText('Ripassi');
		expect(screen.getByText('late delivery penalty')).toBeOnTheScreen();
		expect(screen.getByText('factory acceptance test')).toBeOnTheScreen();
	});
});
