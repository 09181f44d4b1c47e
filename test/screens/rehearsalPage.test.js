import { screen } from '@testing-library/react-native';
import { pressText, triggerEvent } from '../support/interactions.js';
import { buildCall, buildMistake, buildScenario } from '../support/recordBuilders.js';
import { openRehearsalPage, renderHomeWithRehearsal } from '../support/rehearsalSteps.js';
import { readStoredRecords } from '../support/renderApp.js';

describe('The page of a real call', () => {
	it('opens from the picker', async () => {
		await renderHomeWithRehearsal();
		await pressText('Inizia una call');

		await pressText('La call vera è fra 3 giorni');

		expect(screen.getByText('Fai una simulazione')).toBeOnTheScreen();
	});

	it('lists each attempt with its outcome and its deal', async () => {
		const calls = [
			buildCall({
				startedAt: '2027-01-07T10:00:00.000Z',
				outcome: 'outsideLimit',
				dealSummaryIt: 'sconto 12%',
			}),
			buildCall({ id: 'call-2', outcome: 'achieved', dealSummaryIt: 'sconto 5%' }),
		];

		await openRehearsalPage({}, { records: { calls } });

		expect(screen.getByRole('button', { name: /Oltre il tuo limite/ })).toHaveTextContent(
			/Ieri · sconto 12%/
		);
		expect(screen.getByRole('button', { name: /Obiettivo raggiunto/ })).toHaveTextContent(/Oggi · sconto 5%/);
	});

	it('claims no outcome for an attempt that has none', async () => {
		await openRehearsalPage({}, { records: { calls: [buildCall({ outcome: null })] } });

		expect(screen.getByText('Simulazione completata')).toBeOnTheScreen();
	});

	it.each([
		['friendly', 'Livello 3'],
		['demanding', 'Livello 5'],
		['inflexible', 'Livello 8'],
	])('plays a %s counterpart at "%s" for a user at level 3', async (toughness, expectedLabel) => {
		await openRehearsalPage({ toughness });

		await pressText('Fai una simulazione');

		expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
	});

	it('sends no request when it opens without a scenario', async () => {
		const { backend } = await openRehearsalPage({ scenario: null, scenarioIds: [] });

		expect(backend.languageModel.requests).toEqual([]);
	});

	it('takes its title from the first whole words of the goal until it has a scenario', async () => {
		const goal = 'Ottenere un acconto del 30%\ne spostare la consegna a fine marzo senza penale.';

		await openRehearsalPage({ scenario: null, scenarioIds: [], goal });

		expect(
			screen.getByRole('heading', { name: 'Ottenere un acconto del 30% e spostare la consegna a fine…' })
		).toBeOnTheScreen();
	});

	it('cuts a goal without spaces after 60 whole characters', async () => {
		await openRehearsalPage({ scenario: null, scenarioIds: [], goal: '😀'.repeat(90) });

		expect(screen.getByRole('heading', { name: `${'😀'.repeat(60)}…` })).toBeOnTheScreen();
	});

	it('generates a missing scenario on request', async () => {
		await openRehearsalPage({ scenario: null, scenarioIds: [] });

		await pressText('Crea la simulazione');

		expect(screen.getByText('Fai una simulazione')).toBeOnTheScreen();
	});

	it('deletes the real call and returns to Home', async () => {
		const services = await openRehearsalPage();
		await pressText('Elimina questa call');

		await pressText('Elimina');

		expect(await readStoredRecords(services, 'rehearsals')).toEqual([]);
		expect(screen.getByText('Hai una call vera in arrivo?')).toBeOnTheScreen();
	});
});

describe('"La tua scheda"', () => {
	async function openNotes(overrides, options) {
		const services = await openRehearsalPage(overrides, options);
		await pressText('La tua scheda');
		return services;
	}

	it('shows the spoken figures, the answers and the usual mistakes offline', async () => {
		const { network } = await openRehearsalPage({}, { records: { mistakes: [buildMistake()] } });
		await triggerEvent(() => network.setOnline(false));

		await pressText('La tua scheda');

		expect(screen.getByText('four hundred and twenty thousand euros')).toBeOnTheScreen();
		expect(screen.getByText('What does their quote include?')).toBeOnTheScreen();
		expect(screen.getByText('It depends of on the volume.')).toBeOnTheScreen();
	});

	it('opens without a subscription', async () => {
		await openNotes({}, { subscription: null });

		expect(screen.getByText('Le cifre, come si dicono')).toBeOnTheScreen();
	});

	it('lists the hidden objections, and no empty section, for a scenario without figures or answers', async () => {
		await openNotes({ scenario: buildScenario() });

		expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
			'La tua scheda',
			'Potrebbe dirti…',
		]);
		expect(screen.getByText('“A competitor has quoted twenty percent less.”')).toBeOnTheScreen();
	});

	it.each([
		'420.000\u00A0€ · prezzo: four hundred and twenty thousand euros',
		'“Your competitor is cheaper.” → What does their quote include?',
		'It depends on the volume. (non «It depends of the volume.»)',
		'testi generati dall’AI',
	])('shares "%s"', async (expectedText) => {
		const { sharing } = await openNotes({}, { records: { mistakes: [buildMistake()] } });

		await pressText('Condividi la scheda');

		expect(sharing.sharedTexts).toEqual([expect.stringContaining(expectedText)]);
	});
});
