import { screen } from '@testing-library/react-native';
import { advanceTime, pressText, triggerEvent } from '../support/interactions.js';
import { readStoredRecords } from '../support/renderApp.js';
import {
	BARE_PHRASE_FIELDS,
	buildRepairRecords,
	openRepairSession,
	speakAnswer,
} from '../support/repairSteps.js';

const SAID = 'It depends of the volume.';
const NATIVE = 'It depends on the volume.';
const TEN_DAY_CARD = buildRepairRecords([{ card: { repetitions: 3, intervalDays: 10 } }]);
const AGREE_MISTAKE = { said: 'I am agree with you.', native: 'I agree with you.' };

async function readStoredGrade(services) {
	const [card] = await readStoredRecords(services, 'repairCards');
	return card.lastGrade;
}

async function answerCard(text, { mistake, evaluationFault = null } = {}) {
	const services = await openRepairSession({ records: buildRepairRecords([{ mistake }]) });
	services.transport.setFault('evaluateAnswer', evaluationFault);
	await speakAnswer(services, text);
	return services;
}

async function answerOffline() {
	const services = await openRepairSession();
	await triggerEvent(() => services.network.setOnline(false));
	await speakAnswer(services, NATIVE);
	return services;
}

describe('Repair result', () => {
	it('marks the differing word of a good attempt, without calling it exact', async () => {
		await answerCard('It depend on the volume.');

		expect(screen.getByText('Quasi uguale')).toBeOnTheScreen();
		expect(screen.getByText('depend')).toHaveStyle({ textDecorationLine: 'line-through' });
		expect(screen.getByText('depends')).toHaveStyle({ textDecorationLine: 'underline' });
	});

	it('does not mark the opening "yes" of an exact attempt', async () => {
		await answerCard('Yes, it depends on the volume.');

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
		expect(screen.queryByText('Yes')).toBeNull();
	});

	it('marks a repeated mistake whose correction has the same normalized form', async () => {
		await answerCard('We wanna sign.', { mistake: { said: 'We wanna sign.', native: 'We want to sign.' } });

		expect(screen.getByText('wanna')).toHaveStyle({ textDecorationLine: 'line-through' });
	});

	it('stores the grade before the user continues', async () => {
		const services = await answerCard(SAID);

		expect(await readStoredGrade(services)).toBe('again');
	});

	it('grades a saved phrase that has no mistake', async () => {
		await answerCard(NATIVE, { mistake: BARE_PHRASE_FIELDS });

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
	});

	it('keeps the grade of a missed card that is said again correctly', async () => {
		const services = await answerCard(SAID);

		await pressText('Dilla di nuovo');
		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
		expect(await readStoredGrade(services)).toBe('again');
	});
});

describe('Recording of an attempt', () => {
	it('is played, and deleted when it ends', async () => {
		const { recordings } = await answerCard(NATIVE);

		await pressText('Riascolta la tua risposta');
		await advanceTime(3000);

		expect(recordings.playedPaths).toHaveLength(1);
		expect(recordings.listPaths()).toEqual([]);
	});

	it('is deleted when the screen is closed during playback', async () => {
		const { recordings } = await answerCard(NATIVE);
		await pressText('Riascolta la tua risposta');

		await pressText('Chiudi');

		expect(recordings.listPaths()).toEqual([]);
	});

	it('stops the spoken phrase', async () => {
		const { speech } = await answerCard(SAID);

		await pressText('Riascolta la tua risposta');

		expect(speech.isSpeaking()).toBe(false);
	});
});

describe('Another wording', () => {
	it.each(['I completely agree', 'Yes, I agree with you'])('grades %j as good', async (text) => {
		const services = await answerCard(text, { mistake: AGREE_MISTAKE });

		expect(await readStoredGrade(services)).toBe('good');
	});

	it('accepts an alternative of the debrief without a request', async () => {
		const mistake = { ...AGREE_MISTAKE, acceptedAlternatives: ['You’re right.'] };

		const { backend } = await answerCard('You are right', { mistake });

		expect(screen.getByText('Giusto anche così')).toBeOnTheScreen();
		expect(backend.languageModel.requests).toEqual([]);
	});

	it('grades an answer with another meaning as again', async () => {
		const services = await answerCard('Banana banana banana');

		expect(await readStoredGrade(services)).toBe('again');
	});

	it('leaves the grade to the user when the evaluation fails', async () => {
		const services = await answerCard('I completely agree', {
			mistake: AGREE_MISTAKE,
			evaluationFault: { code: 'unavailable' },
		});

		expect(screen.getByText('Com’è andata?')).toBeOnTheScreen();
		expect(await readStoredGrade(services)).toBeNull();
	});

	it('keeps a grade that the user chose before the verdict arrived', async () => {
		const services = await answerCard('I completely agree', {
			mistake: AGREE_MISTAKE,
			evaluationFault: { delayMs: 3000 },
		});
		await pressText('Decidi tu');
		await pressText('Difficile');

		await advanceTime(3000);

		expect(await readStoredGrade(services)).toBe('hard');
	});

	it('grades nothing when the session is closed before the verdict', async () => {
		const services = await answerCard('Banana banana banana', { evaluationFault: { delayMs: 3000 } });

		await pressText('Chiudi');
		await advanceTime(3000);

		expect(await readStoredGrade(services)).toBeNull();
	});
});

describe('Grade override', () => {
	it('hides the grades until they are requested', async () => {
		await answerCard(NATIVE);

		expect(screen.queryAllByRole('radio')).toEqual([]);
	});

	it('proposes again after "Non me lo ricordo"', async () => {
		await openRepairSession();
		await pressText('Non me lo ricordo');

		await pressText('Cambia voto');

		expect(screen.getByRole('radio', { name: /Da rifare/ })).toBeChecked();
	});

	it('shows the next interval of each grade', async () => {
		await openRepairSession({ records: TEN_DAY_CARD });
		await pressText('Non me lo ricordo');

		await pressText('Cambia voto');

		expect(screen.getByRole('radio', { name: /Da rifare/ })).toHaveTextContent(/1 giorno/);
		expect(screen.getByRole('radio', { name: /Difficile/ })).toHaveTextContent(/12 giorni/);
		expect(screen.getByRole('radio', { name: /Bene/ })).toHaveTextContent(/25 giorni/);
		expect(screen.getByRole('radio', { name: /Facile/ })).toHaveTextContent(/33 giorni/);
	});

	it('is recomputed from the card as it was before the review', async () => {
		const services = await openRepairSession({ records: TEN_DAY_CARD });
		await speakAnswer(services, SAID);

		await pressText('Cambia voto');
		await pressText('Bene');

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([
			{ lastGrade: 'good', ease: 2.5, repetitions: 4, intervalDays: 25 },
		]);
	});

	it('changes the heading', async () => {
		await answerCard(NATIVE);

		await pressText('Cambia voto');
		await pressText('Da rifare');

		expect(screen.getByRole('heading', { name: 'È da rifare' })).toBeOnTheScreen();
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
		expect(await readStoredGrade(services)).toBeNull();
	});

	it('stores the chosen grade', async () => {
		const services = await answerOffline();

		await pressText('Difficile');

		expect(await readStoredGrade(services)).toBe('hard');
	});
});
