import { screen } from '@testing-library/react-native';
import { waitForUserTurn } from '../support/callSteps.js';
import { openDebrief } from '../support/debriefSteps.js';
import { pressText } from '../support/interactions.js';
import {
	buildCall,
	buildDifficulty,
	buildMetrics,
	buildScenario,
	buildTurn,
} from '../support/recordBuilders.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

const NATIVE_PHRASE = 'It depends on the volume.';
const DISCOUNT_TERM = {
	labelIt: 'Sconto',
	kind: 'max',
	target: 5,
	limit: 10,
	unit: 'percent',
	detailIt: null,
};

function buildPreviousCall(fields) {
	return buildCall({ id: 'call-0', startedAt: '2027-01-07T08:00:00.000Z', ...fields });
}

function openDebriefWithDiscount(agreedValue) {
	return openDebrief({
		detail: { scenario: buildScenario({ terms: [DISCOUNT_TERM] }) },
		analysis: {
			goalAchieved: true,
			adviceIt: 'fai una domanda.',
			termResults: [{ termIndex: 0, state: 'settled', agreedValue, noteIt: '' }],
		},
	});
}

describe('Debrief overview', () => {
	it('shows the three parts of the score after a tap on it', async () => {
		await openDebrief();

		await pressText('Punteggio: 69 su 100');

		expect(screen.getByLabelText('Obiettivo: 12 su 40')).toBeOnTheScreen();
		expect(screen.getByLabelText('Precisione: 27 su 30')).toBeOnTheScreen();
		expect(screen.getByLabelText('Fluidità: 30 su 30')).toBeOnTheScreen();
	});

	it.each([
		{ goalAchieved: true, goalProgress: 0.9, expectedTitle: 'Obiettivo raggiunto' },
		{ goalAchieved: false, goalProgress: 0.5, expectedTitle: 'Obiettivo raggiunto in parte' },
		{ goalAchieved: false, goalProgress: 0.49, expectedTitle: 'Obiettivo non raggiunto' },
	])(
		'has the title "$expectedTitle" at goalProgress $goalProgress',
		async ({ expectedTitle, ...analysis }) => {
			await openDebrief({ analysis });

			expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		}
	);

	it('does not call a deal outside the limit achieved', async () => {
		await openDebriefWithDiscount(15);

		expect(screen.getByText('Oltre il tuo limite')).toBeOnTheScreen();
		expect(screen.queryByText(/raggiunto/)).toBeNull();
	});

	it('gives one thing to change', async () => {
		await openDebrief({ analysis: { adviceIt: 'fai una domanda.' } });

		expect(screen.getByText('La prossima volta: fai una domanda.')).toBeOnTheScreen();
	});

	it.each([
		['followed', 'fissa una data.', 'Hai seguito l’ultimo consiglio: fissa una data.'],
		['notFollowed', 'fissa una data.', 'Resta da seguire l’ultimo consiglio: fissa una data.'],
		['notFollowed', 'fai una domanda.', 'È lo stesso consiglio dell’ultima volta.'],
	])(
		'shows the verdict %s on the previous advice "%s"',
		async (previousAdviceVerdict, previousAdviceIt, expectedText) => {
			await openDebrief({
				analysis: { adviceIt: 'fai una domanda.', previousAdviceVerdict },
				records: { calls: [buildPreviousCall({ adviceIt: previousAdviceIt })] },
			});

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		}
	);

	it('compares each metric with the previous call', async () => {
		const previousMetrics = buildMetrics({ wpm: 100, hesitations: 9, avgLatencyMs: 1700 });

		await openDebrief({
			callRecord: { metrics: buildMetrics({ wpm: 118, hesitations: 5, avgLatencyMs: 1900 }) },
			records: { calls: [buildPreviousCall({ metrics: previousMetrics })] },
		});

		expect(screen.getByLabelText('↑ 18, meglio della call precedente')).toBeOnTheScreen();
		expect(screen.getByLabelText('↓ 4, meglio della call precedente')).toBeOnTheScreen();
		expect(screen.getByLabelText('↑ 0,2 s, peggio della call precedente')).toBeOnTheScreen();
	});

	it('does not call more hesitations worse when their rate has fallen', async () => {
		const previousMetrics = buildMetrics({ hesitations: 6, hesitationsPerMin: 6 });

		await openDebrief({
			callRecord: { metrics: buildMetrics({ hesitations: 10, hesitationsPerMin: 2 }) },
			records: { calls: [buildPreviousCall({ metrics: previousMetrics })] },
		});

		expect(screen.getByLabelText('↑ 4, con un tempo di parola diverso')).toBeOnTheScreen();
	});

	it('says that only a call at the current difficulty can change it', async () => {
		await openDebrief({ callRecord: { difficulty: 8 }, analysis: { goalProgress: 1 } });

		await pressText('Punteggio: 97 su 100');

		expect(screen.getByText(/Contano solo le call al tuo livello/)).toBeOnTheScreen();
	});

	it('announces a higher difficulty', async () => {
		await openDebrief({ analysis: { goalProgress: 1 } });

		expect(screen.getByText('Ora sei al livello 4')).toBeOnTheScreen();
	});

	it('announces a lower difficulty', async () => {
		await openDebrief({
			callRecord: { metrics: buildMetrics({ wpm: 50, avgLatencyMs: 6000 }) },
			analysis: { goalProgress: 0 },
			records: { calls: [buildPreviousCall({ score: 30 })], difficulties: [buildDifficulty()] },
		});

		expect(screen.getByText('Ora sei al livello 2')).toBeOnTheScreen();
	});

	it('does not present a difficulty as current once it has changed again', async () => {
		const services = await openDebrief({ analysis: { goalProgress: 1 } });
		const calls = await readStoredRecords(services, 'calls');
		const callDetails = await readStoredRecords(services, 'callDetails');
		screen.unmount();
		await renderSignedInApp({
			records: { calls, callDetails, difficulties: [buildDifficulty({ level: 6 })] },
		});

		await pressText(calls[0].title);

		expect(screen.getByText('Ti ha portato al livello 4')).toBeOnTheScreen();
	});

	it('explains the score of a call with fewer than 20 words', async () => {
		await openDebrief({ callRecord: { metrics: buildMetrics({ wordCount: 19 }) } });

		expect(screen.getByText(/Hai detto meno di 20 parole/)).toBeOnTheScreen();
	});

	it('does not blame the user for words that could not be transcribed', async () => {
		const pendingTurn = buildTurn({ text: 'Well,', pendingSegments: [{ audioPath: 'missing.wav' }] });

		await openDebrief({
			callRecord: { metrics: buildMetrics({ wordCount: 0 }) },
			detail: { turns: [pendingTurn] },
		});

		expect(screen.getByText(/^Abbiamo trascritto meno di 20 parole/)).toBeOnTheScreen();
		expect(screen.queryByText(/parla di più/)).toBeNull();
	});

	it('starts the same scenario again, at the current difficulty', async () => {
		const services = await openDebrief({ analysis: { goalProgress: 1 } });

		await pressText('Rifai la call');
		await waitForUserTurn(services);

		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ scenarioId: 'scenario-1', status: 'done', difficulty: 3 },
			{ scenarioId: 'scenario-1', status: 'live', difficulty: 4 },
		]);
	});

	it('shares plain text that names the AI as its source', async () => {
		const { sharing } = await openDebrief();

		await pressText('Condividi il debrief');

		expect(sharing.sharedTexts[0]).toContain('69 su 100 (Obiettivo 12/40, Precisione 27/30, Fluidità 30/30)');
		expect(sharing.sharedTexts[0]).toContain(`Un madrelingua direbbe: ${NATIVE_PHRASE}`);
		expect(sharing.sharedTexts[0]).toContain('Contiene testo generato dall’AI');
	});

	it('shares the advice and the deal', async () => {
		const { sharing } = await openDebriefWithDiscount(8);

		await pressText('Condividi il debrief');

		expect(sharing.sharedTexts[0]).toContain('La prossima volta: fai una domanda.');
		expect(sharing.sharedTexts[0]).toContain('Sconto (limite 10%): 8%, entro il limite');
	});

	it('shares no heading of an empty section', async () => {
		const { sharing } = await openDebrief({ analysis: { mistakes: [] } });

		await pressText('Condividi il debrief');

		expect(sharing.sharedTexts[0]).not.toMatch(/errori|parole cercate/i);
	});

	it('reports the analysis', async () => {
		const { api } = await openDebrief();
		jest.spyOn(api, 'reportContent');

		await pressText('Altre azioni sul debrief');
		await pressText('Segnala questo debrief');
		await pressText('Sbagliato');
		await pressText('Invia la segnalazione');

		expect(api.reportContent).toHaveBeenCalledWith(
			expect.objectContaining({ contentType: 'debrief', content: expect.stringContaining(NATIVE_PHRASE) })
		);
	});
});
