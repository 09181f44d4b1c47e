import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { pressText } from '../support/interactions.js';
import { buildCall, buildCallDetail } from '../support/recordBuilders.js';
import { renderSignedInApp } from '../support/renderApp.js';

async function openHistory(records) {
	const services = await renderSignedInApp({ records });
	await pressText('Progressi');
	await pressText('Tutte le call');
	return services;
}

describe('Call history', () => {
	it('groups calls by day, newest first', async () => {
		await openHistory({
			calls: ['2027-01-05', '2026-12-10', '2027-01-08', '2027-01-07'].map((date) =>
				buildCall({ id: date, startedAt: `${date}T08:00:00.000Z` })
			),
		});

		expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
			'Le tue call',
			'Oggi',
			'Ieri',
			'Martedì 5 gennaio',
			'Giovedì 10 dicembre 2026',
		]);
	});

	it('shows the local start time, duration and level of a call', async () => {
		await openHistory({ calls: [buildCall({ startedAt: '2027-01-08T08:12:00.000Z', durationSec: 250 })] });

		expect(screen.getByText('09:12 · 4 min · Livello 3')).toBeOnTheScreen();
	});

	it.each([
		{ status: 'done', durationSec: 240, expected: '70' },
		{ status: 'processing', durationSec: 240, expected: 'Da analizzare' },
		{ status: 'failed', durationSec: 120, expected: 'Da analizzare' },
		{ status: 'failed', durationSec: 119, expected: 'Interrotta' },
		{ status: 'abandoned', durationSec: 48, expected: 'Troppo breve' },
	])('marks a $status call of $durationSec s as $expected', async ({ expected, ...callFields }) => {
		await openHistory({ calls: [buildCall(callFields)] });

		expect(screen.getByText(expected)).toBeOnTheScreen();
	});

	it('shows the outcome of a debriefed call', async () => {
		await openHistory({ calls: [buildCall({ outcome: 'outsideLimit' })] });

		expect(screen.getByText('Oltre il tuo limite')).toBeOnTheScreen();
	});

	it('shows only the score of a call whose outcome and counterpart are unknown', async () => {
		await openHistory({ calls: [buildCall({ outcome: null, counterpartName: null })] });

		expect(screen.getByLabelText('Punteggio: 70 su 100')).toBeOnTheScreen();
		expect(screen.queryByText(/Obiettivo/)).toBeNull();
	});

	it('opens the transcript of an abandoned call', async () => {
		await openHistory({
			calls: [buildCall({ status: 'abandoned', durationSec: 48 })],
			callDetails: [buildCallDetail()],
		});

		await pressText('Rinnovo con Norvale');

		expect(screen.getByText('It depends of the volume.')).toBeOnTheScreen();
	});

	it.each([
		{ fault: { code: 'unavailable' }, expected: 'Analisi non riuscita: riprova' },
		{ fault: { delayMs: 30_000 }, expected: 'In analisi' },
	])('marks a call as $expected after a debrief request with $fault', async ({ fault, expected }) => {
		const { transport } = await openHistory({
			calls: [buildCall({ status: 'failed' })],
			callDetails: [buildCallDetail()],
		});
		transport.setFault('buildDebrief', fault);

		await pressText('Rinnovo con Norvale');
		await pressText('Prepara il debrief');
		await pressText('Chiudi');

		expect(screen.getByText(expected)).toBeOnTheScreen();
	});

	it('renders only the first rows of 2,000 calls', async () => {
		const lastStartMs = Date.parse('2027-01-08T08:00:00.000Z');
		const calls = Array.from({ length: 2000 }, (_, index) =>
			buildCall({
				id: `call-${index}`,
				startedAt: new Date(lastStartMs - index * 60 * MINUTE_MS).toISOString(),
			})
		);

		await openHistory({ calls });

		expect(screen.getAllByText('Rinnovo con Norvale').length).toBeLessThan(50);
	});
});
