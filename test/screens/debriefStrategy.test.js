import { screen } from '@testing-library/react-native';
import fixture from '../fixtures/format1.json';
import {
	COUNTERPART_LINE,
	openDebrief,
	pressDebriefBanner,
	renderEndedCall,
} from '../support/debriefSteps.js';
import { pressText, selectSegment } from '../support/interactions.js';
import { buildScenario } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';

const DISCOUNT_TERM = {
	labelIt: 'Sconto',
	kind: 'max',
	target: 5,
	limit: 10,
	unit: 'percent',
	detailIt: null,
};
const BUDGET_TERM = { labelIt: 'Budget', target: null, limit: null, unit: null, detailIt: 'Quanto serve.' };
const NEXT_STEP_CHECK = {
	id: 'nextStep',
	isPassed: false,
	quote: '',
	betterLine: 'Shall I send the contract?',
	betterLineIt: 'Vi mando il contratto?',
};

async function openStrategy(options) {
	const services = await openDebrief(options);
	await selectSegment('Strategia');
	return services;
}

function openStrategyWithTerm(term, termResult) {
	return openStrategy({
		detail: { scenario: buildScenario({ terms: [term] }) },
		analysis: { termResults: [{ termIndex: 0, noteIt: '', ...termResult }] },
	});
}

async function openStrategyWithResponse(mapResponse) {
	const { api } = await renderEndedCall();
	const { buildDebrief } = api;
	api.buildDebrief = async (request) => mapResponse(await buildDebrief(request));
	await pressDebriefBanner();
	await selectSegment('Strategia');
}

describe('Strategia tab', () => {
	it.each([
		['settled', 10, '10%, entro il limite'],
		['settled', 12.5, '12,5%, oltre il limite'],
		['open', 8, 'In sospeso'],
		['notDiscussed', 0, 'Non discusso'],
	])('compares the limit with a term that is %s at %d', async (state, agreedValue, expectedResult) => {
		await openStrategyWithTerm(DISCOUNT_TERM, { state, agreedValue });

		expect(screen.getByLabelText(`Sconto. Il tuo limite: 10%. Accordo: ${expectedResult}`)).toBeOnTheScreen();
	});

	it.each([
		['findOut', 'settled', 'Budget: ora lo sai'],
		['findOut', 'open', 'Budget: resta da scoprire'],
		['getAcross', 'settled', 'Budget: messaggio arrivato'],
		['getAcross', 'notDiscussed', 'Budget: non se n’è parlato'],
	])('shows the result of a %s term that is %s', async (kind, state, expectedText) => {
		await openStrategyWithTerm({ ...BUDGET_TERM, kind }, { state, agreedValue: 0 });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('reveals what the counterpart would have accepted', async () => {
		await openStrategy({ analysis: { counterpartLimitIt: 'Avrei firmato anche al 6%.' } });

		expect(screen.getByText('Quello che Sam non ti ha detto')).toBeOnTheScreen();
		expect(screen.getByText('«Avrei firmato anche al 6%.»')).toBeOnTheScreen();
	});

	it('shows a passed check with its quotation', async () => {
		const checks = [{ ...NEXT_STEP_CHECK, isPassed: true, quote: 'How many seats?' }];

		await openStrategy({ analysis: { checks } });

		expect(screen.getByText('1 su 4')).toBeOnTheScreen();
		expect(screen.getByText('Hai fissato il prossimo passo')).toBeOnTheScreen();
		expect(screen.getByText('“How many seats?”')).toBeOnTheScreen();
	});

	it('saves the line that a missed check suggests', async () => {
		const services = await openStrategy({ analysis: { mistakes: [], checks: [NEXT_STEP_CHECK] } });

		await pressText('Salva nei ripassi: Shall I send the contract?');

		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([
			{ native: 'Shall I send the contract?', intentIt: 'Vi mando il contratto?', saved: true },
		]);
	});

	it('shows a long silence with the line before it and a line to play', async () => {
		const freezeLines = [{ freezeIndex: 0, betterLine: 'Let me think.', betterLineIt: 'Fammi pensare.' }];

		await openStrategy({ analysis: { freezeLines } });

		expect(screen.getByText('1,6 s a metà risposta')).toBeOnTheScreen();
		expect(screen.getByText(`“${COUNTERPART_LINE}”`)).toBeOnTheScreen();
		expect(screen.getByLabelText('Ascolta: Let me think.')).toBeOnTheScreen();
	});

	it('omits the sections that have no content', async () => {
		await openStrategy({ analysis: { objections: [], freezeLines: [], counterpartLimitIt: '' } });

		expect(screen.queryByText(/nascost|silenzi|non ti ha detto/)).toBeNull();
	});

	it('has only the sections that a debrief of format 1 can fill', async () => {
		const [, storedDebrief] = Object.entries(fixture.firestore).find(([path]) => path.includes('/debriefs/'));

		await openStrategyWithResponse(() => storedDebrief);

		expect(screen.getByText(/nascost/)).toBeOnTheScreen();
		expect(screen.queryByText(/Come l’hai condotta|silenzi|non ti ha detto|La prossima volta:/)).toBeNull();
	});

	it('omits a check that only a newer server knows', async () => {
		const newerCheck = { ...NEXT_STEP_CHECK, id: 'newerCheck' };

		await openStrategyWithResponse((response) => ({ ...response, checks: [...response.checks, newerCheck] }));

		expect(screen.getByText('0 su 4')).toBeOnTheScreen();
	});

	it('shows the talking time, questions, longest turn and hints', async () => {
		await openStrategy({ detail: { hintCount: 3 } });

		expect(screen.getByText('Tu 75%')).toBeOnTheScreen();
		expect(screen.getByText('Sam 25%')).toBeOnTheScreen();
		expect(screen.getByText('domanda fatta')).toBeOnTheScreen();
		expect(screen.getByText('6 s')).toBeOnTheScreen();
		expect(screen.getByText('3')).toBeOnTheScreen();
	});

	it('reveals an objection with its outcome, the reason and a line to play', async () => {
		await openStrategy();

		expect(screen.getByText('Un concorrente costa meno')).toBeOnTheScreen();
		expect(screen.getByText('Rimasta aperta')).toBeOnTheScreen();
		expect(screen.getByText('Non hai chiesto che cosa include.')).toBeOnTheScreen();
		expect(screen.getByLabelText('Ascolta: What does their quote include?')).toBeOnTheScreen();
	});
});
