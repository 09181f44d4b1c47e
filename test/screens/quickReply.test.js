import { screen } from '@testing-library/react-native';
import { QUICK_REPLY_ITEMS } from '../../constants/drills/quickReplyItems.js';
import { buildFirstItemOptions, openDrill, repeatStep, SELF_CHECK_CASES } from '../support/drillSteps.js';
import { advanceTime, pressText, setAppState, setSwitch, waitUntil } from '../support/interactions.js';
import { readStoredRecords } from '../support/renderApp.js';

const SELF_CHECK_QUESTION = 'Era pertinente e in inglese?';

async function startDrill(options) {
	const services = await openDrill('Risposta lampo', options);
	await pressText('Inizia');
	return services;
}

function getCurrentItem({ speech }) {
	return QUICK_REPLY_ITEMS.find((item) => item.prompt === speech.utterances.at(-1).text);
}

async function speakReply({ microphone }, text = 'Yes, we can.') {
	await waitUntil(microphone.isCapturing);
	microphone.speakLine(text);
	await waitUntil(() => !microphone.isCapturing());
}

describe('Quick reply', () => {
	it('keeps the microphone closed while the prompt is spoken', async () => {
		const { microphone, speech } = await startDrill();

		await advanceTime(500);

		expect(speech.isSpeaking()).toBe(true);
		expect(microphone.getStartCount()).toBe(0);
	});

	it('offers the text of the prompt only to a screen reader while it is spoken', async () => {
		const { prompt } = getCurrentItem(await startDrill());

		expect(screen.queryByText(prompt)).toBeNull();
		expect(screen.queryByText('Mostra il testo')).toBeNull();
		expect(screen.getByLabelText(prompt)).toBeOnTheScreen();
	});

	it('shows the prompt on request after it has been spoken', async () => {
		const services = await startDrill();
		await waitUntil(services.microphone.isCapturing);

		await pressText('Mostra il testo');

		expect(screen.getByText(getCurrentItem(services).prompt)).toBeOnTheScreen();
	});

	it('counts down from the end of the prompt', async () => {
		const { microphone } = await startDrill();
		await waitUntil(microphone.isCapturing);

		await advanceTime(2500);

		expect(screen.getByRole('timer')).toHaveAccessibleName('3 secondi');
	});

	it('shows the latency, the transcript, the model answer and the tip', async () => {
		const services = await startDrill();
		const { modelAnswer, tipIt } = getCurrentItem(services);

		await speakReply(services, 'Yes, we can.');

		expect(screen.getByText('Hai iniziato dopo 0,2 s')).toBeOnTheScreen();
		expect(screen.getByText('Yes, we can.')).toBeOnTheScreen();
		expect(screen.getByLabelText(`Ascolta: ${modelAnswer}`)).toBeOnTheScreen();
		expect(screen.getByText(tipIt)).toBeOnTheScreen();
	});

	it.each([
		[4900, 'In tempo'],
		[5200, 'Oltre i 5 secondi'],
	])('grades a reply that starts after %i ms as "%s"', async (delayMs, expectedVerdict) => {
		const services = await startDrill();
		await waitUntil(services.microphone.isCapturing);
		await advanceTime(delayMs);

		await speakReply(services);

		expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
	});

	it('ends the item when the window expires in silence', async () => {
		const { microphone } = await startDrill();
		await waitUntil(microphone.isCapturing);

		await advanceTime(6000);

		expect(screen.getByText('Nessuna risposta')).toBeOnTheScreen();
	});

	it('cannot be skipped once the reply has started', async () => {
		const services = await startDrill();
		services.transport.setFault('transcribe', { delayMs: 2000 });

		await speakReply(services);

		expect(screen.getByRole('button', { name: 'Salta' })).toBeDisabled();
	});

	it('ignores a tap on the waveform before the reply starts', async () => {
		const { microphone } = await startDrill();
		await waitUntil(() => screen.queryByText('Ti ascoltiamo…'));

		await pressText('Ti ascoltiamo…');

		expect(microphone.isCapturing()).toBe(true);
	});

	it.each(['Salta', 'Chiudi'])('closes the microphone after "%s"', async (buttonLabel) => {
		const { microphone } = await startDrill();
		await waitUntil(microphone.isCapturing);

		await pressText(buttonLabel);

		expect(microphone.isCapturing()).toBe(false);
	});

	it('falls back to a self-check when transcription fails', async () => {
		const services = await startDrill();
		services.transport.setFault('transcribe', { code: 'unavailable' });

		await speakReply(services);

		expect(screen.getByText(SELF_CHECK_QUESTION)).toBeOnTheScreen();
	});
});

