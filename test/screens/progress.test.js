import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DAY_MS } from '../../src/domain/time/units.js';
import {
	buildCallHistory,
	DECLINING_CALL_RESULTS,
	FIVE_CALL_RESULTS,
	THIRTY_CALL_RESULTS,
} from '../support/callHistories.js';
import {
	advanceTime,
	pressElement,
	pressText,
	selectSegment,
	setAppState,
	triggerEvent,
} from '../support/interactions.js';
import {
	buildCall,
	buildDifficulty,
	buildDrillSession,
	buildMistake,
	buildRepairCard,
} from '../support/recordBuilders.js';
import { renderSignedInApp } from '../support/renderApp.js';

const WPM_CHART_LABEL = /^Parole al minuto:/;
const CHART_WIDTH = 320;
const DEFAULT_WINDOW = Dimensions.get('window');

const CALLS = buildCallHistory(THIRTY_CALL_RESULTS);
const OLD_CALL = buildCall({ id: 'old-call', startedAt: '2026-11-01T08:00:00.000Z' });

async function openProgress(records) {
	const services = await renderSignedInApp({ records });
	await pressText('Progressi');
	return services;
}

async function touchWpmChart(gestureName, events) {
	fireEvent(screen.getByLabelText(WPM_CHART_LABEL), 'layout', {
		nativeEvent: { layout: { width: CHART_WIDTH } },
	});
	await advanceTime(0);
	await triggerEvent(() => fireGestureHandler(getByGestureTestId(`wpm-${gestureName}`), events));
}

function tapWpmChart(x) {
	return touchWpmChart('tap', [{ state: State.ACTIVE, x }]);
}

describe('Progress with 1 call', () => {
	const calls = buildCallHistory(FIVE_CALL_RESULTS.slice(-1));

	it('says how many calls a comparison still needs', async () => {
		await openProgress({ calls });

		expect(screen.getByText('Ancora 5 call per sapere se stai migliorando.')).toBeOnTheScreen();
	});

	it('labels the figure as that of the last call', async () => {
		await openProgress({ calls });

		expect(screen.getByText('Punteggio · ultima call')).toBeOnTheScreen();
		expect(screen.getByText('71')).toBeOnTheScreen();
	});
});

describe('Progress with 5 calls', () => {
	const calls = buildCallHistory(FIVE_CALL_RESULTS);

	it('claims no change', async () => {
		await openProgress({ calls });

		expect(screen.getByText('Ancora una call per sapere se stai migliorando.')).toBeOnTheScreen();
		expect(screen.queryByText(/[↑↓]/)).toBeNull();
	});

	it('shows the mean of the last 3 calls', async () => {
		await openProgress({ calls });

		expect(screen.getByText('Punteggio · ultime 3 call')).toBeOnTheScreen();
		expect(screen.getByText('66')).toBeOnTheScreen();
	});
});

describe('Progress with 30 calls', () => {
	it('opens with the largest change', async () => {
		await openProgress({ calls: CALLS });

		expect(screen.getByText('Rispetto a un mese fa, rispondi 1,6 secondi prima.')).toBeOnTheScreen();
	});

	it('totals the calls, the minutes and the learned phrases', async () => {
		const repairCards = [2, 3, 4].map((repetitions) =>
			buildRepairCard({ id: `card-${repetitions}`, repetitions })
		);

		await openProgress({ calls: CALLS, repairCards });

		expect(screen.getByLabelText('30 call')).toBeOnTheScreen();
		expect(screen.getByLabelText('120 minuti')).toBeOnTheScreen();
		expect(screen.getByLabelText('2 frasi imparate finora')).toBeOnTheScreen();
	});

	it('compares the last 3 calls with the first 3 in each chart', async () => {
		await openProgress({ calls: CALLS });

		expect(screen.getAllByText(/dalle prime 3/).map((tag) => tag.props.children)).toEqual([
			'↑ 27 dalle prime 3',
			'↑ 27 dalle prime 3',
			'↓ 2,7 dalle prime 3',
			'↓ 1,6\u00A0s dalle prime 3',
		]);
	});
});

describe('Progress with results that got worse', () => {
	it('says so, although the last call alone is faster than the first', async () => {
		await openProgress({ calls: buildCallHistory(DECLINING_CALL_RESULTS) });

		expect(screen.getByText('Rispetto a 2 settimane fa, rispondi 1,4 secondi più tardi.')).toBeOnTheScreen();
		expect(screen.getByText('In peggioramento: il tempo di risposta e il punteggio.')).toBeOnTheScreen();
	});

	it('adds that the last calls were harder when their difficulty was higher', async () => {
		const results = DECLINING_CALL_RESULTS.map((result, index) => ({ ...result, difficulty: index + 1 }));

		await openProgress({ calls: buildCallHistory(results) });

		expect(screen.getByText(/Le ultime call, però, erano più difficili\.$/)).toBeOnTheScreen();
	});
});

