import { screen } from '@testing-library/react-native';
import { advanceCallTime, renderCall } from '../support/callSteps.js';
import { advanceTime, pressText, setAppState } from '../support/interactions.js';

const PAUSE_TITLE = 'Call in pausa';
const DEBRIEF_BUTTON = 'Rifai la call';

describe('Pausing a call', () => {
	it('pauses and closes the microphone in the background', async () => {
		const services = await renderCall();

		await setAppState(services.appState, 'background');

		expect(screen.getByText(PAUSE_TITLE)).toBeOnTheScreen();
		expect(services.microphone.isCapturing()).toBe(false);
	});

	it.each([
		{ inactiveMs: 999, isPaused: false },
		{ inactiveMs: 1000, isPaused: true },
	])(
		'has isPaused $isPaused after $inactiveMs ms in the inactive state',
		async ({ inactiveMs, isPaused }) => {
			const services = await renderCall();

			await setAppState(services.appState, 'inactive');
			await advanceTime(inactiveMs);
			await setAppState(services.appState, 'active');
			await advanceTime(1000);

			expect(screen.queryByText(PAUSE_TITLE) !== null).toBe(isPaused);
		}
	);

	it('counts down the time left to resume', async () => {
		const services = await renderCall();

		await setAppState(services.appState, 'background');
		await advanceTime(29_500);

		expect(screen.getByText(/resta in linea ancora per 04:31/)).toBeOnTheScreen();
	});

	it('explains a pause caused by the microphone', async () => {
		const { microphone } = await renderCall();

		microphone.stallBuffers();
		await advanceTime(1000);

		expect(screen.getByText(/^Il microfono non risponde/)).toBeOnTheScreen();
	});

	it('explains a pause caused by silence', async () => {
		await renderCall();

		await advanceTime(35_000);

		expect(screen.getByText(/^Non ti sentivamo più.+cuffie Bluetooth non viene usato/)).toBeOnTheScreen();
	});

	it('repeats the last line on resuming', async () => {
		const services = await renderCall();
		await setAppState(services.appState, 'background');

		await pressText('Riprendi la call');

		const [greeting, repetition] = services.speech.utterances;
		expect(repetition).toEqual(greeting);
	});

	it('ends a call that is resumed after more than 5 minutes', async () => {
		const services = await renderCall();
		await setAppState(services.appState, 'background');
		jest.setSystemTime(Date.now() + 300_001);

		await pressText('Riprendi la call');

		expect(screen.getByText('La pausa è scaduta')).toBeOnTheScreen();
	});

	it('ends a call on returning to the app after more than 5 minutes', async () => {
		const { appState } = await renderCall();
		await setAppState(appState, 'background');
		jest.setSystemTime(Date.now() + 300_001);

		await setAppState(appState, 'active');

		expect(screen.getByText('La pausa è scaduta')).toBeOnTheScreen();
	});

	it('goes from the pause to the debrief after 2 minutes', async () => {
		const services = await renderCall();
		await advanceCallTime(120_000);
		await setAppState(services.appState, 'background');

		await pressText('Termina e vai al debrief');

		expect(screen.getByText(DEBRIEF_BUTTON)).toBeOnTheScreen();
	});
});
