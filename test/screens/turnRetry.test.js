import { screen } from '@testing-library/react-native';
import { COUNTERPART_LINE, openDebrief } from '../support/debriefSteps.js';
import { advanceTime, pressText, selectSegment, setSwitch, waitUntil } from '../support/interactions.js';
import { buildScenario } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';

const RETRY_LABEL = 'Ridillo, minuto 00:05';
const NEW_ANSWER = 'That depends on your volume.';

async function startRetry(options) {
	const services = await openDebrief(options);
	await selectSegment('Trascrizione');
	await pressText(RETRY_LABEL);
	await pressText('Ascolta e rispondi');
	return services;
}

async function speakAnswer({ microphone }, text = NEW_ANSWER) {
	await waitUntil(microphone.isCapturing);
	await advanceTime(microphone.speakLine(text, { durationMs: 1000 }));
}

async function completeAnswer(services, text) {
	await speakAnswer(services, text);
	await waitUntil(() => !services.microphone.isCapturing());
}

async function readStoredRetry(services) {
	const [{ turns }] = await readStoredRecords(services, 'callDetails');
	return turns.at(-1).retry;
}

describe('Turn retry', () => {
	it('speaks the line of the counterpart before it opens the microphone', async () => {
		const { speech, microphone } = await startRetry();

		expect(speech.utterances).toMatchObject([{ text: COUNTERPART_LINE }]);
		expect(microphone.getStartCount()).toBe(0);
	});

	it('shows the words, response time and hesitations of both attempts', async () => {
		const services = await startRetry();

		await completeAnswer(services);

		expect(screen.getByText(/It depends of the volume/)).toBeOnTheScreen();
		expect(screen.getByText(NEW_ANSWER)).toBeOnTheScreen();
		expect(screen.getByLabelText(/^Meglio che in call: 2,4/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Meglio che in call: 2')).toBeOnTheScreen();
	});

	it.each([
		['A2', true],
		['B2', false],
	])('applies the end-of-turn timeout of level %s to a silence of 2.5 s', async (level, isStillCapturing) => {
		const services = await startRetry({ detail: { scenario: buildScenario({ level }) } });
		await speakAnswer(services);

		await advanceTime(2500);

		expect(services.microphone.isCapturing()).toBe(isStillCapturing);
	});

	it('compares response time and pauses when there is no transcript', async () => {
		const services = await startRetry();
		services.transport.setFault('transcribe', { code: 'unavailable' });

		await completeAnswer(services);

		expect(screen.getByText('pause lunghe')).toBeOnTheScreen();
		expect(screen.getByLabelText('Meglio che in call: 1')).toBeOnTheScreen();
	});

	it('offers another attempt after silence', async () => {
		await startRetry();

		await advanceTime(15_000);

		expect(screen.getByText(/^Non abbiamo sentito una risposta/)).toBeOnTheScreen();
		expect(screen.getByText('Ascolta e rispondi')).toBeOnTheScreen();
	});

	it('does not open the microphone when the user leaves during the line', async () => {
		const { microphone } = await startRetry();

		await pressText('Indietro');
		await advanceTime(5000);

		expect(microphone.getStartCount()).toBe(0);
	});
});

describe('Turn retry verdict', () => {
	it.each([
		[NEW_ANSWER, 'Meglio di prima'],
		['Banana banana banana', 'Non è una risposta'],
		['Non lo so, mi dispiace', 'Non è una risposta'],
		['I am agree with you.', 'Ci sei quasi'],
		['Ehm.', /^Non abbiamo sentito una risposta/],
	])('answers %j with %s', async (text, expectedText) => {
		const services = await startRetry();

		await completeAnswer(services, text);

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('marks the mistake of the call when it is made again, also without the model', async () => {
		const services = await startRetry();
		services.transport.setFault('evaluateAnswer', { code: 'unavailable' });

		await completeAnswer(services, 'Well, it depends OF the volume.');

		expect(screen.getByText('Lo stesso errore')).toBeOnTheScreen();
		expect(screen.getByText('OF')).toHaveStyle({ textDecorationLine: 'line-through' });
	});

	it('finds the mistake of the call when a filler interrupts it', async () => {
		const services = await startRetry();
		services.transport.setFault('evaluateAnswer', { code: 'unavailable' });

		await completeAnswer(services, 'It depends, ehm, of the volume.');

		expect(screen.getByText('Lo stesso errore')).toBeOnTheScreen();
	});

	it('shows the timing before the verdict arrives', async () => {
		const services = await startRetry();
		services.transport.setFault('evaluateAnswer', { delayMs: 5000 });

		await completeAnswer(services);

		expect(screen.getByText('Controlliamo…')).toBeOnTheScreen();
		expect(screen.getByLabelText(/^Meglio che in call: 2,4/)).toBeOnTheScreen();
	});

	it('claims only the timing when the evaluation fails', async () => {
		const services = await startRetry();
		services.transport.setFault('evaluateAnswer', { code: 'unavailable' });

		await completeAnswer(services, 'Banana banana banana');

		expect(screen.getByText('Tempi migliori')).toBeOnTheScreen();
		expect(screen.getByText('Non abbiamo controllato le parole.')).toBeOnTheScreen();
	});

	it('saves the correction with the line that it answers', async () => {
		const services = await startRetry();
		await completeAnswer(services, 'I am agree with you.');

		await setSwitch('Salva nei ripassi: I agree with you.', true);

		expect(await readStoredRecords(services, 'mistakes')).toContainEqual(
			expect.objectContaining({
				native: 'I agree with you.',
				contextLine: COUNTERPART_LINE,
				turnId: null,
				saved: true,
			})
		);
	});
});

describe('Stored turn retry', () => {
	it('shows only the latest attempt in the transcript', async () => {
		const services = await startRetry();
		await completeAnswer(services, 'Banana banana banana');
		await pressText('Ridillo');
		await completeAnswer(services);

		await pressText('Fatto');

		expect(screen.getByText(NEW_ANSWER)).toBeOnTheScreen();
		expect(screen.queryByText('Banana banana banana')).toBeNull();
	});

	it('keeps an attempt when the next one is no answer', async () => {
		const services = await startRetry();
		await completeAnswer(services);
		await pressText('Ridillo');

		await completeAnswer(services, 'Ehm.');

		expect(await readStoredRetry(services)).toMatchObject({ text: NEW_ANSWER });
	});

	it('stores a verdict that arrives after the screen is left', async () => {
		const services = await startRetry();
		services.transport.setFault('evaluateAnswer', { delayMs: 3000 });
		await completeAnswer(services);

		await pressText('Fatto');
		await advanceTime(3000);

		expect(await readStoredRetry(services)).toMatchObject({ evaluation: { isCorrect: true } });
	});

	it('does not give a later attempt the verdict of an earlier one', async () => {
		const services = await startRetry();
		services.transport.setFault('evaluateAnswer', { delayMs: 12_000 });
		await completeAnswer(services);
		await pressText('Fatto');
		services.transport.setFault('evaluateAnswer', { code: 'unavailable' });
		await pressText(RETRY_LABEL);
		await pressText('Ascolta e rispondi');

		await completeAnswer(services, 'Banana banana banana');
		await advanceTime(12_000);

		expect(await readStoredRetry(services)).toMatchObject({ text: 'Banana banana banana', evaluation: null });
	});
});
