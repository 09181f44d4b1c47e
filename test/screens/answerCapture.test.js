import { screen } from '@testing-library/react-native';
import { openDebrief } from '../support/debriefSteps.js';
import { advanceTime, pressText, selectSegment, setAppState, waitUntil } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';
import { buildRepairRecords, openRepairSession, speakAnswer } from '../support/repairSteps.js';

const NATIVE = 'It depends on the volume.';

async function startSpeaking() {
	const services = await openRepairSession();
	services.microphone.speakLine(NATIVE, { durationMs: 3000 });
	await pressText('Tocca e parla');
	await advanceTime(1500);
	return services;
}

describe('Answer capture', () => {
	it('stops speech before it opens the microphone', async () => {
		const { speech } = await openRepairSession();

		await pressText('Tocca e parla');

		expect(speech.isSpeaking()).toBe(false);
	});

	it('disables the context line while the microphone is open', async () => {
		await startSpeaking();

		expect(screen.getByRole('button', { name: /^Ascolta/ })).toBeDisabled();
	});

	it('ends the answer when the user taps', async () => {
		await startSpeaking();

		await pressText('Tocca quando hai finito');

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
	});

	it.each(['Chiudi', 'Non me lo ricordo'])('closes the microphone after "%s"', async (label) => {
		const { microphone } = await startSpeaking();

		await pressText(label);

		expect(microphone.isCapturing()).toBe(false);
	});

	it('is cancelled when the app is backgrounded', async () => {
		const { appState, microphone } = await startSpeaking();

		await setAppState(appState, 'background');

		expect(microphone.isCapturing()).toBe(false);
		expect(screen.getByText('Tocca e parla')).toBeOnTheScreen();
	});

	it('does not start when a spoken prompt ends in the background', async () => {
		const { appState, microphone } = await openDebrief();
		await selectSegment('Trascrizione');
		await pressText(/^Ridillo/);
		await pressText('Ascolta e rispondi');

		await setAppState(appState, 'background');
		await advanceTime(5000);

		expect(microphone.getStartCount()).toBe(0);
	});

	it('asks for another attempt after 10 s of silence', async () => {
		await openRepairSession();

		await pressText('Tocca e parla');
		await advanceTime(10_000);

		expect(screen.getByText(/Non abbiamo sentito una risposta/)).toBeOnTheScreen();
	});

	it('explains a microphone that does not open', async () => {
		const { microphone } = await openRepairSession();
		microphone.failNextStart();

		await pressText('Tocca e parla');

		expect(screen.getByText(/Il microfono non risponde/)).toBeOnTheScreen();
	});
});

describe('Answer transcription', () => {
	it('sends the audio without the target phrase', async () => {
		const services = await openRepairSession();
		const callFunction = jest.spyOn(services.backend, 'callFunction');

		await speakAnswer(services, NATIVE);

		expect(callFunction.mock.calls).toEqual([
			['transcribe', { audio: expect.any(String), language: 'en' }, expect.any(String)],
		]);
	});

	it('sends no audio without AI consent', async () => {
		const profiles = [buildProfile({ aiConsentVersion: null })];
		const services = await openRepairSession({ records: { ...buildRepairRecords(), profiles } });

		await speakAnswer(services, NATIVE);

		expect(services.backend.transcriber.requests).toEqual([]);
	});

	it.each([
		[{ code: 'unavailable' }, 'La trascrizione non è arrivata'],
		[{ code: 'resource-exhausted' }, 'Trascrizioni esaurite per oggi'],
		[{ code: 'permission-denied' }, 'La trascrizione fa parte dell’abbonamento'],
	])('falls back to a self-check after the fault %j', async (fault, expectedCause) => {
		const services = await openRepairSession();
		services.transport.setFault('transcribe', fault);

		await speakAnswer(services, NATIVE);

		expect(screen.getByText(`${expectedCause}: valuta tu la risposta.`)).toBeOnTheScreen();
	});

	describe('that ends in the background', () => {
		async function answerThenBackgroundApp() {
			const services = await openRepairSession();
			services.transport.setFault('transcribe', { delayMs: 2000 });
			services.microphone.speakLine('It depends of the volume.', { durationMs: 1000 });
			await pressText('Tocca e parla');
			await waitUntil(() => screen.queryByText('Controlliamo la risposta…'));
			await setAppState(services.appState, 'background');
			await advanceTime(2000);
			return services;
		}

		it('grades the answer', async () => {
			await answerThenBackgroundApp();

			expect(screen.getByText('Non ancora')).toBeOnTheScreen();
		});

		it('does not speak the correct phrase', async () => {
			const { speech } = await answerThenBackgroundApp();

			expect(speech.utterances.map(({ text }) => text)).not.toContain(NATIVE);
		});
	});

	it('discards a transcript that arrives after "Non me lo ricordo"', async () => {
		const services = await startSpeaking();
		services.transport.setFault('transcribe', { delayMs: 2000 });
		await waitUntil(() => screen.queryByText('Controlliamo la risposta…'));

		await pressText('Non me lo ricordo');
		await advanceTime(2000);

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ lastGrade: 'again' }]);
	});
});
