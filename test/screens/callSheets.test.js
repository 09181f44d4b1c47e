import { fireEvent, screen } from '@testing-library/react-native';
import { advanceCallTime, dialCall, endCall, renderCall, speakLine } from '../support/callSteps.js';
import {
	advanceTime,
	fillField,
	pressText,
	setAppState,
	triggerEvent,
	waitUntil,
} from '../support/interactions.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

const LOOKUP_BUTTON = 'Come si dice?';
const FIELD_LABEL = 'Parola o frase in italiano';

async function lookUpText(text = 'acconto') {
	await pressText(LOOKUP_BUTTON);
	fillField(FIELD_LABEL, text);
	await pressText('Traduci in inglese');
}

async function startDictation() {
	await pressText(LOOKUP_BUTTON);
	await pressText('Dillo in italiano');
	await advanceTime(500);
}

async function startSentence({ microphone }) {
	await advanceTime(microphone.speakLine('We ask for a'));
}

async function readCallDetail(services) {
	const [callDetail] = await readStoredRecords(services, 'callDetails');
	return callDetail;
}

async function readUserTurns(services) {
	return (await readCallDetail(services)).turns.filter((turn) => turn.speaker === 'user');
}

describe('"Come si dice?"', () => {
	it('gives the English of a typed word, with an example', async () => {
		await renderCall();

		await lookUpText('  Acconto ');

		expect(screen.getByLabelText('Ascolta: down payment')).toBeOnTheScreen();
		expect(screen.getByText('We ask for a down payment with the order.')).toBeOnTheScreen();
	});

	it('sends the unfinished sentence as context', async () => {
		const services = await renderCall();
		const translateText = jest.spyOn(services.api, 'translateText');
		await startSentence(services);

		await lookUpText();

		expect(translateText.mock.lastCall[0].context).toContain('We ask for a');
	});

	it('takes a spoken word in mid-turn, and the turn continues without the Italian', async () => {
		const services = await renderCall();
		await startSentence(services);

		await startDictation();
		await advanceTime(services.microphone.speakLine('acconto') + 10_000);
		await pressText('Continua a parlare');
		await speakLine(services, 'down payment today.');

		expect(await readUserTurns(services)).toMatchObject([
			{ text: 'We ask for a down payment today.', hintCount: 1, pauseCount: 0 },
		]);
	});

	it('gives the microphone back to the call when it closes during a dictation', async () => {
		const services = await renderCall();
		await startDictation();

		await pressText('Torna alla call');
		await speakLine(services, 'Good morning to you.');

		expect(await readUserTurns(services)).toMatchObject([{ text: 'Good morning to you.' }]);
	});

	it('stops the counterpart, who says the line again afterwards', async () => {
		const { speech } = await renderSignedInApp();
		await dialCall();

		await pressText(LOOKUP_BUTTON);
		expect(speech.isSpeaking()).toBe(false);

		await pressText('Torna alla call');
		const [greeting, repetition] = speech.utterances;
		expect(repetition).toEqual(greeting);
	});

	it('delays a reply that arrives while it is open', async () => {
		const services = await renderCall();
		services.transport.setFault('nextTurn', { delayMs: 2000 });
		await startSentence(services);
		await pressText('Ho finito');

		await lookUpText();
		await advanceTime(10_000);
		expect(services.speech.utterances).toHaveLength(1);

		await pressText('Torna alla call');
		expect(services.speech.isSpeaking()).toBe(true);
	});

	it('does not report the reply that it delays as late', async () => {
		const services = await renderCall();
		services.transport.setFault('nextTurn', { delayMs: 2000 });
		await startSentence(services);
		await pressText('Ho finito');

		await pressText(LOOKUP_BUTTON);
		await advanceTime(13_000);

		expect(screen.queryByText(/^La risposta tarda/)).toBeNull();
	});

	it('keeps "Non avevo finito" for a user who was cut off while searching for the word', async () => {
		const services = await renderCall();
		await startSentence(services);
		await waitUntil(services.speech.isSpeaking);

		await lookUpText();
		await advanceTime(10_000);
		await pressText('Torna alla call');

		expect(screen.getByLabelText('Non avevo finito')).toBeOnTheScreen();
	});

	it('has no play button during a dictation', async () => {
		await renderCall();
		await lookUpText();

		await pressText('Dillo in italiano');

		expect(screen.queryByLabelText('Ascolta: down payment')).toBeNull();
	});

	it('reaches the debrief once, however often the word is looked up', async () => {
		const services = await renderCall();
		await lookUpText();
		await pressText('Torna alla call');
		await lookUpText();
		await pressText('Torna alla call');
		await speakLine(services, 'Good morning to you.');
		await advanceCallTime(120_000);

		await endCall();

		expect(screen.getByText('Le parole che hai cercato')).toBeOnTheScreen();
		expect(screen.getAllByText('down payment')).toHaveLength(1);
	});

	it('shows that the request is pending', async () => {
		const { transport } = await renderCall();
		transport.setFault('translateText', { delayMs: 2000 });

		await lookUpText();

		expect(screen.getByLabelText('Traduzione in corso')).toBeOnTheScreen();
	});

	it('keeps the text of a failed request, also after closing', async () => {
		const { transport } = await renderCall();
		transport.setFault('translateText', { code: 'unavailable' });
		await lookUpText();
		await pressText('Torna alla call');
		transport.setFault('translateText', null);

		await pressText(LOOKUP_BUTTON);
		await pressText('Traduci in inglese');

		expect(screen.getByLabelText('Ascolta: down payment')).toBeOnTheScreen();
	});

	it('counts no hint for a result that was never shown', async () => {
		const services = await renderCall();
		services.transport.setFault('translateText', { delayMs: 2000 });
		await lookUpText();

		await pressText('Torna alla call');
		await advanceTime(3000);

		expect(await readCallDetail(services)).toMatchObject({ hintCount: 0, lookups: [] });
	});

	it('refuses more than 200 characters without a request', async () => {
		const { api } = await renderCall();
		const translateText = jest.spyOn(api, 'translateText');

		await lookUpText('a'.repeat(201));

		expect(screen.getByText(/200 caratteri/)).toBeOnTheScreen();
		expect(translateText).not.toHaveBeenCalled();
	});

	it('sends no request for blank text', async () => {
		const { api } = await renderCall();
		const translateText = jest.spyOn(api, 'translateText');
		await pressText(LOOKUP_BUTTON);
		fillField(FIELD_LABEL, '   ');

		await triggerEvent(() => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing'));

		expect(translateText).not.toHaveBeenCalled();
	});

	it('refuses a dictation offline before the user speaks', async () => {
		const { microphone, network } = await renderCall();
		await triggerEvent(() => network.setOnline(false));

		await startDictation();

		expect(screen.getByText('Sei offline. Per tradurre serve la rete.')).toBeOnTheScreen();
		expect(microphone.isCapturing()).toBe(false);
	});

	it('leaves the microphone to the call when it closes during the permission check', async () => {
		const services = await renderCall();
		jest
			.spyOn(services.microphone, 'getPermission')
			.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, 'granted')));
		await startDictation();
		await pressText('Torna alla call');
		await advanceTime(1000);

		await advanceTime(services.microphone.speakLine('Good morning to you.') + 3000);

		expect(await readUserTurns(services)).toMatchObject([{ text: 'Good morning to you.' }]);
	});

	it('keeps the typed text through a pause', async () => {
		const { appState } = await renderCall();
		await pressText(LOOKUP_BUTTON);
		fillField(FIELD_LABEL, 'acconto');

		await setAppState(appState, 'background');
		await setAppState(appState, 'active');

		expect(screen.getByText('La call è in pausa.')).toBeOnTheScreen();
		expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('acconto');
	});

	it('stops a dictation in the background', async () => {
		const { appState, microphone } = await renderCall();
		await startDictation();

		await setAppState(appState, 'background');

		expect(microphone.isCapturing()).toBe(false);
	});

	it('closes, with its microphone, when the call reaches 12 minutes', async () => {
		const { microphone } = await renderCall();
		await advanceCallTime(712_000);
		// The jump of the clock moves no timer. A new state starts the one for the call's limit again.
		await pressText('Ripeti');
		await startDictation();

		await advanceTime(8000);

		expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
		expect(microphone.isCapturing()).toBe(false);
	});
});

