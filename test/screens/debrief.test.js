import { screen } from '@testing-library/react-native';
import { waitForUserTurn } from '../support/callSteps.js';
import { openDebrief } from '../support/debriefSteps.js';
import { pressText, selectSegment, setSwitch } from '../support/interactions.js';
import { buildCall, buildDifficulty, buildMetrics, buildScenario } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';

const NATIVE_PHRASE = 'It depends on the volume.';
const SAVE_SWITCH_LABEL = `Salva nei ripassi: ${NATIVE_PHRASE}`;

describe('Debrief overview', () => {
	it('shows the score with its three parts', async () => {
		await openDebrief();

		expect(screen.getByLabelText('69 su 100')).toBeOnTheScreen();
		expect(screen.getByLabelText('Obiettivo: 12 su 40')).toBeOnTheScreen();
		expect(screen.getByLabelText('Precisione: 27 su 30')).toBeOnTheScreen();
		expect(screen.getByLabelText('Fluidità: 30 su 30')).toBeOnTheScreen();
	});

	it.each([
		{ goalAchieved: true, goalProgress: 0.9, expectedTitle: 'Obiettivo raggiunto' },
		{ goalAchieved: false, goalProgress: 0.5, expectedTitle: 'Obiettivo sfiorato' },
		{ goalAchieved: false, goalProgress: 0.49, expectedTitle: 'Obiettivo mancato' },
	])(
		'has the title "$expectedTitle" at goalProgress $goalProgress',
		async ({ expectedTitle, ...analysis }) => {
			await openDebrief({ analysis });

			expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		}
	);

	it('announces a higher level', async () => {
		await openDebrief({ analysis: { goalProgress: 1 } });

		expect(screen.getByText('Sali al livello 4 in Negoziazione')).toBeOnTheScreen();
	});

	it('announces a lower level', async () => {
		const previousCall = buildCall({ id: 'call-0', startedAt: '2027-01-07T08:00:00.000Z', score: 30 });

		await openDebrief({
			call: { metrics: buildMetrics({ wpm: 50, avgLatencyMs: 6000 }) },
			analysis: { goalProgress: 0 },
			records: { calls: [previousCall], difficulties: [buildDifficulty()] },
		});

		expect(screen.getByText(/^Torni al livello 2 in Negoziazione/)).toBeOnTheScreen();
	});

	it('explains the score of a call with fewer than 20 words', async () => {
		await openDebrief({ call: { metrics: buildMetrics({ wordCount: 19 }) } });

		expect(screen.getByText(/Hai detto meno di 20 parole/)).toBeOnTheScreen();
	});

	it('starts the same scenario again', async () => {
		const services = await openDebrief();

		await pressText('Rifai la call');
		await waitForUserTurn(services);

		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ scenarioId: 'scenario-1', status: 'done' },
			{ scenarioId: 'scenario-1', status: 'live' },
		]);
	});

	it('shares plain text that names the AI as its source', async () => {
		const { sharing } = await openDebrief();

		await pressText('Condividi il debrief');

		expect(sharing.sharedTexts[0]).toContain('69 su 100 (Obiettivo 12/40, Precisione 27/30, Fluidità 30/30)');
		expect(sharing.sharedTexts[0]).toContain(`Un madrelingua direbbe: ${NATIVE_PHRASE}`);
		expect(sharing.sharedTexts[0]).toContain('Contiene testo generato dall’AI');
	});

	it('reports the analysis', async () => {
		const { api } = await openDebrief();
		jest.spyOn(api, 'reportContent');

		await pressText('Segnala questo debrief');
		await pressText('Sbagliato');
		await pressText('Invia la segnalazione');

		expect(api.reportContent).toHaveBeenCalledWith(
			expect.objectContaining({ contentType: 'debrief', content: expect.stringContaining(NATIVE_PHRASE) })
		);
	});
});

describe('Errori tab', () => {
	it('shows a mistake with its category, changed words and explanation', async () => {
		await openDebrief();

		expect(screen.getByText('Grammatica')).toBeOnTheScreen();
		expect(screen.getByText('of')).toHaveStyle({ textDecorationLine: 'line-through' });
		expect(screen.getByText('on')).toHaveStyle({ textDecorationLine: 'underline' });
		expect(screen.getByText('«Dipendere da» vuole sempre «on».')).toBeOnTheScreen();
	});

	it('speaks the native phrasing', async () => {
		const { speech } = await openDebrief();

		await pressText(`Ascolta: ${NATIVE_PHRASE}`);

		expect(speech.utterances).toMatchObject([{ text: NATIVE_PHRASE }]);
	});

	it('deletes the repair card when the toggle is switched off', async () => {
		const services = await openDebrief();

		await setSwitch(SAVE_SWITCH_LABEL, false);

		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([{ saved: false }]);
		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
	});

	it('creates the repair card when the toggle is switched on again', async () => {
		const services = await openDebrief();
		await setSwitch(SAVE_SWITCH_LABEL, false);

		await setSwitch(SAVE_SWITCH_LABEL, true);

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ dueAt: '2027-01-09' }]);
	});

	it('removes a misheard mistake and recomputes the score', async () => {
		await openDebrief();

		await pressText('Non l’ho detto');
		await pressText('Togli l’errore');

		expect(screen.queryByText(NATIVE_PHRASE)).toBeNull();
		expect(screen.getByLabelText('72 su 100')).toBeOnTheScreen();
	});

	it('keeps the mistake when its removal is cancelled', async () => {
		await openDebrief();

		await pressText('Non l’ho detto');
		await pressText('Annulla');

		expect(screen.getByText(NATIVE_PHRASE)).toBeOnTheScreen();
	});

	it('opens a practice session with the mistakes', async () => {
		await openDebrief();

		await pressText('Allena subito questa frase');

		expect(screen.getByText(/Dipende dai volumi/)).toBeOnTheScreen();
	});

	it('has a state for no mistakes, without the practice offer', async () => {
		await openDebrief({ analysis: { mistakes: [] } });

		expect(screen.getByText('Nessun errore')).toBeOnTheScreen();
		expect(screen.queryByText(/^Allena subito/)).toBeNull();
	});

	it.each([
		['How many seats?', 'Usata in questa call'],
		[NATIVE_PHRASE, 'Non usata questa volta'],
	])('shows whether the practice phrase "%s" was used', async (phrase, expectedText) => {
		await openDebrief({ detail: { scenario: buildScenario({ practicePhrases: [phrase] }) } });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});

describe('Strategia tab', () => {
	it('shows the talking time, questions, longest turn and hints', async () => {
		await openDebrief({ detail: { hintCount: 3 } });

		await selectSegment('Strategia');

		expect(screen.getByText('Tu 75%')).toBeOnTheScreen();
		expect(screen.getByText('Sam 25%')).toBeOnTheScreen();
		expect(screen.getByText('domanda fatta')).toBeOnTheScreen();
		expect(screen.getByText('6 s')).toBeOnTheScreen();
		expect(screen.getByText('3')).toBeOnTheScreen();
	});

	it('reveals an objection with its outcome, the reason and a line to play', async () => {
		await openDebrief();

		await selectSegment('Strategia');

		expect(screen.getByText('Un concorrente costa meno')).toBeOnTheScreen();
		expect(screen.getByText('Rimasta aperta')).toBeOnTheScreen();
		expect(screen.getByText('Non hai chiesto che cosa include.')).toBeOnTheScreen();
		expect(screen.getByLabelText('Ascolta: What does their quote include?')).toBeOnTheScreen();
	});
});
