import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { dialCall, endCall, advanceCallTime, renderCall, waitForUserTurn } from '../support/callSteps.js';
import { advanceTime, pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { readStoredRecords, relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const USER_LINE = 'I am calling about the renewal.';
const DEBRIEF_BUTTON = 'Rifai la call';

describe('Ending a call', () => {
	it('asks for confirmation at 119.999 s', async () => {
		await renderSignedInApp();
		await dialCall();
		await advanceCallTime(119_999);

		await pressText('Termina');

		expect(screen.getByText('Terminare già la call?')).toBeOnTheScreen();
	});

	it('opens the debrief without confirmation at 120 s', async () => {
		await renderSignedInApp();
		await dialCall();
		await advanceCallTime(120_000);

		await pressText('Termina');

		expect(screen.getByText(DEBRIEF_BUTTON)).toBeOnTheScreen();
	});

	describe('whose greeting has not been spoken after 2 minutes', () => {
		async function pauseBeforeGreeting() {
			const { appState, transport } = await renderSignedInApp();
			transport.setFault('nextTurn', { delayMs: 2000 });
			await dialCall();
			await advanceCallTime(130_000);
			await setAppState(appState, 'background');
			await setAppState(appState, 'active');
		}

		it('promises no debrief', async () => {
			await pauseBeforeGreeting();

			expect(screen.getByLabelText('Termina')).toBeOnTheScreen();
		});

		it('says that the call did not start', async () => {
			await pauseBeforeGreeting();
			jest.setSystemTime(Date.now() + 300_001);

			await pressText('Riprendi la call');

			expect(screen.getByText(/^La call è finita prima del saluto/)).toBeOnTheScreen();
		});
	});

	it('returns to Home when its debrief is closed', async () => {
		await renderSignedInApp();
		await dialCall();
		await advanceCallTime(120_000);
		await pressText('Termina');

		await pressText('Chiudi');

		expect(screen.getByText('Inizia una call')).toBeOnTheScreen();
	});

	it('shows the closing step while the last words are transcribed', async () => {
		const { microphone, transport } = await renderCall();
		await advanceCallTime(120_000);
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
			await advanceCallTime(elapsedMs);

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
});
