import { screen } from '@testing-library/react-native';
import { buildCallHistory, FIVE_CALL_RESULTS } from '../support/callHistories.js';
import { advanceTime, pressText } from '../support/interactions.js';
import {
	buildCall,
	buildCallDetail,
	buildDrillSession,
	buildMistake,
	buildProfile,
	buildRepairCard,
} from '../support/recordBuilders.js';
import { createSignedInServices, renderApp, renderSignedInApp } from '../support/renderApp.js';

const WAITING_CALL_RECORDS = {
	calls: [buildCall({ status: 'processing', score: null })],
	callDetails: [buildCallDetail()],
};

describe('Home', () => {
	it('shows the empty state before the first call', async () => {
		await renderSignedInApp();

		expect(screen.getByText('Ancora nessuna call: inizia la prima')).toBeOnTheScreen();
	});

	it('shows the minutes of today against the daily goal', async () => {
		await renderSignedInApp({ records: { calls: [buildCall({ durationSec: 240 })] } });

		expect(screen.getByText('Oggi 4 minuti su 10')).toBeOnTheScreen();
	});

	it('says when the daily goal is reached', async () => {
		await renderSignedInApp({ records: { calls: [buildCall({ durationSec: 600 })] } });

		expect(screen.getByText('Oggi 10 minuti: obiettivo raggiunto')).toBeOnTheScreen();
	});

	it('shows the streak', async () => {
		const drillSessions = [buildDrillSession({ startedAt: '2027-01-07T08:00:00.000Z' })];

		await renderSignedInApp({ records: { calls: [buildCall()], drillSessions } });

		expect(screen.getByLabelText('Serie di allenamento: 2 giorni')).toBeOnTheScreen();
	});

	it('shows each day of the week against the daily goal', async () => {
		const calls = buildCallHistory([{ daysAgo: 4, durationSec: 720 }, { daysAgo: 2 }]);

		await renderSignedInApp({ records: { calls } });

		expect(screen.getByLabelText('Lunedì 4 gennaio, 12 minuti: obiettivo raggiunto')).toBeOnTheScreen();
		expect(screen.getByLabelText('Mercoledì 6 gennaio, 4 minuti su 10')).toBeOnTheScreen();
		expect(screen.getByLabelText('Domenica 10 gennaio')).toBeOnTheScreen();
	});

	it.each([
		{ missedCheckIds: ['tradeConcession'], expected: 'Livello 3: concedi solo in cambio' },
		{ missedCheckIds: [], expected: 'Livello 3: difendi prezzo e condizioni' },
	])('suggests $expected after missing the checks $missedCheckIds', async ({ missedCheckIds, expected }) => {
		await renderSignedInApp({ records: { calls: [buildCall({ missedCheckIds })] } });

		expect(screen.getByText(expected)).toBeOnTheScreen();
	});

	it('marks a drill that was finished today', async () => {
		await renderSignedInApp({ records: { drillSessions: [buildDrillSession({ mode: 'ear', correct: 8 })] } });

		expect(screen.getByLabelText('Palestra d’ascolto')).toHaveAccessibilityValue({
			text: 'Fatto oggi: 8 su 10',
		});
	});

	it('shows the outcome, score and metrics of the last call', async () => {
		await renderSignedInApp({ records: { calls: buildCallHistory(FIVE_CALL_RESULTS) } });

		expect(screen.getByHintText('Apre il debrief')).toHaveTextContent(
			/Oggi · obiettivo raggiunto in parte.*71.*104.*4.*esitazioni.*2,5 s/
		);
	});

	it('does not title an earlier call as the last one when a later call had too few words', async () => {
		const calls = buildCallHistory([{ daysAgo: 1 }, { daysAgo: 0, wordCount: 19 }]);

		await renderSignedInApp({ records: { calls } });

		expect(screen.getByText('Ultima call valutata')).toBeOnTheScreen();
	});

	it('moves to the next day at midnight without a restart', async () => {
		const services = await createSignedInServices({
			records: {
				calls: [buildCall()],
				mistakes: [buildMistake()],
				repairCards: [buildRepairCard({ dueAt: '2027-01-09' })],
			},
		});
		jest.setSystemTime(new Date('2027-01-08T23:59:58'));
		await renderApp(services);

		await advanceTime(2000);

		expect(screen.getByText('Sabato 9 gennaio')).toBeOnTheScreen();
		expect(screen.getByText('1 ripasso per oggi')).toBeOnTheScreen();
		expect(screen.getByText('Oggi 0 minuti su 10')).toBeOnTheScreen();
	});

	it('warns when the chosen voice is no longer installed', async () => {
		await renderSignedInApp({ records: { profiles: [buildProfile({ voiceId: 'uninstalled-voice' })] } });

		expect(screen.getByText('La voce scelta non è più installata')).toBeOnTheScreen();
	});
});

describe('The debrief banner on Home', () => {
	async function openAndCloseDebrief(fault) {
		const { transport } = await renderSignedInApp({ records: WAITING_CALL_RECORDS });
		transport.setFault('buildDebrief', fault);
		await pressText('Una call aspetta il suo debrief');
		await pressText('Chiudi');
	}

	it('shows a request that is still pending', async () => {
		await openAndCloseDebrief({ delayMs: 5000 });

		expect(screen.getByText('Stiamo preparando il tuo debrief')).toBeOnTheScreen();
	});

	it('shows a debrief that arrived after the user left it', async () => {
		await openAndCloseDebrief({ delayMs: 5000 });

		await advanceTime(5000);

		expect(screen.getByText('Il tuo debrief è pronto')).toBeOnTheScreen();
	});

	it('offers a retry after a failed request', async () => {
		await openAndCloseDebrief({ code: 'unavailable' });

		expect(screen.getByText('Il debrief non è arrivato: riprova')).toBeOnTheScreen();
	});

	it('is hidden for a call older than 7 days', async () => {
		const calls = [buildCall({ status: 'processing', startedAt: '2026-12-31T08:00:00.000Z' })];

		await renderSignedInApp({ records: { calls } });

		expect(screen.queryByText('Una call aspetta il suo debrief')).toBeNull();
	});

	it('shows the debrief of a call older than 7 days once the user has requested it', async () => {
		const calls = [buildCall({ status: 'processing', startedAt: '2026-12-31T08:00:00.000Z' })];
		const { transport } = await renderSignedInApp({ records: { ...WAITING_CALL_RECORDS, calls } });
		transport.setFault('buildDebrief', { delayMs: 5000 });
		await pressText('Tutte le call');
		await pressText('Rinnovo con Norvale');
		await pressText('Prepara il debrief');
		await pressText('Chiudi');

		await pressText('Indietro');

		expect(screen.getByText('Stiamo preparando il tuo debrief')).toBeOnTheScreen();
	});

	it('shows the unread debrief of a call older than 7 days', async () => {
		const calls = [buildCall({ isDebriefUnread: true, startedAt: '2026-12-31T08:00:00.000Z' })];

		await renderSignedInApp({ records: { calls } });

		expect(screen.getByText('Il tuo debrief è pronto')).toBeOnTheScreen();
	});

	it('is removed once the debrief has been read', async () => {
		await openAndCloseDebrief(null);

		expect(screen.queryByText(/(suo|tuo) debrief/)).toBeNull();
	});
});