describe('The verdict on a quick reply', () => {
	const INCORRECT_REPLY = 'I must control with the production.';

	function startDealItem() {
		return startDrill(buildFirstItemOptions('quickReply', 'negotiation-have-deal'));
	}

	function readDrillSessions(services) {
		return readStoredRecords(services, 'drillSessions');
	}

	it.each([
		['Banana banana banana', 'Non è una risposta', 0],
		['Non lo so, mi dispiace', 'Non è una risposta', 0],
		['Yes, absolutely', 'Risposta pertinente', 1],
		[INCORRECT_REPLY, 'Una cosa da correggere', 1],
	])('for "%s" is "%s" and counts %i', async (transcript, expectedVerdict, expectedCorrectCount) => {
		const services = await startDealItem();

		await speakReply(services, transcript);

		expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
		expect(await readDrillSessions(services)).toMatchObject([{ items: 1, correct: expectedCorrectCount }]);
	});

	it('marks the corrected word', async () => {
		await speakReply(await startDealItem(), INCORRECT_REPLY);

		expect(screen.getByText(/^(must )?control$/)).toHaveStyle({ textDecorationLine: 'line-through' });
	});

	it('has a correction that can be saved as a repair card', async () => {
		const services = await startDealItem();
		await speakReply(services, INCORRECT_REPLY);

		await setSwitch(/^Salva nei ripassi/, true);

		expect(await readStoredRecords(services, 'repairCards')).toHaveLength(1);
		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([
			{ contextLine: 'So, do we have a deal?', saved: true },
		]);
	});

	it('follows the timing', async () => {
		const services = await startDealItem();
		services.transport.setFault('evaluateAnswer', { delayMs: 3000 });

		await speakReply(services);

		expect(screen.getByText('In tempo')).toBeOnTheScreen();
		expect(screen.getByText('Controlliamo senso e inglese')).toBeOnTheScreen();
	});

	it('is left to the user when the evaluation fails', async () => {
		const services = await startDealItem();
		services.transport.setFault('evaluateAnswer', { code: 'unavailable' });

		await speakReply(services);

		expect(screen.getByText(SELF_CHECK_QUESTION)).toBeOnTheScreen();
		expect(await readDrillSessions(services)).toEqual([]);
	});

	it('does not replace a self-check when it arrives after being skipped', async () => {
		const services = await startDealItem();
		services.transport.setFault('evaluateAnswer', { delayMs: 3000 });
		await speakReply(services);

		await pressText('Salta il controllo');
		await pressText('No');
		await advanceTime(3000);

		expect(await readDrillSessions(services)).toMatchObject([{ items: 1, correct: 0 }]);
	});

	it('does not make a late reply correct', async () => {
		const services = await startDealItem();
		await waitUntil(services.microphone.isCapturing);
		await advanceTime(5200);

		await speakReply(services);

		expect(screen.getByText('Risposta pertinente')).toBeOnTheScreen();
		expect(await readDrillSessions(services)).toMatchObject([{ items: 1, correct: 0 }]);
	});

	it('is stored when it arrives after the drill is closed', async () => {
		const services = await startDealItem();
		services.transport.setFault('evaluateAnswer', { delayMs: 3000 });
		await speakReply(services);

		await pressText('Chiudi');
		await advanceTime(3000);

		expect(await readDrillSessions(services)).toMatchObject([{ items: 1, correct: 1 }]);
	});

	it('is shown for a retry without changing the stored result', async () => {
		const services = await startDealItem();
		await speakReply(services, 'Banana banana banana');

		await pressText('Rispondi di nuovo');
		await speakReply(services, 'Yes, absolutely');

		expect(screen.getByText('Risposta pertinente')).toBeOnTheScreen();
		expect(await readDrillSessions(services)).toMatchObject([{ items: 1, correct: 0 }]);
	});
});

