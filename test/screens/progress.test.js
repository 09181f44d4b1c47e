import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DAY_MS } from '../../src/domain/time/units.js';
import {
	advanceTime,
	pressElement,
	pressText,
	selectSegment,
	setAppState,
	triggerEvent,
} from '../support/interactions.js';
import { buildCall, buildDifficulty, buildMetrics, buildMistake } from '../support/recordBuilders.js';
import { renderSignedInApp } from '../support/renderApp.js';

const WPM_CHART_LABEL = /^Parole al minuto:/;
const CHART_WIDTH = 320;
const DEFAULT_WINDOW = Dimensions.get('window');

function buildCallOn(date, metrics) {
	return buildCall({ id: date, startedAt: `${date}T08:00:00.000Z`, metrics: buildMetrics(metrics) });
}

const CALLS = [
	buildCallOn('2026-11-01', { wpm: 70, hesitationsPerMin: 9, avgLatencyMs: 4000 }),
	buildCallOn('2026-12-10', { wpm: 86, hesitationsPerMin: 7.2, avgLatencyMs: 3500 }),
	buildCallOn('2027-01-08', { wpm: 118, hesitationsPerMin: 2.8, avgLatencyMs: 1900 }),
];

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

describe('Progress', () => {
	afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));

	it.each([
		{ metricName: 'wpm', value: '118', change: '↑ 32 in 30 giorni' },
		{ metricName: 'hesitationsPerMin', value: '2,8', change: '↓ 4,4 in 30 giorni' },
		{ metricName: 'avgLatencyMs', value: '1,9 s', change: '↓ 1,6 s in 30 giorni' },
	])('shows the latest $metricName and its change over 30 days', async ({ value, change }) => {
		await openProgress({ calls: CALLS });

		expect(screen.getByText(value)).toBeOnTheScreen();
		expect(screen.getByText(change)).toBeOnTheScreen();
	});

	it('includes older calls when the period is 90 days', async () => {
		await openProgress({ calls: CALLS });

		await selectSegment('90 giorni');

		expect(screen.getByText('↑ 48 in 90 giorni')).toBeOnTheScreen();
	});

	it('offers the periods as chips when large text does not fit in segments', async () => {
		Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 390, fontScale: 2 } });
		await openProgress({ calls: CALLS });

		await pressElement(screen.getByRole('radio', { name: '90 giorni' }));

		expect(screen.getByText('↑ 48 in 90 giorni')).toBeOnTheScreen();
	});

	it('excludes older calls when the period returns to 30 days', async () => {
		await openProgress({ calls: CALLS });
		await selectSegment('90 giorni');

		await selectSegment('30 giorni');

		expect(screen.getByText('↑ 32 in 30 giorni')).toBeOnTheScreen();
	});

	it('summarizes a chart for screen readers', async () => {
		await openProgress({ calls: CALLS });

		expect(screen.getByLabelText(WPM_CHART_LABEL)).toHaveAccessibleName(
			'Parole al minuto: da 86 il 10 dicembre a 118 l’8 gennaio. In miglioramento. Minimo 86, massimo 118, su 2 giorni con call.'
		);
	});

	it('shows the value and date of a tapped point', async () => {
		await openProgress({ calls: CALLS });

		await touchWpmChart('tap', [{ x: 40 }]);

		expect(screen.getByText('86')).toBeOnTheScreen();
		expect(screen.getByText('10 dic · 1 call')).toBeOnTheScreen();
	});

	it('shows the change again after a second tap on the point', async () => {
		await openProgress({ calls: CALLS });
		await touchWpmChart('tap', [{ x: 40 }]);

		await touchWpmChart('tap', [{ x: 40 }]);

		expect(screen.getByText('↑ 32 in 30 giorni')).toBeOnTheScreen();
	});

	it('selects the point at the end of a drag', async () => {
		await openProgress({ calls: CALLS });

		await touchWpmChart('pan', [{ x: 40 }, { x: 60 }, { x: 290 }, { x: 300 }]);

		expect(screen.getByText('Oggi · 1 call')).toBeOnTheScreen();
	});

	it('shows the date of a single point instead of a change', async () => {
		await openProgress({ calls: CALLS });

		await selectSegment('7 giorni');

		expect(screen.getAllByText('Oggi · 1 call')).toHaveLength(3);
	});

	it('explains a period without calls', async () => {
		await openProgress({ calls: [buildCallOn('2026-11-01')] });

		expect(screen.getByText('Nessun dato in 30 giorni')).toBeOnTheScreen();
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

		expect(screen.getByLabelText('Parole al minuto: 118 l’8 gennaio.')).toBeOnTheScreen();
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
