import { screen } from '@testing-library/react-native';
import RepairsScreen from '../../src/screens/repairs/RepairsScreen.js';
import { openDebrief, pressDebriefBanner, renderEndedCall } from '../support/debriefSteps.js';
import { advanceTime, pressText, setAppState, setSwitch, triggerEvent } from '../support/interactions.js';
import { buildCall } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';
import { buildRepairRecords, openRepairs, openRepairSession, speakAnswer } from '../support/repairSteps.js';

const SAID = 'It depends of the volume.';
const NATIVE = 'It depends on the volume.';
const TWO_CARDS = buildRepairRecords([{}, { mistake: { said: 'I am agree.', native: 'I agree.' } }]);

async function openPractice() {
	const services = await openRepairSession();
	await pressText('Non me lo ricordo');
	await pressText('Avanti');
	await pressText('Allena la frase da rivedere');
	return services;
}

async function openPhrasePractice() {
	const services = await openRepairs();
	const { navigation } = screen.UNSAFE_getByType(RepairsScreen).props;
	const phrases = [{ native: 'Let me check.', intentIt: 'Fammi controllare.' }];
	await triggerEvent(() => navigation.navigate('RepairSession', { title: 'Riscaldamento', phrases }));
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

	it('names the counterpart who said the context line', async () => {
		await openRepairSession({ records: { ...buildRepairRecords(), calls: [buildCall()] } });

		expect(screen.getByText('Sam ti dice')).toBeOnTheScreen();
	});

	it.each(['', null])('plays nothing when the context line is %j', async (contextLine) => {
		const { speech } = await openRepairSession({
			records: buildRepairRecords([{ mistake: { contextLine } }]),
		});

		expect(speech.utterances).toEqual([]);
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

	it('continues as a self-check when the subscription expires', async () => {
		const subscription = { plan: 'monthly', expiresAt: '2027-01-08T12:00:00.000Z' };
		const services = await openRepairSession({ subscription });
		jest.setSystemTime(new Date('2027-01-08T15:00:00.000Z'));

		await speakAnswer(services, NATIVE);

		expect(screen.getByText(/^La trascrizione fa parte dell’abbonamento/)).toBeOnTheScreen();
	});

	it('counts each review for its own day across midnight', async () => {
		const services = await openRepairSession({ records: TWO_CARDS });
		await pressText('Non me lo ricordo');
		await pressText('Avanti');

		jest.setSystemTime(new Date('2027-01-09T00:01'));
		await pressText('Non me lo ricordo');

		expect(await readStoredRecords(services, 'repairSessions')).toMatchObject([
			{ localDate: '2027-01-08', reviewCount: 1 },
			{ localDate: '2027-01-09', reviewCount: 1 },
		]);
	});

	it('restarts the intervals of a card whose mistake arrives again in a debrief', async () => {
		const records = buildRepairRecords([
			{ mistake: { callId: 'call-0' }, card: { repetitions: 3, intervalDays: 10 } },
		]);
		const services = await renderEndedCall({ records });
		services.transport.setFault('buildDebrief', { delayMs: 10_000 });
		await pressDebriefBanner();
		await pressText('Chiudi');
		await pressText('Ripassi');
		await pressText('Inizia il ripasso');
		await advanceTime(10_000);

		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Torna domani')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ dueAt: '2027-01-09' }]);
	});

	it('stores no record without a review', async () => {
		const services = await openRepairSession();

		await pressText('Chiudi');

		expect(await readStoredRecords(services, 'repairSessions')).toEqual([]);
	});

	it('stores one record that counts an overridden review once', async () => {
		const services = await openRepairSession({ records: TWO_CARDS });

		await pressText('Non me lo ricordo');
		await pressText('Cambia voto');
		await pressText('Bene');
		await pressText('Avanti');
		await pressText('Non me lo ricordo');

		expect(await readStoredRecords(services, 'repairSessions')).toMatchObject([
			{ localDate: '2027-01-08', reviewCount: 2, reviewedCardIds: ['card-0', 'card-1'] },
		]);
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
		await pressText('Allena questa frase');

		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
	});

	it('shows the title of the given phrases', async () => {
		await openPhrasePractice();

		expect(screen.getByText('Riscaldamento')).toBeOnTheScreen();
	});

	it('grades a given phrase without storing it', async () => {
		const services = await openPhrasePractice();

		await speakAnswer(services, 'Let me check');

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([{ native: NATIVE }]);
	});

	it('counts the last attempt of a retried phrase', async () => {
		const services = await openPractice();
		await speakAnswer(services, SAID);

		await pressText('Dilla di nuovo');
		await speakAnswer(services, NATIVE);
		await pressText('Avanti');

		expect(screen.getByLabelText('1 su 1')).toBeOnTheScreen();
	});
});