describe('An interrupted quick reply', () => {
	it('does not open the microphone after backgrounding during the prompt', async () => {
		const services = await startDrill();

		await setAppState(services.appState, 'background');
		await advanceTime(10_000);

		expect(services.microphone.getStartCount()).toBe(0);
		expect(screen.getByText('In pausa')).toBeOnTheScreen();
	});

	it.each(['background', 'inactive'])('repeats the item after app state "%s"', async (appState) => {
		const services = await startDrill();
		const { prompt } = getCurrentItem(services);
		await waitUntil(services.microphone.isCapturing);
		await setAppState(services.appState, appState);
		await advanceTime(10_000);
		await setAppState(services.appState, 'active');

		await pressText('Riprendi');
		await speakReply(services);

		expect(services.speech.utterances).toMatchObject([{ text: prompt }, { text: prompt }]);
		expect(screen.getByText('In tempo')).toBeOnTheScreen();
	});

	it('keeps a reply that is being transcribed', async () => {
		const services = await startDrill();
		services.transport.setFault('transcribe', { delayMs: 2000 });
		await speakReply(services);

		await setAppState(services.appState, 'inactive');
		await advanceTime(2000);

		expect(screen.getByText('In tempo')).toBeOnTheScreen();
	});

	it('accepts a reply to the written prompt after the voice fails', async () => {
		const services = await openDrill('Risposta lampo');
		services.speech.failNextUtterance();
		await pressText('Inizia');

		await pressText('Rispondi senza audio');
		await speakReply(services);

		expect(screen.getByText('In tempo')).toBeOnTheScreen();
	});

	it('repeats the item after the microphone fails', async () => {
		const services = await startDrill();
		services.microphone.failNextStart();
		await waitUntil(() => screen.queryByText('Il microfono non risponde'));

		await pressText('Riprova');
		await speakReply(services);

		expect(screen.getByText('In tempo')).toBeOnTheScreen();
	});

	it('offers a self-check after the microphone fails', async () => {
		const { microphone } = await startDrill();
		microphone.failNextStart();
		await waitUntil(() => screen.queryByText('Il microfono non risponde'));

		await pressText('Continua senza microfono');
		await pressText('Sì');

		expect(screen.getByLabelText('2 di 10')).toBeOnTheScreen();
	});
});

describe('A quick reply session', () => {
	it('reaches the summary online', async () => {
		const services = await startDrill();
		const missedItem = getCurrentItem(services);

		await speakReply(services, 'Banana banana banana');
		await pressText('Avanti');
		await repeatStep(9, async () => {
			await speakReply(services);
			await pressText('Avanti');
		});

		expect(screen.getByText(missedItem.modelAnswer)).toBeOnTheScreen();
		expect(services.api.transcribe).toHaveBeenCalledTimes(10);
		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([
			{ mode: 'quickReply', items: 10, correct: 9, avgLatencyMs: expect.any(Number) },
		]);
	});

	it('is followed by one that starts with its missed item', async () => {
		const services = await startDrill();
		const missedItem = getCurrentItem(services);
		await repeatStep(10, async () => {
			await waitUntil(services.microphone.isCapturing);
			await pressText('Salta');
			await pressText('Avanti');
		});

		await pressText('Altre 10 frasi');

		expect(getCurrentItem(services)).toBe(missedItem);
	});

	it.each(SELF_CHECK_CASES)('is timed and self-checked %s', async (_, options) => {
		const services = await startDrill(options);

		await speakReply(services);
		await pressText('No');
		await repeatStep(9, async () => {
			await speakReply(services);
			await pressText('Sì');
		});

		expect(screen.getByLabelText('9 su 10')).toBeOnTheScreen();
		expect(screen.getByText('Risposta lampo · 0,2 s in media · 10 valutate da te')).toBeOnTheScreen();
		expect(services.api.transcribe).not.toHaveBeenCalled();
		expect(services.api.evaluateAnswer).not.toHaveBeenCalled();
	});
});
