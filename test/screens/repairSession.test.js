import { screen } from '@testing-library/react-native';
import { openDebrief } from '../support/debriefSteps.js';
import { advanceTime, pressText, setAppState, setSwitch, triggerEvent } from '../support/interactions.js';
import { readStoredRecords } from '../support/renderApp.js';
import { buildRepairRecords, openRepairSession, speakAnswer } from '../support/repairSteps.js';

const SAID = 'It depends of the volume.';
const NATIVE = 'It depends on the volume.';
const TEN_DAY_CARD = buildRepairRecords([{ card: { repetitions: 3, intervalDays: 10 } }]);
const TWO_CARDS = buildRepairRecords([{}, { mistake: { said: 'I am agree.', native: 'I agree.' } }]);

async function answerOffline() {
	const services = await openRepairSession();
	await triggerEvent(() => services.network.setOnline(false));
	await speakAnswer(services, NATIVE);
	return services;
}

async function openPractice() {
	const services = await openRepairSession();
	await pressText('Non me lo ricordo');
	await pressText('Avanti');
	await pressText('Riprova la frase da fissare');
	return services;
}

describe('Repair prompt', () => {
	it('shows the Italian intent and hides the answer', async () => {
		await openRepairSession();

		expect(screen.getByText('«Dipende dai volumi.»')).toBeOnTheScreen();
		expect(screen.queryByText(NATIVE)).toBeNull();
	});

	it('plays the context line once', async () => {
		const { speech } = await openRepairSession();

		await advanceTime(5000);

		expect(speech.utterances).toMatchObject([{ text: 'Can you do better on the price?' }]);
	});

	it('does not show the capture failure of the previous card', async () => {
		const { microphone } = await openRepairSession({ records: TWO_CARDS });
		microphone.failNextStart();
		await pressText('Tocca e parla');

		await pressText('Non me lo ricordo');
		await pressText('Avanti');

		expect(screen.queryByText(/Il microfono non risponde/)).toBeNull();
	});

	it('omits an empty context line', async () => {
		await openRepairSession({ records: buildRepairRecords([{ mistake: { contextLine: '' } }]) });

		expect(screen.queryByText('Ti hanno detto')).toBeNull();
	});
});

describe('Repair result', () => {
	it('marks the words that differ', async () => {
		const services = await openRepairSession();

		await speakAnswer(services, 'It depends from the volume.');

		expect(screen.getByText('from')).toHaveStyle({ textDecorationLine: 'line-through' });
		expect(screen.getByText('on')).toHaveStyle({ textDecorationLine: 'underline' });
	});

	it('stores the proposed grade before the user continues', async () => {
		const services = await openRepairSession();

		await speakAnswer(services, SAID);

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ lastGrade: 'again' }]);
	});

	it('proposes again after "Non me lo ricordo"', async () => {
		await openRepairSession();

		await pressText('Non me lo ricordo');

		expect(screen.getByRole('radio', { name: /Ancora/ })).toBeChecked();
	});

	it('shows the next interval of each grade', async () => {
		await openRepairSession({ records: TEN_DAY_CARD });

		await pressText('Non me lo ricordo');

		expect(screen.getByRole('radio', { name: /Ancora/ })).toHaveTextContent(/1 giorno/);
		expect(screen.getByRole('radio', { name: /Difficile/ })).toHaveTextContent(/12 giorni/);
		expect(screen.getByRole('radio', { name: /Bene/ })).toHaveTextContent(/25 giorni/);
		expect(screen.getByRole('radio', { name: /Facile/ })).toHaveTextContent(/33 giorni/);
	});

	it('recomputes an override from the card as it was before the review', async () => {
		const services = await openRepairSession({ records: TEN_DAY_CARD });
		await speakAnswer(services, SAID);

		await pressText('Bene');

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([
			{ lastGrade: 'good', ease: 2.5, repetitions: 4, intervalDays: 25 },
		]);
	});
});

describe('Self-checked repair', () => {
	it('shows and plays the answer offline', async () => {
		const { speech } = await answerOffline();

		expect(screen.getByText(NATIVE)).toBeOnTheScreen();
		expect(speech.utterances.at(-1).text).toBe(NATIVE);
	});

	it('waits for the user to choose a grade', async () => {
		const services = await answerOffline();

		expect(screen.getByRole('button', { name: 'Avanti' })).toBeDisabled();
		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ lastGrade: null }]);
	});

	it('stores the chosen grade', async () => {
		const services = await answerOffline();

		await pressText('Difficile');

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ lastGrade: 'hard' }]);
	});
});

describe('Repair session', () => {
	it('ends with the count of correct answers', async () => {
		const services = await openRepairSession({ records: TWO_CARDS });
		await speakAnswer(services, NATIVE);
		await pressText('Avanti');
		await pressText('Non me lo ricordo');

		await pressText('Avanti');

		expect(screen.getByLabelText('1 su 2')).toBeOnTheScreen();
	});

	it('leaves only the unanswered cards due when it is closed', async () => {
		await openRepairSession({ records: TWO_CARDS });
		await pressText('Non me lo ricordo');

		await pressText('Chiudi');

		expect(screen.getByText('1 ripasso per oggi')).toBeOnTheScreen();
	});

	it('stores no record without a review', async () => {
		const services = await openRepairSession();

		await pressText('Chiudi');

		expect(await readStoredRecords(services, 'repairSessions')).toEqual([]);
	});

	it('stores one record that counts an overridden review once', async () => {
		const services = await openRepairSession({ records: TWO_CARDS });

		await pressText('Non me lo ricordo');
		await pressText('Bene');
		await pressText('Avanti');
		await pressText('Non me lo ricordo');

		expect(await readStoredRecords(services, 'repairSessions')).toMatchObject([{ reviewCount: 2 }]);
	});

	it('excludes background time from its duration', async () => {
		const services = await openRepairSession();
		await advanceTime(4000);
		await setAppState(services.appState, 'background');
		await advanceTime(10_000);
		await setAppState(services.appState, 'active');

		await pressText('Non me lo ricordo');

		expect(await readStoredRecords(services, 'repairSessions')).toMatchObject([{ durationSec: 4 }]);
	});
});

describe('Repair practice', () => {
	it('changes no schedule', async () => {
		const services = await openPractice();
		const expectedCards = await readStoredRecords(services, 'repairCards');

		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'repairCards')).toEqual(expectedCards);
	});

	it('practises an unsaved mistake of a debrief without creating a card', async () => {
		const services = await openDebrief();
		await setSwitch(/^Salva nei ripassi/, false);
		await pressText('Allena subito questa frase');

		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
	});

	it('counts the last attempt of a retried phrase', async () => {
		const services = await openPractice();
		await speakAnswer(services, SAID);

		await pressText('Riprova');
		await speakAnswer(services, NATIVE);
		await pressText('Avanti');

		expect(screen.getByLabelText('1 su 1')).toBeOnTheScreen();
	});
});
