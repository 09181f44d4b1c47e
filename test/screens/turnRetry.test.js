import { screen } from '@testing-library/react-native';
import { COUNTERPART_LINE, openDebrief } from '../support/debriefSteps.js';
import { advanceTime, pressText, selectSegment, waitUntil } from '../support/interactions.js';
import { buildScenario } from '../support/recordBuilders.js';

const RETRY_LABEL = 'Ridillo, minuto 00:05';
const NEW_ANSWER = 'That depends on your volume.';

async function startRetry(options) {
	const services = await openDebrief(options);
	await selectSegment('Trascrizione');
	await pressText(RETRY_LABEL);
	await pressText('Ascolta e rispondi');
	return services;
}

async function speakAnswer({ microphone }) {
	await waitUntil(microphone.isCapturing);
	await advanceTime(microphone.speakLine(NEW_ANSWER));
}

async function completeAnswer(services) {
	await speakAnswer(services);
	await waitUntil(() => !services.microphone.isCapturing());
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
		expect(screen.getByLabelText('2,4 s per rispondere')).toBeOnTheScreen();
		expect(screen.getByLabelText('2 esitazioni')).toBeOnTheScreen();
		expect(screen.getByText(NEW_ANSWER)).toBeOnTheScreen();
		expect(screen.getByLabelText(/^0,\d s per rispondere, meglio che in call/)).toBeOnTheScreen();
		expect(screen.getByLabelText('0 esitazioni, meglio che in call')).toBeOnTheScreen();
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

		expect(screen.getByLabelText('1 pausa lunga')).toBeOnTheScreen();
		expect(screen.getByLabelText('0 pause lunghe, meglio che in call')).toBeOnTheScreen();
	});

	it('offers another attempt after silence', async () => {
		await startRetry();

		await advanceTime(15_000);

		expect(screen.getByText(/^Non abbiamo sentito niente/)).toBeOnTheScreen();
		expect(screen.getByText('Ascolta e rispondi')).toBeOnTheScreen();
	});

	it('does not open the microphone when the user leaves during the line', async () => {
		const { microphone } = await startRetry();

		await pressText('Indietro');
		await advanceTime(5000);

		expect(microphone.getStartCount()).toBe(0);
	});
});