describe.each([LOOKUP_BUTTON, 'Appunti', 'Opzioni'])('The sheet "%s", opened in mid-turn', (buttonLabel) => {
	it('keeps the sentence when a pause expires behind it', async () => {
		const services = await renderCall();
		await startSentence(services);
		await pressText(buttonLabel);

		await setAppState(services.appState, 'background');
		jest.setSystemTime(Date.now() + 300_001);
		await setAppState(services.appState, 'active');
		await pressText('Leggi la trascrizione');

		expect(screen.getByText('We ask for a')).toBeOnTheScreen();
	});

	it('keeps the sentence through a network cut', async () => {
		const services = await renderCall();
		await triggerEvent(() => services.network.setOnline(false));
		await startSentence(services);
		await pressText(buttonLabel);
		await advanceTime(5000);

		await triggerEvent(() => services.network.setOnline(true));
		await pressText('Continua a parlare');
		await speakLine(services, 'down payment today.');

		expect(await readUserTurns(services)).toMatchObject([{ text: 'We ask for a down payment today.' }]);
	});
});

describe('Call notes', () => {
	it('have the goal and the phrases of the brief', async () => {
		const services = await renderCall();
		await speakLine(services, 'Good morning to you.');
		const { scenario } = await readCallDetail(services);

		await pressText('Appunti');

		expect(screen.getByText(scenario.userGoal)).toBeOnTheScreen();
		expect(screen.getByText(scenario.keyPhrases[0].english)).toBeOnTheScreen();
	});

	it('have the words that were looked up', async () => {
		await renderCall();
		await lookUpText();
		await pressText('Torna alla call');

		await pressText('Appunti');

		expect(screen.getByText('down payment')).toBeOnTheScreen();
	});

	it('never play a phrase while the microphone is open', async () => {
		const services = await renderCall();
		const { microphone, speech } = services;
		const { scenario } = await readCallDetail(services);
		await pressText('Appunti');

		await pressText(`Ascolta: ${scenario.keyPhrases[0].english}`);
		expect([speech.isSpeaking(), microphone.isCapturing()]).toEqual([true, false]);

		await pressText('Torna alla call');
		expect([speech.isSpeaking(), microphone.isCapturing()]).toEqual([false, true]);
	});
});
