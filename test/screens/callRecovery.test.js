import { screen } from '@testing-library/react-native';
import { advanceCallTime, endCall, renderCall, speakLine } from '../support/callSteps.js';
import { openDebrief } from '../support/debriefSteps.js';
import {
	advanceTime,
	pressText,
	selectSegment,
	setAppState,
	triggerEvent,
	waitUntil,
} from '../support/interactions.js';
import { relaunchApp } from '../support/renderApp.js';

const USER_LINE = 'I am calling about the renewal.';
const CLOSING_LINE = 'Thank you for your time.';
const MISSING_SPEECH_NOTICE = /^Non siamo riusciti a trascrivere/;

function setOnline({ network }, isOnline) {
	return triggerEvent(() => network.setOnline(isOnline));
}

async function answerOffline(services) {
	await setOnline(services, false);
	await advanceTime(services.microphone.speakLine(USER_LINE));
	await pressText('Ho finito');
}

function waitForDebriefRequest() {
	return waitUntil(() => screen.queryByText('Analizziamo la tua call') === null);
}

async function endCallWithTranscribeFault(services, fault) {
	await speakLine(services, USER_LINE);
	await advanceCallTime(120_000);
	services.transport.setFault('transcribe', fault);
	await advanceTime(services.microphone.speakLine(CLOSING_LINE));
	await endCall();
	await waitForDebriefRequest();
}

describe('An answer given offline', () => {
	it('pauses the call, which says why and what is not transcribed', async () => {
		await answerOffline(await renderCall());

		expect(screen.getByText(/^Sei offline/)).toBeOnTheScreen();
		expect(screen.getByText(/registrata, ma non ancora trascritta/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Riprendi la call')).toBeDisabled();
	});

	it('is transcribed and answered after the background and the return of the network', async () => {
		const services = await renderCall();
		await answerOffline(services);
		await setAppState(services.appState, 'background');
		await setOnline(services, true);
		await setAppState(services.appState, 'active');

		await pressText('Riprendi la call');

		expect(screen.getByText(USER_LINE)).toBeOnTheScreen();
		expect(screen.getByText('Sta parlando')).toBeOnTheScreen();
	});
});

describe('A closing sentence', () => {
	it('is in the debrief when its transcript takes 7 s', async () => {
		const services = await renderCall();
		const buildDebrief = jest.spyOn(services.api, 'buildDebrief');

		await endCallWithTranscribeFault(services, { delayMs: 7000 });

		expect(buildDebrief.mock.lastCall[0].turns.at(-1).text).toBe(CLOSING_LINE);
		expect(screen.getByText('Rifai la call')).toBeOnTheScreen();
	});

	it('is in the debrief after an outage of the transcriber and "Riprova"', async () => {
		const services = await renderCall();
		await endCallWithTranscribeFault(services, { code: 'unavailable' });
		services.transport.setFault('transcribe', null);

		await pressText('Riprova');
		await selectSegment('Trascrizione');

		expect(screen.getByText(CLOSING_LINE)).toBeOnTheScreen();
	});

	it('is reported by the debrief when the user continues without it', async () => {
		await endCallWithTranscribeFault(await renderCall(), { code: 'unavailable' });

		await pressText('Continua senza la parte mancante');
		await waitForDebriefRequest();

		expect(screen.getByText('Rifai la call')).toBeOnTheScreen();
		expect(screen.getByText(MISSING_SPEECH_NOTICE)).toBeOnTheScreen();
	});

	it('is reported by the debrief when the server refuses its audio', async () => {
		await endCallWithTranscribeFault(await renderCall(), { code: 'invalid-argument' });

		expect(screen.getByText('Rifai la call')).toBeOnTheScreen();
		expect(screen.getByText(MISSING_SPEECH_NOTICE)).toBeOnTheScreen();
	});
});

describe('An app that is terminated during "Sta pensando"', () => {
	it('announces a debrief that holds the last answer', async () => {
		const services = await renderCall();
		await advanceCallTime(115_000);
		services.transport.setFault('transcribe', { delayMs: 10_000 });
		await advanceTime(services.microphone.speakLine(USER_LINE, { durationMs: 10_000 }) + 4000);
		services.transport.setFault('transcribe', null);

		await relaunchApp(services);
		await pressText('Il tuo debrief è pronto');
		await selectSegment('Trascrizione');

		expect(screen.getByText(USER_LINE)).toBeOnTheScreen();
	});
});

describe('"Rifai la call" while offline', () => {
	it('neither speaks nor records when the network returns in the background', async () => {
		const services = await openDebrief();
		await setOnline(services, false);
		await pressText('Rifai la call');
		await setAppState(services.appState, 'background');

		await setOnline(services, true);
		await advanceTime(5000);

		expect(screen.getByText('Call in pausa')).toBeOnTheScreen();
		expect(services.speech.utterances).toEqual([]);
		expect(services.microphone.getStartCount()).toBe(0);
	});
});
