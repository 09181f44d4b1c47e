import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
	dialCall,
	endCall,
	fillCallTime,
	renderCall,
	speakLine,
	waitForUserTurn,
} from '../support/callSteps.js';
import { advanceTime, pressText, setAppState, triggerEvent, waitUntil } from '../support/interactions.js';
import { buildCall, buildCallDetail, buildTurn } from '../support/recordBuilders.js';
import { readStoredRecords, relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const USER_LINE = 'I am calling about the renewal.';
const PAUSE_TITLE = 'Call in pausa';
const DEBRIEF_BUTTON = 'Rifai la call';

async function failCall({ microphone, transport }, code) {
	transport.setFault('nextTurn', { code });
	await advanceTime(microphone.speakLine(USER_LINE));
	await waitUntil(() => !microphone.isCapturing());
}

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

		expect(screen.getByText(/^Non ti sentivamo più/)).toBeOnTheScreen();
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
		await fillCallTime(120_000);
		await setAppState(services.appState, 'background');

		await pressText('Termina e vai al debrief');

		expect(screen.getByText(DEBRIEF_BUTTON)).toBeOnTheScreen();
	});
});

describe('Ending a call', () => {
	it('asks for confirmation at 119.999 s', async () => {
		await renderSignedInApp();
		await dialCall();
		await fillCallTime(119_999);

		await pressText('Termina');

		expect(screen.getByText('Terminare già la call?')).toBeOnTheScreen();
	});

	it('opens the debrief without confirmation at 120 s', async () => {
		await renderSignedInApp();
		await dialCall();
		await fillCallTime(120_000);

		await pressText('Termina');

		expect(screen.getByText(DEBRIEF_BUTTON)).toBeOnTheScreen();
	});

	it('returns to Home when its debrief is closed', async () => {
		await renderSignedInApp();
		await dialCall();
		await fillCallTime(120_000);
		await pressText('Termina');

		await pressText('Chiudi');

		expect(screen.getByText('Inizia una call')).toBeOnTheScreen();
	});

	it('shows the closing step while the last words are transcribed', async () => {
		const { microphone, transport } = await renderCall();
		await fillCallTime(120_000);
		transport.setFault('transcribe', { delayMs: 2000 });
		await advanceTime(microphone.speakLine(USER_LINE));

		await pressText('Termina');

		expect(screen.getByText('Chiudiamo la call')).toBeOnTheScreen();
	});

	it('does not let the reply window expire behind the confirmation', async () => {
		const { speech } = await renderCall();

		await pressText('Termina');
		await advanceTime(10_000);

		expect(speech.utterances).toHaveLength(1);
	});

	it('continues when the confirmation is declined', async () => {
		await renderCall();
		await pressText('Termina');

		await pressText('Continua la call');

		expect(screen.getByText('Sta parlando')).toBeOnTheScreen();
	});

	if (Platform.OS === 'android') {
		it.each([
			[0, 'Terminare già la call?'],
			[120_000, 'Terminare la call?'],
		])('asks for confirmation at the back button after %i ms', async (elapsedMs, title) => {
			await renderCall();
			await fillCallTime(elapsedMs);

			await triggerEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

			expect(screen.getByText(title)).toBeOnTheScreen();
		});
	}

	it('calls the same scenario again after an abandoned call', async () => {
		const services = await renderCall();
		await endCall();

		await pressText(/^Richiama /);
		await waitForUserTurn(services);

		const [firstCall, secondCall] = await readStoredRecords(services, 'calls');
		expect(secondCall).toMatchObject({ status: 'live', scenarioId: firstCall.scenarioId });
	});

	it('returns to Home after an abandoned call', async () => {
		await renderCall();
		await endCall();

		await pressText('Torna alla Home');

		expect(screen.getByText('Inizia una call')).toBeOnTheScreen();
	});

	it('closes the microphone and stores the result when a revoked permission unmounts the screen', async () => {
		const services = await renderCall();

		services.microphone.setPermission('denied');
		await setAppState(services.appState, 'active');

		expect(services.microphone.isCapturing()).toBe(false);
		expect(await readStoredRecords(services, 'calls')).toMatchObject([{ status: 'abandoned' }]);
	});

	it('stops the counterpart when the whole app unmounts', async () => {
		const services = await renderSignedInApp();
		await dialCall();

		await relaunchApp(services);

		expect(services.speech.isSpeaking()).toBe(false);
	});

	it('offers the debrief of a call that a terminated app left live', async () => {
		const calls = [buildCall({ status: 'live', metrics: null, score: null })];
		const callDetails = [buildCallDetail({ turns: [buildTurn({ endMs: 150_000 })] })];

		await renderSignedInApp({ records: { calls, callDetails } });

		expect(screen.getByText('Una call aspetta il suo debrief')).toBeOnTheScreen();
	});
});

describe('A failed call', () => {
	it('explains a request that failed after its retries', async () => {
		const services = await renderCall();

		await failCall(services, 'unavailable');

		expect(screen.getByText('È caduta la linea')).toBeOnTheScreen();
	});

	it('opens the transcript that it kept', async () => {
		const services = await renderCall();
		await failCall(services, 'unavailable');

		await pressText('Leggi la trascrizione');

		expect(screen.getByText(USER_LINE)).toBeOnTheScreen();
	});

	it('offers the debrief after 2 minutes', async () => {
		const services = await renderCall();
		await speakLine(services, USER_LINE);
		await fillCallTime(120_000);
		await failCall(services, 'unavailable');

		await pressText('Vai al debrief');

		expect(await readStoredRecords(services, 'calls')).toMatchObject([{ status: 'done' }]);
	});

	it('explains a quota refusal of the greeting, with no retry and no transcript', async () => {
		const { transport } = await renderSignedInApp();
		transport.setFault('nextTurn', { code: 'resource-exhausted' });

		await dialCall();

		expect(screen.getByText(/^Hai raggiunto il limite di oggi/)).toBeOnTheScreen();
		expect(screen.queryByText(/Richiama|trascrizione/)).toBeNull();
	});

	it('offers the subscriptions after a subscription refusal', async () => {
		const services = await renderCall();

		await failCall(services, 'permission-denied');

		expect(screen.getByText(/^Serve un abbonamento attivo/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Vedi gli abbonamenti')).toBeEnabled();
	});

	it('cannot be repeated while offline', async () => {
		const services = await renderCall();
		await failCall(services, 'unavailable');

		await triggerEvent(() => services.network.setOnline(false));

		expect(screen.getByLabelText(/^Richiama /)).toBeDisabled();
		expect(screen.getByText(/^Sei offline/)).toBeOnTheScreen();
	});
});