describe('Progress', () => {
	afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));

	it('says that equal results are stable', async () => {
		await openProgress({ calls: buildCallHistory([6, 5, 4, 3, 2, 1].map((daysAgo) => ({ daysAgo }))) });

		expect(screen.getByText('Risultati stabili rispetto a 5 giorni fa.')).toBeOnTheScreen();
	});

	it('does not call a change of speed within the target range stable', async () => {
		const results = [115, 115, 115, 145, 145, 145].map((wpm, index) => ({ daysAgo: 6 - index, wpm }));

		await openProgress({ calls: buildCallHistory(results) });

		expect(screen.getByText('Rispetto a 5 giorni fa, dici 30 parole in più al minuto.')).toBeOnTheScreen();
	});

	it('names no time span when the last calls are about as old as the first', async () => {
		const results = [50, 50, 50, 70, 70, 70].map((score, index) => ({ daysAgo: 29 - index, score }));

		await openProgress({ calls: buildCallHistory(results) });

		expect(screen.getByText('Rispetto a qualche call fa, fai 20 punti in più.')).toBeOnTheScreen();
	});

	it('says which calls count when some of the period do not', async () => {
		await openProgress({ calls: buildCallHistory([{ daysAgo: 1 }, { daysAgo: 0, wordCount: 19 }]) });

		expect(screen.getByText(/Contano quelle con il debrief e almeno 20 parole\.$/)).toBeOnTheScreen();
	});

	it('includes older calls when the period is 90 days', async () => {
		await openProgress({ calls: [OLD_CALL, ...CALLS] });

		await selectSegment('90 giorni');

		expect(screen.getByLabelText('31 call')).toBeOnTheScreen();
	});

	it('offers the periods as chips when large text does not fit in segments', async () => {
		Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 390, fontScale: 2 } });
		await openProgress({ calls: CALLS });

		await pressElement(screen.getByRole('radio', { name: '7 giorni' }));

		expect(screen.getByLabelText('7 call')).toBeOnTheScreen();
	});

	it('summarizes a chart for screen readers', async () => {
		await openProgress({ calls: CALLS });

		expect(screen.getByLabelText(WPM_CHART_LABEL)).toHaveAccessibleName(
			'Parole al minuto: da 90 il 10 dicembre a 119 l’8 gennaio. Minimo 90, massimo 119, su 30 giorni con call.'
		);
	});

	it('starts the axis at the first call of the period', async () => {
		await openProgress({ calls: buildCallHistory(FIVE_CALL_RESULTS) });

		await tapWpmChart(CHART_WIDTH / 2);

		expect(screen.getByText('5 gen · 1 call')).toBeOnTheScreen();
	});

	it('shows the value and date of a tapped point', async () => {
		await openProgress({ calls: CALLS });

		await tapWpmChart(32);

		expect(screen.getByText('90')).toBeOnTheScreen();
		expect(screen.getByText('10 dic 2026 · 1 call')).toBeOnTheScreen();
	});

	it('shows the mean again after a second tap on the point', async () => {
		await openProgress({ calls: CALLS });
		await tapWpmChart(32);

		await tapWpmChart(32);

		expect(screen.getByText('Parole al minuto · ultime 3 call')).toBeOnTheScreen();
	});

	it('selects the point at the end of a drag', async () => {
		await openProgress({ calls: CALLS });

		await touchWpmChart('pan', [{ x: 40 }, { x: 60 }, { x: 309 }, { x: 310 }]);

		expect(screen.getByText('Oggi · 1 call')).toBeOnTheScreen();
	});

	it('explains a period without calls', async () => {
		await openProgress({ calls: [OLD_CALL] });

		expect(screen.getByText('Nessuna call valutata negli ultimi 30 giorni.')).toBeOnTheScreen();
	});

	it('shows the ear accuracy by contrast, also before the first call', async () => {
		const contrastResults = { teenTy: { itemCount: 4, correctCount: 3 } };

		await openProgress({ drillSessions: [buildDrillSession({ contrastResults })] });

		expect(screen.getByLabelText('13 o 30: 75% giuste')).toBeOnTheScreen();
	});

	it('shows the empty state until a call is scored', async () => {
		await openProgress({ calls: [buildCall({ status: 'abandoned' })] });

		expect(screen.getByText('Ancora nessun dato')).toBeOnTheScreen();
		expect(screen.queryByLabelText(WPM_CHART_LABEL)).toBeNull();
	});

	it('moves the period forward on the next day without a restart', async () => {
		const { appState } = await openProgress({ calls: CALLS });

		jest.setSystemTime(Date.now() + DAY_MS);
		await setAppState(appState, 'active');

		expect(screen.getByLabelText('29 call')).toBeOnTheScreen();
	});

	it('shows the stored or starting difficulty of each call type', async () => {
		await openProgress({ difficulties: [buildDifficulty({ callType: 'pitch', level: 7 })] });

		expect(screen.getByLabelText('Pitch: 7 su 10')).toBeOnTheScreen();
		expect(screen.getByLabelText('Discovery: 3 su 10')).toBeOnTheScreen();
	});

	it('counts only the mistakes of the period, by category', async () => {
		const mistakes = [
			buildMistake({ id: 'first', category: 'grammar' }),
			buildMistake({ id: 'second', category: 'grammar' }),
			buildMistake({ id: 'third', category: 'register' }),
			buildMistake({ id: 'old', category: 'register', createdAt: '2026-11-01T08:00:00.000Z' }),
		];

		await openProgress({ calls: CALLS, mistakes });

		expect(screen.getByLabelText('Grammatica: 2 errori')).toBeOnTheScreen();
		expect(screen.getByLabelText('Registro: 1 errore')).toBeOnTheScreen();
	});
});
