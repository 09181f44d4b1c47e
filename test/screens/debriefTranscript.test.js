import { screen } from '@testing-library/react-native';
import { convertMsToSamples } from '../../src/domain/audio/pcm.js';
import { encodeWav } from '../../src/domain/audio/wav.js';
import { AUDIO_PATH, COUNTERPART_LINE, openDebrief } from '../support/debriefSteps.js';
import { advanceTime, pressText, selectSegment, waitUntil } from '../support/interactions.js';
import { buildScenario, buildTurn } from '../support/recordBuilders.js';

const PLAY_LABEL = 'Riascolta, minuto 00:05';
const RETRY_LABEL = 'Ridillo, minuto 00:05';
const NEW_ANSWER = 'That depends on your volume.';

async function openTranscript(options) {
	const services = await openDebrief(options);
	await services.recordings.saveRecording(AUDIO_PATH, encodeWav(new Int16Array(convertMsToSamples(6000))));
	await selectSegment('Trascrizione');
	return services;
}

async function startRetry(options) {
	const services = await openTranscript(options);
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

describe('Trascrizione tab', () => {
	it('marks the filler, the pause and the mistake where they happened', async () => {
		await openTranscript();

		expect(
			screen.getByText('Ehm, I see. pausa 1,6 s It depends of the volume. How many seats?')
		).toBeOnTheScreen();
		expect(screen.getByText('Ehm')).toBeOnTheScreen();
		expect(screen.getByText('of')).toHaveStyle({ textDecorationLine: 'line-through' });
	});

	it('renders only the first turns of a long call', async () => {
		const turns = Array.from({ length: 100 }, (_, index) =>
			buildTurn({ id: `turn-${index}`, text: `Line ${index}` })
		);

		await openTranscript({ detail: { turns } });

		expect(screen.getByText('Line 0')).toBeOnTheScreen();
		expect(screen.queryByText('Line 99')).toBeNull();
	});

	it('plays the recording of a turn', async () => {
		const { recordings } = await openTranscript();

		await pressText(PLAY_LABEL);

		expect(recordings.playedPaths).toEqual([AUDIO_PATH]);
	});

	it('offers no playback when the recording no longer exists', async () => {
		await openDebrief();

		await selectSegment('Trascrizione');

		expect(screen.queryByLabelText(PLAY_LABEL)).toBeNull();
	});

	it('says so when playback fails', async () => {
		const { recordings } = await openTranscript();
		await recordings.deleteDirectory('user-1');

		await pressText(PLAY_LABEL);

		expect(screen.getByText('La registrazione non è partita. Riprova.')).toBeOnTheScreen();
	});

	it.each([
		['presses "Interrompi"', () => pressText('Interrompi, minuto 00:05')],
		['changes tab', () => selectSegment('Strategia')],
		['retries a turn', () => pressText(RETRY_LABEL)],
		['closes the debrief', () => pressText('Chiudi')],
	])('stops the recording when the user %s', async (_, performAction) => {
		const { recordings } = await openTranscript();
		jest.spyOn(recordings, 'stopPlayback');
		await pressText(PLAY_LABEL);

		await performAction();

		expect(recordings.stopPlayback).toHaveBeenCalled();
	});

	it('stops the speech of another tab, so that a recording cannot overlap it', async () => {
		const { speech } = await openDebrief();
		await pressText('Ascolta: It depends on the volume.');

		await selectSegment('Trascrizione');

		expect(speech.isSpeaking()).toBe(false);
	});

	it('reports a line of the counterpart', async () => {
		const { api } = await openTranscript();
		jest.spyOn(api, 'reportContent');

		await pressText('Segnala la frase, minuto 00:00');
		await pressText('Offensivo o inappropriato');
		await pressText('Invia la segnalazione');

		expect(api.reportContent).toHaveBeenCalledWith(
			expect.objectContaining({ contentType: 'line', content: COUNTERPART_LINE })
		);
	});
});

describe('Retry the moment', () => {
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
